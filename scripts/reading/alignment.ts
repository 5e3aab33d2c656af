import type { Graphone } from "@modules/speech-engine/reading/spelling-model";

/** A letter stands for at most this many phonemes, as x does for ks. */
const MOST_PHONEMES = 2;
const ROUNDS = 6;

/** One way to take a step through a word: a letter, and the phonemes from `from` up to `to`. */
interface Step {
  from: number;
  to: number;
  graphone: number;
}

/**
 * Finds which phonemes each letter stands for, by expectation maximisation. A word that has too
 * many phonemes for its letters gives no alignment.
 */
export function align(words: [letters: string, phonemes: string][]): Graphone[][] {
  const graphones: Graphone[] = [];
  const ids = new Map<string, number>();

  function idOf(letter: string, phonemes: string): number {
    if (!ids.has(letter + phonemes))
      ids.set(letter + phonemes, graphones.push([letter, phonemes]) - 1);
    return ids.get(letter + phonemes) as number;
  }

  /** Every step on a path from the first node to the last, in order, as flat triples. */
  function lattice(letters: string, phonemes: string): Int32Array {
    const sounds = phonemes.match(/[ˈˌ]?./g) ?? [];
    const width = sounds.length + 1;
    const steps: Step[] = [];
    for (let i = 0; i < letters.length; i++) {
      for (let j = 0; j <= Math.min(sounds.length, i * MOST_PHONEMES); j++) {
        for (let end = j; end <= Math.min(sounds.length, j + MOST_PHONEMES); end++) {
          if (sounds.length - end > (letters.length - i - 1) * MOST_PHONEMES) continue;
          const graphone = idOf(letters[i], sounds.slice(j, end).join(""));
          steps.push({ from: i * width + j, to: (i + 1) * width + end, graphone });
        }
      }
    }
    return Int32Array.from(steps.flatMap(({ from, to, graphone }) => [from, to, graphone]));
  }

  const lattices = words.map((word) => lattice(...word)).filter((steps) => steps.length > 0);
  // Starting in favour of one phoneme a letter keeps the search from pairing silent letters with pairs.
  let odds = Float64Array.from(graphones, ([, phonemes]) =>
    phonemes.replace(/[ˈˌ]/g, "").length === 1 ? 1 : 0.1,
  );
  for (let round = 0; round < ROUNDS; round++) {
    const counts = new Float64Array(graphones.length);
    for (const steps of lattices) addExpectedCounts(steps, odds, counts);
    const total = counts.reduce((sum, count) => sum + count);
    odds = counts.map((count) => count / total + 1e-12);
  }
  return lattices.map((steps) => bestPath(steps, odds).map((id) => graphones[id]));
}

function addExpectedCounts(steps: Int32Array, odds: Float64Array, counts: Float64Array): void {
  const last = steps[steps.length - 2];
  const [forward, backward] = [new Float64Array(last + 1), new Float64Array(last + 1)];
  forward[0] = backward[last] = 1;
  for (let i = 0; i < steps.length; i += 3)
    forward[steps[i + 1]] += forward[steps[i]] * odds[steps[i + 2]];
  for (let i = steps.length - 3; i >= 0; i -= 3) {
    const onward = odds[steps[i + 2]] * backward[steps[i + 1]];
    backward[steps[i]] += onward;
    counts[steps[i + 2]] += (forward[steps[i]] * onward) / forward[last];
  }
}

function bestPath(steps: Int32Array, odds: Float64Array): number[] {
  const last = steps[steps.length - 2];
  const best = new Float64Array(last + 1);
  const arrivals = new Int32Array(last + 1);
  best[0] = 1;
  for (let i = 0; i < steps.length; i += 3) {
    const score = best[steps[i]] * odds[steps[i + 2]];
    // The margin settles ties, as in "ll", the same way in every word.
    if (score <= best[steps[i + 1]] * (1 + 1e-9)) continue;
    best[steps[i + 1]] = score;
    arrivals[steps[i + 1]] = i;
  }
  const path: number[] = [];
  for (let node = last; node > 0; node = steps[arrivals[node]])
    path.unshift(steps[arrivals[node] + 2]);
  return path;
}
