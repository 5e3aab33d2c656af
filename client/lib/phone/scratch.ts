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

/** Where expo-image-picker and expo-image-manipulator put their files, which a kill can leave. */
const PICTURE_CACHES = ["ImagePicker", "ImageManipulator"];

export function clearScratch(): void {
  const folders = [scratch(), ...PICTURE_CACHES.map((name) => new Directory(Paths.cache, name))];
  for (const folder of folders) if (folder.exists) folder.delete();
}
