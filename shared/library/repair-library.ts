import { ENTRY_FILES, entryPath } from "../history/entry-files";
import { readSummaries } from "../history/generation-records";
import type { Platform } from "../platform";
import type { Database, Databases } from "../storage/database";
import { saving } from "../storage/full-disk";
import { prepareDatabase } from "../storage/schema";
import { loadVoices } from "../voices/voice-records";
import { copyReadableRows } from "./salvage";
import { databaseName, listRecordedFiles, readSetAside, setAside } from "./set-aside";

/** How many of the user's voices, and of History's entries, the new library has. */
export interface Recovered {
  voices: number;
  entries: number;
}

async function withDatabase<Result>(
  databases: Databases,
  number: number,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await databases.open(databaseName(number));
  try {
    return await work(connection);
  } finally {
    await connection.closeAsync();
  }
}

/**
 * Copies what can be read into a new database, and sets the rest aside. It deletes nothing, and
 * changes nothing that the app reads until its last write, so one that is cut short can run again.
 */
export async function repairLibrary({
  databases,
  ...platform
}: Pick<Platform, "files" | "databases">): Promise<Recovered> {
  const { current, files } = await readSetAside(platform.files);

  async function repairInto(connection: Database): Promise<Recovered> {
    const fresh = await prepareDatabase(connection);
    await withDatabase(databases, current, (damaged) => copyReadableRows(damaged, fresh));

    const entries = await readSummaries(fresh);
    const voices = (await loadVoices(fresh)).filter(({ kind }) => kind !== "builtin");
    const owned = new Set([
      ...entries.flatMap(({ id }) => Object.values(ENTRY_FILES).map((kind) => entryPath(kind, id))),
      ...voices.map(({ picturePath }) => picturePath),
    ]);
    const unowned = (await listRecordedFiles(files)).filter((path) => !owned.has(path));
    await setAside(files, current, unowned);
    return { voices: voices.length, entries: entries.length };
  }

  return saving(files, () => withDatabase(databases, current + 1, repairInto));
}
