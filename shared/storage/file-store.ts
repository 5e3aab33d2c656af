export interface FileAppender {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileEntry {
  name: string;
  size: number;
}

/**
 * The app's document directory. Paths are relative to it and use "/", because iOS moves the
 * directory at an update. Writing makes the folders that are missing.
 */
export interface FileStore {
  /** In bytes, or null where there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string): Promise<Uint8Array>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces the file. A write that fails leaves no part of the new bytes at `path`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  openAppender(path: string): Promise<FileAppender>;
  /** Removes a file, or a folder with all in it. One that is not there is no error. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder; none if the folder is missing. */
  list(folder: string): Promise<FileEntry[]>;
  freeBytes(): Promise<number>;
  /** An address that a player, an image view or the share sheet can open. Never stored. */
  uri(path: string): Promise<string>;
}
