import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { useForm } from "react-hook-form";
import { Button } from "@/components/common/Button";
import { FormField } from "@/components/input/FormField";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { useLocale } from "@/contexts/LocaleContext";
import { useUpdateNickname } from "@/hooks/queries/useAccount";
import { useDiscardConfirmation } from "@/hooks/useDiscardGuard";
import { buildLengthRules } from "@/utils/formRules";

export function NicknameSheet({ nickname, onClose }) {
  const { t, describeError } = useLocale();
  const confirmDiscard = useDiscardConfirmation();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { nickname } });
  const update = useUpdateNickname();
  const submitForm = handleSubmit((values) =>
    update.mutate(values.nickname, {
      onSuccess: onClose,
      onError: (error) => setError("nickname", { message: describeError(error) }),
    }),
  );

  return (
    <Sheet
      title={t("profile.editNickname")}
      footer={<Button label={t("common.save")} isBusy={update.isPending} onPress={submitForm} />}
      confirmClose={formState.isDirty ? confirmDiscard : undefined}
      onClose={onClose}
    >
      <SheetBody>
        <FormField
          isInSheet
          autoFocus
          control={control}
          name="nickname"
          rules={buildLengthRules(t, TEXT_LIMITS.nickname)}
          label={t("profile.nickname")}
          hint={t("profile.nicknameHint")}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submitForm()}
        />
      </SheetBody>
    </Sheet>
  );
}
