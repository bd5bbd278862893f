import { Notice } from "@/components/feedback/Notice";
import { useLocale } from "@/contexts/LocaleContext";
import { useRetryPhotoUpload } from "@/hooks/queries/useSaveProduct";
import { useHistory } from "@/hooks/state/useHistory";

export function FailedPhotoNotice({ product }) {
  const { t } = useLocale();
  const photo = useHistory("failedPhotosByProductId")[product.id];
  const retry = useRetryPhotoUpload();
  const action = {
    label: t("common.retry"),
    isBusy: retry.isPending,
    onPress: () => retry.mutate({ product, photo }),
  };
  return (
    photo && (
      <Notice
        tone="error"
        icon="image-off-outline"
        message={t("product.photoFailed")}
        action={action}
      />
    )
  );
}
