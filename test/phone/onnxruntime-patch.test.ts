import { join } from "node:path";
import { describe, expect, it } from "vitest";

import { dependencies, devDependencies } from "../../package.json";
import { readText, ROOT } from "./project";

const VERSION = dependencies["onnxruntime-react-native"];
const read = (path: string) => readText(join(ROOT, "node_modules/onnxruntime-react-native", path));

describe("the installed onnxruntime-react-native", () => {
  it("is the one version that every runtime has", () => {
    const versions = Object.entries({ ...dependencies, ...devDependencies })
      .filter(([name]) => name.startsWith("onnxruntime-"))
      .map(([, version]) => version);
    expect(new Set(versions)).toEqual(new Set([JSON.parse(read("package.json")).version]));
  });

  it("takes native libraries of that version, since later ones send telemetry", () => {
    const gradle = read("android/build.gradle").match(/(?<=onnxruntime-android(-qnn)?:).+(?=@)/g);
    expect(gradle).toEqual([VERSION, VERSION]);
    expect(read("onnxruntime-react-native.podspec")).toContain(`"onnxruntime-c", "${VERSION}"`);
  });

  it("uses no class that Gradle 9 has dropped", () => {
    expect(read("android/build.gradle")).not.toContain("VersionNumber");
  });

  it("lets go of a run's outputs, each of which keeps its session's memory alive", () => {
    expect(read("cpp/InferenceSessionHostObject.cpp")).toMatch(
      /outputValues_\.clear\(\);\s+return Value\(rt, resultObject\)/,
    );
  });

  it("is aligned for 16 KB pages", () => {
    expect(read("android/CMakeLists.txt")).toContain("-Wl,-z,max-page-size=16384");
  });
});
