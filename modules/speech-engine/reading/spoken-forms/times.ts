import { spell } from "../letters";
import { cardinal, pair, START } from "./number-words";
import { anyCase, pattern, phrase, type Rule } from "./rule";

const HALF_DAY = String.raw`[ap](?:\.m\b\.?|m\b)`;
const CLOCK = String.raw`\d\d?(?:[:.]\d\d)?`;
const ZONE = String.raw`(?:[ecmp]\.?[sd]\.?t|gmt|utc|bst|cet)\b`;

const count = (number: string, unit: string): string =>
  `${cardinal(number, "us")} ${unit}${Number(number) === 1 ? "" : "s"}`;

function clock(hour: string, minute: string, onTheHour: string): string {
  return phrase(cardinal(hour, "us"), Number(minute) === 0 ? onTheHour : pair(minute));
}

export const TIME_RULES: Rule[] = [
  // The dash of a span becomes "to", and the rules below read each end.
  [
    anyCase`${START}(${CLOCK}(?: ?${HALF_DAY})?) ?[-–] ?(?=${CLOCK} ?${HALF_DAY}|\d\d?:\d\d\b)`,
    ([, from]) => `${from.replace(/\.(?=\d)/, ":").replace(/\.$/, "")} to `,
  ],
  [
    anyCase`${START}(\d\d?)(?:[:.]([0-5]\d)(?::([0-5]\d))?)? ?(${HALF_DAY})(?: ?(${ZONE}))?`,
    ([, hour, minute, second, half, zone]) =>
      phrase(
        clock(hour, minute, ""),
        Number(second) > 0 && `and ${count(second, "second")}`,
        spell(half),
        spell(zone),
      ),
  ],
  [
    pattern`${START}(\d\d):([0-5]\d):00Z\b`,
    ([, hour, minute]) => `at ${clock(hour, minute, "hundred")} ${spell("UTC")}`,
  ],
  [
    pattern`${START}(\d\d?):([0-5]\d):([0-5]\d)(?!\d)`,
    ([, hours, minutes, seconds]) =>
      phrase(count(hours, "hour"), count(minutes, "minute"), "and", count(seconds, "second")),
  ],
  [
    pattern`${START}(\d\d?):([0-5]\d)\b`,
    ([, hour, minute]) => clock(hour, minute, Number(hour) > 12 ? "hundred" : "o'clock"),
  ],
  // What is left is a ratio, or a chapter and verse.
  [/(?<=\d):(?=\d)/g, (_, { before }) => (/[A-Z][a-z]+ \d+$/.test(before) ? " " : " to ")],
];
