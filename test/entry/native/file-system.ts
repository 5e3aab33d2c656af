import fs from "node:fs";
import path from "node:path";

import { CACHE, DOCUMENTS, toPath, toUri } from "./host";

// After expo-file-system's Swift: it refuses to delete what is missing and to replace unasked.

class Entry {
  constructor(public uri: string) {}

  get path() {
    // Android hands the URI to java.net.URI, which is stricter than a browser.
    if (/[[\]^|{}`\s]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    return toPath(this.uri);
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  validatePath() {
    if (!this.uri.startsWith("file:///")) throw new Error(`Not a file's URI: ${this.uri}`);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileHandle {
  offset = 0;
  private descriptor: number;

  constructor(file: string, mode: string) {
    this.descriptor = fs.openSync(file, mode === "r" ? "r" : "r+");
    if (mode === "wa") this.offset = fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }

  writeBytes(bytes: Uint8Array) {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }

  open(mode: string) {
    return new FileHandle(this.path, mode);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async copy(to: Entry) {
    fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
  }

  async move(to: Entry, { overwrite = false } = {}) {
    if (to.stats && !overwrite) throw new Error("The destination exists");
    fs.renameSync(this.path, to.path);
    this.uri = to.uri;
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error("The folder exists");
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: toUri(path.join(this.path, entry.name)),
    }));
  }
}

export const FileSystem = {
  documentDirectory: `${toUri(DOCUMENTS)}/`,
  cacheDirectory: `${toUri(CACHE)}/`,
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
};

export const ExponentFileSystem = { getFreeDiskStorageAsync: async () => 64e9 };

export const ExpoAsset = { downloadAsync: async (_url: string, hash: string) => toUri(hash) };
