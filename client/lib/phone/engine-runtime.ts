import type { Runtime } from "@modules/speech-engine";
import { MODEL_FOLDER } from "@shared/model/manifest";
import type { FileStore } from "@shared/storage/file-store";

export async function loadRuntime(files: FileStore): Promise<Runtime> {
  const { InferenceSession, Tensor } = await import("onnxruntime-react-native");
  return {
    Tensor,
    // A graph goes by path, beside the model: from a buffer this runtime would drop the options,
    // and would have no folder in which to find the weights.
    async openSession(name, graph, options) {
      const path = `${MODEL_FOLDER}/${name}.graph.onnx`;
      if (!(await holds(files, path, graph))) await files.write(path, graph);
      // The runtime does not undo a URI's percent-encoding.
      const { pathname } = new URL(await files.uri(path));
      return InferenceSession.create(decodeURIComponent(pathname), options);
    },
  };
}

async function holds(files: FileStore, path: string, bytes: Uint8Array): Promise<boolean> {
  if ((await files.size(path)) !== bytes.length) return false;
  return (await files.read(path)).every((byte, at) => byte === bytes[at]);
}
