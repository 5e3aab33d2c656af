import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";

import type { ModelManifest } from "@shared/model/manifest";

export async function describeModelFile(
  file: string,
  version: string,
  pieceBytes: number,
): Promise<ModelManifest> {
  const whole = createHash("sha256");
  const pieceSha256: string[] = [];
  let totalBytes = 0;
  // A stream of a file on disk gives full buffers of its high-water mark until the last.
  for await (const piece of createReadStream(file, { highWaterMark: pieceBytes })) {
    whole.update(piece);
    pieceSha256.push(createHash("sha256").update(piece).digest("hex"));
    totalBytes += piece.length;
  }
  return { version, totalBytes, sha256: whole.digest("hex"), pieceBytes, pieceSha256 };
}
