import { cpSync, existsSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, it } from "vitest";

import { autolink, readText, ROOT, runExpo, temporaryFolder } from "./project";

const project = temporaryFolder();

beforeAll(async () => {
  for (const name of ["package.json", "app.json", "assets/images", "modules/native-media"]) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"));
  await runExpo("cli", ["prebuild", "--no-install"], project);
});

describe("the Android project", () => {
  const MANIFEST = "src/main/AndroidManifest.xml";

  it("asks for the microphone, the network and haptics, with its libraries' wishes merged in", async () => {
    const manifests = [
      join(project, "android/app", MANIFEST),
      ...(await autolink("android")).names.map((name) =>
        join(ROOT, "node_modules", name, "android", MANIFEST),
      ),
    ].filter((path) => existsSync(path));
    const tags = manifests.flatMap((path) => readText(path).match(/<uses-permission[^>]+>/g) ?? []);
    const nameOf = (tag: string) => /android:name="(?:android\.permission\.)?(.+?)"/.exec(tag)![1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);

    expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual(
      ["ACCESS_NETWORK_STATE", "INTERNET", "MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"],
    );
  });

  it("allows neither a backup nor a transfer to another device", () => {
    const manifest = readText(project, "android/app", MANIFEST);
    expect(manifest).toContain('android:allowBackup="false"');
    const [, rulesName] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest)!;
    const rules = readText(project, `android/app/src/main/res/xml/${rulesName}.xml`);
    for (const section of ["cloud-backup", "device-transfer"]) {
      for (const domain of ["root", "file", "database", "sharedpref"]) {
        expect(rules).toMatch(
          new RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`),
        );
      }
    }
  });

  it("is built for 64-bit processors only", () => {
    expect(readText(project, "android/gradle.properties")).toMatch(
      /^reactNativeArchitectures=arm64-v8a,x86_64$/m,
    );
  });
});

describe("the iOS project", () => {
  const read = (name: string) => readText(project, "ios/Hushwren", name);

  it("asks for the microphone and photos, in its own words, and never runs in the background", () => {
    const info = read("Info.plist");
    const reasons = [...info.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(\w+)/g)];
    expect(reasons.map(([, key, firstWord]) => [key, firstWord]).sort()).toEqual([
      ["NSMicrophoneUsageDescription", "Hushwren"],
      ["NSPhotoLibraryUsageDescription", "Hushwren"],
    ]);
    expect(info).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  });

  it("is entitled to more memory and nothing else", () => {
    expect(read("Hushwren.entitlements").match(/(?<=<key>).+(?=<\/key>)/g)).toEqual([
      "com.apple.developer.kernel.increased-memory-limit",
    ]);
  });

  it("declares that it tracks nobody and collects nothing", () => {
    const privacy = read("PrivacyInfo.xcprivacy");
    expect(privacy).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacy).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacy).toContain("NSPrivacyAccessedAPICategoryDiskSpace");
  });
});
