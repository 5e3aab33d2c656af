import type { Value } from "../graph/value";
import { pause } from "../pause";
import type { Styling } from "./adain";
import { adainResBlock } from "./adain-res-block";
import { generator } from "./generator";
import { conv1d, repeatEach, toChannelsFirst, toTimeFirst } from "./layers";
import { FEATURES } from "./text-encoder";
import type { Module } from "./weights";

export interface DecoderInputs {
  /** The text encoder's features for each 25 ms frame: [frames, 512]. */
  features: Value;
  /** As the prosody predictor gives them: [2 * frames]. */
  pitch: Value;
  energy: Value;
  /** The spectrum of the harmonic source: [120 * frames + 1, 22]. */
  source: Value;
  timbre: Styling;
  /** Each frame's weight, as in `sharesOf`: [frames]. */
  weights: Value;
}

/** The reference's Decoder. The result is [2 * frames, 300] samples. */
export async function decoder(module: Module, inputs: DecoderInputs): Promise<Value> {
  await pause();
  return decoderBack(module, inputs, decoderFront(module, inputs));
}

/** Its residual blocks, which have most of its weights: [2 * frames, 512]. */
export function decoderFront(module: Module, inputs: DecoderInputs): Value {
  const { timbre, weights } = inputs;
  const features = toChannelsFirst(inputs.features, FEATURES);
  const pitch = conv1d(module.at("F0_conv"), inputs.pitch.reshape([1, 1, -1]), 2);
  const energy = conv1d(module.at("N_conv"), inputs.energy.reshape([1, 1, -1]), 2);
  const reminder = conv1d(module.at("asr_res.0"), features);

  let x = adainResBlock(module.at("encode"), features.concat(1, pitch, energy), timbre, weights);
  for (const block of [0, 1, 2, 3].map((i) => module.at(`decode.${i}`))) {
    x = adainResBlock(block, x.concat(1, reminder, pitch, energy), timbre, weights);
  }
  return toTimeFirst(x, FEATURES);
}

/** Its generator, which does most of its work. */
export function decoderBack(module: Module, inputs: DecoderInputs, front: Value): Promise<Value> {
  const { source, timbre, weights } = inputs;
  return generator(module.at("generator"), front, source, timbre, repeatEach(weights, 2));
}
