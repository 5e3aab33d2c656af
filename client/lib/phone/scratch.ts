import { randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";

/** In the cache, which no backup takes, and on the same volume as the documents. */
const scratch = (): Directory => new Directory(Paths.cache, "scratch");

/** A new, empty folder. What its maker does not delete goes at the next start. */
export function createScratchFolder(): Directory {
  const folder = new Directory(scratch(), randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export function clearScratch(): void {
  const folder = scratch();
  if (folder.exists) folder.delete();
}
