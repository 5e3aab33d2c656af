import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ShareSheet } from "@shared/media/share-sheet";

import { documentFile } from "./file-store";
import { createScratchFolder } from "./scratch";

export const systemShareSheet: ShareSheet = {
  async share({ path, fileName, mimeType }) {
    // The receiver sees the name that the file has on disk, so it gets a copy with the right one.
    const folder = createScratchFolder();
    try {
      const copy = new File(folder, fileName);
      await documentFile(path).copy(copy);
      await shareAsync(copy.uri, { mimeType });
    } finally {
      // Android may answer before the receiver has read the copy, which waits for the next start.
      if (Platform.OS === "ios") folder.delete();
    }
  },
};
