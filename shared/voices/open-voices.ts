import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import { UserError } from "../errors";
import { createMutex } from "../mutex";
import type { Platform } from "../platform";
import type { SettingsService } from "../settings/settings";
import type { EngineQueue } from "../speech/job-queue";
import type { WithDatabase } from "../storage/database";
import { discardFile, folderBytes, sweepFolder } from "../storage/folders";
import { saving } from "../storage/full-disk";
import { eraseDeletedRows } from "../storage/schema";
import { FINGERPRINT_BYTES } from "./fingerprint";
import { CARD_FOLDER, shareCard } from "./share-card";
import { favoritesFirst, PICTURE_FOLDER, type NewVoice, type Voice } from "./voice";
import { uniqueVoiceName } from "./voice-name";
import {
  deleteVoice,
  insertVoice,
  loadVoices,
  readFingerprint,
  updateVoice,
} from "./voice-records";
import type { Voices, VoicesState } from "./voices";

const VOICE_DELETED = "Voice deleted";

export interface VoicesService extends Voices {
  /** Throws `UserError` if the voice has been deleted. */
  requireVoice(id: string): Voice;
  fileBytes(): Promise<number>;
}

function arrange(voices: Voice[], chosenId: string | null): VoicesState {
  const builtin = voices.filter(({ kind }) => kind === "builtin");
  const plain = [...builtin, ...voices.filter(({ kind }) => kind !== "builtin")];
  return {
    voices,
    picker: favoritesFirst(plain),
    chosen: voices.find(({ id }) => id === chosenId) ?? builtin[0],
  };
}

function checkFingerprint(fingerprint: Uint8Array): void {
  if (fingerprint.length !== FINGERPRINT_BYTES) {
    throw new UserError("A voice's fingerprint must be exactly 4,096 bytes.");
  }
}

export async function openVoices(
  platform: WithDatabase & Pick<Platform, "files" | "shareSheet" | "newId">,
  settings: SettingsService,
  queue: EngineQueue,
): Promise<VoicesService> {
  const { database, files } = platform;
  const saved = await loadVoices(database);
  const chosenId = (): string | null => settings.store.getState().lastVoiceId;
  const store = createStore(() => arrange(saved, chosenId()));
  const inTurn = createMutex();

  const all = (): Voice[] => store.getState().voices;
  const publish = (voices: Voice[]): void => store.setState(arrange(voices, chosenId()));
  const namesBeside = (id: string | null): string[] =>
    all().flatMap((voice) => (voice.id === id ? [] : [voice.name]));

  function requireVoice(id: string): Voice {
    const voice = all().find((candidate) => candidate.id === id);
    if (!voice) throw new UserError(VOICE_DELETED);
    return voice;
  }

  function requireOwn(id: string): Voice {
    const voice = requireVoice(id);
    if (voice.kind === "builtin") throw new UserError("Built-in voices cannot be changed.");
    return voice;
  }

  /** Writes the picture, if there is one, and takes it back unless `record` succeeds. */
  async function withPicture(
    picture: Uint8Array | null | undefined,
    record: (picturePath: string | null) => Promise<Voice>,
  ): Promise<Voice> {
    if (!picture) return record(null);
    const path = `${PICTURE_FOLDER}/${platform.newId()}.jpg`;
    try {
      await saving(files, () => files.write(path, picture));
      return await record(path);
    } catch (error) {
      await discardFile(files, path);
      throw error;
    }
  }

  async function add({ kind, name, fingerprint, consentAt, picture }: NewVoice): Promise<Voice> {
    checkFingerprint(fingerprint);
    const uniqueName = uniqueVoiceName(name, namesBeside(null));
    return withPicture(picture, async (picturePath) => {
      const now = new Date().toISOString();
      const voice: Voice = {
        id: platform.newId(),
        kind,
        name: uniqueName,
        builtinKey: null,
        description: null,
        picturePath,
        favorite: false,
        consentAt,
        createdAt: now,
        updatedAt: now,
      };
      await saving(files, () => insertVoice(database, voice, fingerprint));
      publish([voice, ...all()]);
      return voice;
    });
  }

  async function change(
    old: Voice,
    changes: Partial<Voice>,
    fingerprint: Uint8Array | null = null,
  ): Promise<Voice> {
    const voice = { ...old, ...changes, updatedAt: new Date().toISOString() };
    await saving(files, () => updateVoice(database, voice, fingerprint));
    publish(all().map((other) => (other.id === voice.id ? voice : other)));
    return voice;
  }

  async function remove(id: string): Promise<void> {
    if (!all().some((voice) => voice.id === id)) return;
    const { picturePath } = requireOwn(id);
    await saving(files, () => deleteVoice(database, id));
    queue.stopVoice(id, VOICE_DELETED);
    publish(all().filter((voice) => voice.id !== id));
    if (chosenId() === id) {
      await bestEffort("forget the chosen voice", settings.update({ lastVoiceId: null }));
    }
    if (picturePath) await discardFile(files, picturePath);
    await eraseDeletedRows(database);
  }

  async function requireFingerprint(id: string): Promise<Uint8Array> {
    const fingerprint = await readFingerprint(database, id);
    if (!fingerprint) throw new UserError(VOICE_DELETED);
    return fingerprint;
  }

  settings.store.subscribe((now, before) => {
    if (now.lastVoiceId !== before.lastVoiceId) publish(all());
  });
  const pictures = saved.map(({ picturePath }) => picturePath);
  await sweepFolder(files, PICTURE_FOLDER, pictures);
  await sweepFolder(files, CARD_FOLDER, []);

  return {
    store,
    requireVoice,
    choose: async (id) => settings.update({ lastVoiceId: requireVoice(id).id }),
    add: (voice) => inTurn(() => add(voice)),
    remove: (id) => inTurn(() => remove(id)),
    setFavorite: (id, favorite) => inTurn(() => change(requireVoice(id), { favorite })),
    rename: (id, name) =>
      inTurn(() => change(requireOwn(id), { name: uniqueVoiceName(name, namesBeside(id)) })),

    replaceFingerprint: (id, fingerprint, consentAt) =>
      inTurn(async () => {
        checkFingerprint(fingerprint);
        const voice = await change(requireOwn(id), { consentAt }, fingerprint);
        await eraseDeletedRows(database);
        return voice;
      }),

    setPicture: (id, picture) =>
      inTurn(async () => {
        const old = requireOwn(id);
        const voice = await withPicture(picture, (picturePath) => change(old, { picturePath }));
        if (old.picturePath) await discardFile(files, old.picturePath);
        return voice;
      }),

    async source(id) {
      const { builtinKey } = requireVoice(id);
      if (builtinKey) return { kind: "builtin", key: builtinKey };
      return { kind: "fingerprint", fingerprint: await requireFingerprint(id) };
    },

    shareCard: async (id) => shareCard(platform, requireOwn(id), await requireFingerprint(id)),

    fileBytes: () => folderBytes(files, PICTURE_FOLDER),
  };
}
