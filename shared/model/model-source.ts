export interface RemoteFile {
  /** In bytes, or null where the host does not say. */
  size: number | null;
  acceptsRanges: boolean;
}

export interface ByteRange {
  /** Where in the file `bytes` begin. A host may answer with another place than was asked for. */
  offset: number;
  /** The next bytes, or null at the end. Rejects when the connection is lost or aborted. */
  read(): Promise<Uint8Array | null>;
}

/** The host will not give the file, so trying again by itself would not help. */
export class RefusalError extends Error {
  override name = "RefusalError";
}

/** Both calls throw `RefusalError` for a refusal. Any other error is a lost connection. */
export interface ModelSource {
  head(url: string, signal: AbortSignal): Promise<RemoteFile>;
  /** The file from byte `from` to its end. Aborting closes the connection. */
  fetchRange(url: string, from: number, signal: AbortSignal): Promise<ByteRange>;
}
