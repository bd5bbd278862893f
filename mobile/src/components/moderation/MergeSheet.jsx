import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Icon } from "@/components/common/Icon";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { ChainAvatar } from "@/components/store/ChainAvatar";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useModerateTarget } from "@/hooks/queries/useModeration";
import { useColor } from "@/hooks/useColor";

function MergeSide({ label, target, isSurvivor }) {
  const { formatSize } = useLocale();
  const isStore = "chain" in target;
  const lines = isStore
    ? [target.chain, target.addressText]
    : [target.brand, formatSize(target), target.barcode];
  return (
    <View
      accessible
      style={[
        styles.side,
        { backgroundColor: useColor(isSurvivor ? "primaryContainer" : "background") },
      ]}
    >
      <AppText variant="chip" color={isSurvivor ? "primary" : "onSurfaceVariant"}>
        {label}
      </AppText>
      {isStore ? (
        <ChainAvatar store={target} size={64} />
      ) : (
        <ProductThumbnail product={target} size={64} />
      )}
      <AppText variant="rowTitle" align="center">
        {target.name}
      </AppText>
      <SecondaryText align="center">{lines.filter(Boolean).join("\n")}</SecondaryText>
    </View>
  );
}

/** Shows the flagged item beside the one that it will be merged into, and asks for confirmation. */
export function MergeSheet({ item, survivor, onMerged, onClose }) {
  const { t } = useLocale();
  const moderation = useModerateTarget();
  const confirmMerge = () =>
    moderation.mutate(
      { flagId: item.id, action: "merge", mergedInto: survivor.id },
      { onSuccess: onMerged, onError: onClose },
    );
  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={t("common.cancel")} onPress={onClose} />
      <Button label={t("moderation.merge")} isBusy={moderation.isPending} onPress={confirmMerge} />
    </ButtonRow>
  );
  return (
    <Sheet title={t("merge.confirmTitle")} footer={footer} onClose={onClose}>
      <SheetBody>
        <View style={styles.sides}>
          <MergeSide label={t("merge.source")} target={item[item.targetType]} />
          <View style={styles.arrow}>
            <Icon name="arrow-right" size={20} />
          </View>
          <MergeSide isSurvivor label={t("merge.survivor")} target={survivor} />
        </View>
        <SecondaryText align="center">{t(`merge.effect.${item.targetType}`)}</SecondaryText>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", gap: 2 },
  side: {
    flex: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
  arrow: { alignSelf: "center" },
});
