/**
 * Rules write a letter that is to be spelled as its circled form, Ⓐ to Ⓩ. No later rule can take
 * that for a word or a unit, and cleaning has already removed any that were typed.
 */
const CIRCLED_OFFSET = "Ⓐ".charCodeAt(0) - "A".charCodeAt(0);

const shifted = (letter: string, offset: number): string =>
  String.fromCharCode(letter.charCodeAt(0) + offset);

/** Marks the letters of `text` to be spelled, and drops the rest. */
export function spell(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z]/g, "")
    .replace(/./g, (letter) => shifted(letter, CIRCLED_OFFSET));
}

export function unmark(text: string): string {
  return text.replace(/[Ⓐ-Ⓩ]/g, (letter) => shifted(letter, -CIRCLED_OFFSET));
}
