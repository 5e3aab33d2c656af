import * as british from "n2words/en-GB";
import * as american from "n2words/en-US";
import type { Accent } from "@shared/voices/builtin-voices";
import { phrase } from "./rule";

const LANGUAGES = { us: american, gb: british };
/** Past the trillions, a number with no commas is an identifier. */
const MAX_PLAIN_DIGITS = 12;
const MAX_GROUPED_DIGITS = 36;

export const INTEGER = String.raw`(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)`;
export const NUMBER = String.raw`(?:${INTEGER}(?:\.\d+)?|\.\d+)`;
const FRACTION = String.raw`(?:\d{1,3}[ -])?\d{1,2}/\d{1,2}(?![\d/])`;
/** Whatever can stand before a unit. */
export const AMOUNT = `(?:${FRACTION}|${NUMBER})`;
/** Keeps a pattern from starting inside a number or a word, which also keeps it linear. */
export const START = String.raw`(?<![A-Za-z\d]|\d[,.]|\.\.)`;
export const SCALE = "(?:thousand|million|billion|trillion)";

export function digits(text: string): string {
  return (text.match(/\d/g) ?? []).map((digit) => american.toCardinal(digit)).join(" ");
}

export function cardinal(integer: string, accent: Accent): string {
  const plain = integer.replace(/,/g, "");
  const most = plain === integer ? MAX_PLAIN_DIGITS : MAX_GROUPED_DIGITS;
  return plain.length > most ? digits(plain) : LANGUAGES[accent].toCardinal(BigInt(plain));
}

export function ordinal(integer: string, accent: Accent): string {
  const plain = integer.replace(/,/g, "");
  if (plain.length > MAX_PLAIN_DIGITS) return digits(plain);
  return Number(plain) === 0 ? "zeroth" : LANGUAGES[accent].toOrdinal(BigInt(plain));
}

export function decimal(number: string, accent: Accent): string {
  const [whole, fraction] = number.split(".");
  return phrase(whole && cardinal(whole, accent), fraction && `point ${digits(fraction)}`);
}

/** Two digits as on a clock: "oh five", "forty-two". */
export function pair(twoDigits: string): string {
  const words = cardinal(twoDigits, "us");
  return twoDigits.startsWith("0") ? `oh ${twoDigits === "00" ? "oh" : words}` : words;
}

/** Three or four digits as years, house numbers and flights are said: "fourteen twenty-eight". */
export function inPairs(number: string, accent: Accent): string {
  if (number.length < 3 || number.length > 4 || /^\d00\d$/.test(number)) {
    return cardinal(number, accent);
  }
  const tail = number.slice(-2);
  return `${cardinal(number.slice(0, -2), accent)} ${tail === "00" ? "hundred" : pair(tail)}`;
}

export function plural(words: string): string {
  return words.replace(/y$/, "ie").replace(/x$/, "xe") + "s";
}

export function fraction(whole: string, top: string, bottom: string, accent: Accent): string {
  const isOne = Number(top) === 1;
  const count = isOne && whole ? "a" : cardinal(top, accent);
  const named = { 2: isOne ? "half" : "halve", 4: "quarter" }[Number(bottom)];
  const part = named ?? ordinal(bottom, accent).replace(/^one (?=\w+th$)/, "");
  const words =
    Number(bottom) < 2
      ? `${cardinal(top, accent)} over ${cardinal(bottom, accent)}`
      : `${count === "a" && /^e/.test(part) ? "an" : count} ${part}${isOne ? "" : "s"}`;
  return phrase(whole && `${cardinal(whole, accent)} and`, words);
}

/** Says what `AMOUNT` matched. */
export function amount(text: string, accent: Accent): string {
  const [, whole = "", top, bottom] = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text) ?? [];
  return top === undefined ? decimal(text, accent) : fraction(whole, top, bottom, accent);
}
