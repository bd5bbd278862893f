import Constants from "expo-constants";
import { createDeviceAdapters } from "@/adapters/deviceAdapters";
import { createMapAdapter } from "@/adapters/map";
import { buildConfiguration } from "./configuration";
import { createTestSignIn } from "./testSignIn";

export function createAdapters() {
  return {
    ...createDeviceAdapters(buildConfiguration(Constants.expoConfig.hostUri.split(":")[0])),
    // Expo Go on iOS has no Google Maps, so the platform's own map is used.
    map: createMapAdapter(undefined),
    signIn: createTestSignIn(),
  };
}
