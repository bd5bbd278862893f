import { EmptyState } from "@/components/feedback/EmptyState";
import { useLocale } from "@/contexts/LocaleContext";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

export function GuestState({ icon, reason }) {
  const { t } = useLocale();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState
      icon={icon}
      {...t(`guest.${reason}`)}
      action={{ label: t("signIn.action"), onPress: () => requireSignIn(reason) }}
    />
  );
}
