export type Accent = "us" | "gb";

interface BuiltinVoice {
  /** The voice's name in the model's release. Stored in the database, so it never changes. */
  key: string;
  name: string;
  accent: Accent;
  description: string;
}

/** In the order that pickers show them. The first is the default. */
export const BUILTIN_VOICES = [
  { key: "af_heart", name: "Linnet", accent: "us", description: "American woman, warm and clear" },
  { key: "af_bella", name: "Lark", accent: "us", description: "American woman, bright and lively" },
  { key: "af_nicole", name: "Dove", accent: "us", description: "American woman, soft and slow" },
  { key: "af_kore", name: "Tern", accent: "us", description: "American woman, low and even" },
  { key: "am_michael", name: "Heron", accent: "us", description: "American man, calm and steady" },
  {
    key: "am_fenrir",
    name: "Rook",
    accent: "us",
    description: "American man, full and expressive",
  },
  { key: "am_puck", name: "Finch", accent: "us", description: "American man, quick and easygoing" },
  { key: "bf_emma", name: "Pipit", accent: "gb", description: "British woman, poised and clear" },
  {
    key: "bm_george",
    name: "Curlew",
    accent: "gb",
    description: "British man, measured and mature",
  },
  { key: "bm_fable", name: "Merlin", accent: "gb", description: "British man, a storyteller" },
] as const satisfies readonly BuiltinVoice[];

export type BuiltinKey = (typeof BUILTIN_VOICES)[number]["key"];
