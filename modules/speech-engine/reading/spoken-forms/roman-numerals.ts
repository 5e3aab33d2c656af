import { wordSet } from "@shared/text/word-lists";
import { cardinal, ordinal } from "./number-words";
import { type Context, pattern, type Rule } from "./rule";

const VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };
const NUMERAL = "(?=[IVXL])(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})";

/** After these a numeral counts, even a lone letter: "Chapter V". */
const COUNTED = wordSet(`chapter part act scene book volume vol. section article title phase stage
  type class level grade war bowl appendix table figure episode tier division schedule fantasy mark`);
/** After these it is an ordinal, even a lone letter: "Charles I", but "Malcolm X". */
const RULERS = wordSet(`alexander alfonso benedict catherine charles edward elizabeth felipe
  ferdinand francis frederick george gregory gustav henry james john leo leopold louis mary napoleon nicholas
  paul peter philip pius ramses richard wilhelm william`);
const ROYAL_TITLE = /\b(?:King|Queen|Pope|Emperor|Prince|Tsar|World) $/;

function value(numeral: string): string {
  const values = Array.from(numeral, (letter) => VALUES[letter]);
  return String(values.reduce((sum, n, i) => sum + (n < (values[i + 1] ?? 0) ? -n : n), 0));
}

/** "Tell Mary I left" holds the pronoun, and "John V. Lee" an initial. */
function isLetter(name: string, numeral: string, { before, after }: Context): boolean {
  if (numeral.length > 1 || ROYAL_TITLE.test(before)) return false;
  if (RULERS.has(name.toLowerCase()) && /^\. [A-Z]/.test(after)) return true;
  return numeral === "I" && (/^[a-z]/.test(name) || /^ (?!(?:of|and|is|in)\b)[a-z]/.test(after));
}

function sayNumeral([, name, numeral]: string[], context: Context): string | undefined {
  if (isLetter(name, numeral, context)) return undefined;
  const { accent, before } = context;
  const counted = `${name} ${cardinal(value(numeral), accent)}`;
  if (COUNTED.has(name.toLowerCase())) return counted;
  if (!/^[A-Z][a-z]+$/.test(name) || /^(?:L|XL|XXX)$/.test(numeral)) return undefined;
  const isHeir = /^(?:III?|IV)$/.test(numeral) && /\b[A-Z][a-z]*\.? $/.test(before);
  if (RULERS.has(name.toLowerCase()) || ROYAL_TITLE.test(before) || isHeir) {
    return `${name} the ${ordinal(value(numeral), accent)}`;
  }
  // "Artemis II" is a sequel, and "Start IV fluids" is not.
  const isDrip = numeral === "IV" && /^ [a-z]/.test(context.after);
  return numeral.length > 1 && !isDrip ? counted : undefined;
}

export const ROMAN_NUMERAL_RULES: Rule[] = [
  [pattern`\b([A-Za-z]{3,20}|[Vv]ol\.) (${NUMERAL})\b(?<! )(?!'[a-z]{2}|'[md]|-\w)`, sayNumeral],
];
