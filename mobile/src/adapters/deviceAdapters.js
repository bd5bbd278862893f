import AsyncStorage from "@react-native-async-storage/async-storage";
import { modelName } from "expo-device";
import { Platform } from "react-native";
import { PROVIDER_GOOGLE } from "react-native-maps";
import { cameraAdapter } from "@/adapters/camera";
import { locationAdapter } from "@/adapters/location";
import { createMapAdapter } from "@/adapters/map";
import { networkAdapter } from "@/adapters/network";
import { photosAdapter } from "@/adapters/photos";
import { createSignInAdapter } from "@/adapters/signIn";
import { tokenStorageAdapter } from "@/adapters/tokenStorage";

/**
 * Everything that `<App>` needs from the phone.
 * @param {{ apiUrl: string, contactEmail: string, clientIds: object }} configuration
 */
export function createDeviceAdapters(configuration) {
  return {
    configuration,
    // The model, because the name that an owner gives a phone is often their own.
    device: {
      platform: Platform.OS,
      name: modelName ?? Platform.select({ ios: "iPhone", android: "Android" }),
    },
    camera: cameraAdapter,
    location: locationAdapter,
    map: createMapAdapter(PROVIDER_GOOGLE),
    network: networkAdapter,
    photos: photosAdapter,
    signIn: createSignInAdapter(configuration),
    storage: AsyncStorage,
    tokenStorage: tokenStorageAdapter,
  };
}
