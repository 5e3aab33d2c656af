import type { InferenceSession, TensorConstructor } from "onnxruntime-common";

import { MODEL_FOLDER } from "@shared/model/manifest";
import type { FileStore } from "@shared/storage/file-store";

import type { Runtime, Session } from "./host";

export interface OnnxRuntime {
  InferenceSession: {
    create(path: string, options: InferenceSession.SessionOptions): Promise<Session>;
  };
  Tensor: TensorConstructor;
}

/**
 * A native ONNX Runtime, on the model in `files`. Each graph is written beside the model and opened
 * by path: from a buffer, the runtime would have no folder in which to find the weights, and the
 * phone's would drop the options.
 */
export function diskRuntime(
  { InferenceSession, Tensor }: OnnxRuntime,
  files: FileStore,
  uriToPath: (uri: string) => string,
): Runtime {
  return {
    Tensor,
    async openSession(name, graph, options) {
      const path = `${MODEL_FOLDER}/${name}.graph.onnx`;
      if (!(await holds(files, path, graph))) await files.write(path, graph);
      return InferenceSession.create(uriToPath(await files.uri(path)), options);
    },
  };
}

async function holds(files: FileStore, path: string, bytes: Uint8Array): Promise<boolean> {
  if ((await files.size(path)) !== bytes.length) return false;
  return (await files.read(path)).every((byte, at) => byte === bytes[at]);
}
