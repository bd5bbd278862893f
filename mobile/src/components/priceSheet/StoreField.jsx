import { StyleSheet } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { IconCircle } from "@/components/common/Icon";
import { Chevron, Row } from "@/components/common/Row";
import { ChainAvatar } from "@/components/store/ChainAvatar";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { useColor } from "@/hooks/useColor";
import { joinDetails } from "@/utils/formatting";
import { getStreet } from "@/utils/stores";

/** The store of the draft. It cannot be changed without `onPress`. */
export function StoreField({ store, error, isCompact, onPress }) {
  const { t } = useLocale();
  const formatStoreDistance = useDistanceFormatter();
  const backgroundColor = useColor(error ? "errorContainer" : "background");
  const details = store
    ? joinDetails(getStreet(store), formatStoreDistance(store))
    : t("priceSheet.storeHint");
  return (
    <Row
      leading={
        store ? (
          <ChainAvatar store={store} size={38} />
        ) : (
          <IconCircle name="storefront-outline" size={38} />
        )
      }
      title={store?.name ?? t("storePicker.title")}
      titleLines={1}
      subtitle={
        error ? (
          <SecondaryText role="alert" color="error">
            {error}
          </SecondaryText>
        ) : (
          <SecondaryText numberOfLines={1} ellipsizeMode="middle">
            {details}
          </SecondaryText>
        )
      }
      trailing={
        onPress &&
        (store ? (
          <AppText variant="rowTitle" color={error ? "error" : "primary"}>
            {t("common.change")}
          </AppText>
        ) : (
          <Chevron />
        ))
      }
      onPress={onPress}
      style={[styles.field, isCompact && styles.compact, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 12, borderRadius: RADII.control },
  compact: { paddingVertical: 6 },
});
