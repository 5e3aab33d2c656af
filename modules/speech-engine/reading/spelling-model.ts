import { withFlaps } from "./notation";
import { lowerBound, parseJsonSection, readSections } from "./sections";

/** Gives American phonemes for lower-case letters, a to z. */
export type SpellingModel = (letters: string) => string;

/** A letter and the zero to two phonemes that it stands for. Sorted; the first is a word's edge. */
export type Graphone = [letter: string, phonemes: string];

/** An arc is its graphone in the high bits, over the state that it leads to. */
export const STATE_BITS = 21;
/** Costs are negative log probabilities, in bytes. */
export const COST_PER_NAT = 12;
/** State 0 is the empty history, and state 1 a word's edge. */
const EDGE_STATE = 1;
const BEAM_SIZE = 12;
const BEAM_WIDTH = 7 * COST_PER_NAT;
/** An English word has one main stress, which no n-gram is long enough to learn. */
const WRONG_STRESS_COST = 6 * COST_PER_NAT;

interface Guess {
  state: number;
  cost: number;
  phonemes: string;
  isStressed: boolean;
}

/**
 * A backoff n-gram over graphones, packed as an automaton and searched with a beam. It reads from
 * the last letter to the first, because English stress is counted from the end of a word.
 */
export function openSpellingModel(bytes: Uint8Array): SpellingModel {
  const sections = readSections(bytes);
  const graphones = parseJsonSection<Graphone[]>(sections[0]);
  const [firstArcs, backoffs, arcs] = sections.slice(1, 4).map((data) => new Uint32Array(data));
  const costs = new Uint8Array(sections[4]);
  const letters = graphones.map(([letter]) => letter);
  const stresses = graphones.map(([, phonemes]) => phonemes.includes("ˈ"));

  function extend(guesses: Guess[], letter: string): Guess[] {
    const first = letters.indexOf(letter);
    const last = letters.lastIndexOf(letter);
    const bestByState = new Map<number, Guess>();
    let limit = Infinity;
    for (const guess of guesses) {
      // A graphone takes its cost from the longest history that has it.
      const seen = new Uint8Array(last - first + 1);
      let { state, cost: base } = guess;
      while (base < limit) {
        const end = firstArcs[state + 1];
        let arc = lowerBound(arcs, first * 2 ** STATE_BITS, firstArcs[state], end);
        for (; arc < end && arcs[arc] >>> STATE_BITS <= last; arc++) {
          const graphone = arcs[arc] >>> STATE_BITS;
          if (seen[graphone - first]++ > 0) continue;
          const isStressed = guess.isStressed || stresses[graphone];
          const isWrong = letter === "" ? !isStressed : guess.isStressed && stresses[graphone];
          const cost = base + costs[arc] + (isWrong ? WRONG_STRESS_COST : 0);
          if (cost >= limit) continue;
          const next = arcs[arc] & (2 ** STATE_BITS - 1);
          const key = 2 * next + Number(isStressed);
          if (cost >= (bestByState.get(key)?.cost ?? Infinity)) continue;
          const phonemes = graphones[graphone][1] + guess.phonemes;
          bestByState.set(key, { state: next, cost, phonemes, isStressed });
          limit = Math.min(limit, cost + BEAM_WIDTH);
        }
        if (state === 0) break;
        base += backoffs[state] & 0xff;
        state = backoffs[state] >>> 8;
      }
    }
    // The order of equal costs is settled too, so that every JavaScript engine reads alike.
    return [...bestByState.values()]
      .filter((guess) => guess.cost < limit)
      .sort(
        (a, b) =>
          a.cost - b.cost || a.state - b.state || Number(a.isStressed) - Number(b.isStressed),
      )
      .slice(0, BEAM_SIZE);
  }

  return (word) => {
    const start: Guess = { state: EDGE_STATE, cost: 0, phonemes: "", isStressed: false };
    const [best] = ["", ...word].reduceRight(extend, [start]);
    return withFlaps(best.phonemes);
  };
}
