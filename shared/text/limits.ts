/** The most characters that one generation takes. */
export const MAX_TEXT_LENGTH = 2000;

/** Counts as a person would: a simple emoji, an accented letter and a line break are one each. */
export function countCharacters(text: string): number {
  return text.normalize("NFC").replace(/\r\n|[\ud800-\udbff][\udc00-\udfff]/g, " ").length;
}

/** Whether a field holds more than whitespace, and no more than `limit` characters. */
export function hasTextWithin(text: string, limit: number): boolean {
  return text.trim() !== "" && countCharacters(text) <= limit;
}
