/** Symbols that are said wherever they stand. Any other is silent unless a rule gives it words. */
export const SYMBOL_NAMES: Record<string, string> = {
  $: "dollar",
  "£": "pound",
  "€": "euro",
  "¥": "yen",
  "₹": "rupee",
  "₩": "won",
  "₽": "ruble",
  "₿": "bitcoin",
  "¢": "cent",
  "%": "percent",
  "‰": "per mille",
  "&": "and",
  "@": "at",
  "+": "plus",
  "=": "equals",
  "×": "times",
  "÷": "divided by",
  "±": "plus or minus",
  "≈": "approximately",
  "≠": "is not equal to",
  "≤": "less than or equal to",
  "≥": "greater than or equal to",
  "√": "the square root of",
  "∞": "infinity",
  "°": "degrees",
  "§": "section",
  "¶": "paragraph",
  "©": "copyright",
  "№": "number",
  "→": "to",
  "↔": "to",
  "♯": "sharp",
  "♭": "flat",
};

const SAYABLE = new RegExp(
  `(?![\\u02b0-\\u02ff])[\\p{L}\\d¼-¾⅐-⅞²³¹${Object.keys(SYMBOL_NAMES).join("")}]`,
  "u",
);

export function hasSomethingToSay(text: string): boolean {
  return SAYABLE.test(text);
}
