import { AudioSampleSink } from "mediabunny";

import { FRAME_BYTES, openPainter, type FrameBuffer } from "@/lib/video/painter";
import { LEVELS_PER_SECOND, VIDEO_SIDE, type VideoTools } from "@shared/video/video";

import { ROUTES } from "../routes";
import { openAudioTrack, openWriter } from "./video-writer";

/**
 * Skia draws straight into the buffer. `Skia.Surface.Make` would give an unpremultiplied surface
 * here, on which copying the backdrop takes several times as long as a frame is shown.
 */
async function createFrameBuffer(): Promise<FrameBuffer> {
  const { JsiSkSurface } =
    await import("@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface");
  const buffer = CanvasKit.Malloc(Uint8Array, FRAME_BYTES);
  const format = {
    width: VIDEO_SIDE,
    height: VIDEO_SIDE,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  const direct = CanvasKit.MakeRasterDirectSurface(format, buffer, VIDEO_SIDE * 4)!;
  return {
    surface: new JsiSkSurface(CanvasKit, direct) as FrameBuffer["surface"],
    pixels: () => buffer.toTypedArray() as Uint8Array,
    dispose() {
      direct.delete();
      CanvasKit.Free(buffer);
    },
  };
}

async function measureLevels(audioPath: string): Promise<number[]> {
  const track = await openAudioTrack(audioPath);
  const stretch = track.sampleRate / LEVELS_PER_SECOND;
  const levels: number[] = [];
  let [energy, count] = [0, 0];
  for await (const audio of new AudioSampleSink(track).samples(0)) {
    const samples = new Float32Array(audio.numberOfFrames);
    audio.copyTo(samples, { planeIndex: 0, format: "f32-planar" });
    audio.close();
    for (const sample of samples) {
      energy += sample * sample;
      if (++count < stretch) continue;
      levels.push(Math.sqrt(energy / count));
      [energy, count] = [0, 0];
    }
  }
  return levels;
}

export const browserVideoTools: VideoTools = {
  measureLevels,
  openWriter,
  async openPainter(scene) {
    const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
    await LoadSkiaWeb({ locateFile: () => ROUTES.canvasKit });
    return openPainter(
      await import("@shopify/react-native-skia"),
      await createFrameBuffer(),
      scene,
    );
  },
};
