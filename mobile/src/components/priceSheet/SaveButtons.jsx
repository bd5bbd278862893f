import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useStorePrices } from "@/hooks/queries/usePrices";

/** While nothing is typed, one button confirms the price that the store already has. */
export function SaveButtons({ draft, productId, canConfirm, canScanNext, onSave, onConfirm }) {
  const { t, formatPrice } = useLocale();
  const storeId = draft.store?.id;
  const { items } = useStorePrices(
    productId,
    { storeId },
    { enabled: Boolean(canConfirm && productId && storeId) },
  );
  const [storePrice] = items;

  if (canConfirm && storePrice && draft.text === "") {
    return (
      <Button
        icon="check"
        label={t("priceSheet.confirm", { price: formatPrice(storePrice.priceCents) })}
        onPress={() => onConfirm(storePrice)}
      />
    );
  }
  return (
    <ButtonRow isEqualWidth={false}>
      {canScanNext && (
        <Button
          variant="tonal"
          label={t("priceSheet.saveAndScan")}
          onPress={() => onSave({ shouldScanNext: true })}
        />
      )}
      <Button label={t("common.save")} onPress={() => onSave({ shouldScanNext: false })} />
    </ButtonRow>
  );
}
