import type { ShareSheet } from "@shared/media/share-sheet";

import { readBlob } from "./opfs";

/** A download is the browser's share sheet. */
export const downloadShareSheet: ShareSheet = {
  async share({ path, fileName, mimeType }) {
    // The download gets a copy, since the caller may remove the file as soon as this returns.
    const copy = new Blob([await (await readBlob(path)).arrayBuffer()], { type: mimeType });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(copy);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
