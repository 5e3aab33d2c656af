import { type Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { bestEffort } from "@shared/best-effort";
import type { ShareSheet } from "@shared/media/share-sheet";

import { documentFile } from "./file-store";
import { createScratchFolder } from "./scratch";

/**
 * The sheet's answer does not mean that the copy has been read. Android answers while the receiver
 * is still opening, and iOS when one receiver is cancelled, though another can then be chosen.
 */
const COPY_LIFE_MS = 10 * 60_000;

const discard = async (folder: Directory): Promise<void> => folder.delete();

export const systemShareSheet: ShareSheet = {
  async share({ path, fileName, mimeType }) {
    // The receiver sees the name that the file has on disk, so it gets a copy with the right one.
    const folder = createScratchFolder();
    try {
      // Encoded here, since `File` lets "[" and "]" through, on which Android throws.
      const copy = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
      await documentFile(path).copy(copy);
      await shareAsync(copy.uri, { mimeType });
    } finally {
      setTimeout(() => void bestEffort("remove a shared copy", discard(folder)), COPY_LIFE_MS);
    }
  },
};
