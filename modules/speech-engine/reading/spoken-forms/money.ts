import type { Accent } from "@shared/voices/builtin-voices";
import { spell } from "../letters";
import { isAdjective } from "./grammar";
import { cardinal, decimal, NUMBER, SCALE, START } from "./number-words";
import { anyOf, pattern, phrase, type Rule, table } from "./rule";
import { PER_UNIT, perUnit } from "./units";

/** One and many of the unit, then of its hundredth. */
const CURRENCIES = table(`
  $: dollar,dollars,cent,cents; £ GBP: pound,pounds,penny,pence; € EUR: euro,euros,cent,cents;
  US$ USD: ${spell("US")} dollar,${spell("US")} dollars,cent,cents;
  C$ CA$ CAD: Canadian dollar,Canadian dollars,cent,cents;
  A$ AU$ AUD: Australian dollar,Australian dollars,cent,cents;
  NZ$ NZD: New Zealand dollar,New Zealand dollars,cent,cents;
  HK$ HKD: Hong Kong dollar,Hong Kong dollars,cent,cents; CHF: Swiss franc,Swiss francs;
  ¥ JPY: yen,yen; CNY: yuan,yuan; ₩: won,won; ₹ INR Rs Rs.: rupee,rupees; ₽: ruble,rubles;
  ₿ BTC: bitcoin,bitcoin`);
export const SCALES = table("k: thousand; m mn mm: million; b bn: billion; t tn: trillion");

const CURRENCY = anyOf(CURRENCIES.keys());
const SIZE = String.raw`(?: ?(${SCALE}|[kKmMbBT]|[mbt]n|MM)\b(?![-&'][A-Za-z]))?`;
const PER = String.raw`(?: ?/ ?(${PER_UNIT})\b)?`;

const scaleName = (scale: string): string => SCALES.get(scale.toLowerCase()) ?? scale;

function price(
  currency: string,
  number: string,
  scale: string,
  accent: Accent,
  isOne = false,
): string {
  const [one, many, cent, cents] = (CURRENCIES.get(currency) ?? "").split(",");
  const [whole, written = ""] = number.split(".");
  const hundredths = written.replace(/0+$/, "").padEnd(2, "0");
  if (scale || hundredths.length > 2 || (cent === undefined && written)) {
    return phrase(decimal(number, accent), scaleName(scale), isOne ? one : many);
  }
  const units = `${cardinal(whole || "0", accent)} ${Number(whole) === 1 || isOne ? one : many}`;
  if (hundredths === "00") return units;
  const change = `${cardinal(hundredths, accent)} ${hundredths === "01" ? cent : cents}`;
  return Number(whole) === 0 ? change : `${units} and ${change}`;
}

export const MONEY_RULES: Rule[] = [
  // Euros often come with a decimal comma.
  [/(?<=€ ?\d{1,6}),(?=\d\d\b)|(?<=\d),(?=\d\d ?€)/g, () => "."],
  // "$5-10" names its currency once, at the end.
  [
    pattern`([$£€])(${NUMBER})${SIZE}(?: ?[-–] ?(?=[$£€])|[-–](?=\d))`,
    ([, currency, from, scale], { accent, after }) =>
      /^\d/.test(after)
        ? phrase(decimal(from, accent), scaleName(scale), "to", currency)
        : `${price(currency, from, scale, accent)} to `,
  ],
  [
    pattern`(?:(?<![A-Za-z])|(?=[$£€]))(${CURRENCY}) ?(-?)(${NUMBER})${SIZE}${PER}`,
    ([, currency, minus, number, scale, per], context) =>
      phrase(
        minus && "minus",
        price(currency, number, scale, context.accent, isAdjective(context)),
        perUnit(per),
      ),
  ],
  [
    pattern`${START}(${NUMBER})${SIZE} ?(${CURRENCY})(?![A-Za-z\d])${PER}`,
    ([, number, scale, currency, per], { accent }) =>
      phrase(price(currency, number, scale, accent), perUnit(per)),
  ],
  [
    pattern`${START}(\d{1,3}\.\d+|\d{3})(¢|(?<=\.\d+)p\b)`,
    ([, number, sign], { accent }) =>
      `${decimal(number, accent)} ${sign === "p" ? "pence" : "cents"}`,
  ],
  // "1080p" is a picture, so pence have two digits at most.
  [
    pattern`${START}([1-9]\d?)(¢|p\b)`,
    ([, number, sign], { accent }) =>
      price(sign === "p" ? "£" : "$", `0.${number.padStart(2, "0")}`, "", accent),
  ],
];
