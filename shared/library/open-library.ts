import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import type { Platform } from "../platform";
import { DamagedLibraryError } from "../storage/damage";
import type { Database } from "../storage/database";
import type { FileStore } from "../storage/file-store";
import { isBlank, prepareDatabase } from "../storage/schema";
import type { ReadonlyStore } from "../store";
import { databaseName, deleteSetAside, listRecordedFiles, readSetAside } from "./set-aside";

/** What repairs have set aside. It stays until the user deletes it. */
export interface DamagedCopy {
  store: ReadonlyStore<{ kept: boolean }>;
  remove(): Promise<void>;
}

export interface Library {
  database: Database;
  files: FileStore;
  damagedCopy: DamagedCopy;
  close(): Promise<void>;
}

/** Opens the database in use. Throws `DamagedLibraryError`, which `repairLibrary` answers. */
export async function openLibrary(
  platform: Pick<Platform, "files" | "databases">,
): Promise<Library> {
  const { current, notes, files } = await readSetAside(platform.files);
  const store = createStore(() => ({ kept: notes.length > 0 }));
  const remove = (): Promise<void> =>
    deleteSetAside(platform).then(() => store.setState({ kept: false }));

  const connection = await platform.databases.open(databaseName(current));
  const close = (): Promise<void> => bestEffort("close the database", connection.closeAsync());
  try {
    // SQLite takes a lost or emptied file for a new one, and then every file would be an orphan.
    if ((await isBlank(connection)) && (await listRecordedFiles(files)).length > 0) {
      throw new DamagedLibraryError("The database is missing or empty.");
    }
    return {
      database: await prepareDatabase(connection),
      files,
      damagedCopy: { store, remove },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
