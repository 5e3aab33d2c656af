import type { Accent } from "@shared/voices/builtin-voices";
import { spell } from "../letters";
import { cardinal, inPairs, ordinal, pair, plural, START } from "./number-words";
import { pattern, type Rule } from "./rule";

export const YEAR = String.raw`(?:1\d|20)\d\d(?![\d,]\d)\b`;

export const sayYear = (year: string, accent: Accent): string =>
  year && (year.length === 2 ? pair(year) : inPairs(year, accent));

/** "Wait 30s" is no decade. */
const BEFORE_SECONDS = /\b(?:for|wait|after|every|in|within|takes?|took|about|under|of) $/i;

/** Quarters, decades and eras. These come before measures, which would read "1980s" as seconds. */
export const PERIOD_RULES: Rule[] = [
  [
    /\b([1-4])Q(\d\d|\d{4})\b/g,
    ([, quarter, year], { accent }) =>
      `the ${ordinal(quarter, accent)} quarter of ${sayYear(year, accent)}`,
  ],
  [
    pattern`${START}'?(\d\d\d0|100|\d0)'?s\b`,
    ([written, decade], { accent, before }) =>
      /^\d\ds$/.test(written) && BEFORE_SECONDS.test(before)
        ? undefined
        : plural(inPairs(decade, accent).replace(/^one /, "")),
  ],
  [
    pattern`${START}(\d{1,4}) ?(A\.?D|B\.?C(?:\.?E)?|CE)\b\.?`,
    ([, year, era], { accent }) => `${inPairs(year, accent)} ${spell(era)}`,
  ],
  [/(?<![\w'])'(\d\d)\b(?!')/g, ([, year]) => pair(year)],
];

const BEFORE_YEAR = /\b(?:in|since|by|until|from|the|of|year|and|to|a|his|her|its|their|our) $/i;
const COUNTED = /^ (?:people|men|women|children|feet|(?!(?:wa|ha|thi|it|doe|hi)s\b)[a-z]{2,}s)\b/;

/** These come after money and measures, which take their own four-digit numbers first. */
export const YEAR_RULES: Rule[] = [
  [
    pattern`${START}((?:1[1-9]|20)\d\d) ?[-–/] ?((?:1[1-9]|20)\d\d|\d\d)\b(?![,.]\d)`,
    ([, from, to], { accent }) => `${sayYear(from, accent)} to ${sayYear(to, accent)}`,
  ],
  [
    pattern`${START}(?<!\B\.)(${YEAR})(?![,./]\d)`,
    ([, year], { accent, before, after }) =>
      COUNTED.test(after) && !BEFORE_YEAR.test(before) && !year.endsWith("00")
        ? cardinal(year, accent)
        : inPairs(year, accent),
  ],
];
