import { join } from "node:path";

import { build } from "esbuild";

import { DEV_FOLDER } from "./paths";

export const WORKER_NAMES = ["appender", "engine"];

/** Metro cannot bundle onnxruntime-web. Each page load bundles anew, and so picks up edits. */
export async function bundleWorker(name: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(DEV_FOLDER, "workers", `${name}.ts`)],
    bundle: true,
    format: "esm",
    // The browser decodes these itself. The "binary" loader's script takes seconds.
    loader: { ".bin": "dataurl" },
    // Takes the build of onnxruntime-web that is told where its WebAssembly is.
    conditions: ["onnxruntime-web-use-extern-wasm"],
    write: false,
  });
  return outputFiles[0].text;
}
