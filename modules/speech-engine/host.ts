import type { InferenceSession, TensorConstructor } from "onnxruntime-common";

import type { EngineAssetName } from "./assets";

export type AssetReader = (name: EngineAssetName) => Promise<Uint8Array>;

/** What the phone, the browser's worker and Node each hand to the engine. */
export interface EngineHost {
  readAsset: AssetReader;
  /** Called on first use only, since importing the phone's runtime installs it. */
  loadRuntime(): Promise<Runtime>;
  /** Fixed for a device: another count may round sums differently, and so change the bytes. */
  threads: number;
}

export interface Runtime {
  Tensor: TensorConstructor;
  /**
   * Opens one of the engine's graphs. Its weights are ONNX external data at the relative
   * location `WEIGHTS_FILE`, which must resolve to the downloaded model.
   */
  openSession(
    name: string,
    graph: Uint8Array,
    options: InferenceSession.SessionOptions,
  ): Promise<InferenceSession>;
}

export const WEIGHTS_FILE = "kokoro-82m-v1.0.onnx";
