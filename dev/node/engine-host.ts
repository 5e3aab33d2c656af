import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { diskRuntime, type EngineHost, type OnnxRuntime } from "@modules/speech-engine";
import { MODEL_PATH } from "@shared/model/manifest";

import { createNodeFileStore } from "./file-store";
import { ensureModel } from "./model-cache";
import { startRuntimeThread } from "./runtime-thread";

const ASSETS = path.join(__dirname, "../../assets/engine");
const MAX_THREADS = 4;

/** One for each lane, started on first use. */
const runtimes: OnnxRuntime[] = [];

/** The engine's host in Node. The model is downloaded to the user's cache on first use. */
export function nodeEngineHost(
  threads = Math.min(MAX_THREADS, availableParallelism()),
): EngineHost {
  return {
    threads,
    readAsset: async (name) => new Uint8Array(await readFile(path.join(ASSETS, `${name}.bin`))),
    hasLanes: true,
    // Work outside the lanes shares the first one's thread, and so the memory that it has freed.
    async loadRuntime(lane = 0) {
      const runtime = (runtimes[lane] ??= startRuntimeThread());
      const cache = (await ensureModel()).slice(0, -MODEL_PATH.length);
      return diskRuntime(runtime, createNodeFileStore(cache), fileURLToPath);
    },
  };
}
