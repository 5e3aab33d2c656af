import { bestEffort } from "../best-effort";
import type { FileStore } from "./file-store";

export async function folderBytes(files: FileStore, folder: string): Promise<number> {
  return (await files.list(folder)).reduce((sum, file) => sum + file.size, 0);
}

/** For a file whose record is gone. If it cannot be removed now, the next start sweeps it. */
export function discardFile(files: FileStore, path: string): Promise<void> {
  return bestEffort(`remove ${path}`, files.remove(path));
}

/**
 * Removes the files that no record owns. A file is written before its record and removed after
 * it, so these are all that a kill can leave.
 */
export async function sweepFolder(
  files: FileStore,
  folder: string,
  ownedPaths: (string | null)[],
): Promise<void> {
  const owned = new Set(ownedPaths);
  for (const { name } of await files.list(folder)) {
    const path = `${folder}/${name}`;
    if (!owned.has(path)) await discardFile(files, path);
  }
}
