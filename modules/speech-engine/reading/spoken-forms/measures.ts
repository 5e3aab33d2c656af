import { AMOUNT, amount, cardinal, NUMBER, SCALE, START } from "./number-words";
import { type Context, pattern, phrase, type Rule } from "./rule";
import { PER_UNIT, perUnit, UNIT, unitName } from "./units";

const POWERS: Record<string, string> = { "²": "square", sq: "square", "³": "cubic", cu: "cubic" };
/** After a unit's dot, this shows that the sentence goes on. */
const GOES_ON = /^(?:[,;)]| [a-z(])/;

/** "A 5 kg bag" is a five kilogram bag. */
const isAdjective = ({ before, after }: Context): boolean =>
  /\b(?:an?|one|each) \(?$/i.test(before) && /^\)? (?!of |per |and |or |in |to )[a-z]/i.test(after);

function sayMeasure(match: string[], context: Context): string | undefined {
  const [, from, number, scale, gap, area, unit, power, per, dot] = match;
  // "5 in the box" has no inches, nor has "80 s" in "the 80 s" any seconds worth the risk.
  if (
    unit === "in" &&
    gap &&
    !area &&
    !/^(?: (?:x|by|wide|long|tall|thick)\b|[,)])/.test(context.after)
  ) {
    if (!dot || !GOES_ON.test(context.after)) return undefined;
  }
  // "2m people" and "1.5m users" are millions.
  if (unit === "m" && !gap && /^ (?:people|[a-z]{3,}s)\b/.test(context.after)) return undefined;
  const isPart = /^\d+\/\d+$/.test(number);
  const isOne = (number === "1" && !scale) || isPart || gap === "-" || isAdjective(context);
  const name = unitName(unit, !isOne);
  if (name === undefined) return undefined;
  const { accent } = context;
  return (
    phrase(
      from && `${amount(from, accent)} to`,
      amount(number, accent),
      scale,
      POWERS[area.toLowerCase() || power],
      name,
      perUnit(per),
    ) + (GOES_ON.test(context.after) && unit !== "%" ? "" : dot)
  );
}

export const MEASURE_RULES: Rule[] = [
  // Spellings that the table's keys cannot hold.
  [/(?<=\d ?)fl\.? oz/gi, () => "floz"],
  [/(?<=\d) ?° (?=[CF]\b)/g, () => "°"],
  [
    /(?<=\b(?:\d{3}|\d{1,3} degrees)) ?([CF])\b/g,
    ([, scale], { before }) =>
      /degrees$/.test(before)
        ? scale === "C"
          ? "Celsius"
          : "Fahrenheit"
        : /\b(?:to|at|or) \d+$|[(/]\d+$/.test(before)
          ? `°${scale}`
          : undefined,
  ],
  [
    pattern()`${START}(\d)' ?(\d\d?)(?:"|''|\b)`,
    ([, feet, inches], { accent }) => `${cardinal(feet, accent)} foot ${cardinal(inches, accent)}`,
  ],
  // An inch mark, unless it closes a quotation.
  [/(?<=\d)(?:"|″)/g, (_, { before }) => (/(?:^|[ (])"[^"]*$/.test(before) ? undefined : "in")],
  [
    pattern()`(?<=\d(?: ?[a-z]{2})?) ?[x×] ?(?=\d)`,
    (_, { after }) => (/^\d+ ?=|^[$£€]/.test(after) ? " times " : " by "),
  ],
  [
    pattern(
      "i",
    )`${START}(?:(?!\d+-\d+/)(${AMOUNT})(?: ?[-–] ?| to ))?(${AMOUNT})(?: (${SCALE}))?([ -]?)(?:(sq|cu)\.? ?)?(${UNIT})(?:([²³])|(?<=[%°])|(?![A-Za-z'&]|-[a-z]{0,1}\b))(?:/(${PER_UNIT})\b)?(\.?)`,
    sayMeasure,
  ],
  [
    pattern("i")`${START}(${NUMBER})/(${PER_UNIT})\b`,
    ([, number, per], { accent }) => `${amount(number, accent)} ${perUnit(per)}`,
  ],
  [/°([CF])\b/g, ([unit]) => unitName(unit, true)],
];
