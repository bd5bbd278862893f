import { Platform } from "react-native";
import withReleaseSettingsCheck from "../plugins/withReleaseSettingsCheck";

jest.mock("expo/config-plugins", () => {
  const runMod = (config, mod) => mod(config);
  return { withInfoPlist: runMod, withAndroidManifest: runMod };
});

const MAPS_KEY_NAME = `GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
const SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.cartellino.example",
  EXPO_PUBLIC_CONTACT_EMAIL: "ciao@cartellino.example",
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: "client-id",
  [MAPS_KEY_NAME]: "key",
};

function checkSettings(changes) {
  const environment = jest.replaceProperty(process, "env", { ...SETTINGS, ...changes });
  try {
    withReleaseSettingsCheck({ modRequest: { platform: Platform.OS } });
  } finally {
    environment.restore();
  }
}

test("a native build with every setting passes", () => {
  expect(() => checkSettings()).not.toThrow();
});

test.each(Object.keys(SETTINGS))("a native build without %s fails and names it", (name) => {
  expect(() => checkSettings({ [name]: "" })).toThrow(name);
});
