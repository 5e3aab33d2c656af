import { defineProgram, type RunProgram } from "../graph/program";
import { STEP_SAMPLES } from "../network/source-module";
import { speechRms } from "../signal/loudness";
import { speechShare } from "../signal/sound-classes";
import { binFrequencies, powerOf, ramp, spectrumOf, type Resolution } from "../signal/spectrum";
import { cheapestPath, trellis, TRELLIS_OUTPUTS, type Moves } from "../signal/viterbi";

/** Long enough to part the harmonics of a deep voice, up to 2.5 kHz. */
const RESOLUTION: Resolution = { span: 5, period: 2400, bins: 250 };

/** The candidates: from 55 to 550 Hz. */
const LOWEST = 55;
const IN_OCTAVE = 96;
const CANDIDATES = 320;

/** A glide is cheap and a leap, such as an octave's, costs several steps of clear voice. */
const MOVES: Moves = {
  near: Array.from({ length: 25 }, (_, i) => ({ by: i - 12, cost: 0.004 * Math.abs(i - 12) })),
  jump: 0.8,
};

const VOICED_SCORE = 0.18;

const PITCH = defineProgram({
  name: "pitch",
  inputs: { samples: "float32" },
  outputs: { scores: "float32", ...TRELLIS_OUTPUTS },
  build({ samples }, graph) {
    const raw = samples.reshape([-1, STEP_SAMPLES]);
    const steps = raw.div(speechRms(raw));
    // After Camacho's SWIPE: a comb with teeth at a candidate's harmonics and notches between them,
    // on the root of the magnitudes. Half the pitch then scores low, as does double.
    const frequencies = binFrequencies(graph, RESOLUTION);
    const candidates = ramp(graph, CANDIDATES)
      .mul(Math.LN2 / IN_OCTAVE)
      .apply("Exp")
      .mul(LOWEST);
    const harmonic = frequencies.div(candidates);
    const from = (place: number): typeof harmonic => harmonic.greater(place).cast("float32");
    const comb = harmonic
      .mul(2 * Math.PI)
      .apply("Cos")
      .mul(from(0.25).add(from(0.75)))
      .div(frequencies.add(1).apply("Sqrt"));
    const roots = powerOf(spectrumOf(steps, RESOLUTION)).apply("Sqrt").apply("Sqrt");
    const scores = roots
      .div(roots.reduce("ReduceL2", 1).add(1e-6))
      .matMul(comb.div(comb.apply("Relu").reduce("ReduceL2", 0)))
      .mul(speechShare(powerOf(spectrumOf(steps))));
    return { scores, ...trellis(scores.mul(-1), MOVES) };
  },
});

/** The pitch of clean speech in hertz for each step, and 0 where there is no voice. */
export async function trackPitch(run: RunProgram, samples: Float32Array): Promise<Float32Array> {
  const { scores, ...searched } = await run(PITCH, { samples });
  return Float32Array.from(cheapestPath(searched, MOVES), (candidate, step) =>
    scores[step * CANDIDATES + candidate] > VOICED_SCORE
      ? LOWEST * 2 ** (candidate / IN_OCTAVE)
      : 0,
  );
}
