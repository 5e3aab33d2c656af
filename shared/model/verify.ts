import { hex } from "@scure/base";

import type { Platform } from "../platform";
import { throwIfAborted, yieldThread } from "../waiting";
import { MODEL_PATH } from "./manifest";

/** Whether the stored file is the pinned one. It holds one piece in memory at a time. */
export async function verifyModelFile(
  { files, sha256, modelManifest }: Pick<Platform, "files" | "sha256" | "modelManifest">,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<boolean> {
  const { totalBytes, pieceBytes, pieceSha256 } = modelManifest;
  if ((await files.size(MODEL_PATH)) !== totalBytes) return false;

  for (let offset = 0; offset < totalBytes; offset += pieceBytes) {
    const length = Math.min(pieceBytes, totalBytes - offset);
    const digest = await sha256(await files.readRange(MODEL_PATH, offset, length));
    if (hex.encode(new Uint8Array(digest)) !== pieceSha256[offset / pieceBytes]) return false;
    await yieldThread();
    throwIfAborted(signal);
    onProgress((offset + length) / totalBytes);
  }
  return true;
}
