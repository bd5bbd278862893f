const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "victory",
];

function createProject(platform) {
  // Watch plugins are not an option of a project, and Jest warns about them.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ["<rootDir>/tests/**/*.test.js?(x)"],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      // The entries that Metro uses: worklets cannot be compiled from the CommonJS builds.
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/(ReanimatedSwipeable)$":
        "react-native-gesture-handler/src/components/$1",
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      // Node's builds, in place of those for a browser.
      "^axios$": require.resolve("axios"),
      "^ws$": require.resolve("ws"),
      "^yaml$": require.resolve("yaml"),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  maxWorkers: "100%",
  // A worker's heap grows with each test file. At 2 GB it can take longer to exit than Jest's 500 ms.
  workerIdleMemoryLimit: "600MB",
};
