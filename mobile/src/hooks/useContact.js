import { Linking } from "react-native";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useFeedback } from "@/hooks/state/useFeedback";

/** Returns the operator's address, and a function that opens a message to it. */
export function useContact() {
  const { contactEmail } = useServices().adapters.configuration;
  const { t } = useLocale();
  const { showSnackbar } = useFeedback();
  return {
    contactEmail,
    // The call rejects on a phone without a mail app.
    openContact: () =>
      Linking.openURL(`mailto:${contactEmail}`).catch(() =>
        showSnackbar(t("profile.writeTo", { contactEmail }), { icon: "email-outline" }),
      ),
  };
}
