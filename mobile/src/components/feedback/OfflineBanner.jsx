import { Notice } from "@/components/feedback/Notice";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsOnline } from "@/hooks/state/useIsOnline";
import { useOutboxEntries } from "@/hooks/state/useOutbox";

export function OfflineBanner() {
  const { t } = useLocale();
  const count = useOutboxEntries("price").filter(({ errorCode }) => !errorCode).length;
  return !useIsOnline() && <Notice tone="inverse" message={t("states.offlineBanner", { count })} />;
}
