import { SOUND_FEATURES } from "@shared/voices/fingerprint";

import { defineProgram, type RunProgram } from "../graph/program";
import { cheapestPath, trellis, TRELLIS_OUTPUTS, type Moves } from "../signal/viterbi";
import { rowsOf, sum } from "../vectors";
import type { Measures } from "./measure";

/**
 * A frame of the take stays at its place in the passage, steps on or skips a frame. At a cost it
 * jumps anywhere, because people stop early, repeat a line, or say something else entirely.
 */
const MOVES: Moves = {
  near: [
    { by: 0, cost: 0.12 },
    { by: 1, cost: 0 },
    { by: 2, cost: 0.12 },
  ],
  jump: 5,
};

/**
 * The search leaves out the take's pauses, but for this many steps beside speech. Where the engine
 * did not pause, the path would jump away to some silence, and come back at the wrong word.
 */
const PAUSE_MARGIN = 4;

const ALIGN = defineProgram({
  name: "align",
  inputs: { heard: "float32", frames: "int32", said: "float32" },
  outputs: TRELLIS_OUTPUTS,
  build(inputs) {
    const width = 2 * SOUND_FEATURES;
    const heard = inputs.heard.reshape([-1, width]).gather(inputs.frames);
    const said = inputs.said.reshape([-1, width]).transpose(1, 0);
    const squared = heard.square().sum(1).add(said.square().sum(0)).sub(heard.matMul(said).mul(2));
    return trellis(squared.div(width).apply("Relu").apply("Sqrt"), MOVES);
  },
});

export interface Alignment {
  /** For each 25 ms frame of the take, the frame of the engine's reading that says the same. */
  path: Int32Array;
  /** The mean distance between the frames of speech that are paired. */
  mismatch: number;
  /** How much faster the speaker talks than the engine did, pauses aside. */
  pace: number;
}

export async function align(run: RunProgram, take: Measures, said: Measures): Promise<Alignment> {
  const path = await findPath(run, take, said);
  const [heard, own] = [take, said].map(({ features }) => rowsOf(features, 2 * SOUND_FEATURES));
  const spoken = [...path.keys()].filter((frame) => frame > 0 && take.speech[2 * frame] > 0.9);
  const distances = spoken.map((frame) =>
    Math.hypot(...heard[frame].map((x, i) => x - own[path[frame]][i])),
  );
  const moves = spoken
    .filter((frame) => said.speech[2 * path[frame]] > 0.9)
    .map((frame) => path[frame] - path[frame - 1]);
  const near = moves.filter((by) => MOVES.near.some((move) => move.by === by));
  return {
    path,
    mismatch: sum(distances) / distances.length,
    pace: near.length > 0 ? sum(near) / near.length : 1,
  };
}

async function findPath(run: RunProgram, take: Measures, said: Measures): Promise<Int32Array> {
  const silent = said.levels.indexOf(Math.min(...said.levels)) >> 1;
  const path = new Int32Array(take.speech.length / 2).fill(silent);
  const frames = Int32Array.from(path.keys()).filter((frame) =>
    take.speech
      .subarray(Math.max(0, 2 * frame - PAUSE_MARGIN), 2 * (frame + 1) + PAUSE_MARGIN)
      .some((share) => share > 0.5),
  );
  const searched = await run(ALIGN, { heard: take.features, frames, said: said.features });
  cheapestPath(searched, MOVES).forEach((place, i) => (path[frames[i]] = place));
  return path;
}
