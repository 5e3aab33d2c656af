import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { Pickers } from "@shared/media/pickers";

import { createPicturePickers } from "../adapters/picture-pickers";

export const phonePickers: Pickers = {
  ...createPicturePickers({
    read: (uri) => new File(uri).bytes(),
    discard: (uri) => new File(uri).delete(),
  }),

  async pickFile(open) {
    // Any type, since no system knows ours. Not copied, since it may be a film picked by mistake.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    try {
      return await open({ size: assets[0].size ?? file.size, read: () => file.bytes() });
    } finally {
      // iOS hands over a copy in the app's temporary folder. Android's is the user's own file.
      if (Platform.OS === "ios") file.delete();
    }
  },
};
