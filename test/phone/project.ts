import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll } from "vitest";

import { EXPO_ENV } from "../../dev/server/expo-cli";

export const ROOT = join(__dirname, "../..");

export const readText = (...path: string[]) => readFileSync(join(...path), "utf8");

/** Lasts until the end of the test file. */
export function temporaryFolder(prefix = "hushwren-phone-") {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), prefix)));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs one of the programs of the expo package, and gives what it printed. */
export async function runExpo(program: "cli" | "autolinking", args: string[], cwd: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(ROOT, "node_modules/expo/bin", program), ...args],
    { cwd, env: { ...process.env, ...EXPO_ENV, NODE_ENV: "production" } },
  );
  return stdout;
}

/** The native code that a build would link: Expo's modules, then React Native's. */
export async function autolink(platform: "ios" | "android") {
  const ask = async (command: string) =>
    JSON.parse(await runExpo("autolinking", [command, "--platform", platform, "--json"], ROOT));
  const [expo, reactNative] = await Promise.all([ask("resolve"), ask("react-native-config")]);
  return {
    expoModules: expo.modules as { packageName: string }[],
    names: [
      ...expo.modules.map(({ packageName }: { packageName: string }) => packageName),
      ...Object.keys(reactNative.dependencies).filter(
        (name) => reactNative.dependencies[name].platforms[platform],
      ),
    ] as string[],
  };
}
