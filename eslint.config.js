import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP_FILES = ["mobile/**/*.{js,jsx}", "dev/mobile/**/*.{js,jsx}"];

/** Forbids each of `layers` to import from the layers before it. */
function restrictLayers(root, layers) {
  const resolvePaths = (layer) => layer.split(" ").map((directory) => `${root}/${directory}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: layers.slice(0, index + 1).flatMap(resolvePaths),
  }));
}

const zones = [
  { target: ["mobile/src", "mobile/index.js", "backend", "domain"], from: "dev" },
  { target: "domain/src", from: ["mobile", "backend"] },
  ...restrictLayers("mobile/src", [
    "adapters",
    "App.jsx",
    "navigation",
    "screens",
    "components",
    "hooks services",
    "contexts",
    "api outbox",
    "utils constants",
  ]),
  ...restrictLayers("backend/src", [
    "adapters",
    "server.js app.js",
    "routes",
    "controllers middlewares live tasks importers",
    "services",
    "repositories database",
    "utils errors",
  ]),
  { target: ["backend/src/routes", "backend/src/controllers"], from: "backend/src/repositories" },
];

export default defineConfig([
  globalIgnores(["**/.expo", "**/dist", "e2e/output", "**/*.d.ts"]),
  js.configs.recommended,
  {
    ignores: APP_FILES,
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    settings: { "import/resolver": { typescript: {} }, "import/ignore": ["node_modules"] },
  },
  {
    files: APP_FILES,
    extends: [expoConfig],
    settings: {
      "import/resolver": { typescript: { project: "mobile/jsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
  },
  {
    files: ["mobile/tests/**", "**/*.config.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ["e2e/**"], languageOptions: { globals: globals.browser } },
  {
    rules: {
      curly: ["error", "multi-line", "consistent"],
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
]);
