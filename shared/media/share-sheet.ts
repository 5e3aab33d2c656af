export interface SharedFile {
  /** In the `FileStore`. */
  path: string;
  /** The name that the receiver sees, with its extension. Already safe as a file name. */
  fileName: string;
  mimeType: string;
}

/** The only way by which anything leaves the device. */
export interface ShareSheet {
  share(file: SharedFile): Promise<void>;
}
