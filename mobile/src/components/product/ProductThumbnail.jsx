import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { buildAuthorizationHeaders } from "@/api/httpClient";
import { buildPhotoUrl } from "@/api/media";
import { Icon } from "@/components/common/Icon";
import { RADII } from "@/constants/layout";
import { useServices } from "@/contexts/ServicesContext";
import { useCategoryStyle } from "@/hooks/queries/useCategories";
import { useSession } from "@/hooks/state/useSession";

// The server's 288 px thumbnail fills this many points on a 3× screen.
const MAX_THUMBNAIL_POINTS = 96;

/** The photo of a product or reference, over its category's icon on a tinted tile. */
export function ProductThumbnail({ product, size = 52, localUri }) {
  const { apiUrl } = useServices().adapters.configuration;
  const { token } = useSession();
  const { icon, color, tint } = useCategoryStyle(product.categoryId);
  const isLarge = size > MAX_THUMBNAIL_POINTS;
  const isPersonal = product.visibility === "personal";
  const remoteSource = product.photoKey && {
    uri: buildPhotoUrl(apiUrl, product.photoKey, isLarge ? "full" : "thumbnail"),
    headers: isPersonal ? buildAuthorizationHeaders(token) : undefined,
  };
  const source = localUri ?? remoteSource;

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: tint,
          borderRadius: size >= MAX_THUMBNAIL_POINTS ? RADII.card : RADII.thumbnail,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
      {source && (
        <Image
          testID="product-photo"
          source={source}
          recyclingKey={localUri ?? product.photoKey}
          // A personal photo is not written to disk, where it would outlast the session.
          cachePolicy={isPersonal ? "memory" : "memory-disk"}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
