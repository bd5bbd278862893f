import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/feedback/Notice";
import { useLocale } from "@/contexts/LocaleContext";
import { useUnsentEntries } from "@/hooks/state/useOutbox";

/** Says that queued changes were not sent, and leads to the list of them. */
export function UnsentNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useUnsentEntries().length;
  const action = { label: t("common.view"), onPress: () => navigation.navigate("MyPrices") };
  return (
    count > 0 && (
      <Notice tone="error" message={t("outbox.unsentCount", { count })} action={action} />
    )
  );
}
