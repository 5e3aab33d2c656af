import type { TextStyle } from "react-native";

/** The same in both themes. */
export const brand = {
  navy: "#0F1C3F",
  navyLight: "#1A2D4F",
  /** From top left to bottom right. Whatever stands on it is navy. */
  gold: ["#E5C95C", "#C9A227"],
} as const;

const light = {
  page: "#F5F7FA",
  card: "#FFFFFF",
  well: "#EEF1F5",
  divider: "#E0E4EB",
  outline: "#7C8A9C",
  scrim: "#0F1C3F99",
  text: "#0F1C3F",
  secondary: "#5A6A7E",
  onGold: "#0F1C3F",
  /** Gold as text or an icon. */
  accent: "#7D6210",
  accentTint: "#F8F1D8",
  /** A chosen card. On navy, that much thin gold would look grey, as if disabled. */
  chosen: "#F8F1D8",
  /** Gold as a bar or a line: 3:1 on a card. */
  accentLine: "#B08A14",
  /** What `accentLine` has yet to fill. */
  track: "#CBD2DD",
  good: "#0B7563",
  goodTint: "#E2F4F0",
  warning: "#945800",
  warningTint: "#FCF0DC",
  error: "#B93226",
  errorTint: "#FCEBE9",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type Scheme = "light" | "dark";

const dark: Palette = {
  page: "#0F1C3F",
  card: "#1A2D4F",
  well: "#243656",
  divider: "#2A3D5F",
  outline: "#7C8A9C",
  scrim: "#050B1CCC",
  text: "#F5F7FA",
  secondary: "#A9B7C9",
  onGold: "#0F1C3F",
  accent: "#E5C95C",
  accentTint: "#3B4147",
  chosen: "#27406B",
  accentLine: "#E5C95C",
  track: "#465A7D",
  good: "#6BE9D2",
  goodTint: "#1C4258",
  warning: "#FFB347",
  warningTint: "#3B3A48",
  error: "#FF8585",
  errorTint: "#3D2F4E",
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** What a disc, notice or button means. Each tone has a colour and a tint to stand on. */
export type Tone = "accent" | "good" | "warning" | "error";

export const fonts = { bold: "Nunito_700Bold", semiBold: "Nunito_600SemiBold" } as const;

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  control: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 } as const;

export const radius = { field: 14, card: 20, dialog: 24, pill: 999 } as const;

/** In points. Heights are minimums, so that large text clips nothing. */
export const sizes = {
  target: 44,
  button: 56,
  playDisc: 72,
  dialog: 340,
  /** The widest that a whole page grows. */
  page: 1080,
  /** From this window width the tabs become a sidebar. */
  wideWindow: 768,
} as const;

export const motion = {
  pressScale: 0.96,
  spring: { damping: 30, stiffness: 500, mass: 1 },
  normalMs: 250,
} as const;
