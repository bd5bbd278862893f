const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const MAPS_KEY_NAMES = { ios: "GOOGLE_MAPS_IOS_KEY", android: "GOOGLE_MAPS_ANDROID_KEY" };

/** Throws unless `environment` has every setting that a native release build for `platform` needs. */
function assertReleaseSettings(platform, environment) {
  const problems = [
    !/^https:\/\/./.test(environment.EXPO_PUBLIC_API_URL) &&
      "EXPO_PUBLIC_API_URL (an https address)",
    !environment[MAPS_KEY_NAMES[platform]] && MAPS_KEY_NAMES[platform],
    !environment.EXPO_PUBLIC_CONTACT_EMAIL && "EXPO_PUBLIC_CONTACT_EMAIL",
    !environment.EXPO_PUBLIC_GOOGLE_CLIENT_ID &&
      !environment.EXPO_PUBLIC_APPLE_CLIENT_ID &&
      "EXPO_PUBLIC_GOOGLE_CLIENT_ID or EXPO_PUBLIC_APPLE_CLIENT_ID",
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new Error(
      `A release build for ${platform} needs ${problems.join(", ")}. See docs/release.md.`,
    );
  }
}

/** Mods run only when a native project is generated, so exporting the JavaScript needs no keys. */
function withReleaseSettingsCheck(config) {
  function checkSettings(modConfig) {
    assertReleaseSettings(modConfig.modRequest.platform, process.env);
    return modConfig;
  }
  return withAndroidManifest(withInfoPlist(config, checkSettings), checkSettings);
}

module.exports = withReleaseSettingsCheck;
