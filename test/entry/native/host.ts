import fs from "node:fs";
import path from "node:path";

import type { AacEncoder } from "@shared/media/m4a";

interface Host {
  /** Temporary, and this test file's own. */
  folder: string;
  /** The path of the real model in the user's cache. */
  ensureModel(): Promise<string>;
  onnxruntime: typeof import("onnxruntime-node");
  sqlite: typeof import("node-sqlite3-wasm");
  wasmAacEncoder: AacEncoder;
  /** Node's own globals, which its libraries test for with `instanceof`. */
  realm: typeof globalThis;
}

export const { host, expo } = globalThis as unknown as { host: Host; expo: any };

/** The space makes every URI differ from its path. */
const SANDBOX = path.join(host.folder, "App Data");
export const DOCUMENTS = path.join(SANDBOX, "Documents");
export const CACHE = path.join(SANDBOX, "Caches");
for (const folder of [DOCUMENTS, CACHE]) fs.mkdirSync(folder, { recursive: true });

export const toUri = (file: string) =>
  `file://${file.split("/").map(encodeURIComponent).join("/")}`;
export const toPath = (uri: string) => decodeURIComponent(uri.slice("file://".length));

export const filesUnder = (folder: string) =>
  (fs.readdirSync(folder, { recursive: true }) as string[])
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .sort();
