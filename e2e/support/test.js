import { test as base, expect } from "@playwright/test";

import { createAppDriver } from "./appDriver";
import { createScreenCapture } from "./screenCapture";

// Chromium itself logs each request that fails or gets an error status.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  fontScale: [1, { option: true }],

  /** The app's driver. A warning or error in the console fails the test. */
  app: async ({ page, locale, fontScale }, provide) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
    });

    const app = createAppDriver(page, locale.slice(0, 2));
    await app.setFlag("fontScale", fontScale);
    await provide(app);
    expect(problems).toEqual([]);
  },

  capture: ({ page, fontScale }, provide, { project }) =>
    provide(
      createScreenCapture({ page, fontScale, variant: project.name.replace("screenshots-", "") }),
    ),
});

export { expect };
