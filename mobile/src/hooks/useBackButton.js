import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Calls `onBack` in place of Android's default. The handler that was added last gets the press. */
export function useBackButton(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
