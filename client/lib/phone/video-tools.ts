import type { ImageInfo, SkCanvas } from "@shopify/react-native-skia";
import { File } from "expo-file-system";

import { createNativeVideoWriter, measureAudioLevels } from "@modules/native-media/video";
import {
  FRAMES_PER_SECOND,
  KEY_FRAME_SECONDS,
  LEVELS_PER_SECOND,
  VIDEO_BITRATE,
  VIDEO_SIDE,
  type VideoTools,
  type VideoWriter,
} from "@shared/video/video";

import type { SkiaLibrary } from "../video/graphics";
import { FRAME_BYTES, openPainter, type FrameBuffer } from "../video/painter";
import { documentFile, moveIntoDocuments } from "./file-store";
import { createScratchFolder } from "./scratch";

/** Skia's native `readPixels` fills a fourth argument, which its types leave out. */
interface NativeCanvas extends SkCanvas {
  readPixels(x: number, y: number, format: ImageInfo, into?: Uint8Array): Uint8Array | null;
}

function createFrameBuffer({ Skia, AlphaType, ColorType }: SkiaLibrary): FrameBuffer {
  const surface = Skia.Surface.Make(VIDEO_SIDE, VIDEO_SIDE);
  if (!surface) throw new Error("There is no room for a frame");
  const canvas = surface.getCanvas() as NativeCanvas;
  const buffer = new Uint8Array(FRAME_BYTES);
  const format = {
    width: VIDEO_SIDE,
    height: VIDEO_SIDE,
    colorType: ColorType.BGRA_8888,
    alphaType: AlphaType.Premul,
  };
  return {
    surface,
    pixels() {
      const pixels = canvas.readPixels(0, 0, format, buffer);
      if (!pixels) throw new Error("The frame could not be read");
      return pixels;
    },
    dispose: () => surface.dispose(),
  };
}

async function openWriter(audioPath: string): Promise<VideoWriter> {
  const folder = createScratchFolder();
  const draft = new File(folder, "draft.mp4");
  const native = createNativeVideoWriter({
    audioUri: documentFile(audioPath).uri,
    videoUri: draft.uri,
    side: VIDEO_SIDE,
    framesPerSecond: FRAMES_PER_SECOND,
    bitrate: VIDEO_BITRATE,
    keyFrameSeconds: KEY_FRAME_SECONDS,
  });

  async function close(): Promise<void> {
    try {
      await native.close();
    } finally {
      native.release();
      folder.delete();
    }
  }

  try {
    await native.start();
  } catch (error) {
    await close();
    throw error;
  }
  return {
    async addFrame(pixels) {
      native.stageFrame(pixels);
      await native.encodeFrame();
    },
    finish: () => native.finish(),
    moveTo: (path) => moveIntoDocuments(draft, path),
    close,
  };
}

export const phoneVideoTools: VideoTools = {
  measureLevels: (audioPath) => measureAudioLevels(documentFile(audioPath).uri, LEVELS_PER_SECOND),
  openWriter,
  async openPainter(scene) {
    // Importing Skia installs it, which a start of the app should not wait for.
    const library = await import("@shopify/react-native-skia");
    return openPainter(library, createFrameBuffer(library), scene);
  },
};
