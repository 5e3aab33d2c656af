import { SAMPLE_RATE } from "@shared/speech/synth";
import { TONE_BANDS } from "@shared/voices/fingerprint";

import { gradientOf } from "../graph/gradients";
import { defineProgram, type RunProgram } from "../graph/program";
import { STEP_SAMPLES } from "../network/source-module";
import { OFFSETS_START, TIMBRE_SIZE } from "../network/timbre";
import { DECIBELS_PER_LOG, melPower, toDecibels } from "../signal/mel";
import { powerOf, spectrumOf } from "../signal/spectrum";
import { decode, DECODE_INPUTS } from "../speaking/programs";
import { clamp, evenMean, sum } from "../vectors";
import { STYLE_SIZE } from "../voices/voice";
import { PACKED_VOICES, type VoicePack } from "../voices/voice-pack";
import type { Speaker } from "./speaker";
import type { Lesson } from "./lessons";
import { START_TOKENS } from "./start";

/** A short take is learnt sooner, and more steps would only learn it by heart. */
const STEPS = { fewest: 30, most: 64, forEachSecond: 5 };

/**
 * Adam's step: for a style, as a share of the spread between voices; for an offset, as it is.
 * Longer steps gain little likeness and make the voice rough.
 */
const STYLE_RATE = 0.13;
const OFFSET_RATE = 0.04;
const MOMENTUM = 0.8;
const SIZE_MEMORY = 0.99;

/** How fast the colour follows the error, and over how many bands it is smoothed. */
const COLOUR_RATE = 0.3;
const COLOUR_WIDTH = 4;

/** What the take's noise hid asks nothing of the voice, and nor does what lies 60 dB down. */
const NOISE_FLOOR_SHARE = 0.5;
const LEAST_FLOOR = 0.01;

const FIT = defineProgram({
  name: "fit",
  heavy: true,
  inputs: {
    ...DECODE_INPUTS,
    target: "float32",
    shares: "float32",
    colour: "float32",
    floor: "float32",
    heard: "float32",
  },
  outputs: { gradient: "float32", bias: "float32" },
  async build({ target, shares, colour, floor, heard, ...feed }) {
    const own = melPower(powerOf(spectrumOf(await decode(feed))));
    const coloured = own.mul(colour.div(DECIBELS_PER_LOG).apply("Exp"));
    const wanted = toDecibels(target.reshape([-1, TONE_BANDS]).add(floor));
    const error = toDecibels(coloured.add(floor))
      .sub(wanted)
      .mul(heard)
      .mul(shares.reshape([-1, 1]));
    return { gradient: await gradientOf(error.apply("Abs"), feed.timbre), bias: error.sum(0) };
  },
});

export function stepsFor({ measures }: Speaker): number {
  const spokenSeconds = (sum(measures.speech) * STEP_SAMPLES) / SAMPLE_RATE;
  return clamp(Math.round(spokenSeconds * STEPS.forEachSecond), STEPS.fewest, STEPS.most);
}

/** Gradient descent through the decoder, until its log-mel spectra are near the speaker's. */
export class Fit {
  done = 0;
  private readonly heard: Float32Array;
  private readonly floor: Float32Array;
  private readonly rates: Float32Array;
  private readonly direction = new Float32Array(TIMBRE_SIZE);
  private readonly size = new Float32Array(TIMBRE_SIZE);

  /**
   * `colour` is the microphone's and the room's gain in each band, in decibels. It is followed and
   * taken out of the error, so that the network is not bent to do what a filter does better.
   */
  constructor(
    private readonly steps: number,
    pack: VoicePack,
    { bands, noise }: Speaker,
    public timbre: Float32Array,
    private colour: Float32Array,
  ) {
    this.heard = new Float32Array(TONE_BANDS).fill(1, bands.low, bands.high);
    this.floor = noise.map((power) => NOISE_FLOOR_SHARE * power + LEAST_FLOOR);
    this.rates = learningRates(pack);
    this.colour = smooth(colour, this.heard);
  }

  async step(run: RunProgram, lesson: Lesson): Promise<void> {
    const { timbre, colour, floor, heard, direction, size, rates } = this;
    const { gradient, bias } = await run(FIT, { ...lesson, timbre, colour, floor, heard });
    const easing = Math.min(1, 2 * (1 - this.done / this.steps));
    const step = ++this.done;
    const unbiased = Math.sqrt(1 - SIZE_MEMORY ** step) / (1 - MOMENTUM ** step);
    this.timbre = timbre.map((value, i) => {
      direction[i] += (1 - MOMENTUM) * (gradient[i] - direction[i]);
      size[i] += (1 - SIZE_MEMORY) * (gradient[i] ** 2 - size[i]);
      return value - (easing * unbiased * rates[i] * direction[i]) / (Math.sqrt(size[i]) + 1e-12);
    });
    const drift = smooth(bias, heard);
    this.colour = colour.map((gain, band) => gain - COLOUR_RATE * drift[band]);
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
