import type { Platform } from "../platform";
import { throwIfAborted } from "../waiting";
import { ConnectionLostError, createLine, type Line } from "./line";
import { MODEL_PATH } from "./manifest";
import { RefusalError, type ByteRange } from "./model-source";
import { createSpeedMeter } from "./speed-meter";

interface TransferOptions {
  signal: AbortSignal;
  /** Between reports of progress. */
  tickMs: number;
  /** A silence this long counts as a lost connection. */
  stallMs: number;
  /** The first bytes have come. */
  onConnected(): Promise<void>;
  onProgress(doneBytes: number, bytesPerSecond: number): void;
}

type TransferPlatform = Pick<Platform, "files" | "modelSource" | "modelUrl" | "modelManifest">;

const wrongSize = (): RefusalError => new RefusalError("its file has the wrong size");

/** A range that begins at `from` or before it. */
async function openRange(
  { modelSource, modelUrl, modelManifest }: TransferPlatform,
  line: Line,
  from: number,
): Promise<ByteRange> {
  const { size, acceptsRanges } = await line.wait((signal) => modelSource.head(modelUrl, signal));
  if (size !== null && size !== modelManifest.totalBytes) throw wrongSize();

  for (const start of acceptsRanges ? [from, 0] : [0]) {
    const range = await line.wait((signal) => modelSource.fetchRange(modelUrl, start, signal));
    if (range.offset <= from) return range;
    line.redial();
  }
  throw new RefusalError("it sent the wrong part of the file");
}

/**
 * One try at appending the rest of the model to the `from` bytes on disk. Throws
 * `ConnectionLostError`, `RefusalError`, or the error of a failed write.
 */
export async function transferModel(
  platform: TransferPlatform,
  from: number,
  { signal, tickMs, stallMs, onConnected, onProgress }: TransferOptions,
): Promise<void> {
  const { totalBytes } = platform.modelManifest;
  const file = await platform.files.openAppender(MODEL_PATH);
  const line = createLine(stallMs);
  const measureSpeed = createSpeedMeter(Date.now());
  let doneBytes = from;
  let receivedBytes = 0;

  const ticker = setInterval(() => {
    line.tick(tickMs);
    if (receivedBytes > 0) onProgress(doneBytes, measureSpeed(receivedBytes, Date.now()));
  }, tickMs);
  signal.addEventListener("abort", line.hangUp);

  try {
    throwIfAborted(signal);
    const range = await openRange(platform, line, from);
    while (doneBytes < totalBytes) {
      const bytes = await line.wait(() => range.read());
      if (bytes === null) throw new ConnectionLostError("The answer ended early.");
      if (receivedBytes === 0) await onConnected();
      receivedBytes += bytes.length;

      const end = range.offset + receivedBytes;
      if (end > totalBytes) throw wrongSize();
      // An answer that begins too early is read past, so what is on disk is never given up.
      if (end <= doneBytes) continue;
      await file.append(bytes.subarray(bytes.length - (end - doneBytes)));
      doneBytes = end;
    }
  } finally {
    clearInterval(ticker);
    signal.removeEventListener("abort", line.hangUp);
    line.hangUp();
    await file.close();
  }
}
