import fs from "node:fs";
import path from "node:path";

import type { Database } from "node-sqlite3-wasm";

import { DOCUMENTS, host } from "./host";

/** A blob crosses to JavaScript as an ArrayBuffer. */
const toNative = (value: unknown) =>
  ArrayBuffer.isView(value) ? new Uint8Array(value as Uint8Array).buffer : value;

const toHost = (value: any) =>
  ArrayBuffer.isView(value) ? new host.realm.Uint8Array(value as Uint8Array) : value;

class NativeDatabase {
  connection: Database;

  constructor(file: string) {
    this.connection = new host.sqlite.Database(file);
  }

  async initAsync() {}

  async execAsync(sql: string) {
    this.connection.exec(sql);
  }

  async closeAsync() {
    this.connection.close();
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }
}

class NativeStatement {
  sql = "";
  private columns: string[] = [];
  private rows: unknown[][] = [];

  async runAsync({ connection }: NativeDatabase, values: object, blobs: object) {
    const parameters = Object.values({ ...values, ...blobs }).map(toHost);
    const records = connection.all(this.sql, parameters);
    this.columns = Object.keys(records[0] ?? {});
    this.rows = Array.from(records, (record) => Object.values(record).map(toNative));
    const { changes } = connection.get("SELECT changes() AS changes")!;
    return { changes, firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync() {
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.columns;
  }

  async finalizeAsync() {}
}

export const ExpoSQLite = {
  defaultDatabaseDirectory: path.join(DOCUMENTS, "SQLite"),
  ensureDatabasePathExistsAsync: async (file: string) =>
    fs.mkdirSync(path.dirname(file), { recursive: true }),
  deleteDatabaseAsync: async (file: string) => fs.rmSync(file),
  NativeDatabase,
  NativeStatement,
};
