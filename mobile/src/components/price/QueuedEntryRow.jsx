import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { StatusLine } from "@/components/common/StatusLine";
import { PriceFigure } from "@/components/price/PriceFigure";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useAddProductForEntry } from "@/hooks/useBarcodeResolution";
import { joinDetails } from "@/utils/formatting";

function UnsentActions({ entry }) {
  const { t, describeError } = useLocale();
  const { outbox } = useServices();
  const { showError } = useFeedback();
  const addProduct = useAddProductForEntry();
  return (
    <View style={styles.actions}>
      <SecondaryText>{describeError({ code: entry.errorCode })}</SecondaryText>
      <ButtonRow>
        <Button
          variant="neutral"
          label={t("outbox.discard")}
          onPress={() => outbox.removeEntry(entry.id).catch(showError)}
        />
        {entry.errorCode === "unknown_barcode" ? (
          <Button
            variant="tonal"
            label={t("product.add")}
            isBusy={addProduct.isPending}
            onPress={() => addProduct.mutate(entry)}
          />
        ) : (
          <Button
            variant="tonal"
            label={t("common.retry")}
            onPress={() => outbox.retryEntry(entry.id).catch(showError)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

/** An outbox entry: "Pending", or "Not sent" with its reason and what can be done. */
export function QueuedEntryRow({ entry, details, ...rowProps }) {
  const { t } = useLocale();
  const { outbox } = useServices();
  const { showError, requestConfirmation } = useFeedback();
  const { errorCode, payload } = entry;

  async function cancelEntry() {
    if (
      await requestConfirmation({
        icon: "delete-outline",
        ...t("outbox.cancellation"),
        isDestructive: true,
      })
    ) {
      await outbox.undoPrice(entry).catch(showError);
    }
  }

  const status = errorCode
    ? {
        icon: "alert-circle-outline",
        color: "error",
        text: joinDetails(t("outbox.notSent"), details),
      }
    : { icon: "clock-outline", text: joinDetails(t("outbox.pending"), details) };
  return (
    <View>
      <Row
        subtitle={<StatusLine {...status} />}
        trailing={
          payload.priceCents && (
            <PriceFigure priceCents={payload.priceCents} color="onSurfaceVariant" />
          )
        }
        action={
          !errorCode && (
            <IconButton
              icon="close"
              size={20}
              color="onSurfaceVariant"
              label={t("outbox.cancel")}
              onPress={cancelEntry}
            />
          )
        }
        {...rowProps}
      />
      {errorCode && <UnsentActions entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8, paddingHorizontal: SPACING.side, paddingBottom: SPACING.gap },
});
