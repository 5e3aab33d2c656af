import type * as ReactNativeSkia from "@shopify/react-native-skia";

/** Handed in, never imported: in a browser the library cannot be imported before it has loaded. */
export type SkiaLibrary = typeof ReactNativeSkia;

/** Skia, and the owner of all that is made with it for one video. */
export interface Graphics extends SkiaLibrary {
  /** Holds the object until `close`, since the collector does not see Skia's memory. */
  keep<Held extends { dispose(): void }>(held: Held): Held;
  solid(color: string): ReactNativeSkia.SkPaint;
  close(): void;
}

export function createGraphics(library: SkiaLibrary): Graphics {
  const kept: { dispose(): void }[] = [];
  const keep: Graphics["keep"] = (held) => {
    kept.push(held);
    return held;
  };
  return {
    ...library,
    keep,
    solid(color) {
      const paint = keep(library.Skia.Paint());
      paint.setColor(library.Skia.Color(color));
      return paint;
    },
    close() {
      while (kept.length > 0) kept.pop()!.dispose();
    },
  };
}
