const PACKAGES_TO_TRANSFORM = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "@?expo",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "p-queue",
  "p-timeout",
  "uuid",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/dev/testing"],
  testMatch: ["**/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")}))`],
  // The Node build has the HTTP adapter through which tests reach the fake gateway.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
});

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  globalSetup: "<rootDir>/dev/testing/globalSetup.js",
  globalTeardown: "<rootDir>/dev/testing/globalTeardown.js",
  testTimeout: 120_000,
};
