import { Buffer } from "node:buffer";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { measureJpeg } from "@shared/media/jpeg-size";

import { CACHE, toPath, toUri } from "./host";

/** The contexts and images that have not been released. Each holds a bitmap on a phone. */
export const bitmaps = new Set<object>();

/** The photo that the library hands over next, or null if the user cancels. */
export const library: { photo: Uint8Array | null } = { photo: null };

function saveInCache(folder: string, bytes: Uint8Array) {
  const file = path.join(CACHE, folder, `${randomUUID()}.jpg`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return toUri(file);
}

function held<Native extends object>(native: Native) {
  bitmaps.add(native);
  return Object.assign(native, { release: () => void bitmaps.delete(native) });
}

/** On FFmpeg, which also turns a photo upright as it loads it. */
function manipulate(uri: string) {
  const filters = ["format=yuvj444p"];
  return held({
    crop({ originX, originY, width, height }: Record<string, number>) {
      filters.push(`crop=${width}:${height}:${originX}:${originY}`);
    },
    resize({ width, height }: Record<string, number>) {
      filters.push(`scale=${width}:${height}`);
    },
    async renderAsync() {
      const input = uri.startsWith("data:")
        ? Buffer.from(uri.split(",")[1], "base64")
        : fs.readFileSync(toPath(uri));
      const options = ["-v", "quiet", "-i", "-", "-vf", filters.join(), "-f", "mjpeg", "-"];
      const jpeg = execFileSync("ffmpeg", options, { input });
      return held({
        ...measureJpeg(jpeg),
        saveAsync: async () => ({ uri: saveInCache("ImageManipulator", jpeg) }),
      });
    },
  });
}

export const ExpoImageManipulator = { manipulate };

export const ExponentImagePicker = {
  launchImageLibraryAsync: async () => ({
    canceled: !library.photo,
    assets: library.photo && [{ uri: saveInCache("ImagePicker", library.photo) }],
  }),
};
