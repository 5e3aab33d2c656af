import { SYMBOL_NAMES } from "@shared/text/symbols";
import { digits } from "./number-words";
import { anyOf, pattern, type Rule } from "./rule";

const POWERS: Record<string, string> = { "²": "squared", "³": "cubed" };

export const SYMBOL_RULES: Rule[] = [
  [/[⁰¹²³⁴-⁹₀-₉]+/g, ([small]) => POWERS[small] ?? digits(small.normalize("NFKC"))],
  [/(?<=\b[A-G])#/g, () => "sharp"],
  [/[-=]>/g, () => "to"],
  [/\+\/-/g, () => "±"],
  [/(?<=\b[A-F])-(?=$|[ .,])/g, () => "minus"],
  [/[<>]=/g, ([sign]) => (sign === "<=" ? "≤" : "≥")],
  [/(?<= )[<>](?= )/g, ([sign]) => (sign === "<" ? "less than" : "greater than")],
  [
    pattern`(${anyOf(Object.keys(SYMBOL_NAMES))})\1*`,
    ([run, symbol]) =>
      // "C++" says both, but a row of signs is decoration.
      run === "++" ? " plus plus " : ` ${SYMBOL_NAMES[symbol]} `,
  ],
  [/(?<=[A-Za-zⒶ-Ⓩ]) ?\/ ?(?=[A-Za-zⒶ-Ⓩ])/g, () => " slash "],
  [/(?<=[a-z])\(s\)/g, () => "s"],
  [/(?<= )'n'?(?= )|(?<=[a-z])'n'(?=[a-z])/g, () => "and"],
  [/\(\)|\[\]/g, () => " "],
  // Punctuation, as the few marks that the model knows.
  [/\.{2,}/g, () => "…"],
  [/(?<=[a-z]day)[-–](?=[A-Z][a-z]+day)|(?<=\w)–(?=\w)/g, () => " to "],
  [/ [-–]+ |–/g, () => " — "],
  [/[[{]/g, () => "("],
  [/[\]}]/g, () => ")"],
];

/** Before the numbers are words: "<5" is a comparison, and "<b" is not. */
export const COMPARISON_RULES: Rule[] = [
  [/(?<![-=])[<>](?= ?[$£€]?\d)/g, ([sign]) => (sign === "<" ? " less than " : " more than ")],
];
