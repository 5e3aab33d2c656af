import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import { UserError } from "../errors";
import { safeFileName } from "../media/file-name";
import { createMutex } from "../mutex";
import type { Platform } from "../platform";
import type { WithDatabase } from "../storage/database";
import { discardFile, folderBytes, sweepFolder } from "../storage/folders";
import { saving } from "../storage/full-disk";
import { eraseDeletedRows } from "../storage/schema";
import { ENTRY_FILES, entryPath, type EntryFile } from "./entry-files";
import type { Generation } from "./generation";
import {
  deleteGenerations,
  insertGeneration,
  readGeneration,
  readSummaries,
  summarize,
} from "./generation-records";
import type { History } from "./history";

const MAX_ENTRIES = 500;

export type NewGeneration = Omit<Generation, "audioPath" | "audioBytes" | "createdAt">;

export interface HistoryService extends History {
  /** Stores the entry with its M4A, whole or not at all. */
  add(generation: NewGeneration, audio: Uint8Array): Promise<Generation>;
  /** Throws `UserError` if the entry is gone, or its audio is missing or cut short. */
  requireAudio(id: string): Promise<Generation>;
  /** Has `place` put a finished video at the entry's path, unless the entry was deleted meanwhile. */
  replaceVideo(id: string, place: (path: string) => Promise<void>): Promise<void>;
  fileBytes(): Promise<number>;
}

export async function openHistory({
  database,
  files,
  shareSheet,
}: WithDatabase & Pick<Platform, "files" | "shareSheet">): Promise<HistoryService> {
  const saved = await readSummaries(database);
  const store = createStore(() => ({ entries: saved }));
  const inTurn = createMutex();
  const kinds = Object.values(ENTRY_FILES);
  const allIds = (): string[] => store.getState().entries.map(({ id }) => id);

  async function removeEntries(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await saving(files, () => deleteGenerations(database, ids));
    const gone = new Set(ids);
    store.setState(({ entries }) => ({ entries: entries.filter(({ id }) => !gone.has(id)) }));
    for (const id of ids) for (const kind of kinds) await discardFile(files, entryPath(kind, id));
  }

  async function erase(ids: string[]): Promise<void> {
    await removeEntries(ids);
    await eraseDeletedRows(database);
  }

  const prune = (): Promise<void> =>
    bestEffort("prune the history", removeEntries(allIds().slice(MAX_ENTRIES)));

  async function add(fields: NewGeneration, audio: Uint8Array): Promise<Generation> {
    const generation: Generation = {
      ...fields,
      audioPath: entryPath(ENTRY_FILES.audio, fields.id),
      audioBytes: audio.length,
      createdAt: new Date().toISOString(),
    };
    try {
      await saving(files, async () => {
        await files.write(generation.audioPath, audio);
        await insertGeneration(database, generation);
      });
    } catch (error) {
      await discardFile(files, generation.audioPath);
      throw error;
    }
    store.setState(({ entries }) => ({ entries: [summarize(generation), ...entries] }));
    await prune();
    return generation;
  }

  async function requireEntry(id: string): Promise<Generation> {
    const generation = await readGeneration(database, id);
    if (!generation) throw new UserError("This entry has been deleted.");
    return generation;
  }

  async function requireAudio(id: string): Promise<Generation> {
    const generation = await requireEntry(id);
    if ((await files.size(generation.audioPath)) !== generation.audioBytes) {
      throw new UserError("This entry's audio is missing or damaged. Generate it again.");
    }
    return generation;
  }

  function share(kind: EntryFile, { id, voiceNameSnapshot, text }: Generation): Promise<void> {
    return shareSheet.share({
      path: entryPath(kind, id),
      fileName: safeFileName(`${voiceNameSnapshot} - ${text}`, kind.extension),
      mimeType: kind.mimeType,
    });
  }

  await prune();
  for (const kind of kinds) {
    const owned = allIds().map((id) => entryPath(kind, id));
    await sweepFolder(files, kind.folder, owned);
  }

  return {
    store,
    add: (fields, audio) => inTurn(() => add(fields, audio)),
    get: (id) => readGeneration(database, id),
    audioUri: async (id) => files.uri((await requireAudio(id)).audioPath),
    requireAudio,
    shareAudio: async (id) => share(ENTRY_FILES.audio, await requireAudio(id)),
    shareVideo: async (id) => share(ENTRY_FILES.video, await requireEntry(id)),

    async videoUri(id) {
      const path = entryPath(ENTRY_FILES.video, id);
      return (await files.size(path)) ? files.uri(path) : null;
    },

    replaceVideo: (id, place) =>
      inTurn(async () => {
        await requireEntry(id);
        await place(entryPath(ENTRY_FILES.video, id));
      }),

    remove: (id) => inTurn(() => erase(allIds().filter((other) => other === id))),
    clear: () => inTurn(() => erase(allIds())),

    async fileBytes() {
      const sizes = await Promise.all(kinds.map(({ folder }) => folderBytes(files, folder)));
      return sizes.reduce((sum, size) => sum + size);
    },
  };
}
