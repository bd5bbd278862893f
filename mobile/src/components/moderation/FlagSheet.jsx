import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/feedback/Notice";
import { ChoiceRow } from "@/components/input/ChoiceRow";
import { FormField } from "@/components/input/FormField";
import { Sheet } from "@/components/overlay/Sheet";
import { useLocale } from "@/contexts/LocaleContext";
import { useCreateFlag } from "@/hooks/queries/useModeration";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useDiscardConfirmation } from "@/hooks/useDiscardGuard";
import { buildLengthRules } from "@/utils/formRules";

const REASONS_BY_TARGET_TYPE = {
  price: ["wrong_price", "wrong_product", "duplicate", "offensive", "other"],
  product: ["wrong_product", "duplicate", "offensive", "other"],
  store: ["duplicate", "offensive", "other"],
};

/** @param {{ onCorrectPrice?: (price: object) => void }} props runs if the user offers the right price */
export function FlagSheet({ targetType, target, onCorrectPrice, onClose }) {
  const { t, describeError } = useLocale();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const [reason, setReason] = useState();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { note: "" } });
  const flag = useCreateFlag();

  async function finishFlag() {
    onClose();
    if (reason !== "wrong_price") {
      showSnackbar(t("flag.sent"));
    } else if (await requestConfirmation({ icon: "tag-edit-outline", ...t("flag.correction") })) {
      onCorrectPrice(target);
    }
  }

  const submitForm = handleSubmit(({ note }) =>
    flag.mutate({ targetType, targetId: target.id, reason, note }, { onSuccess: finishFlag }),
  );
  const footer = (
    <>
      {flag.error && <Notice tone="error" message={describeError(flag.error)} />}
      <FormField
        isInSheet
        control={control}
        name="note"
        rules={buildLengthRules(t, TEXT_LIMITS.flagNote)}
        label={t("flag.note")}
        hint={t("flag.noteHint")}
      />
      <Button
        label={t("flag.send")}
        disabled={!reason}
        isBusy={flag.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet
      title={t(`flag.title.${targetType}`)}
      footer={footer}
      confirmClose={formState.isDirty ? confirmDiscard : undefined}
      onClose={onClose}
    >
      {REASONS_BY_TARGET_TYPE[targetType].map((option) => (
        <ChoiceRow
          key={option}
          title={t(`flag.reasons.${option}`)}
          isSelected={option === reason}
          onPress={() => setReason(option)}
        />
      ))}
    </Sheet>
  );
}
