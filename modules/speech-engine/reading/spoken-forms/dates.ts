import type { Accent } from "@shared/voices/builtin-voices";
import { ordinal, START } from "./number-words";
import { anyCase, type Context, pattern, phrase, type Rule, table } from "./rule";
import { sayYear, YEAR } from "./years";

const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );
const WEEKDAYS = table(`Mon: Monday; Tue Tues: Tuesday; Wed: Wednesday; Thu Thur Thurs: Thursday;
  Fri: Friday; Sat: Saturday; Sun: Sunday`);

const MONTH = String.raw`(?:(?:${MONTHS.join("|")})\b|(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\b\.?)`;
/** Looser than `MONTH`, and much quicker to compile. */
const SHORT_MONTH = String.raw`(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*\.?`;
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?\b`;
const WEEKDAY = `(?:${[...WEEKDAYS.keys()].join("|")})`;
const NOT_A_DAY = String.raw`(?![:.,/]\d|%| ?[ap]\.?m\b)`;

function monthName(written: string): string {
  const start = written.slice(0, 3).toLowerCase();
  return MONTHS.find((month) => month.toLowerCase().startsWith(start)) ?? written;
}

/** "We may 3 times…" and "they march 20 miles" hold no month. */
const isVerb = (month: string, year: string): boolean => /^(?:may|march|mar)$/.test(month) && !year;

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

/** With no year, "3/14" is a date, and "3/4" is one only after such a word as "on". */
function isShortDate(written: string, { before, after }: Context): boolean {
  if (/^(?:24\/7|9\/11)$/.test(written) || /\d[ -]$/.test(before)) return false;
  if (/^[ -]?(?:of|cups?|inch|in\b|mile|tsp|tbsp|lb|")/.test(after)) return false;
  const isAnnounced = /\b(?:on|due|until|till|since|dated?:?|day,?) $/i.test(before);
  return isAnnounced || !/^[1-9]\d?\/(?:[2-68]|10|16|20)$/.test(written);
}

const DATE_END = new RegExp(
  String.raw`(?:\b${SHORT_MONTH} \d[\d, a-z]{0,9}|\d[a-z]{0,2} ${SHORT_MONTH}|\d/\d+)$`,
  "i",
);
const DATE_START = new RegExp(
  String.raw`^(?:${SHORT_MONTH} \d|\d+[a-z]{0,2} ${SHORT_MONTH}|\d+/\d)`,
  "i",
);

export const DATE_RULES: Rule[] = [
  // The dash between two dates becomes "to", and the rules below read each end.
  [
    / ?[-–] ?/g,
    (_, { before, after }) =>
      DATE_END.test(before) && DATE_START.test(after) ? " to " : undefined,
  ],
  [
    pattern`${START}(\d{4})([-/.])(\d\d?)\2(\d\d?)(?:T(?=\d\d:)|\b)`,
    ([, year, , month, day], context) =>
      context.accent === "gb"
        ? numericDate(day, month, year, context)
        : numericDate(month, day, year, context),
  ],
  [
    pattern`${START}(\d\d?)([-/.])(\d\d?)\2(${YEAR}|\d\d\b)(?![-/.]\d)`,
    // "3.10.12" is more often a version.
    ([, first, mark, second, year], context) =>
      mark === "." && year.length === 2 && !/^\d{4}$/.test(first + second)
        ? undefined
        : numericDate(first, second, year, context),
  ],
  // A month and a year, as on a bank card.
  [
    pattern`${START}(?<!/)(0[1-9]|1[0-2])/(\d\d|${YEAR})\b(?![/.]\d)`,
    ([, month, year], { accent, before }) =>
      year.length === 4 || /\b(?:exp|expires|expiry|thru)\W+$/i.test(before)
        ? `${MONTHS[Number(month) - 1]} ${sayYear(year.padStart(4, "20"), accent)}`
        : undefined,
  ],
  [
    pattern`${START}(?<!/)(\d\d?)/(\d\d?)\b(?![/.]\d)`,
    ([written, first, second], context) =>
      isShortDate(written, context) ? numericDate(first, second, "", context) : undefined,
  ],
  [
    anyCase`${START}(?:${DAY} ?[-–] ?)?${DAY}(?: of |[ -])(${MONTH})(?! [0-3]?\d\b(?!:))(?:(?:,? |-)(${YEAR}|[4-9]\d\b(?! [a-z]+s\b)))?`,
    ([, from, day, month, year], context) =>
      isVerb(month, year)
        ? undefined
        : dayFirst(monthName(month), from ? [from, day] : [day], year, context),
  ],
  [
    anyCase`\b(${MONTH})(?: the |[ -])${DAY}${NOT_A_DAY}(?: ?[-–] ?${DAY}${NOT_A_DAY})?(?:(?:,? |-)(${YEAR}))?`,
    ([, month, day, to, year], { accent }) =>
      isVerb(month, year)
        ? undefined
        : monthFirst(monthName(month), to ? [day, to] : [day], year, accent),
  ],
  [
    anyCase`\b(${MONTH}) (${YEAR})`,
    ([, month, year], { accent }) => `${monthName(month)} ${sayYear(year, accent)}`,
  ],
];

export const WEEKDAY_RULES: Rule[] = [
  [
    pattern`\b(${WEEKDAY})\.?( ?[-–] ?| to | and | & |/)(${WEEKDAY})\b`,
    ([, from, link, to]) =>
      phrase(WEEKDAYS.get(from), /[-–]/.test(link) ? "to" : link, WEEKDAYS.get(to)),
  ],
  // Sat, Sun, Wed and Mon are also words, so they need a date or "on" beside them.
  [
    pattern`\b(${WEEKDAY})\b(?:\.(?=,| [a-z\d]| [A-Z][a-z]+\.? \d))?`,
    ([, day], { before, after }) =>
      /^[TF]/.test(day) ||
      /^,? (?:the )?(?:\d|[A-Z][a-z]{2,8}\.? \d)|^ (?:at \d|morning|night|evening)/.test(after) ||
      /\b(?:on|next|last|this|every|by|until) $/.test(before)
        ? WEEKDAYS.get(day)
        : undefined,
  ],
];

export const MONTH_RULES: Rule[] = [
  // Alone, Jan, Mar, Apr and the like may be names. These are not.
  [/\b(?:Feb|Aug|Sept?|Oct|Nov|Dec)\b\.?/g, ([month]) => monthName(month)],
];
