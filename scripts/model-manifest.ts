// Writes shared/model/pinned-model.ts from a copy of the publisher's file:
//   npx tsx scripts/model-manifest.ts path/to/model.onnx
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { format, resolveConfig } from "prettier";

import { describeModelFile } from "../dev/node/model-manifest";

const URL =
  "https://huggingface.co/onnx-community/Kokoro-82M-v1.0-ONNX/resolve/1939ad2a8e416c0acfeecc08a694d14ef25f2231/onnx/model.onnx";
const PUBLISHED_SHA256 = "8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb";
const VERSION = "Kokoro-82M v1.0";
// The phone reads and hashes a piece on the thread that handles touches, so pieces are small.
const PIECE_BYTES = 4 * 2 ** 20;
const TARGET = path.join(__dirname, "../shared/model/pinned-model.ts");

async function main(file: string | undefined): Promise<void> {
  if (!file) throw new Error(`Give the path of a copy of ${URL}`);
  const manifest = await describeModelFile(file, VERSION, PIECE_BYTES);
  if (manifest.sha256 !== PUBLISHED_SHA256) throw new Error(`${file} is not the pinned model.`);

  const source = `// Written by scripts/model-manifest.ts.
import type { ModelManifest } from "./manifest";

export const MODEL_URL = ${JSON.stringify(URL)};

export const MODEL_MANIFEST: ModelManifest = ${JSON.stringify(manifest)};
`;
  const style = await resolveConfig(TARGET);
  await writeFile(TARGET, await format(source, { ...style, filepath: TARGET }));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
