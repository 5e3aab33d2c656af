import { getDocumentAsync } from "expo-document-picker";

import { createPicturePickers } from "@/lib/adapters/picture-pickers";
import type { Pickers } from "@shared/media/pickers";

/** In a browser the Expo modules give object URLs where a phone has temporary files. */
const read = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());
const discard = (uri: string): void => URL.revokeObjectURL(uri);

export const browserPickers: Pickers = {
  ...createPicturePickers({ read, discard }),

  async pickFile(open) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return null;
    const [{ uri, size = 0 }] = assets;
    try {
      return await open({ size, read: () => read(uri) });
    } finally {
      discard(uri);
    }
  },
};
