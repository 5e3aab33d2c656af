import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import type { FileStore } from "@shared/storage/file-store";

async function unlessMissing<Result>(work: Promise<Result>): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
    throw error;
  }
}

export function createNodeFileStore(root: string): FileStore {
  const locate = (name: string): string => path.join(root, name);

  async function locateForWriting(name: string): Promise<string> {
    await fs.mkdir(path.dirname(locate(name)), { recursive: true });
    return locate(name);
  }

  async function size(name: string): Promise<number | null> {
    const stats = await unlessMissing(fs.stat(locate(name)));
    return stats?.isFile() ? stats.size : null;
  }

  return {
    size,
    read: async (name) => new Uint8Array(await fs.readFile(locate(name))),

    async readRange(name, offset, length) {
      const file = await fs.open(locate(name));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },

    async write(name, bytes) {
      const target = await locateForWriting(name);
      const draft = `${target}.${randomUUID()}.part`;
      try {
        await fs.writeFile(draft, bytes);
        await fs.rename(draft, target);
      } finally {
        await fs.rm(draft, { force: true });
      }
    },

    async openAppender(name) {
      const file = await fs.open(await locateForWriting(name), "a");
      return { append: (bytes) => file.appendFile(bytes), close: () => file.close() };
    },

    remove: (name) => fs.rm(locate(name), { recursive: true, force: true }),

    async list(folder) {
      const names = (await unlessMissing(fs.readdir(locate(folder)))) ?? [];
      const sizes = await Promise.all(names.map((name) => size(`${folder}/${name}`)));
      return names.flatMap((name, index) => {
        const bytes = sizes[index];
        return bytes === null ? [] : [{ name, size: bytes }];
      });
    },

    async freeBytes() {
      await fs.mkdir(root, { recursive: true });
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },

    uri: async (name) => pathToFileURL(locate(name)).href,
  };
}
