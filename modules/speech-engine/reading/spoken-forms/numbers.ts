import { spell } from "../letters";
import { SCALES } from "./money";
import {
  cardinal,
  decimal,
  digits,
  fraction,
  inPairs,
  INTEGER,
  NUMBER,
  ordinal,
  plural,
  START,
} from "./number-words";
import { anyCase, pattern, phrase, type Rule, table } from "./rule";

/** These run early: they bring signs and fraction glyphs to a form that the other rules expect. */
export const SIGN_RULES: Rule[] = [
  [/[¼-¾⅐-⅞]/g, ([glyph]) => glyph.normalize("NFKD").replace("⁄", "/")],
  [/⁄/g, () => "/"],
  [/(?<=\d)#(?!\w)/g, (_, { accent }) => (accent === "us" ? "pound" : "hash")],
  [/(?<=^|[ ("=])(?<!\d )[-–](?=[$£€]?\.?\d)/g, () => "minus "],
  [/(?<![\w~])~ ?(?=[$£€]?\d)/g, () => "about "],
];

/** Letters and digits run together, as in "B12", "MP3" and "XK9271". */
function sayCode(code: string): string {
  const parts = code.match(/[A-Za-z]+|\d+/g) ?? [];
  return phrase(
    ...parts.map((part) => {
      if (/^(?:[A-Z]{1,2}|[a-z][A-Za-z]?)$/.test(part)) return spell(part);
      if (!/^\d/.test(part)) return part;
      const isName = !part.startsWith("0") && part.length <= (parts.length === 2 ? 4 : 2);
      return isName ? inPairs(part, "us") : digits(part);
    }),
  );
}

export const VERSION_RULES: Rule[] = [
  [
    pattern`${START}(?:([vV])(\d+(?:\.\d+)+)|(\d{1,4}(?:\.\d{1,4}){2,}))\b`,
    ([, v, named, bare], { accent, before }) =>
      phrase(
        v && !/version $/i.test(before) && "version",
        (named || bare)
          .split(".")
          .map((part) => (/^0./.test(part) ? digits(part) : cardinal(part, accent)))
          .join(" point "),
      ),
  ],
];

export const FRACTION_RULES: Rule[] = [
  // A split of a hundred: "80/20".
  [
    pattern`${START}([1-9][05])/([1-9][05])\b(?![/.]\d)`,
    ([, a, b]) =>
      Number(a) + Number(b) === 100 ? `${cardinal(a, "us")}-${cardinal(b, "us")}` : undefined,
  ],
  // A mark out of a round number: "9/10", "4.5/5".
  [
    pattern`${START}(\d\d?\.\d|[5-9]|10|\d\d(?=/100))/(5|10|100)\b(?![/.]\d| of)`,
    ([, mark, most]) => (Number(mark) <= Number(most) ? `${mark} out of ${most}` : undefined),
  ],
  [
    anyCase`${START}(?<!\d/)(?:(\d{1,3})[ -])?([1-9]\d{0,4})/([1-9]\d{0,4})(?:st|nd|rds?|ths?)?\b(?![/.,]\d)`,
    ([, whole, top, bottom], { accent }) =>
      /^(?:19|20)\d\d$/.test(top) ? undefined : fraction(whole, top, bottom, accent),
  ],
];

const OPERATORS = table("-: minus; /: divided by; *: times; ^: to the power of");
/** An equals sign among the figures on either side of "|". */
const IN_SUM = /=[\d+*/(). -]*\||\|[\d+*/(). -]*=/;

export const NUMBER_RULES: Rule[] = [
  [anyCase`${START}(${INTEGER})(?:st|nd|rd|th)\b`, ([, n], { accent }) => ordinal(n, accent)],
  // In a sum, a dash is no range and a slash is no fraction.
  [
    /(?<=\d)(?: ?- ?| \/ )(?=\d)/g,
    ([sign], { before, after }) =>
      IN_SUM.test(`${before}|${after}`) ? OPERATORS.get(sign.trim()) : undefined,
  ],
  [/(?<=\d) ?[*^] ?(?=\d)/g, ([sign]) => OPERATORS.get(sign.trim())],
  [/(?<=\d)(?:[-–]| [-–] )(?=\d)(?<![A-Za-z]-?\d+-)/g, () => " to "],
  [
    /#(?= ?\d)/g,
    (_, { before }) => (/(?:number|apartment|suite|room) $/i.test(before) ? "" : "number"),
  ],
  [
    pattern`${START}(${NUMBER})(k|m|M|bn|(?<=\.\d+)[KB]|(?<=\d\d)K)\b`,
    ([, n, scale], { accent }) => `${decimal(n, accent)} ${SCALES.get(scale.toLowerCase())}`,
  ],
  [pattern`${START}(${NUMBER})x\b(?= [a-z]+er\b| more| less| as| the)`, ([, n]) => `${n} times`],
  [pattern`${START}(\d{1,3})'?s\b`, ([, n], { accent }) => plural(inPairs(n, accent))],
  [
    pattern`${START}(?=[A-Za-z]*\d)(?=\d*[A-Za-z])[A-Za-z\d]+\b(?![.,]\d)`,
    ([code]) => sayCode(code),
  ],
  // A leading zero, or ten digits with no commas, makes an identifier.
  [/(?<![\d.]|\d,)(?:0\d+|\d{10,})(?![\d]|[.,]\d)/g, ([number]) => digits(number)],
  [
    pattern`${INTEGER}(?:\.\d+)?|(?<![A-Za-z\d.])\.\d+`,
    ([number], { accent }) => decimal(number, accent),
  ],
];
