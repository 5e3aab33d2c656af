import type { SkSurface } from "@shopify/react-native-skia";

import { brand } from "@/constants/theme";
import { pageAt, paginate } from "@shared/video/caption-pages";
import { VIDEO_SIDE, type Scene } from "@shared/video/video";
import { BAR_COUNT, barHeights, liveliestMoment } from "@shared/video/waveform";

import { drawBackdrop } from "./backdrop";
import type { Graphics } from "./graphics";
import { layoutOf, MARGIN, MIDDLE } from "./layout";
import type { Typesetter } from "./typesetter";

const BAR_WIDTH = 11;
const BAR_PITCH = 22;
/** A new page of the caption fades in over this time, while it rises by this many pixels. */
const ENTRANCE_MS = 160;
const ENTRANCE_RISE = 14;
/** The poster is looked for in this much of the start. */
const POSTER_WITHIN_MS = 1500;

interface Frames {
  /** The one function that draws a frame, on every platform. */
  draw(timeMs: number): void;
  posterMs(): number;
}

/** Lays a scene out, and paints once what does not move. */
export function composeFrames(
  graphics: Graphics,
  type: Typesetter,
  given: Scene,
  surface: SkSurface,
): Frames {
  const { Skia, BlendMode, keep, solid } = graphics;
  const captions = given.captions
    .map((caption) => ({ ...caption, text: type.printable(caption.text).trim() }))
    .filter(({ text }) => text);
  const scene = { ...given, captions };
  const layout = layoutOf(scene.picture !== null, captions.length > 0);
  const { caption, waveform } = layout;
  const pages = paginate(captions, {
    width: VIDEO_SIDE - 2 * MARGIN,
    maxLines: caption.maxLines,
    measure: (text) => type.measure(text, caption.fontSize),
  });

  const canvas = surface.getCanvas();
  drawBackdrop(graphics, type, canvas, scene, layout);
  const backdrop = keep(surface.makeImageSnapshot());
  // Replacing the pixels is a plain copy, which blending them is not.
  const copy = solid(brand.navy);
  copy.setBlendMode(BlendMode.Src);
  copy.setAntiAlias(false);
  const gold = solid(brand.gold[0]);
  const fade = solid(brand.navy);

  function drawCaption(timeMs: number): void {
    const page = pageAt(pages, timeMs);
    if (!page) return;
    // The first page is there from the first frame, which apps show as the thumbnail.
    const entered = page === pages[0] ? 1 : Math.min(1, (timeMs - page.startMs) / ENTRANCE_MS);
    const toGo = (1 - entered) ** 2;
    const words = type.set(page.lines, caption.fontSize);
    const top = caption.y - caption.anchor * words.getHeight() + toGo * ENTRANCE_RISE;
    if (toGo > 0) {
      fade.setAlphaf(1 - 0.7 * toGo);
      canvas.saveLayer(fade, Skia.XYWHRect(0, top - 20, VIDEO_SIDE, words.getHeight() + 40));
    }
    words.paint(canvas, 0, top);
    if (toGo > 0) canvas.restore();
    words.dispose();
  }

  function drawWaveform(timeMs: number): void {
    const left = MIDDLE - (BAR_PITCH * (BAR_COUNT - 1) + BAR_WIDTH) / 2;
    barHeights(scene.levels, timeMs).forEach((share, bar) => {
      const height = BAR_WIDTH + share * (waveform.height - BAR_WIDTH);
      const rect = {
        x: left + bar * BAR_PITCH,
        y: waveform.y - height / 2,
        width: BAR_WIDTH,
        height,
      };
      canvas.drawRRect({ rect, rx: BAR_WIDTH / 2, ry: BAR_WIDTH / 2 }, gold);
    });
  }

  return {
    draw(timeMs) {
      canvas.drawImage(backdrop, 0, 0, copy);
      drawCaption(timeMs);
      drawWaveform(timeMs);
    },

    posterMs() {
      const firstPageEndMs = (pages[1]?.startMs ?? scene.durationMs) - 1;
      return liveliestMoment(scene.levels, 0, Math.min(POSTER_WITHIN_MS, firstPageEndMs));
    },
  };
}
