import { defineConfig } from "@playwright/test";

import { findChromium, OUTPUT_FOLDER, PORT, RUNNING_APP } from "./test/browser/support/settings";

const baseURL = RUNNING_APP ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  outputDir: OUTPUT_FOLDER,
  reporter: "list",
  // The real model takes every core that it is given.
  workers: 1,
  // A few tests tap and record in real time, which a stalled machine can spoil.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: RUNNING_APP
    ? undefined
    : { command: "npx tsx test/browser/support/serve-export.ts", url: baseURL, timeout: 300_000 },
});
