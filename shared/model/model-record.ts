import type { Database } from "../storage/database";
import type { ModelAsset } from "./model";

const COLUMNS = [
  "state",
  "version",
  "totalBytes",
  "doneBytes",
  "sha256",
  "localPath",
  "lastError",
  "pausedBy",
  "updatedAt",
] as const;

export function readModelRecord(database: Database): Promise<ModelAsset | null> {
  return database.getFirstAsync(`SELECT ${COLUMNS.join()} FROM model_asset`, []);
}

export async function writeModelRecord(database: Database, asset: ModelAsset): Promise<void> {
  await database.runAsync(
    `REPLACE INTO model_asset (id, ${COLUMNS.join()}) VALUES (1, ${COLUMNS.map(() => "?").join()})`,
    COLUMNS.map((column) => asset[column]),
  );
}
