import { join, resolve } from "node:path";

import which from "which";

import { DEV_FOLDER } from "../../../dev/server/paths";

/** The address of a running `npm run dev`. Without it the tests export the app and serve that. */
export const RUNNING_APP = process.env.TEST_APP_URL;
export const PORT = Number(process.env.TEST_PORT ?? 8790);
export const EXPORT_FOLDER = resolve(
  process.env.TEST_EXPORT_DIR ?? join(DEV_FOLDER, "dist", String(PORT)),
);
export const OUTPUT_FOLDER = process.env.TEST_OUTPUT_DIR ?? "test-results";

const CHROMIUM_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return path;
}
