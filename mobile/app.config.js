const { version } = require("./package.json");
const { ios: prompts } = require("./assets/permissions/en.json");

const APP_IDENTIFIER = "it.cartellino.app";
const BRAND_COLOR = "#087699";

module.exports = () => ({
  name: "Cartellino",
  slug: "cartellino",
  version,
  scheme: "cartellino",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./assets/permissions/en.json", it: "./assets/permissions/it.json" },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // A restored backup would give a second phone this one's device id and outbox.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-camera",
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        photosPermission: prompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-localization", { supportedLocales: ["it", "en"] }],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    "./plugins/withReleaseSettingsCheck",
  ],
});
