import sqlite from "node-sqlite3-wasm";

import type { Database, SqlValue } from "@shared/storage/database";

export interface NodeDatabase extends Database {
  close(): void;
}

/** Takes a file's path, or ":memory:". */
export function openNodeDatabase(file: string): NodeDatabase {
  const database = new sqlite.Database(file);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) =>
      database.get(sql, params) as Row | null,
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => database.all(sql, params) as Row[],
    close: () => database.close(),
  };
}
