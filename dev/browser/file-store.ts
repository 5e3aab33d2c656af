import type { FileEntry, FileStore } from "@shared/storage/file-store";

import type { Appenders } from "../workers/appender";
import { openFile, openFolder, readBlob, splitPath } from "./opfs";
import { startWorker } from "./worker";

/** Files in the origin private file system. */
export async function openBrowserFiles(): Promise<FileStore> {
  const appenders = await startWorker<Appenders>("appender");
  const objectUrls = new Map<string, { url: string; lastModified: number }>();

  /** An object URL is of the file as it was, so it has to go when the file changes. */
  function revokeUrls(changed: string): void {
    for (const [path, { url }] of objectUrls) {
      if (path !== changed && !path.startsWith(`${changed}/`)) continue;
      URL.revokeObjectURL(url);
      objectUrls.delete(path);
    }
  }

  return {
    size: (path) => unlessMissing(async () => (await readBlob(path)).size, null),
    read: async (path) => bytesOf(await readBlob(path)),
    readRange: async (path, offset, length) =>
      bytesOf((await readBlob(path)).slice(offset, offset + length)),
    async write(path, bytes) {
      // The stream fills a swap file, which takes the path's place only when it closes.
      const stream = await (await openFile(path, { create: true })).createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
      revokeUrls(path);
    },
    openAppender: (path) => appenders.open(path),
    async remove(path) {
      revokeUrls(path);
      const { folder, name } = splitPath(path);
      await unlessMissing(
        async () => (await openFolder(folder)).removeEntry(name, { recursive: true }),
        undefined,
      );
    },
    list: (folder) => unlessMissing(() => listFiles(folder), []),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async uri(path) {
      const blob = await readBlob(path);
      // A video is moved into its place without this store.
      if (objectUrls.get(path)?.lastModified !== blob.lastModified) revokeUrls(path);
      const url = objectUrls.get(path)?.url ?? URL.createObjectURL(blob);
      objectUrls.set(path, { url, lastModified: blob.lastModified });
      return url;
    },
  };
}

async function listFiles(folder: string): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for await (const handle of (await openFolder(folder)).values()) {
    if (handle.kind !== "file") continue;
    // A file may be removed between the listing and the look at it.
    const file = await unlessMissing(() => handle.getFile(), null);
    if (file) entries.push({ name: file.name, size: file.size });
  }
  return entries;
}

async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function unlessMissing<T, U>(action: () => Promise<T>, ifMissing: U): Promise<T | U> {
  try {
    return await action();
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotFoundError") return ifMissing;
    throw error;
  }
}
