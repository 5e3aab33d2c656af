import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";

import { dependencies } from "../../package.json";
import { autolink, ROOT } from "./project";

function hasNativeCode(name: string, platform: "ios" | "android") {
  const root = join(ROOT, "node_modules", name);
  if (platform === "android") {
    return ["build.gradle", "build.gradle.kts"].some((file) =>
      existsSync(join(root, "android", file)),
    );
  }
  return [root, join(root, "ios")]
    .filter((folder) => existsSync(folder))
    .some((folder) => readdirSync(folder).some((file) => file.endsWith(".podspec")));
}

describe.each(["ios", "android"] as const)("autolinking for %s", (platform) => {
  it("links every dependency that has native code, and our own module", async () => {
    const { names, expoModules } = await autolink(platform);
    const native = Object.keys(dependencies).filter(
      (name) => name !== "react-native" && hasNativeCode(name, platform),
    );

    expect(native).toContain("onnxruntime-react-native");
    expect(native.filter((name) => !names.includes(name))).toEqual([]);
    const ours = expoModules.find(({ packageName }) => packageName === "native-media");
    expect(JSON.stringify(ours)).toContain("NativeMediaModule");
    expect(JSON.stringify(ours)).toContain("NativeVideoModule");
    // Taken for an Expo module, its React package would never be registered.
    expect(expoModules.map(({ packageName }) => packageName)).not.toContain(
      "onnxruntime-react-native",
    );
  });
});
