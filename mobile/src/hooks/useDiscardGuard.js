import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useLocale } from "@/contexts/LocaleContext";
import { useFeedback } from "@/hooks/state/useFeedback";

export function useDiscardConfirmation() {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({ icon: "pencil-off-outline", ...t("form.discard"), isDestructive: true });
}

/**
 * Asks before the screen closes while `hasChanges`.
 * @returns {() => void} turns the question off, for leaving after a save
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return function markSaved() {
    isSavedRef.current = true;
  };
}
