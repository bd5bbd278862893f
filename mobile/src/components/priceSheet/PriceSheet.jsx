import { getRomeDay } from "@cartellino/domain/day";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Notice } from "@/components/feedback/Notice";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { AmountFields } from "@/components/priceSheet/AmountFields";
import { SaveButtons } from "@/components/priceSheet/SaveButtons";
import { StoreField } from "@/components/priceSheet/StoreField";
import { VerdictPreview } from "@/components/priceSheet/VerdictPreview";
import { StorePickerSheet } from "@/components/store/StorePickerSheet";
import { useLocale } from "@/contexts/LocaleContext";
import { usePriceSummaries } from "@/hooks/queries/usePrices";
import { useIsStoreRemoved } from "@/hooks/queries/useStores";
import { useRememberStore } from "@/hooks/state/useHistory";
import { useLocation } from "@/hooks/state/useLocation";
import { useIsSignedIn } from "@/hooks/state/useSession";
import { useDiscardConfirmation } from "@/hooks/useDiscardGuard";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { usePriceActions } from "@/hooks/usePriceActions";
import { usePriceDraft } from "@/hooks/usePriceDraft";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { joinDetails } from "@/utils/formatting";

/** A correction keeps the day of the report that it replaces, and must be the later of the two. */
function getObservedAt(correction) {
  return new Date(correction ? Date.parse(correction.observedAt) + 1 : Date.now()).toISOString();
}

/**
 * Takes the price of `product`, or of a `barcode` that could not be looked up.
 * @param {{ correction?: object, isFromScan?: boolean, onScanNext?: Function }} props
 */
export function PriceSheet({
  product,
  barcode,
  initialStore,
  correction,
  isFromScan,
  onScanNext,
  onClose,
}) {
  const { t, formatRelativeDay, describeError } = useLocale();
  const requireSignIn = useRequireSignIn();
  const rememberStore = useRememberStore();
  const confirmDiscard = useDiscardConfirmation();
  const isCompact = useIsShortScreen();
  const { savePrice } = usePriceActions();
  const summaries = usePriceSummaries(product?.id);
  const draft = usePriceDraft({ product, initialStore, correction });
  const isStoreRemoved = useIsStoreRemoved(draft.store);
  const [isPickingStore, setIsPickingStore] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSignedIn = useIsSignedIn();
  useLocation({ shouldRequest: !correction });

  const save = useMutation({
    mutationFn({ priceCents, isPromo }) {
      const payload = {
        product,
        barcode,
        store: draft.store,
        priceCents,
        isPromo,
        observedAt: getObservedAt(correction),
      };
      return savePrice(payload, { medianCents: summaries.national?.medianCents });
    },
    onSuccess(isSaved, { shouldScanNext }) {
      if (!isSaved) return;
      if (!correction) rememberStore(draft.store);
      onClose();
      if (shouldScanNext) onScanNext();
    },
  });

  function submitPrice(submission) {
    setHasSubmitted(true);
    if (!submission.priceCents || !draft.store || isStoreRemoved || save.isPending) return;
    if (isSignedIn) save.mutate(submission);
    else requireSignIn("price");
  }
  const submitDraft = ({ shouldScanNext }) =>
    submitPrice({ priceCents: draft.priceCents, isPromo: draft.isPromo, shouldScanNext });
  const confirmPrice = ({ priceCents, isPromo }) =>
    submitPrice({ priceCents, isPromo: isPromo || draft.isPromo, shouldScanNext: isFromScan });

  if (isPickingStore) return <StorePickerSheet onClose={() => setIsPickingStore(false)} />;

  const missingStoreError =
    hasSubmitted && !draft.store ? t("priceSheet.errors.noStore") : undefined;
  const footer = (
    <>
      {save.error && <Notice tone="error" message={describeError(save.error)} />}
      <SaveButtons
        draft={draft}
        productId={product?.id}
        canConfirm={!correction && !initialStore}
        canScanNext={Boolean(onScanNext)}
        onSave={submitDraft}
        onConfirm={confirmPrice}
      />
    </>
  );
  return (
    <Sheet
      title={t(correction ? "priceSheet.correctTitle" : "priceSheet.title")}
      subtitle={joinDetails(
        formatRelativeDay(correction?.price.observedOn ?? getRomeDay()),
        barcode,
        (isCompact || correction) && product?.name,
      )}
      footer={footer}
      confirmClose={draft.text && isSignedIn ? confirmDiscard : undefined}
      onClose={onClose}
    >
      <SheetBody gap={isCompact ? 0 : 8}>
        <StoreField
          store={draft.store}
          error={isStoreRemoved ? t("errors.store_not_found") : missingStoreError}
          isCompact={isCompact}
          onPress={correction ? undefined : () => setIsPickingStore(true)}
        />
        <AmountFields
          draft={draft}
          product={product}
          replacedCents={correction?.price.priceCents}
          hasSubmitted={hasSubmitted}
          isCompact={isCompact}
          onSubmit={() => submitDraft({})}
        />
        {product ? (
          <VerdictPreview draft={draft} summaryQuery={summaries.query} isCompact={isCompact} />
        ) : (
          <Notice icon="cloud-off-outline" message={t("priceSheet.unresolved")} />
        )}
      </SheetBody>
    </Sheet>
  );
}
