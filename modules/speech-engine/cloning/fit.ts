import { SAMPLE_RATE } from "@shared/speech/synth";
import { TONE_BANDS } from "@shared/voices/fingerprint";

import { gradientOf } from "../graph/gradients";
import { defineProgram, type RunProgram } from "../graph/program";
import { STEP_SAMPLES } from "../network/source-module";
import { OFFSETS_START, TIMBRE_SIZE } from "../network/timbre";
import { createRandom } from "../random";
import { DECIBELS_PER_LOG, melPower } from "../signal/mel";
import { powerOf, spectrumOf } from "../signal/spectrum";
import { decode, DECODE_INPUTS } from "../speaking/programs";
import { clamp, evenMean, sum } from "../vectors";
import { STYLE_SIZE } from "../voices/voice";
import { PACKED_VOICES, type VoicePack } from "../voices/voice-pack";
import { compare } from "./compare";
import { lessonsFrom, type Lesson } from "./lessons";
import { LOSS_INPUTS, spectralLoss } from "./loss";
import type { Attempt } from "./rehearsal";
import type { Speaker } from "./speaker";
import { START_TOKENS } from "./start";

/** A short take is learnt sooner, and more steps would only learn it by heart. */
const STEPS = { fewest: 30, most: 64, forEachSecond: 5 };

/**
 * Adam's step: for a style, as a share of the spread between voices; for an offset, as it is.
 * Longer steps gain little likeness and make the voice rough.
 */
const STYLE_RATE = 0.16;
const OFFSET_RATE = 0.04;
const MOMENTUM = 0.8;
const SIZE_MEMORY = 0.99;

/** How fast the colour follows the error, and over how many bands it is smoothed. */
const COLOUR_RATE = 0.3;
const COLOUR_WIDTH = 1;

/**
 * What the take's noise hid asks nothing of the voice, and nor does what lies 60 dB down. The floor
 * lies above the noise, because cleaning also weakens the speech that is near it.
 */
const FLOOR_OVER_NOISE = 2;
const LEAST_FLOOR = 0.01;

const FIT = defineProgram({
  name: "fit",
  heavy: true,
  inputs: { ...DECODE_INPUTS, ...LOSS_INPUTS },
  outputs: { gradient: "float32", bias: "float32" },
  async build(inputs) {
    const { loss, bias } = spectralLoss(
      melPower(powerOf(spectrumOf(await decode(inputs)))),
      inputs,
    );
    return { gradient: await gradientOf(loss, inputs.timbre), bias };
  },
});

export function stepsFor({ measures }: Speaker): number {
  const spokenSeconds = (sum(measures.speech) * STEP_SAMPLES) / SAMPLE_RATE;
  return clamp(Math.round(spokenSeconds * STEPS.forEachSecond), STEPS.fewest, STEPS.most);
}

/** Gradient descent through the decoder, until its log-mel spectra are near the speaker's. */
export class Fit {
  done = 0;
  timbre: Float32Array;
  /**
   * The microphone's and the room's gain in each band, in decibels. It is followed and taken out of
   * the error, so that the network is not bent to do what a filter does better.
   */
  colour: Float32Array;
  private readonly steps: number;
  private readonly nextLesson: () => Lesson;
  /** In decibels, from the decoder's level to the take's. */
  private readonly gain: number;
  private readonly heard: Float32Array;
  private readonly floor: Float32Array;
  private readonly rates: Float32Array;
  private readonly direction = new Float32Array(TIMBRE_SIZE);
  private readonly size = new Float32Array(TIMBRE_SIZE);

  constructor(pack: VoicePack, speaker: Speaker, { voice, rehearsal, alignment }: Attempt) {
    const { spectra, rms } = rehearsal.measures;
    this.steps = stepsFor(speaker);
    this.nextLesson = lessonsFrom(speaker, rehearsal, alignment.path, createRandom(0));
    this.gain = -2 * DECIBELS_PER_LOG * Math.log(rms[0]);
    this.heard = new Float32Array(TONE_BANDS).fill(1, speaker.bands.low, speaker.bands.high);
    this.floor = speaker.noise.map((power) => FLOOR_OVER_NOISE * power + LEAST_FLOOR);
    this.rates = learningRates(pack);
    this.timbre = voice.timbre;
    this.colour = smooth(compare(speaker, spectra).overall, this.heard);
  }

  get finished(): boolean {
    return this.done >= this.steps;
  }

  async step(run: RunProgram): Promise<void> {
    const { timbre, floor, heard, direction, size, rates } = this;
    const colour = this.colour.map((gain) => gain + this.gain);
    const feed = { ...this.nextLesson(), timbre, colour, floor, heard };
    const { gradient, bias } = await run(FIT, feed);
    const easing = Math.min(1, 2 * (1 - this.done / this.steps));
    const step = ++this.done;
    const unbiased = Math.sqrt(1 - SIZE_MEMORY ** step) / (1 - MOMENTUM ** step);
    this.timbre = timbre.map((value, i) => {
      direction[i] += (1 - MOMENTUM) * (gradient[i] - direction[i]);
      size[i] += (1 - SIZE_MEMORY) * (gradient[i] ** 2 - size[i]);
      return value - (easing * unbiased * rates[i] * direction[i]) / (Math.sqrt(size[i]) + 1e-12);
    });
    const drift = smooth(bias, heard);
    this.colour = this.colour.map((gain, band) => gain - COLOUR_RATE * drift[band]);
  }
}

function learningRates(pack: VoicePack): Float32Array {
  const timbres = PACKED_VOICES.map((key) => pack.style(key, START_TOKENS).timbre);
  const mean = evenMean(timbres);
  const squares = timbres.map((timbre) => timbre.map((x, i) => (x - mean[i]) ** 2));
  const spread = evenMean(squares).map(Math.sqrt);
  return new Float32Array(TIMBRE_SIZE).map((_, i) =>
    i < OFFSETS_START ? STYLE_RATE * spread[i % STYLE_SIZE] : OFFSET_RATE,
  );
}

/** A Gaussian mean over the neighbouring bands that were `heard`. */
function smooth(values: Float32Array, heard: Float32Array): Float32Array {
  return values.map((_, band) => {
    let [total, weights] = [0, 1e-9];
    heard.forEach((counts, other) => {
      const weight = counts * Math.exp(-0.5 * ((other - band) / COLOUR_WIDTH) ** 2);
      total += weight * values[other];
      weights += weight;
    });
    return total / weights;
  });
}
