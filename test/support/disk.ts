import type { Database } from "@shared/storage/database";
import type { FileStore } from "@shared/storage/file-store";

type DiskFault = "full" | "kill";

/** Stands between the app and its real files and database, to fail from a chosen write on. */
export function createFaultyDisk() {
  let fault: DiskFault | null = null;
  let writesLeft = 0;
  let struck = false;
  let freeBytes: number | null = null;

  /** A full disk still lets files be removed. A killed app does nothing at all. */
  function guard(frees = false) {
    if (!fault || (frees && fault === "full") || writesLeft-- > 0) return;
    struck = true;
    throw new Error(fault === "full" ? "No room left" : "Killed");
  }

  return {
    failFrom(write: number, kind: DiskFault) {
      [fault, writesLeft, struck] = [kind, write, false];
    },
    /** Whether the fault has met a write. */
    get struck() {
      return struck;
    },
    setFreeBytes(bytes: number) {
      freeBytes = bytes;
    },
    mend() {
      [fault, struck, freeBytes] = [null, false, null];
    },

    files: (real: FileStore): FileStore => ({
      ...real,
      async write(path, bytes) {
        try {
          guard();
        } catch (error) {
          if (fault === "kill") await real.write(`${path}.part`, bytes.subarray(0, 100));
          throw error;
        }
        await real.write(path, bytes);
      },
      async openAppender(path) {
        const file = await real.openAppender(path);
        return {
          close: () => file.close(),
          async append(bytes) {
            const half = bytes.length >> 1;
            await file.append(bytes.subarray(0, half));
            guard();
            await file.append(bytes.subarray(half));
          },
        };
      },
      async remove(path) {
        guard(true);
        await real.remove(path);
      },
      freeBytes: async () => (struck && fault === "full" ? 0 : (freeBytes ?? 64e9)),
    }),

    database: (real: Database): Database => ({
      ...real,
      async execAsync(sql) {
        if (!sql.startsWith("PRAGMA")) guard();
        await real.execAsync(sql);
      },
      async runAsync(sql, params) {
        guard();
        return real.runAsync(sql, params);
      },
    }),
  };
}
