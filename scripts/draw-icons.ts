/** Draws the app's icons and splash from the logo mark: `npx tsx scripts/draw-icons.ts`. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { MARK_PATH, MARK_SIZE } from "@/constants/mark";
import { brand } from "@/constants/theme";

interface Picture {
  name: string;
  pixels: number;
  /** The mark's share of the picture's width. */
  markShare: number;
  /** The navy ground's corner radius, as a share of the width. Without it the ground is clear. */
  groundRadius?: number;
}

const PICTURES: Picture[] = [
  // iOS rounds the corners itself.
  { name: "icon", pixels: 1024, markShare: 0.74, groundRadius: 0 },
  // Android's masks keep only a centred circle, 61% of the width across.
  { name: "adaptive-icon", pixels: 1024, markShare: 0.5 },
  // Android shows the splash through a circle too.
  { name: "splash-icon", pixels: 1024, markShare: 0.8 },
  { name: "favicon", pixels: 64, markShare: 0.84, groundRadius: 0.22 },
];

function gradient(id: string, [from, to]: readonly [string, string]): string {
  return `<linearGradient id="${id}" x2="1" y2="1">
    <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
  </linearGradient>`;
}

function toSvg({ pixels, markShare, groundRadius }: Picture): string {
  const margin = (pixels * (1 - markShare)) / 2;
  const scale = (pixels * markShare) / MARK_SIZE;
  const ground =
    groundRadius === undefined
      ? ""
      : `<rect width="100%" height="100%" rx="${groundRadius * pixels}" fill="url(#navy)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}">
    ${gradient("gold", brand.gold)}${gradient("navy", [brand.navyLight, brand.navy])}${ground}
    <path d="${MARK_PATH}" fill="url(#gold)" transform="translate(${margin} ${margin}) scale(${scale})"/>
  </svg>`;
}

for (const picture of PICTURES) {
  const file = path.join(__dirname, "../assets/images", `${picture.name}.png`);
  writeFileSync(file, new Resvg(toSvg(picture)).render().asPng());
}
