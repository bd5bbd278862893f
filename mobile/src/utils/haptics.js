import * as Haptics from "expo-haptics";

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}
