const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js"];

// Imports point one way: a directory may import only the directories after it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["store"],
  ["services"],
  ["utils", "constant", "i18n"],
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(["**/.venv/", "dist/", "android/", "ios/", "**/.expo/", "**/*.d.ts"]),
  expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ["./src", "./App.js", "./index.js"], from: "./dev" }, ...layerZones] },
      ],
    },
  },
  {
    files: [
      "*.config.js",
      "dev/**",
      "e2e/**",
      "benchmarks/**",
      "plugins/**",
      "scripts/**",
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ["**/static/**"], languageOptions: { globals: globals.browser } },
  { files: ["dev/testing/**", ...TEST_FILES], languageOptions: { globals: globals.jest } },
]);
