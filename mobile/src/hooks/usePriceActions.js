import { isOutlierPrice } from "@cartellino/domain/convenience";
import { randomUUID } from "expo-crypto";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useIsOnline } from "@/hooks/state/useIsOnline";
import { playSuccessHaptic } from "@/utils/haptics";

/** Saves and withdraws prices. Both go through the outbox, so they work offline. */
export function usePriceActions() {
  const { outbox } = useServices();
  const { t, formatPrice } = useLocale();
  const { showUndo, showSnackbar, showError, requestConfirmation } = useFeedback();
  const isOnline = useIsOnline();

  function confirmOutlier(priceCents, medianCents) {
    const values = { price: formatPrice(priceCents), median: formatPrice(medianCents) };
    return requestConfirmation({
      icon: "alert-outline",
      title: t("priceSheet.outlier.title", values),
      message: t("priceSheet.outlier.message", values),
      confirmLabel: t("priceSheet.outlier.confirm"),
      cancelLabel: t("priceSheet.outlier.cancel"),
    });
  }

  /** @returns {Promise<boolean>} whether the price is stored on the phone */
  async function savePrice(payload, { medianCents }) {
    const { product, priceCents } = payload;
    if (
      isOutlierPrice(priceCents, medianCents) &&
      !(await confirmOutlier(priceCents, medianCents))
    ) {
      return false;
    }
    const entry = { id: randomUUID(), type: "price", payload };
    const replacedEntry = await outbox.addEntry(entry);
    playSuccessHaptic();
    showUndo(
      t(isOnline ? "priceSheet.saved" : "priceSheet.queued", { price: formatPrice(priceCents) }),
      {
        product,
        entryId: entry.id,
        onUndo: () => outbox.undoPrice(entry, replacedEntry).catch(showError),
      },
    );
    return true;
  }

  async function withdrawOwnPrice(price) {
    if (
      !(await requestConfirmation({
        icon: "delete-outline",
        ...t("prices.withdrawal"),
        isDestructive: true,
      }))
    ) {
      return;
    }
    outbox
      .addEntry({ id: `withdraw:${price.id}`, type: "withdrawal", payload: { price } })
      .then(() => showSnackbar(t("prices.withdrawn")), showError);
  }

  return { savePrice, withdrawOwnPrice };
}
