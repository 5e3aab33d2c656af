import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { diskRuntime, type EngineHost } from "@modules/speech-engine";
import { MODEL_PATH } from "@shared/model/manifest";

import { createNodeFileStore } from "./file-store";
import { ensureModel } from "./model-cache";

const ASSETS = path.join(__dirname, "../../assets/engine");
const MAX_THREADS = 4;

/** The engine's host in Node. The model is downloaded to the user's cache on first use. */
export function nodeEngineHost(
  threads = Math.min(MAX_THREADS, availableParallelism()),
): EngineHost {
  return {
    threads,
    readAsset: async (name) => new Uint8Array(await readFile(path.join(ASSETS, `${name}.bin`))),
    async loadRuntime() {
      const cache = (await ensureModel()).slice(0, -MODEL_PATH.length);
      return diskRuntime(
        await import("onnxruntime-node"),
        createNodeFileStore(cache),
        fileURLToPath,
      );
    },
  };
}
