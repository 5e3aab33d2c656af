import { hex, utf8 } from "@scure/base";

import type { Database } from "../storage/database";
import { BUILTIN_VOICES, type BuiltinKey } from "./builtin-voices";
import type { Voice } from "./voice";

const COLUMNS = [
  "id",
  "kind",
  "name",
  "builtinKey",
  "picturePath",
  "favorite",
  "consentAt",
  "createdAt",
  "updatedAt",
] as const;

type Row = Omit<Voice, "favorite" | "description"> & { favorite: number };

const toValues = (voice: Voice): Row[keyof Row][] => {
  const row: Row = { ...voice, favorite: Number(voice.favorite) };
  return COLUMNS.map((column) => row[column]);
};

/** A version 8 UUID that spells the key (12 bytes at most), so it is the same on every device. */
function builtinVoiceId(key: BuiltinKey): string {
  const digits = hex.encode(utf8.decode(key)).padEnd(24, "0");
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-8000-8000-${digits.slice(12)}`;
}

export async function insertVoice(
  database: Database,
  voice: Voice,
  fingerprint: Uint8Array | null,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO voices (${COLUMNS.join()}, fingerprint)
     VALUES (${COLUMNS.map(() => "?").join()}, ?)`,
    [...toValues(voice), fingerprint],
  );
}

/** Keeps the stored fingerprint unless another is given. */
export async function updateVoice(
  database: Database,
  voice: Voice,
  fingerprint: Uint8Array | null,
): Promise<void> {
  await database.runAsync(
    `UPDATE voices SET ${COLUMNS.map((column) => `${column} = ?`).join()},
       fingerprint = coalesce(?, fingerprint)
     WHERE id = ?`,
    [...toValues(voice), fingerprint, voice.id],
  );
}

export async function deleteVoice(database: Database, id: string): Promise<void> {
  await database.runAsync("DELETE FROM voices WHERE id = ?", [id]);
}

export async function readFingerprint(database: Database, id: string): Promise<Uint8Array | null> {
  const row = await database.getFirstAsync<{ fingerprint: Uint8Array | null }>(
    "SELECT fingerprint FROM voices WHERE id = ?",
    [id],
  );
  return row?.fingerprint ?? null;
}

/** The user's voices, newest first, then this release's built-in ones, whose rows it adds. */
export async function loadVoices(database: Database): Promise<Voice[]> {
  const rows = await database.getAllAsync<Row>(
    `SELECT ${COLUMNS.join()} FROM voices ORDER BY position DESC`,
    [],
  );
  const stored = rows.map((row) => ({ ...row, favorite: row.favorite === 1, description: null }));
  const voices: Voice[] = stored.filter(({ kind }) => kind !== "builtin");

  const now = new Date().toISOString();
  for (const { key, name, description } of BUILTIN_VOICES) {
    const row = stored.find(({ builtinKey }) => builtinKey === key);
    const voice: Voice = {
      id: builtinVoiceId(key),
      kind: "builtin",
      builtinKey: key,
      picturePath: null,
      favorite: false,
      consentAt: null,
      createdAt: now,
      updatedAt: now,
      ...row,
      name,
      description,
    };
    if (!row) await insertVoice(database, voice, null);
    voices.push(voice);
  }
  return voices;
}
