import { describe, expect, test } from "vitest";

import { brand, type ColorName, palettes } from "../../client/constants/theme";

// axe leaves text undecided where it stands on a gradient or on a layer behind it, as in buttons.

/** As WCAG 2 defines it. */
function luminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: [string, string]) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const INKS_ON: Partial<Record<ColorName, ColorName[]>> = {
  page: ["text", "secondary", "accent", "good", "warning", "error"],
  card: ["text", "secondary", "accent", "good", "warning", "error"],
  well: ["text", "secondary"],
  chosen: ["text", "secondary", "accent"],
  accentTint: ["text", "accent"],
  goodTint: ["text", "secondary", "good"],
  warningTint: ["text", "warning"],
  errorTint: ["text", "error"],
};

describe.each(Object.entries(palettes))("the %s theme", (_, colors) => {
  test.each(Object.entries(INKS_ON))("text keeps 4.5:1 on %s", (ground, inks) => {
    for (const ink of inks) {
      expect(contrast(colors[ink], colors[ground as ColorName]), ink).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(brand.gold)("text keeps 4.5:1 on the gold %s", (gold) => {
    expect(contrast(colors.onGold, gold)).toBeGreaterThanOrEqual(4.5);
  });
});
