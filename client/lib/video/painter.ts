import type { SkSurface } from "@shopify/react-native-skia";

import { VIDEO_SIDE, type Painter, type Scene } from "@shared/video/video";
import { yieldThread } from "@shared/waiting";

import { composeFrames } from "./frame";
import { createGraphics, type SkiaLibrary } from "./graphics";
import { openTypesetter } from "./typesetter";

export const FRAME_BYTES = VIDEO_SIDE * VIDEO_SIDE * 4;
const POSTER_QUALITY = 90;

/** A surface in memory, since every frame is read back, and the one buffer that it is read into. */
export interface FrameBuffer {
  surface: SkSurface;
  pixels(): Uint8Array;
  dispose(): void;
}

export async function openPainter(
  library: SkiaLibrary,
  buffer: FrameBuffer,
  scene: Scene,
): Promise<Painter> {
  const graphics = createGraphics(library);
  const { ImageFormat, keep, close } = graphics;
  const { surface } = keep(buffer);
  try {
    const type = await openTypesetter(graphics);
    const frames = composeFrames(graphics, type, scene, surface);
    await yieldThread();
    return {
      pixelsAt(timeMs) {
        frames.draw(timeMs);
        return buffer.pixels();
      },
      poster() {
        frames.draw(frames.posterMs());
        const image = keep(surface.makeImageSnapshot());
        return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, POSTER_QUALITY)}`;
      },
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
