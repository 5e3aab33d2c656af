import { proxy } from "comlink";

import type { FileAppender } from "@shared/storage/file-store";

import { openFile } from "../browser/opfs";
import { offer } from "./offer";

/** Only a worker has these, so the DOM's types lack them. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
  }>;
}

// A page's `createWritable` copies the whole file when it opens, and keeps nothing unless it is
// closed. An access handle writes in place, so the bytes outlive a killed tab.
const appenders = {
  async open(path: string) {
    const file = (await openFile(path, { create: true })) as WorkerFileHandle;
    const handle = await file.createSyncAccessHandle();
    return proxy<FileAppender>({
      async append(bytes) {
        const written = handle.write(bytes, { at: handle.getSize() });
        if (written !== bytes.length) throw new Error("The browser's storage is full");
      },
      close: async () => handle.close(),
    });
  },
};

export type Appenders = typeof appenders;

offer(appenders);
