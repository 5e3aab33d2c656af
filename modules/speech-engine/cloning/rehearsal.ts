import type { RunProgram } from "../graph/program";
import { FEATURES } from "../network/text-encoder";
import { createRandom } from "../random";
import { decodePhrases } from "../speaking/phrases";
import { planUtterance } from "../speaking/utter";
import { concatenate, rowsOf } from "../vectors";
import type { Untoned } from "../voices/cloned-voice";
import { STYLE_SIZE, type Voice } from "../voices/voice";
import type { Alignment } from "./align";
import { measure, type Measures } from "./measure";

/** The engine's own reading of the passage, with what the decoder was given for it. */
export interface Rehearsal {
  /** For each frame. */
  features: Float32Array[];
  /** For each step. */
  pitch: Float32Array;
  energy: Float32Array;
  samples: Float32Array;
  measures: Measures;
}

/** A voice, its reading of the passage, and how that lines up with the take. */
export interface Attempt {
  voice: Untoned;
  rehearsal: Rehearsal;
  alignment: Alignment;
}

export async function rehearse(
  run: RunProgram,
  pieces: number[][],
  voice: Voice,
  mixture: Float32Array,
  onPiece: () => void,
): Promise<Rehearsal> {
  const take = { voice, delivery: new Float32Array(STYLE_SIZE), random: createRandom(0) };
  const said = [];
  for (const tokens of pieces) {
    const { feed, thinning } = await planUtterance(run, tokens, take);
    said.push({ ...feed, samples: await decodePhrases(run, feed, thinning.heard) });
    onPiece();
  }
  const samples = concatenate(said.map((piece) => piece.samples));
  return {
    features: said.flatMap(({ features, alignment }) => {
      const ofTokens = rowsOf(features, FEATURES);
      return Array.from(alignment, (token) => ofTokens[token]);
    }),
    pitch: concatenate(said.map(({ pitch }) => pitch)),
    energy: concatenate(said.map(({ energy }) => energy)),
    samples,
    measures: await measure(run, samples, mixture),
  };
}
