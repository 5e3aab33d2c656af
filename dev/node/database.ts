import sqlite from "node-sqlite3-wasm";

import type { Connection, SqlValue } from "@shared/storage/database";

/** Takes a file's path, or ":memory:". */
export function openNodeDatabase(file: string): Connection {
  const database = new sqlite.Database(file);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) =>
      database.get(sql, params) as Row | null,
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => database.all(sql, params) as Row[],
    closeAsync: async () => database.close(),
  };
}
