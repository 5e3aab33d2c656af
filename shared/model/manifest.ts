/** What the downloaded file must be. */
export interface ModelManifest {
  version: string;
  totalBytes: number;
  /** Of the whole file, in hex: the publisher's figure, which names the file. */
  sha256: string;
  /** The phone hashes one buffer at a time, so the file is checked in pieces of this length. */
  pieceBytes: number;
  /** SHA-256 in hex of each piece in order. The last piece may be shorter. */
  pieceSha256: string[];
}

/** SHA-256 of one buffer, as `crypto.subtle.digest` and expo-crypto's `digest` give it. */
export type Sha256 = (bytes: Uint8Array) => Promise<ArrayBuffer>;

/** In the `FileStore`. The engine writes its graphs here too, and they go with the model. */
export const MODEL_FOLDER = "model";
export const MODEL_PATH = `${MODEL_FOLDER}/kokoro-82m-v1.0.onnx`;
