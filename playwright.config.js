const { execSync } = require("node:child_process");

const { defineConfig } = require("@playwright/test");

const { APP_URL, PORT_OFFSET, DATABASE_URL } = require("./e2e/support/environment");

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: "dark" },
  bulgarian: { locale: "bg-BG", viewport: { width: 320, height: 640 } },
  "large-text": { fontScale: 2 },
};

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
    .toString()
    .trim();

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: "en-GB",
    timezoneId: "Europe/Sofia",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: "e2e/screenshots",
      use,
    })),
  ],
  webServer: {
    command: "node dev/start.js --reset",
    url: APP_URL,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    env: {
      DATABASE_URL,
      DEV_PORT_OFFSET: String(PORT_OFFSET),
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  },
});
