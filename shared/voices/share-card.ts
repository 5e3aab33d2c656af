import { safeFileName } from "../media/file-name";
import type { Platform } from "../platform";
import { discardFile } from "../storage/folders";
import { saving } from "../storage/full-disk";
import type { Voice } from "./voice";
import { writeCard } from "./voice-card";

/** A card lies here only while its share sheet is open. Every start empties the folder. */
export const CARD_FOLDER = "cards";

export async function shareCard(
  { files, shareSheet, newId }: Pick<Platform, "files" | "shareSheet" | "newId">,
  { name, picturePath, createdAt }: Voice,
  fingerprint: Uint8Array,
): Promise<void> {
  // A picture that has gone missing must not keep the voice from being shared.
  const picture =
    picturePath && (await files.size(picturePath)) ? await files.read(picturePath) : undefined;
  const card = writeCard({ name, fingerprint, picture, createdAt });
  const path = `${CARD_FOLDER}/${newId()}.voicecard`;
  try {
    await saving(files, () => files.write(path, card));
    await shareSheet.share({
      path,
      fileName: safeFileName(name, "voicecard"),
      // As "application/json", some receivers would rename the file to end in ".json".
      mimeType: "application/octet-stream",
    });
  } finally {
    await discardFile(files, path);
  }
}
