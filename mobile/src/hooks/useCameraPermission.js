import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/contexts/ServicesContext";

/** Asks for the camera on first use, and checks again when the user returns from the settings. */
export function useCameraPermission() {
  const { camera } = useServices().adapters;
  const [permission, setPermission] = useState();

  useEffect(() => {
    async function initializePermission() {
      const current = await camera.getPermission();
      setPermission(current === "undetermined" ? await camera.requestPermission() : current);
    }
    initializePermission();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
