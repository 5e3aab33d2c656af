import type { SkCanvas, SkPaint, SkShader } from "@shopify/react-native-skia";

import { MARK_PATH, MARK_SIZE } from "@/constants/mark";
import { brand } from "@/constants/theme";
import { UserError } from "@shared/errors";
import { UNREADABLE_PICTURE } from "@shared/media/pickers";
import { VIDEO_SIDE, type Scene } from "@shared/video/video";

import type { Graphics } from "./graphics";
import { MARGIN, MIDDLE, type Layout } from "./layout";
import type { Typesetter } from "./typesetter";

const NAME = "Hushwren";
const GLOW = "#27426F";
/** Over a white picture this leaves the caption a contrast of more than 7 to 1. */
const SHADE_OPACITY = 0.76;
const BOTTOM_OPACITY = 0.94;
const SHADE_STOPS = 24;

/** Draws all that stays still: the picture or the default background, and the mark. */
export function drawBackdrop(
  graphics: Graphics,
  type: Typesetter,
  canvas: SkCanvas,
  scene: Scene,
  layout: Layout,
): void {
  const { Skia, FilterMode, MipmapMode, PaintStyle, TileMode, keep, solid } = graphics;

  function shaded(shader: SkShader): SkPaint {
    const paint = solid(brand.navy);
    paint.setShader(keep(shader));
    paint.setDither(true);
    return paint;
  }

  function drawPicture(jpeg: Uint8Array): void {
    const image = Skia.Image.MakeImageFromEncoded(keep(Skia.Data.fromBytes(jpeg)));
    if (!image) throw new UserError(UNREADABLE_PICTURE);
    const [width, height] = [keep(image).width(), image.height()];
    const side = Math.min(width, height);
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect((width - side) / 2, (height - side) / 2, side, side),
      Skia.XYWHRect(0, 0, VIDEO_SIDE, VIDEO_SIDE),
      FilterMode.Linear,
      MipmapMode.None,
    );
  }

  function drawShade({ from, to }: Layout["shade"]): void {
    const [red, green, blue] = Skia.Color(brand.navy);
    const colors = Array.from({ length: SHADE_STOPS + 1 }, (_, stop) => {
      const down = stop / SHADE_STOPS;
      // Eased at both ends: a straight ramp shows its edges as lines.
      const rise =
        (1 - Math.cos(Math.PI * Math.min(1, (down * (VIDEO_SIDE - from)) / (to - from)))) / 2;
      const opacity = rise * (SHADE_OPACITY + down * (BOTTOM_OPACITY - SHADE_OPACITY));
      return Float32Array.of(red, green, blue, opacity);
    });
    const [top, bottom] = [from, VIDEO_SIDE].map((y) => Skia.Point(0, y));
    canvas.drawPaint(
      shaded(Skia.Shader.MakeLinearGradient(top, bottom, colors, null, TileMode.Clamp)),
    );
  }

  function drawGlow(y: number): void {
    const colors = [GLOW, brand.navyLight, brand.navy].map((color) => Skia.Color(color));
    const centre = Skia.Point(MIDDLE, y);
    canvas.drawPaint(
      shaded(Skia.Shader.MakeRadialGradient(centre, 780, colors, [0, 0.45, 1], TileMode.Clamp)),
    );
  }

  /** The song, spreading from the wren. */
  function drawRings(y: number, radii: number[]): void {
    const ring = solid(brand.gold[0]);
    ring.setStyle(PaintStyle.Stroke);
    ring.setStrokeWidth(2);
    radii.forEach((radius, index) => {
      ring.setAlphaf(0.2 * 0.62 ** index);
      canvas.drawCircle(MIDDLE, y, radius, ring);
    });
  }

  function drawMark(x: number, y: number, size: number): void {
    const colors = brand.gold.map((color) => Skia.Color(color));
    const [from, to] = [0, MARK_SIZE].map((at) => Skia.Point(at, at));
    canvas.save();
    canvas.translate(x - size / 2, y - size / 2);
    canvas.scale(size / MARK_SIZE, size / MARK_SIZE);
    canvas.drawPath(
      keep(Skia.Path.MakeFromSVGString(MARK_PATH)!),
      shaded(Skia.Shader.MakeLinearGradient(from, to, colors, null, TileMode.Clamp)),
    );
    canvas.restore();
  }

  function drawName(x: number, y: number, fontSize: number): void {
    const name = keep(type.set([NAME], fontSize));
    name.paint(canvas, x - MIDDLE, y - name.getHeight() / 2);
  }

  /** The mark beside the name: centred, or in the corner on a pill that stands on any picture. */
  function drawLockup(onPill: boolean): void {
    const [markSize, fontSize] = onPill ? [56, 32] : [72, 40];
    const gap = markSize / 5;
    const nameWidth = type.measure(NAME, fontSize);
    const width = markSize + gap + nameWidth;
    const [left, y] = onPill ? [MARGIN, MARGIN + 14] : [MIDDLE - width / 2, MARGIN + 48];
    if (onPill) {
      const pill = Skia.XYWHRect(left - 24, y - 38, width + 54, 76);
      canvas.drawRRect(Skia.RRectXY(pill, 38, 38), solid(`${brand.navy}E0`));
    }
    drawMark(left + markSize / 2, y - 2, markSize);
    drawName(left + width - nameWidth / 2, y, fontSize);
  }

  canvas.clear(Skia.Color(brand.navy));
  if (scene.picture) {
    drawPicture(scene.picture);
    drawShade(layout.shade);
    drawLockup(true);
  } else if (scene.captions.length > 0) {
    drawGlow(layout.waveform.y);
    drawLockup(false);
  } else {
    const y = 420;
    drawGlow(y);
    drawRings(y, [300, 400, 510, 630]);
    drawMark(MIDDLE, y - 50, 320);
    drawName(MIDDLE, y + 140, 64);
  }
}
