import { UserError } from "../errors";

/** Latin letters that are not a plain letter with an accent, phonetic ones among them. */
const PLAIN_SPELLINGS = new Map(
  Object.entries({
    a: "ªɑɐɒ",
    ae: "æ",
    b: "ɓ",
    ch: "ʧ",
    d: "đɗ",
    e: "əǝɛɜᵊ",
    er: "ɚɝ",
    f: "ƒ",
    g: "ɡɣ",
    h: "ħɦ",
    i: "ıɪɨᵻ",
    ij: "ĳ",
    j: "ʤ",
    k: "ƙ",
    l: "łŀɫ",
    n: "ɲ",
    ng: "ŋ",
    o: "øɔº",
    oe: "œ",
    r: "ɹɾʁ",
    s: "ſ",
    sh: "ʃ",
    ss: "ß",
    t: "ŧʔ",
    th: "ðþ",
    u: "ʊʌʉ",
    v: "ʋ",
    w: "ʍ",
    y: "ƴ",
    zh: "ʒ",
  }).flatMap(([plain, letters]) => Array.from(letters, (letter) => [letter, plain] as const)),
);

/** From α to ω. Alone, as in "2πr" or "5 Ω", a Greek letter is English. */
const GREEK_NAMES = (
  "alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho " +
  "sigma sigma tau upsilon phi chi psi omega"
).split(" ");

function plainLetter(letter: string): string {
  const lower = letter.toLowerCase();
  const plain = PLAIN_SPELLINGS.get(lower);
  if (plain === undefined) return letter;
  return lower === letter ? plain : plain[0].toUpperCase() + plain.slice(1);
}

function greekName(letter: string): string {
  const name = letter === "µ" ? "mu" : GREEK_NAMES[letter.toLowerCase().charCodeAt(0) - 0x3b1];
  return ` ${name} `;
}

/** Spells in A to Z whatever can be. Other scripts are left as they are. */
export function toPlainLetters(text: string): string {
  return text
    .replace(/(?<![\u0370-\u03ff])[Α-ΡΣ-Ωα-ωµ](?![\u0370-\u03ff])/g, greekName)
    .normalize("NFD")
    .replace(/[\p{M}\u02b0-\u02ff]/gu, "")
    .replace(/[^\0-\x7f]/g, plainLetter);
}

const FOREIGN = /(?![A-Za-z0-9])[\p{L}\p{Nd}]/u;
const MAX_WORDS_NAMED = 5;
const MAX_LETTERS_NAMED = 20;

function quote(word: string): string {
  const letters = Array.from(word);
  const more = letters.length > MAX_LETTERS_NAMED ? "…" : "";
  return `“${letters.slice(0, MAX_LETTERS_NAMED).join("")}${more}”`;
}

/** Refuses words in another script, because the only other choice is to drop them. */
export function assertEnglish(text: string): void {
  if (!FOREIGN.test(toPlainLetters(text))) return;
  const words = [...new Set(text.match(/[\p{L}\p{M}\p{Nd}]+/gu))].filter((word) =>
    FOREIGN.test(toPlainLetters(word)),
  );
  const named = words.slice(0, MAX_WORDS_NAMED).map(quote).join(", ");
  const more = words.length > MAX_WORDS_NAMED ? ` and ${words.length - MAX_WORDS_NAMED} more` : "";
  throw new UserError(`Hushwren reads English only. Change or remove ${named}${more}.`);
}
