/** Each row brings the many ways of typing one thing to a single way. Order matters. */
const REPLACEMENTS: [RegExp, string][] = [
  [/\r\n?|[\v\f\u0085\u2028]/g, "\n"],
  [/\u2029/g, "\n\n"],
  // Zero-width spaces, soft hyphens, direction marks, variation selectors and keycap frames.
  [/[\p{Cf}\p{Me}\u034f\u115f\u1160\u3164\ufe00-\ufe0f]/gu, ""],
  [/[‘’‚‛ʼʹ´]/g, "'"],
  [/[“”„‟«»]/g, '"'],
  [/[‐‑−]/g, "-"],
  [/‒/g, "–"],
  [/―| ?(?<!-)--(?!-) ?/g, "—"],
  [/…/g, "..."],
  [/‼/g, "!"],
  [/[⁉‽]/g, "?!"],
  [/。/g, ". "],
  [/、/g, ", "],
  [/℃/g, "°C"],
  [/℉/g, "°F"],
  // Emoji, with their skin tones and flags, are silent. © and the arrows are words.
  [/(?![©↔])[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}]/gu, " "],

  [/(?!\n)[\s\p{Cc}\p{Cs}\p{Co}\ufffc\ufffd]/gu, " "],
  [/ {2,}/g, " "],
  [/ (?=[,;:!?.](?:$|\s))(?<![.] )(?!\. \.)/g, ""],
  [/^ | $/gm, ""],
];

/** Bold, full-width, circled and joined letters and digits. º and ʰ are not letters in disguise. */
const STYLED = /(?![\0-\u02ff])[\p{Lu}\p{Ll}\p{Nd}\p{Nl}\u2460-\u24ea\u3380-\u33df\uff01-\uff5e]/gu;

/** The same text in ordinary characters. It keeps accents and line breaks. */
export function cleanCharacters(text: string): string {
  const unstyled = text.replace(STYLED, (character) => character.normalize("NFKC"));
  return REPLACEMENTS.reduce(
    (cleaned, [pattern, replacement]) => cleaned.replace(pattern, replacement),
    unstyled,
  ).normalize("NFC");
}
