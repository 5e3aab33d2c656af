import type { Accent } from "@shared/voices/builtin-voices";
import { spell } from "../letters";
import { cardinal, inPairs, ordinal, pair, plural, START } from "./number-words";
import { type Context, pattern, phrase, type Rule, table } from "./rule";

const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );
const WEEKDAYS = table(`Mon: Monday; Tue Tues: Tuesday; Wed: Wednesday; Thu Thur Thurs: Thursday;
  Fri: Friday; Sat: Saturday; Sun: Sunday`);

const MONTH = String.raw`(?:(?:${MONTHS.join("|")})\b|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\b\.?)`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?\b`;
const YEAR = String.raw`(?:1\d|20)\d\d(?![\d,]\d)\b`;
const WEEKDAY = `(?:${[...WEEKDAYS.keys()].join("|")})`;
const NOT_A_DAY = String.raw`(?![:.,/]\d|%| ?[ap]\.?m\b)`;

function monthName(written: string): string {
  const start = written.slice(0, 3).toLowerCase();
  return MONTHS.find((month) => month.toLowerCase().startsWith(start)) ?? written;
}

/** "We may 3 times…" and "they march 20 miles" hold no month. */
const isVerb = (month: string, year: string): boolean => /^(?:may|march|mar)$/.test(month) && !year;

const sayYear = (year: string, accent: Accent): string =>
  year && (year.length === 2 ? pair(year) : inPairs(year, accent));

function monthFirst(month: string, days: string[], year: string, accent: Accent): string {
  const said = days.map((day) => phrase(accent === "gb" && "the", ordinal(day, accent)));
  return `${month} ${said.join(" to ")}${year && ", "}${sayYear(year, accent)}`;
}

function dayFirst(month: string, days: string[], year: string, context: Context): string {
  const said = days.map((day) => ordinal(day, context.accent)).join(" to the ");
  const article = !/\bthe $/i.test(context.before) && "the";
  return phrase(article, said, "of", month + (year && ","), sayYear(year, context.accent));
}

/** The voice's own order, unless the numbers allow only the other. */
function numericDate(
  first: string,
  second: string,
  year: string,
  context: Context,
): string | undefined {
  const isDayFirst = context.accent === "gb" ? Number(second) <= 12 : Number(first) > 12;
  const [day, month] = isDayFirst ? [first, second] : [second, first];
  const name = MONTHS[Number(month) - 1];
  if (name === undefined || Number(day) < 1 || Number(day) > 31) return undefined;
  return isDayFirst
    ? dayFirst(name, [day], year, context)
    : monthFirst(name, [day], year, context.accent);
}

export const DATE_RULES: Rule[] = [
  [
    pattern()`\b(${WEEKDAY})\.?( ?[-–] ?| to | and | & |/)(${WEEKDAY})\b`,
    ([, from, link, to]) =>
      phrase(WEEKDAYS.get(from), /[-–]/.test(link) ? "to" : link, WEEKDAYS.get(to)),
  ],
  // Sat, Sun, Wed and Mon are also words, so they need a date or "on" beside them.
  [
    pattern()`\b(${WEEKDAY})\b(?:\.(?=,| [a-z\d]| [A-Z][a-z]+\.? \d))?`,
    ([, day], { before, after }) =>
      /^[TF]/.test(day) ||
      /^,? (?:the )?(?:\d|[A-Z][a-z]{2,8}\.? \d)|^ (?:at \d|morning|night|evening)/.test(after) ||
      /\b(?:on|next|last|this|every|by|until) $/.test(before)
        ? WEEKDAYS.get(day)
        : undefined,
  ],
  [
    pattern()`${START}(\d{4})([-/.])(\d\d?)\2(\d\d?)(?:T(?=\d\d:)|\b)`,
    ([, year, , month, day], context) =>
      context.accent === "gb"
        ? numericDate(day, month, year, context)
        : numericDate(month, day, year, context),
  ],
  [
    pattern()`${START}(\d\d?)([-/.])(\d\d?)\2(${YEAR}|\d\d\b)(?![-/.]\d)`,
    // "3.10.12" is more often a version.
    ([, first, mark, second, year], context) =>
      mark === "." && year.length === 2 && !/^\d{4}$/.test(first + second)
        ? undefined
        : numericDate(first, second, year, context),
  ],
  [
    pattern(
      "i",
    )`(?<=\b(?:on|due|by|until|till|from|since|dated|day,?) )(\d\d?)/(\d\d?)\b(?![/.]\d| (?:of|cups?|inch|mile|tsp|tbsp|lb))`,
    ([written, first, second], context) =>
      /^(?:1\/[234]|2\/3|3\/4)$/.test(written) && /(?:by|from) $/i.test(context.before)
        ? undefined
        : numericDate(first, second, "", context),
  ],
  [
    pattern(
      "i",
    )`${START}(?:${DAY} ?[-–] ?)?${DAY}(?: of |[ -])(${MONTH})(?! \d\d?\b(?!:))(?:(?:,? |-)(${YEAR}))?`,
    ([, from, day, month, year], context) =>
      isVerb(month, year)
        ? undefined
        : dayFirst(monthName(month), from ? [from, day] : [day], year, context),
  ],
  [
    pattern(
      "i",
    )`\b(${MONTH})(?: the |[ -])${DAY}${NOT_A_DAY}(?: ?[-–] ?${DAY}${NOT_A_DAY})?(?:(?:,? |-)(${YEAR}))?`,
    ([, month, day, to, year], { accent }) =>
      isVerb(month, year)
        ? undefined
        : monthFirst(monthName(month), to ? [day, to] : [day], year, accent),
  ],
  [
    pattern("i")`\b(${MONTH}) (${YEAR})`,
    ([, month, year], { accent }) => `${monthName(month)} ${sayYear(year, accent)}`,
  ],
  // Alone, Jan, Mar, Apr and the like may be names. These are not.
  [/\b(?:Feb|Aug|Sept?|Oct|Nov|Dec)\b\.?/g, ([month]) => monthName(month)],
  [
    /\b([1-4])Q(\d\d|\d{4})\b/g,
    ([, quarter, year], { accent }) =>
      `the ${ordinal(quarter, accent)} quarter of ${sayYear(year, accent)}`,
  ],
  [
    pattern()`${START}'?(\d\d\d0|\d0)'?s\b`,
    ([, decade], { accent }) => plural(inPairs(decade, accent).replace(/^one /, "")),
  ],
  [
    pattern()`${START}(\d{1,4}) ?(A\.?D|B\.?C(?:\.?E)?|CE)\b\.?`,
    ([, year, era], { accent }) => `${inPairs(year, accent)} ${spell(era)}`,
  ],
  [/(?<![\w'])'(\d\d)\b(?!')/g, ([, year]) => pair(year)],
];

const BEFORE_YEAR = /\b(?:in|since|by|until|from|the|of|year|and|to|a|his|her|its|their|our) $/i;
const COUNTED = /^ (?:people|men|women|children|feet|(?!(?:wa|ha|thi|it|doe|hi)s\b)[a-z]{2,}s)\b/;

/** These come after money and measures, which take their own four-digit numbers first. */
export const YEAR_RULES: Rule[] = [
  [
    pattern()`${START}((?:1[1-9]|20)\d\d) ?[-–/] ?((?:1[1-9]|20)\d\d|\d\d)\b(?![,.]\d)`,
    ([, from, to], { accent }) => `${sayYear(from, accent)} to ${sayYear(to, accent)}`,
  ],
  [
    pattern()`${START}(${YEAR})(?![,./]\d)`,
    ([, year], { accent, before, after }) =>
      COUNTED.test(after) && !BEFORE_YEAR.test(before) && !year.endsWith("00")
        ? cardinal(year, accent)
        : inPairs(year, accent),
  ],
];
