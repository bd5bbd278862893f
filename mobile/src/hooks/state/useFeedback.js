import { randomUUID } from "expo-crypto";
import { Keyboard } from "react-native";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";

export function useFeedback() {
  const { feedbackStore } = useServices();
  const { t, describeError } = useLocale();

  /** @param {{ icon?: string, product?: object, action?: object, isAtTop?: boolean }} [options] */
  function showSnackbar(message, options) {
    feedbackStore.setState({ snackbar: { id: randomUUID(), message, ...options } });
  }

  return {
    showSnackbar,
    showError: (error) =>
      showSnackbar(describeError(error), { icon: "alert-circle", isError: true }),

    showUndo(message, { onUndo, ...options }) {
      showSnackbar(message, { ...options, action: { label: t("common.undo"), onPress: onUndo } });
    },

    /** @returns {Promise<boolean | undefined>} the button pressed, or undefined when dismissed */
    requestConfirmation(dialog) {
      Keyboard.dismiss();
      return new Promise((resolve) => feedbackStore.setState({ dialog: { ...dialog, resolve } }));
    },
  };
}
