import { isAdjective } from "./grammar";
import { AMOUNT, amount, cardinal, NUMBER, SCALE, START } from "./number-words";
import { anyCase, type Context, pattern, phrase, type Rule } from "./rule";
import { PER_UNIT, perUnit, UNIT, unitName } from "./units";

const POWERS: Record<string, string> = { "²": "square", sq: "square", "³": "cubic", cu: "cubic" };
/** After a unit's dot, this shows that the sentence goes on. */
const GOES_ON = /^(?:[,;)]| [a-z(])/;

/** After "2 x", a sum or an amount that is no length: "2 x 3 = 6" and "2 x 500 g", but "2 x 4". */
const PRODUCT = /^[\d.]+ ?(?:=|(?:k?g|m?l|oz|lbs?|[mgt]b|mg)\b)/i;

/** Some units are also everyday words or signs. */
function isUnit(unit: string, gap: string, dot: string, { before, after }: Context): boolean {
  switch (unit) {
    // "5 in the box" has no inches.
    case "in":
      return !gap || (dot ? GOES_ON : /^(?: (?:x|by|wide|long|tall|thick)\b|[,)])/).test(after);
    // "2m people" and "1.5m users" are millions.
    case "m":
      return gap !== "" || !/^ (?:people|[a-z]{3,}s)\b/.test(after);
    // "B-29s" and "Boeing 747s" are plurals.
    case "s":
      return gap !== "" || !/[A-Z]-$|\w [A-Z][a-z]+ $/.test(before);
    case "c":
      return gap === " ";
    default:
      return true;
  }
}

function sayMeasure(match: string[], context: Context): string | undefined {
  const [, from, number, scale, gap, area, unit, power, per, dot] = match;
  if (!area && !isUnit(unit, gap, dot, context)) return undefined;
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
  [/(?<=\dh(?:rs?)? ?\d\d?)m\b/g, () => "min"],
  [/(?<=\d) ?° (?=[CF]\b)/g, () => "°"],
  [/(?<=\d )mu ([gmslL])\b/g, ([, unit]) => `mc${unit}`],
  [/(?<=degrees )[CF]\b/g, ([scale]) => (scale === "C" ? "Celsius" : "Fahrenheit")],
  // An oven's heat, typed without its degree sign.
  [/ ?([CF])\b(?<=(?:\b(?:to|at|or) |[(/])\d{3} ?.)/g, ([, scale]) => `°${scale}`],
  [
    pattern`${START}(\d)' ?(\d\d?)(?:"|''|\b)`,
    ([, feet, inches], { accent }) => `${cardinal(feet, accent)} foot ${cardinal(inches, accent)}`,
  ],
  // An inch mark, unless it closes a quotation.
  [/(?<=\d)(?:"|″)/g, (_, { before }) => (/(?:^|[ (])"[^"]*$/.test(before) ? undefined : "″")],
  [
    pattern`(?<=\d(?: ?[a-z]{2}|″)?) ?[x×] ?(?=\d)`,
    (_, { after }) => (PRODUCT.test(after) ? " times " : " by "),
  ],
  [
    anyCase`${START}(?:(?!\d+-\d+/)(${AMOUNT})(?: ?[-–] ?| to ))?(${AMOUNT})(?: (${SCALE}))?([ -]?)(?:(sq|cu)\.? ?)?(${UNIT})(?:([²³])|(?<=[%°″])|(?![A-Za-z'&]|-[a-z]{0,1}\b))(?:/(${PER_UNIT})\b)?(\.?)`,
    sayMeasure,
  ],
  [
    anyCase`${START}(${NUMBER})/(${PER_UNIT})\b`,
    ([, number, per], { accent }) => `${amount(number, accent)} ${perUnit(per)}`,
  ],
];

/** Units with no number before them. */
export const UNIT_RULES: Rule[] = [
  [/\/(?<=\bper [a-z]+\/)([a-z]+)\b/g, ([, unit]) => perUnit(unit)],
  [anyCase`(?<=\bper )[a-z]{2,4}\b`, ([unit]) => unitName(unit, false)],
  [/°([CF])\b/g, ([unit]) => unitName(unit, true)],
];
