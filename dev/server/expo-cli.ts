import { type ChildProcess, spawn } from "node:child_process";

import { DEV_FOLDER } from "./paths";

/** Keeps Expo's command line off the network. Headless, it does not fetch React Native DevTools. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs an Expo command on the dev project. It ends when this process does. */
export function spawnExpo(args: string[]): ChildProcess {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: DEV_FOLDER,
    // A tab that Expo opened would go to Metro's own port, which lacks the model and the workers.
    env: { ...process.env, ...EXPO_ENV, BROWSER: "none" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  process.once("exit", () => child.kill());
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, () => process.exit());
  return child;
}
