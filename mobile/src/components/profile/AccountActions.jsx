import { RowGroup } from "@/components/common/Card";
import { SettingRow } from "@/components/profile/SettingRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useDeleteAccount, useSignOut } from "@/hooks/queries/useAccount";
import { useFeedback } from "@/hooks/state/useFeedback";

export function AccountActions() {
  const { t } = useLocale();
  const { outbox } = useServices();
  const { requestConfirmation } = useFeedback();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  async function confirmSignOut() {
    const count = outbox.store.getState().entries.length;
    const dialog = {
      icon: "cloud-upload-outline",
      title: t("profile.unsentTitle"),
      message: t("profile.unsentMessage", { count }),
      confirmLabel: t("profile.signOut"),
      isDestructive: true,
    };
    if (count === 0 || (await requestConfirmation(dialog))) signOut.mutate();
  }

  async function confirmDeletion() {
    if (
      await requestConfirmation({
        icon: "account-remove-outline",
        ...t("profile.deletion"),
        isDestructive: true,
      })
    ) {
      deletion.mutate();
    }
  }

  return (
    <RowGroup>
      <SettingRow
        isDestructive
        icon="logout"
        title={t("profile.signOut")}
        isBusy={signOut.isPending}
        onPress={confirmSignOut}
      />
      <SettingRow
        isDestructive
        icon="account-remove-outline"
        title={t("profile.delete")}
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
