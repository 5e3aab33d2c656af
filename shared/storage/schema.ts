import { bestEffort } from "../best-effort";
import { UserError } from "../errors";
import { createMutex, type Mutex } from "../mutex";
import { DamagedLibraryError, throwNamingDamage } from "./damage";
import type { Database } from "./database";

/** Step n takes the database from `user_version` n to n + 1. A released step never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE model_asset (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    state TEXT NOT NULL,
    version TEXT NOT NULL,
    totalBytes INTEGER NOT NULL,
    doneBytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    localPath TEXT NOT NULL,
    lastError TEXT,
    pausedBy TEXT,
    updatedAt TEXT NOT NULL
  );

  -- Rows are ordered by position, because the device's clock can be set back.
  CREATE TABLE voices (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    builtinKey TEXT UNIQUE,
    picturePath TEXT,
    favorite INTEGER NOT NULL DEFAULT 0,
    consentAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    fingerprint BLOB,
    CHECK ((builtinKey IS NULL) <> (fingerprint IS NULL))
  );

  -- An entry outlives its voice, so voiceId is no foreign key. The long columns come last, so
  -- that the list does not read them.
  CREATE TABLE generations (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    voiceId TEXT NOT NULL,
    voiceNameSnapshot TEXT NOT NULL,
    seed INTEGER NOT NULL,
    audioPath TEXT NOT NULL,
    audioBytes INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    synthMs INTEGER NOT NULL,
    rtf REAL NOT NULL,
    createdAt TEXT NOT NULL,
    source TEXT NOT NULL,
    text TEXT NOT NULL,
    peaks TEXT NOT NULL,
    captions TEXT NOT NULL
  );
  `,
];

/** expo-sqlite lets statements overlap, and VACUUM fails while another one is open. */
function oneAtATime(database: Database): Database {
  const mutex = createMutex();
  const inTurn: Mutex = (work) => mutex(work).catch(throwNamingDamage);
  return {
    execAsync: (sql) => inTurn(() => database.execAsync(sql)),
    runAsync: (sql, params) => inTurn(() => database.runAsync(sql, params)),
    getFirstAsync: (sql, params) => inTurn(() => database.getFirstAsync(sql, params)),
    getAllAsync: (sql, params) => inTurn(() => database.getAllAsync(sql, params)),
  };
}

async function readPragma(database: Database, name: string): Promise<number> {
  const row = await database.getFirstAsync<Record<string, number>>(`PRAGMA ${name}`, []);
  return row?.[name] ?? 0;
}

/** Reads every page, because a row that damage hides would have its files swept as orphans. */
async function requireSound(database: Database): Promise<void> {
  const found = await database.getFirstAsync<{ integrity_check: string }>(
    "PRAGMA integrity_check(1)",
    [],
  );
  if (found?.integrity_check !== "ok") throw new DamagedLibraryError(found?.integrity_check);
}

async function migrate(database: Database): Promise<void> {
  const version = await readPragma(database, "user_version");
  if (version > MIGRATIONS.length) {
    throw new UserError("Your library was saved by a newer Hushwren. Update the app to open it.");
  }
  for (let step = version; step < MIGRATIONS.length; step++) {
    try {
      await database.execAsync(
        `BEGIN; ${MIGRATIONS[step]} PRAGMA user_version = ${step + 1}; COMMIT;`,
      );
    } catch (error) {
      await bestEffort("roll a migration back", database.execAsync("ROLLBACK"));
      throw error;
    }
  }
}

/**
 * Brings the database up to date, and returns the handle that every service must use. Throws
 * `DamagedLibraryError`, having changed nothing.
 */
export async function prepareDatabase(connection: Database): Promise<Database> {
  const database = oneAtATime(connection);
  // Deleted rows are overwritten, and no write-ahead log or temporary file keeps a copy of them.
  await database.execAsync(
    "PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE; PRAGMA temp_store = MEMORY;",
  );
  await requireSound(database);
  await migrate(database);
  return database;
}

/**
 * Call after a delete. `secure_delete` has zeroed the rows; this gives their space back and makes
 * the file anew from live rows alone. It needs free space, which a delete must not depend on.
 */
export function eraseDeletedRows(database: Database): Promise<void> {
  return bestEffort("rebuild the database", database.execAsync("VACUUM"));
}

/** Whether no release has stored anything in it. */
export async function isBlank(connection: Database): Promise<boolean> {
  return (await readPragma(oneAtATime(connection), "user_version")) === 0;
}

export async function databaseBytes(database: Database): Promise<number> {
  return (await readPragma(database, "page_count")) * (await readPragma(database, "page_size"));
}
