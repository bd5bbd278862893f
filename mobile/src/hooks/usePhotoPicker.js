import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useFeedback } from "@/hooks/state/useFeedback";

/**
 * Returns `pickPhoto(source)` for the product form. Android may end the app while its picker is open,
 * so the form is stored first; the next start reopens it with `restoredValues` and recovers the photo.
 */
export function usePhotoPicker({ getFormValues, onPhoto }) {
  const { adapters, historyStore } = useServices();
  const { showError } = useFeedback();
  const { params } = useRoute();

  async function receivePhoto(pendingPhoto) {
    const photo = await pendingPhoto.catch(showError);
    historyStore.setState({ interruptedForm: null });
    if (photo) onPhoto(photo);
  }

  const recoverPhoto = useEffectEvent(() => receivePhoto(adapters.photos.recoverPhoto()));
  const isRestored = Boolean(params.restoredValues);
  useEffect(() => {
    if (isRestored) recoverPhoto();
  }, [isRestored]);

  return async function pickPhoto(source) {
    await historyStore.setState({
      interruptedForm: { ...params, restoredValues: getFormValues() },
    });
    await receivePhoto(adapters.photos.pickPhoto(source));
  };
}
