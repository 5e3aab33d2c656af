export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Connection extends Database {
  closeAsync(): Promise<void>;
}

/** SQLite's files, by name. */
export interface Databases {
  /** Makes the file if there is none. Damage shows only when it is read. */
  open(name: string): Promise<Connection>;
  /** Only while it is closed. One that is not there is no error. */
  remove(name: string): Promise<void>;
}

/** What the services that keep records get, besides their part of the `Platform`. */
export interface WithDatabase {
  database: Database;
}
