import { diskRuntime, type Runtime } from "@modules/speech-engine";
import type { FileStore } from "@shared/storage/file-store";

/** The runtime does not undo a URI's percent-encoding. */
const uriToPath = (uri: string): string => decodeURIComponent(new URL(uri).pathname);

export async function loadRuntime(files: FileStore): Promise<Runtime> {
  return diskRuntime(await import("onnxruntime-react-native"), files, uriToPath);
}
