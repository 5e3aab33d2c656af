import { wordSet } from "@shared/text/word-lists";
import { cardinal, ordinal } from "./number-words";
import { pattern, type Rule } from "./rule";

const VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };
const NUMERAL = "(?=[IVXL])(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})";

/** What these name is counted: "Chapter Four". Anyone else is "the Fourth". */
const COUNTED =
  wordSet(`chapter part act scene book volume vol section article title phase stage type
  class level grade war bowl appendix table figure episode series mark tier division schedule unit
  round apollo vatican rocky fantasy`);
/** A lone I, V or X is a numeral only after one of these: "Charles I", but "Malcolm X". */
const RULERS = wordSet(`alexander charles edward elizabeth francis frederick george henry james john
  leo louis mary napoleon nicholas paul peter philip pius richard william`);

function value(numeral: string): string {
  const values = Array.from(numeral, (letter) => VALUES[letter]);
  return String(values.reduce((sum, n, i) => sum + (n < (values[i + 1] ?? 0) ? -n : n), 0));
}

export const ROMAN_NUMERAL_RULES: Rule[] = [
  [
    pattern()`\b([A-Za-z]{3,20}\.?) (${NUMERAL})\b(?!'[a-z]{2}|'[md]|-[a-z])`,
    ([, name, numeral], { accent, before, after }) => {
      const lower = name.toLowerCase().replace(/^vol\.$/, "vol");
      const isNamed = /^[A-Z][a-z]+$/.test(name);
      const isTitled = /\b(?:King|Queen|Pope|Emperor|Tsar|World) $/.test(before);
      // "The book I read" and "tell Mary I left" hold the pronoun.
      const mayBePronoun =
        numeral === "I" && !isTitled && /^ (?!(?:of|and|is|in|was the)\b)[a-z]/.test(after);
      if (mayBePronoun || (/^(?:L|XL|XXX)$/.test(numeral) && !COUNTED.has(lower))) return undefined;
      if (COUNTED.has(lower) && (numeral !== "I" || isNamed)) {
        return `${name} ${cardinal(value(numeral), accent)}`;
      }
      const isRuler = RULERS.has(lower) || isTitled;
      const isHeir = numeral.length > 1 && (numeral !== "IV" || /[A-Z][a-z]+ $/.test(before));
      if (
        !isNamed ||
        !(isRuler || isHeir) ||
        (numeral.length === 1 && /^\. [A-Z]/.test(after) && !isTitled)
      )
        return undefined;
      return `${name} the ${ordinal(value(numeral), accent)}`;
    },
  ],
];
