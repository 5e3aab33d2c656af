import type { Database } from "../storage/database";
import type { Generation, GenerationSummary } from "./generation";

const SNIPPET_CHARACTERS = 160;

const COLUMNS = [
  "id",
  "voiceId",
  "voiceNameSnapshot",
  "seed",
  "audioPath",
  "audioBytes",
  "durationMs",
  "synthMs",
  "rtf",
  "createdAt",
  "source",
  "text",
  "peaks",
  "captions",
] as const;

type Row = Omit<Generation, "peaks" | "captions"> & { peaks: string; captions: string };

export async function insertGeneration(database: Database, generation: Generation): Promise<void> {
  const row: Row = {
    ...generation,
    peaks: JSON.stringify(generation.peaks),
    captions: JSON.stringify(generation.captions),
  };
  await database.runAsync(
    `INSERT INTO generations (${COLUMNS.join()}) VALUES (${COLUMNS.map(() => "?").join()})`,
    COLUMNS.map((column) => row[column]),
  );
}

export async function readGeneration(database: Database, id: string): Promise<Generation | null> {
  const row = await database.getFirstAsync<Row>(
    `SELECT ${COLUMNS.join()} FROM generations WHERE id = ?`,
    [id],
  );
  return row && { ...row, peaks: JSON.parse(row.peaks), captions: JSON.parse(row.captions) };
}

/** Newest first. */
export function readSummaries(database: Database): Promise<GenerationSummary[]> {
  return database.getAllAsync(
    `SELECT id, voiceId, voiceNameSnapshot, seed, durationMs, rtf, createdAt, source,
       substr(text, 1, ${SNIPPET_CHARACTERS}) AS snippet
     FROM generations ORDER BY position DESC`,
    [],
  );
}

export function summarize(generation: Generation): GenerationSummary {
  const { id, voiceId, voiceNameSnapshot, seed, durationMs, rtf, createdAt, source } = generation;
  const snippet = [...generation.text].slice(0, SNIPPET_CHARACTERS).join("");
  return { id, voiceId, voiceNameSnapshot, seed, durationMs, rtf, createdAt, source, snippet };
}

export async function deleteGenerations(database: Database, ids: string[]): Promise<void> {
  await database.runAsync(
    `DELETE FROM generations WHERE id IN (${ids.map(() => "?").join()})`,
    ids,
  );
}
