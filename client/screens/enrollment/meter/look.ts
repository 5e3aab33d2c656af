import type { ColorName } from "@/constants/theme";
import type { Band } from "@shared/metering/bands";

export const BAND_COLORS: Record<Band, ColorName> = {
  quiet: "secondary",
  good: "good",
  loud: "warning",
  clipping: "error",
};

/** The most that text grows where several figures share a row, which has no room to wrap. */
export const FIGURE_SCALE = 1.1;

/** How much taller than on a phone the bar and the strip are drawn, at this width. */
export const growthAt = (width: number): number => Math.min(1.6, Math.max(1, width / 330));

/** Whole decibels as "−20", with a true minus sign. */
export const formatDb = (db: number): string => String(db).replace("-", "−");

/** An upright stroke about the middle of `height`. With no length its round caps draw a dot. */
export function strokePath(x: number, length: number, height: number): string {
  return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${Math.max(0.1, length).toFixed(1)}`;
}
