import type { Item } from "../words";
import { wordClass } from "./word-classes";

/** Words on each side that may hint at the topic: "guitar" for bass, "pipe" for lead. */
const TOPIC_REACH = 8;
const EDGE = "|";

export interface Features {
  /** These tell a verb from a noun, so what they learn on one heteronym serves every other. */
  grammar: string[];
  topic: string[];
}

/** The words from `index` outwards, up to the edge of the sentence. */
function neighbours(items: Item[], index: number, step: 1 | -1): string[] {
  const texts: string[] = [];
  for (let at = index + step; texts.length < TOPIC_REACH; at += step) {
    if (items[at] === undefined || /^[.!?]/.test(items[at].text)) break;
    if (items[step === 1 ? at : at + 1].gap === "-") texts.push("-");
    if (!/^[“”]/.test(items[at].text)) texts.push(items[at].text);
  }
  return texts;
}

export function featuresAt(items: Item[], index: number): Features {
  const { text } = items[index];
  const [left, right] = [neighbours(items, index, -1), neighbours(items, index, 1)];
  // Capitals say nothing where everything is in them, or at the start of a sentence.
  const isShouted = text === text.toUpperCase();
  const classOf = (word = EDGE): string => wordClass(isShouted ? word.toLowerCase() : word);
  const [l1, l2, l3, r1, r2] = [left[0], left[1], left[2], right[0], right[1]].map((word) =>
    classOf(word),
  );
  const [wl1, wl2, wr1, wr2] = [left[0], left[1], right[0], right[1]].map((word = EDGE) =>
    word.toLowerCase(),
  );
  const capital = left.length > 0 && !isShouted ? "capital" : "unknown";
  const shape = /^[A-Z]/.test(text) ? capital : "lower";
  const number = text.toLowerCase().endsWith("s") && !/(?:ss|us)$/i.test(text) ? "s" : "";
  // "Will not quickly record" is "will record".
  const head =
    left.map((word) => classOf(word)).find((kind) => kind !== "adverb" && kind !== "not") ?? EDGE;
  const grammar = [
    "bias",
    `shape ${shape}`,
    `l ${l1}`,
    `r ${r1}`,
    `ll ${l2} ${l1}`,
    `rr ${r1} ${r2}`,
    `lr ${l1} ${r1}`,
    `lll ${l3} ${l2} ${l1}`,
    `l2 ${l2}`,
    `head ${head}`,
    `nl ${number} ${l1}`,
    `nr ${number} ${r1}`,
    `nlr ${number} ${l1} ${r1}`,
    `wl ${wl1}`,
    `wr ${wr1}`,
    `wll ${wl2} ${wl1}`,
    `wrr ${wr1} ${wr2}`,
    `wl2 ${wl2} ${l1}`,
    `el ${wl1.slice(-2)}`,
    `er ${wr1.slice(-2)}`,
  ];
  const topic = [...left, ...right]
    .filter((word) => word.length > 2)
    .map((word) => `near ${word.toLowerCase().replace(/s$/, "").slice(0, 6)}`);
  return { grammar, topic: [...new Set(topic)] };
}
