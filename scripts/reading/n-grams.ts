import { COST_PER_NAT, STATE_BITS } from "@modules/speech-engine/reading/spelling-model";

/** An n-gram: its last symbol follows the n-gram `history`. */
interface Gram {
  symbol: number;
  length: number;
  history?: Gram;
  /** The same without its first symbol. */
  shorter?: Gram;
  next?: Map<number, Gram>;
  count: number;
  /** Kneser-Ney's count: of the different symbols before it, where there can be any. */
  variety: number;
  probability: number;
}

const newGram = (symbol: number, length: number, history?: Gram, shorter?: Gram): Gram => ({
  symbol,
  length,
  history,
  shorter,
  next: undefined,
  count: 0,
  variety: 0,
  probability: 0,
});

/** The n-grams by length, from the empty one. Symbol 0 is the edge at both ends of a sequence. */
function countGrams(sequences: number[][], order: number): Gram[][] {
  const root = newGram(0, 0);
  const levels: Gram[][] = [[root], ...Array.from({ length: order }, () => [])];

  function follow(history: Gram, symbol: number, shorter: Gram): Gram {
    let gram = (history.next ??= new Map<number, Gram>()).get(symbol);
    if (gram === undefined) {
      gram = newGram(symbol, history.length + 1, history, shorter);
      history.next.set(symbol, gram);
      levels[gram.length].push(gram);
      shorter.variety++;
    }
    return gram;
  }

  const edge = follow(root, 0, root);
  for (const sequence of sequences) {
    let histories = [root, edge];
    for (const symbol of [...sequence, 0]) {
      const grams = [root];
      for (const history of histories) grams.push(follow(history, symbol, grams[grams.length - 1]));
      for (const gram of grams) gram.count++;
      histories = grams.slice(0, order);
    }
  }
  return levels;
}

/** Interpolated Kneser-Ney, with a discount each for counts of 1, 2 and more. */
function smooth(levels: Gram[][]): void {
  const weight = (gram: Gram): number => gram.variety || gram.count;
  levels[0][0].probability = 1 / levels[1].length;
  for (let length = 1; length < levels.length; length++) {
    const [n1, n2, n3, n4] = [1, 2, 3, 4].map(
      (count) => levels[length].filter((gram) => weight(gram) === count).length,
    );
    const y = n1 / (n1 + 2 * n2);
    const discounts =
      length === 1
        ? [0, 0, 0]
        : [1 - (2 * y * n2) / n1, 2 - (3 * y * n3) / n2, 3 - (4 * y * n4) / n3];
    const discount = (gram: Gram): number => discounts[Math.min(weight(gram), 3) - 1];
    for (const history of levels[length - 1]) {
      const grams = [...(history.next?.values() ?? [])];
      const total = grams.reduce((sum, gram) => sum + weight(gram), 0);
      const spare = grams.reduce((sum, gram) => sum + discount(gram), 0);
      for (const gram of grams) {
        gram.probability = (weight(gram) - discount(gram) + spare * lower(gram)) / total;
      }
    }
  }
}

const lower = (gram: Gram): number => (gram.shorter as Gram).probability;

/** Drops each n-gram that adds less than `leastGain` nats to the training data's likelihood. */
function prune(levels: Gram[][], leastGain: number): void {
  for (const gram of levels.slice(2).reverse().flat()) {
    const gain = gram.count * Math.log(gram.probability / lower(gram));
    if (!gram.next?.size && gain < leastGain) gram.history?.next?.delete(gram.symbol);
  }
}

const toCost = (probability: number): number =>
  Math.max(0, Math.min(255, Math.round(-Math.log(probability) * COST_PER_NAT)));

/** The arrays that `openSpellingModel` reads. Each n-gram that has a continuation is a state. */
function toAutomaton(levels: Gram[][]): ArrayBufferView[] {
  const states = new Map(
    levels
      .flat()
      .filter((gram) => gram.next?.size)
      .map((gram, id) => [gram, id]),
  );
  const stateOf = (gram: Gram): number => states.get(gram) ?? stateOf(gram.shorter as Gram);
  const [firstArcs, backoffs, arcs, costs]: number[][] = [[], [], [], []];
  for (const state of states.keys()) {
    const grams = [...(state.next?.values() ?? [])].sort((a, b) => a.symbol - b.symbol);
    const left = (of: (gram: Gram) => number): number =>
      Math.max(
        1e-9,
        grams.reduce((rest, gram) => rest - of(gram), 1),
      );
    const backoffCost = toCost(left((gram) => gram.probability) / left(lower));
    firstArcs.push(arcs.length);
    backoffs.push(stateOf(state.shorter ?? state) * 256 + backoffCost);
    for (const gram of grams) {
      arcs.push(gram.symbol * 2 ** STATE_BITS + stateOf(gram));
      costs.push(toCost(gram.probability));
    }
  }
  return [
    Uint32Array.from([...firstArcs, arcs.length]),
    Uint32Array.from(backoffs),
    Uint32Array.from(arcs),
    Uint8Array.from(costs),
  ];
}

export function trainNGrams(
  sequences: number[][],
  order: number,
  leastGain: number,
): ArrayBufferView[] {
  const levels = countGrams(sequences, order);
  smooth(levels);
  prune(levels, leastGain);
  return toAutomaton(levels);
}
