import { readdirSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, it } from "vitest";

import { devDependencies } from "../../package.json";
import { readText, ROOT, runExpo, temporaryFolder } from "./project";

const output = temporaryFolder();

beforeAll(async () => {
  // Hermes's compiler is not built for every processor, and minifying changes nothing tested here.
  const options = ["--source-maps", "--no-bytecode", "--no-minify", "--output-dir", output];
  await runExpo("cli", ["export", "--platform", "ios", "--platform", "android", ...options], ROOT);
});

describe.each(["ios", "android"])("the production bundle for %s", (platform) => {
  const exported = () => JSON.parse(readText(output, "metadata.json")).fileMetadata[platform];
  const sources = (): string[] => JSON.parse(readText(output, `${exported().bundle}.map`)).sources;

  it("holds the app, the engine and the phone's runtime", () => {
    expect(sources()).toEqual(
      expect.arrayContaining([
        "/client/App.tsx",
        "/modules/speech-engine/index.ts",
        "/modules/native-media/index.ts",
        "/modules/native-media/video.ts",
        "/node_modules/onnxruntime-react-native/lib/index.ts",
      ]),
    );
  });

  it("holds nothing of dev/ or test/, and no package that only they use", () => {
    const { dependencies } = JSON.parse(readText(ROOT, "node_modules/react-native/package.json"));
    const devOnly = Object.keys(devDependencies).filter((name) => !(name in dependencies));
    const barred = ["dev", "test", ...devOnly.map((name) => `node_modules/${name}`)];
    expect(
      sources().filter((path) => barred.some((folder) => path.startsWith(`/${folder}/`))),
    ).toEqual([]);
  });

  it("carries every asset of the engine", () => {
    const packed = readdirSync(join(ROOT, "assets/engine")).filter((name) => name.endsWith(".bin"));
    expect(packed).not.toEqual([]);
    expect(exported().assets.filter(({ ext }: { ext: string }) => ext === "bin")).toHaveLength(
      packed.length,
    );
  });
});
