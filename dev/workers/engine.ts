import * as ort from "onnxruntime-web/wasm";

import {
  createEngine,
  type EngineAssetName,
  type Runtime,
  WEIGHTS_FILE,
} from "@modules/speech-engine";
import { MODEL_PATH } from "@shared/model/manifest";
import { yieldThread } from "@shared/waiting";

import { readBlob } from "../browser/opfs";
import { ROUTES } from "../routes";
import { offer } from "./offer";

const MAX_THREADS = 4;
const threads = Math.min(MAX_THREADS, navigator.hardwareConcurrency);

async function fetchRuntimeFile(extension: string): Promise<Blob> {
  const response = await fetch(`${ROUTES.runtime}/ort-wasm-simd-threaded.${extension}`);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response.blob();
}

async function readAsset(name: EngineAssetName): Promise<Uint8Array> {
  const { default: dataUrl } = await import(`../../assets/engine/${name}.bin`);
  return new Uint8Array(await (await fetch(dataUrl)).arrayBuffer());
}

/** A run blocks this thread. Without a turn between runs, Cancel would wait for the whole job. */
function yieldingAfterRuns(session: ort.InferenceSession): ort.InferenceSession {
  const run = session.run.bind(session);
  return Object.assign(session, {
    run: (...args: Parameters<typeof run>) => run(...args).finally(yieldThread),
  });
}

const runtime: Runtime = {
  Tensor: ort.Tensor,
  async openSession(_name, graph, options) {
    // The runtime reads the whole model for each session that is given it, needed or not.
    const needsWeights = new TextDecoder().decode(graph).includes(WEIGHTS_FILE);
    const externalData = needsWeights
      ? [{ path: WEIGHTS_FILE, data: await readBlob(MODEL_PATH) }]
      : [];
    return yieldingAfterRuns(
      await ort.InferenceSession.create(graph, { ...options, externalData }),
    );
  },
};

// The runtime's files are fetched now and the assets are in the bundle, so that speech needs no
// server later. The runtime itself starts on first use.
const [script, wasm] = await Promise.all(["mjs", "wasm"].map(fetchRuntimeFile));
ort.env.wasm.wasmPaths = { mjs: URL.createObjectURL(script), wasm: URL.createObjectURL(wasm) };
ort.env.wasm.numThreads = threads;

offer(
  createEngine({
    readAsset,
    loadRuntime: async () => runtime,
    threads,
  }),
);
