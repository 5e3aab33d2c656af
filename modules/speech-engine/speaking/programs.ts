import { defineProgram, type PortData, type PortValues } from "../graph/program";
import type { Value } from "../graph/value";
import { albert } from "../network/albert";
import { decoder, decoderBack, decoderFront, type DecoderInputs } from "../network/decoder";
import { linear } from "../network/layers";
import { prosodyPredictor } from "../network/prosody-predictor";
import { sourceModule } from "../network/source-module";
import { stft } from "../network/stft";
import { FEATURES, textEncoder } from "../network/text-encoder";
import { timbreStyling } from "../network/timbre";
import { Module } from "../network/weights";
import { breathNoise } from "./breath";

/** Kokoro in two halves, so that pitch and timing can be changed between them. */

/** From tokens to a plan of how to say them. */
export const PLAN = defineProgram({
  name: "plan",
  inputs: { tokens: "int32", prosody: "float32", speed: "float32" },
  outputs: { features: "float32", alignment: "int32", pitch: "float32", energy: "float32" },
  build({ tokens, prosody, speed }, graph) {
    const model = new Module(graph);
    const text = linear(model.at("bert_encoder"), albert(model.at("bert"), tokens));
    return {
      features: textEncoder(model.at("text_encoder"), tokens),
      ...prosodyPredictor(model.at("predictor"), text, prosody.reshape([1, -1]), speed),
    };
  },
});

export const DECODE_INPUTS = {
  features: "float32",
  alignment: "int32",
  pitch: "float32",
  energy: "float32",
  weights: "float32",
  timbre: "float32",
  breath: "int32",
} as const;
export type DecoderFeed = PortData<typeof DECODE_INPUTS>;

function forDecoder(inputs: PortValues<typeof DECODE_INPUTS>): [Module, DecoderInputs] {
  const { features, alignment, pitch, energy, weights, timbre, breath } = inputs;
  const module = new Module(pitch.graph, "decoder");
  return [
    module,
    {
      features: features.reshape([-1, FEATURES]).gather(alignment),
      pitch,
      energy,
      source: stft(sourceModule(module.at("generator.m_source"), pitch, breathNoise(breath))),
      timbre: timbreStyling(timbre),
      weights,
    },
  ];
}

/** The samples of a plan: [steps, 300]. */
export function decode(inputs: PortValues<typeof DECODE_INPUTS>): Promise<Value> {
  return decoder(...forDecoder(inputs));
}

export const DECODE = defineProgram({
  name: "decode",
  heavy: true,
  inputs: DECODE_INPUTS,
  outputs: { samples: "float32" },
  build: async (inputs) => ({ samples: await decode(inputs) }),
});

/** `DECODE` in two steps, so that the second can be loaded twice without the first's weights. */
export const DECODE_FRONT = defineProgram({
  name: "decode-front",
  heavy: true,
  inputs: DECODE_INPUTS,
  outputs: { front: "float32" },
  build: (inputs) => ({ front: decoderFront(...forDecoder(inputs)) }),
});

export const DECODE_BACK = defineProgram({
  name: "decode-back",
  heavy: true,
  inputs: { ...DECODE_INPUTS, front: "float32" },
  outputs: { samples: "float32" },
  build: async ({ front, ...inputs }) => ({
    samples: await decoderBack(...forDecoder(inputs), front.reshape([-1, FEATURES])),
  }),
});
