import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";

import type { FileStore } from "@shared/storage/file-store";

import { createScratchFolder } from "./scratch";

export const documentFile = (path: string): File => new File(Paths.document, path);
const documentFolder = (path: string): Directory => new Directory(Paths.document, path);

/** Makes the folders that are missing, and replaces any file there. */
export async function moveIntoDocuments(draft: File, path: string): Promise<void> {
  const file = documentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await draft.move(file, { overwrite: true });
}

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const phoneFiles: FileStore = {
  async size(path) {
    const file = documentFile(path);
    return file.exists ? file.size : null;
  },

  read: async (path) => documentFile(path).bytes(),

  readRange: async (path, offset, length) =>
    withHandle(documentFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  async write(path, bytes) {
    const folder = createScratchFolder();
    try {
      const draft = new File(folder, "draft");
      draft.create();
      // Not `File.write`: on Android that ignores a short write, which is how a disk fills.
      withHandle(draft, FileMode.WriteOnly, (handle) => handle.writeBytes(bytes));
      await moveIntoDocuments(draft, path);
    } finally {
      folder.delete();
    }
  },

  async openAppender(path) {
    const file = documentFile(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async remove(path) {
    // Each of the two exists only if what lies at the path is of its own kind.
    [documentFile(path), documentFolder(path)].find((entry) => entry.exists)?.delete();
  },

  async list(path) {
    const folder = documentFolder(path);
    const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
    return files.map(({ name, size }) => ({ name, size }));
  },

  // `Paths.availableDiskSpace` leaves out the space that iOS would clear for a download.
  freeBytes: getFreeDiskStorageAsync,

  uri: async (path) => documentFile(path).uri,
};
