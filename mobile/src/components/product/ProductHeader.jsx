import { StyleSheet, View, useWindowDimensions } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { StatusLine } from "@/components/common/StatusLine";
import { Touchable } from "@/components/common/Touchable";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { RADII, SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useCategories } from "@/hooks/queries/useCategories";
import { useSheet } from "@/hooks/useSheet";
import { joinDetails } from "@/utils/formatting";

const PHOTO_SIZE = 96;
const LONG_NAME_LENGTH = 40;

function PhotoSheet({ product, onClose }) {
  const { width } = useWindowDimensions();
  return (
    <Sheet title={product.name} onClose={onClose}>
      <SheetBody>
        <ProductThumbnail product={product} size={width - 2 * SPACING.side} />
      </SheetBody>
    </Sheet>
  );
}

export function ProductHeader({ product }) {
  const { t, formatSize, getCategoryName } = useLocale();
  const { sheet, openSheet } = useSheet();
  const category = useCategories().findCategory(product.categoryId);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t("product.enlargePhoto")}
        aria-hidden={!product.photoKey}
        disabled={!product.photoKey}
        onPress={() => openSheet(PhotoSheet, { product })}
      >
        <ProductThumbnail product={product} size={PHOTO_SIZE} />
      </Touchable>
      {sheet}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={product.name.length > LONG_NAME_LENGTH ? "section" : "title"}
        >
          {product.name}
        </AppText>
        <AppText style={styles.brand}>{joinDetails(product.brand, formatSize(product))}</AppText>
        {category && <SecondaryText>{getCategoryName(category)}</SecondaryText>}
        {product.barcode && <StatusLine icon="barcode" text={product.barcode} />}
        {product.visibility === "personal" && (
          <StatusLine icon="lock-outline" text={t("product.personal")} />
        )}
      </View>
    </View>
  );
}

export function ProductHeaderSkeleton() {
  return (
    <Skeleton>
      <View style={styles.header}>
        <SkeletonBlock width={PHOTO_SIZE} height={PHOTO_SIZE} radius={RADII.card} />
        <View style={[styles.texts, styles.skeletonLines]}>
          <SkeletonBlock width="80%" height={22} />
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="45%" />
        </View>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACING.side },
  texts: { flex: 1, justifyContent: "center" },
  brand: { marginBottom: 4 },
  skeletonLines: { gap: 10 },
});
