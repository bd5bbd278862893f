import Constants from "expo-constants";

/** The development backend runs on the machine that serves the bundle. */
export function buildConfiguration(hostname) {
  return {
    apiUrl:
      process.env.EXPO_PUBLIC_API_URL ??
      `http://${hostname}:${Constants.expoConfig.extra.backendPort}`,
    contactEmail: "ciao@cartellino.example",
    clientIds: {},
  };
}
