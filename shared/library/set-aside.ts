import { ENTRY_FILES } from "../history/entry-files";
import type { Platform } from "../platform";
import type { FileStore } from "../storage/file-store";
import { PICTURE_FOLDER } from "../voices/voice";

/**
 * A damaged database is left as it is, and a new one with the next number takes its place. Writing
 * the note `set-aside/<number>` is what makes that change. Its lines are the damaged database's
 * name, and then the files that only it owned. It is emptied when the user deletes all of those.
 */
const NOTE_FOLDER = "set-aside";

const RECORDED_FOLDERS = [
  ...Object.values(ENTRY_FILES).map(({ folder }) => folder),
  PICTURE_FOLDER,
];

interface SetAside {
  /** The number of the database in use, from 1. */
  current: number;
  /** The notes that have not been emptied. */
  notes: { number: number; paths: string[] }[];
  /** The store without the files that are set aside, so that no sweep takes them for orphans. */
  files: FileStore;
}

export function databaseName(number: number): string {
  return number === 1 ? "hushwren.db" : `hushwren-${number}.db`;
}

export async function readSetAside(files: FileStore): Promise<SetAside> {
  const found = (await files.list(NOTE_FOLDER)).filter(({ name }) => /^\d+$/.test(name));
  const notes: SetAside["notes"] = [];
  for (const { name } of found.filter(({ size }) => size > 0)) {
    const lines = new TextDecoder().decode(await files.read(`${NOTE_FOLDER}/${name}`)).split("\n");
    notes.push({ number: Number(name), paths: lines.slice(1) });
  }
  const hidden = new Set(notes.flatMap(({ paths }) => paths));
  return {
    current: 1 + Math.max(0, ...found.map(({ name }) => Number(name))),
    notes,
    files: {
      ...files,
      list: async (folder) =>
        (await files.list(folder)).filter(({ name }) => !hidden.has(`${folder}/${name}`)),
    },
  };
}

/** The paths of the files that a row should own. */
export async function listRecordedFiles(files: FileStore): Promise<string[]> {
  const paths: string[] = [];
  for (const folder of RECORDED_FOLDERS) {
    for (const { name } of await files.list(folder)) paths.push(`${folder}/${name}`);
  }
  return paths;
}

export function setAside(files: FileStore, number: number, paths: string[]): Promise<void> {
  const note = [databaseName(number), ...paths].join("\n");
  return files.write(`${NOTE_FOLDER}/${number}`, new TextEncoder().encode(note));
}

/** Each note is emptied last, so that after a kill the user can ask again. */
export async function deleteSetAside({
  files,
  databases,
}: Pick<Platform, "files" | "databases">): Promise<void> {
  for (const { number, paths } of (await readSetAside(files)).notes) {
    for (const path of paths) await files.remove(path);
    await databases.remove(databaseName(number));
    await files.write(`${NOTE_FOLDER}/${number}`, new Uint8Array());
  }
}
