import type { InferenceSession, Tensor, TensorConstructor } from "onnxruntime-common";

import type { EngineAssetName } from "./assets";
import type { Lane } from "./graph/program";

export type AssetReader = (name: EngineAssetName) => Promise<Uint8Array>;

/** What the phone, the browser's worker and Node each hand to the engine. */
export interface EngineHost {
  readAsset: AssetReader;
  /** Called on first use only, since importing the phone's runtime installs it. */
  loadRuntime(lane?: Lane): Promise<Runtime>;
  /** Whether sessions load quickly, and those of different lanes run at the same time. */
  hasLanes?: boolean;
  /** Fixed for a device: another count may round sums differently, and so change the bytes. */
  threads: number;
}

export interface Session {
  run(feeds: Record<string, Tensor>): Promise<Record<string, Pick<Tensor, "data">>>;
  release(): Promise<void>;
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
  ): Promise<Session>;
}

export const WEIGHTS_FILE = "kokoro-82m-v1.0.onnx";
