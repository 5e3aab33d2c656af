import { SAMPLE_RATE, type Recording } from "@shared/speech/synth";

import { defineProgram, type RunProgram } from "../graph/program";
import type { Value } from "../graph/value";
import { FRAME_SAMPLES, STEP_SAMPLES } from "../network/source-module";
import { speechRms } from "../signal/loudness";
import { melPower } from "../signal/mel";
import { speechPower } from "../signal/sound-classes";
import { binFrequencies, filtered, powerOf, ramp, spectrumOf } from "../signal/spectrum";

/** Resampling works in blocks of 40 ms, which is a whole number of samples at every common rate. */
const BLOCKS_A_SECOND = 25;

/** In samples. It is long so that the cut is steep, and the treble comes through to the very top. */
const SINC_REACH = 192;

/** In hertz. Below this lie hum and handling noise, often louder than the speech. */
export const LOWEST_SPEECH = 60;

/** The quietest share of the steps is taken for the room's noise. */
const NOISE_SHARE = 0.1;

/** How far the Wiener filter trusts the step before. A long memory keeps noise from twittering. */
const MEMORY = 0.96;
const LOWEST_GAIN = 0.03;

const CLEAN = defineProgram({
  name: "clean",
  inputs: { recording: "float32", blockSize: "int32" },
  outputs: { samples: "float32", noise: "float32" },
  build({ recording, blockSize }, graph) {
    const centred = recording.sub(recording.reduce("ReduceMean", 0));
    const resampled = resample(centred, blockSize.cast("int64").reshape([]));
    const frames = resampled.size(0).div(FRAME_SAMPLES);
    const steps = resampled.slice(0, 0, frames.mul(FRAME_SAMPLES)).reshape([-1, STEP_SAMPLES]);

    const spectrum = spectrumOf(steps);
    const power = powerOf(spectrum);
    const noise = noisePower(power);
    const aboveRumble = binFrequencies(graph).greater(LOWEST_SPEECH).cast("float32").reshape([-1]);
    const samples = filtered(spectrum, wienerGains(power.div(noise)).mul(aboveRumble));
    const rms = speechRms(samples);
    return { samples: samples.div(rms), noise: melPower(noise).div(rms.square()) };
  },
});

interface CleanTake {
  /** At 24 kHz, in whole frames, with a speech RMS of 1. */
  samples: Float32Array;
  /** The power of the noise that was taken out, in each band of the tone scale. */
  noise: Float32Array;
}

export function clean(run: RunProgram, { samples, sampleRate }: Recording): Promise<CleanTake> {
  const blockSize = Int32Array.of(Math.round(sampleRate / BLOCKS_A_SECOND));
  return run(CLEAN, { recording: samples, blockSize });
}

/** A windowed sinc, as one matrix that takes a block of input to a block at 24 kHz. */
function resample(samples: Value, blockSize: Value): Value {
  const { graph } = samples;
  const outputs = SAMPLE_RATE / BLOCKS_A_SECOND;
  const stride = blockSize.cast("float32").div(outputs);
  const reads = graph.range(0, blockSize.add(2 * SINC_REACH));

  const places = ramp(graph, outputs).mul(stride).add(SINC_REACH);
  const distance = reads.cast("float32").reshape([-1, 1]).sub(places).apply("Abs");
  const angle = distance
    .div(stride.apply("Max", [1]))
    .mul(Math.PI)
    .add(1e-6);
  const hann = distance
    .apply("Min", [SINC_REACH])
    .mul(Math.PI / 2 / SINC_REACH)
    .apply("Cos");
  const kernel = angle.apply("Sin").div(angle).mul(hann.square());

  const starts = graph.range(0, samples.size(0).sub(blockSize).add(1), blockSize).reshape([-1, 1]);
  const blocks = samples.pad(0, SINC_REACH, SINC_REACH).gather(starts.add(reads));
  return blocks.matMul(kernel.div(kernel.sum(0))).reshape([-1]);
}

/** [steps, bins] to [1, bins]. */
function noisePower(power: Value): Value {
  const count = power.size(0).cast("float32").mul(NOISE_SHARE).cast("int64").reshape([1]);
  const loudness = speechPower(power).reshape([-1]);
  const [, quietest] = power.graph.node("TopK", [loudness, count], { largest: 0 }, [
    "float32",
    "int64",
  ]);
  return power.gather(quietest).reduce("ReduceMean", 0).add(1e-12);
}

/** Ephraim and Malah's decision-directed rule, on each bin's power over the noise's. */
function wienerGains(overNoise: Value): Value {
  const { graph } = overNoise;
  const start = graph.scalar("float32", 0).expand([overNoise.size(1)]);
  const [, gains] = graph.scan([[start, [null]]], [[overNoise, [null]]], ([before, now]) => {
    const expected = before.mul(MEMORY).add(
      now
        .sub(1)
        .apply("Relu")
        .mul(1 - MEMORY),
    );
    const gain = expected.div(expected.add(1)).apply("Max", [LOWEST_GAIN]);
    return [
      [gain.square().mul(now), [null]],
      [gain, [null]],
    ];
  });
  return gains;
}
