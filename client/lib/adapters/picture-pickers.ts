import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { UserError } from "@shared/errors";
import { jpegUri } from "@shared/media/jpeg-uri";
import { UNREADABLE_PICTURE, type Pickers } from "@shared/media/pickers";

const JPEG_QUALITY = 0.85;

/** How a platform gets at the temporary files that the two Expo modules make. */
interface Copies {
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): void;
}

async function saveSquare(uri: string, maxSide: number): Promise<ImageResult> {
  // The bitmap of a photo can take hundreds of megabytes, too much to leave to the collector.
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // Measured after loading, which turns it upright.
    const whole = await context.renderAsync();
    held.push(whole);
    const side = Math.min(whole.width, whole.height);
    const originX = Math.floor((whole.width - side) / 2);
    const originY = Math.floor((whole.height - side) / 2);
    context.crop({ originX, originY, width: side, height: side });
    if (side > maxSide) context.resize({ width: maxSide, height: maxSide });
    const square = await context.renderAsync();
    held.push(square);
    return await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } catch (cause) {
    throw new UserError(UNREADABLE_PICTURE, { cause });
  } finally {
    for (const native of held) native.release();
  }
}

export function createPicturePickers(copies: Copies): Omit<Pickers, "pickFile"> {
  async function redraw(uri: string, maxSide: number): Promise<Uint8Array> {
    const saved = await saveSquare(uri, maxSide);
    try {
      return await copies.read(saved.uri);
    } finally {
      copies.discard(saved.uri);
    }
  }

  return {
    redrawPicture: (jpeg, maxSide) => redraw(jpegUri(jpeg), maxSide),

    async pickPicture(maxSide) {
      // The system's picker hands over one photo, and needs no permission to the library.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
      if (!assets) return null;
      try {
        return await redraw(assets[0].uri, maxSide);
      } finally {
        copies.discard(assets[0].uri);
      }
    },
  };
}
