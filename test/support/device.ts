import { randomInt, randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";

import type { SharedFile } from "@shared/media/share-sheet";
import type { Platform } from "@shared/platform";
import type { Connection, Databases } from "@shared/storage/database";

import { openNodeDatabase } from "../../dev/node/database";
import { createNodeModelPlatform } from "../../dev/node/model-platform";
import { startModelServer, type ModelServerOptions } from "../stand-ins/model-server";
import { createSineSynth } from "../stand-ins/sine-synth";
import { createFaultyDisk } from "./disk";

const DATABASE = "hushwren.db";

export function tempFolder() {
  const folder = fs.mkdtempSync(path.join(tmpdir(), "hushwren-test-"));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** A phone for one test: real files, real SQLite and a real HTTP host, with levers to pull. */
export async function createDevice(options: ModelServerOptions & { chunkDelayMs?: number } = {}) {
  const folder = tempFolder();
  const server = await startModelServer(options);
  const disk = createFaultyDisk();
  const events = new EventEmitter();
  const keyValues = new Map<string, string>();
  const awake = new Set<string>();
  const shared: SharedFile[] = [];
  const synth = createSineSynth(options);
  /** A shortage that the system tells of only when it is asked. */
  const memory = { low: false };
  let shutDown = async () => {};

  const on = (event: string) => (listener: (value: boolean) => void) => {
    events.on(event, listener);
    return () => void events.off(event, listener);
  };

  const connections = new Set<Connection>();
  async function close(connection: Connection) {
    if (connections.delete(connection)) await connection.closeAsync();
  }

  const databases: Databases = {
    async open(name) {
      const connection = openNodeDatabase(path.join(folder, name));
      connections.add(connection);
      // Waiting for the disk guards against a power cut, which no test makes. A damaged file refuses.
      await Promise.allSettled([connection.execAsync("PRAGMA synchronous = OFF")]);
      return { ...disk.database(connection), closeAsync: () => close(connection) };
    },
    remove: async (name) => fs.rmSync(path.join(folder, name), { force: true }),
  };

  /** Ends the app that is running, if any, and starts one on what it left behind. */
  async function boot<App extends { close(): Promise<void> }>(
    open: (platform: Platform) => Promise<App>,
    overrides: Partial<Platform> = {},
  ): Promise<App> {
    await stop();
    const node = createNodeModelPlatform(folder, server.url, server.manifest);
    const app = await open({
      ...node,
      databases,
      files: disk.files(node.files),
      keyValues: {
        getItem: async (key) => keyValues.get(key) ?? null,
        setItem: async (key, value) => void keyValues.set(key, value),
      },
      synth,
      audioEncoder: { encodeM4a: async (samples) => new Uint8Array(samples.buffer) },
      shareSheet: { share: async (file) => void shared.push(file) },
      lifecycle: {
        onForegroundChange: on("foreground"),
        onMemoryWarning: on("memory"),
        checkMemory: () => memory.low && queueMicrotask(() => events.emit("memory")),
      },
      network: { onChange: on("network") },
      keepAwake: {
        activate: async (tag) => void awake.add(tag),
        deactivate: async (tag) => void awake.delete(tag),
      },
      newId: randomUUID,
      randomSeed: () => randomInt(2 ** 32),
      ...overrides,
    });
    shutDown = () => app.close();
    return app;
  }

  async function stop() {
    await shutDown();
    shutDown = async () => {};
    for (const connection of connections) await close(connection);
  }

  onTestFinished(async () => {
    await stop();
    await server.close();
  });

  return {
    server,
    disk,
    synth,
    keyValues,
    awake,
    shared,
    memory,
    boot,
    stop,
    locate: (file: string) => path.join(folder, file),
    databaseBytes: () => fs.readFileSync(path.join(folder, DATABASE)),
    /** Every file but the database itself. */
    files: () =>
      (fs.readdirSync(folder, { recursive: true }) as string[])
        .filter((file) => file !== DATABASE && fs.statSync(path.join(folder, file)).isFile())
        .map((file) => file.replaceAll(path.sep, "/"))
        .sort(),
    setConnected: (connected: boolean) => events.emit("network", connected),
    setForeground: (inForeground: boolean) => events.emit("foreground", inForeground),
    warnOfMemory: () => events.emit("memory"),
  };
}
