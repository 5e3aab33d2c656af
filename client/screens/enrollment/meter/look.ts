import type { ColorName } from "@/constants/theme";
import type { Band } from "@shared/metering/bands";

export const BAND_COLORS: Record<Band, ColorName> = {
  quiet: "secondary",
  good: "good",
  loud: "warning",
  clipping: "error",
};

/** The meter's words grow only this far, so that large text leaves room for the passage. */
export const MAX_TEXT_SCALE = 1.25;

/** Whole decibels as "−20", with a true minus sign. */
export const formatDb = (db: number): string => String(db).replace("-", "−");

/** An upright stroke about the middle of `height`. With no length its round caps draw a dot. */
export function strokePath(x: number, length: number, height: number): string {
  return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${Math.max(0.1, length).toFixed(1)}`;
}
