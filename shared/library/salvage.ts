import type { Database, SqlValue } from "../storage/database";

type Row = Record<string, SqlValue>;

/**
 * A walk ends at the first damaged page. These three start from both ends of the table and from
 * its index of ids, so between them they get past it.
 */
const WALKS = [
  { key: "rowid", after: ">", order: "ASC", start: -1 },
  { key: "rowid", after: "<", order: "DESC", start: Number.MAX_SAFE_INTEGER },
  { key: "id", after: ">", order: "ASC", start: "" },
];

/** Damage takes many forms, down to a table that is not there, so any error means "unreadable". */
function tryToRead(damaged: Database, sql: string, value: SqlValue): Promise<Row | null> {
  return damaged.getFirstAsync<Row>(sql, [value]).catch(() => null);
}

async function findRowIds(damaged: Database, table: string): Promise<Set<SqlValue>> {
  const rowIds = new Set<SqlValue>();
  for (const { key, after, order, start } of WALKS) {
    const next = `SELECT rowid AS rowId, ${key} AS key FROM ${table}
      WHERE ${key} ${after} ? ORDER BY ${key} ${order} LIMIT 1`;
    // Keys that damage has put out of order can lead round in a circle.
    const seen = new Set<SqlValue>();
    let step = await tryToRead(damaged, next, start);
    while (step && !seen.has(step.rowId)) {
      seen.add(step.rowId);
      rowIds.add(step.rowId);
      step = await tryToRead(damaged, next, step.key);
    }
  }
  return rowIds;
}

/** Copies every row that can still be read and keeps the table's rules. It can be run again. */
export async function copyReadableRows(damaged: Database, fresh: Database): Promise<void> {
  // With this, SQLite reads on in a file that is shorter than its header says. Nothing is written.
  await damaged.execAsync("PRAGMA writable_schema = ON");
  const tables = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  for (const { name: table } of await fresh.getAllAsync<{ name: string }>(tables, [])) {
    const columns = (
      await fresh.getAllAsync<{ name: string }>("SELECT name FROM pragma_table_info(?)", [table])
    ).map(({ name }) => name);
    for (const rowId of await findRowIds(damaged, table)) {
      const row = await tryToRead(damaged, `SELECT * FROM ${table} WHERE rowid = ?`, rowId);
      if (!row) continue;
      const known = columns.filter((column) => column in row);
      await fresh.runAsync(
        `INSERT OR IGNORE INTO ${table} (${known.join()}) VALUES (${known.map(() => "?").join()})`,
        known.map((column) => row[column]),
      );
    }
  }
}
