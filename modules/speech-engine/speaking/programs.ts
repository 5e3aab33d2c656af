import { defineProgram } from "../graph/program";
import { albert } from "../network/albert";
import { decoder } from "../network/decoder";
import { linear } from "../network/layers";
import { prosodyPredictor } from "../network/prosody-predictor";
import { sourceModule } from "../network/source-module";
import { stft } from "../network/stft";
import { FEATURES, textEncoder } from "../network/text-encoder";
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

/** From a plan to samples. */
export const DECODE = defineProgram({
  name: "decode",
  inputs: {
    features: "float32",
    alignment: "int32",
    pitch: "float32",
    energy: "float32",
    weights: "float32",
    timbre: "float32",
    breath: "int32",
  },
  outputs: { samples: "float32" },
  build({ features, alignment, pitch, energy, weights, timbre, breath }, graph) {
    const module = new Module(graph, "decoder");
    const source = sourceModule(module.at("generator.m_source"), pitch, breathNoise(breath));
    const samples = decoder(module, {
      features: features.reshape([-1, FEATURES]).gather(alignment),
      pitch,
      energy,
      source: stft(source),
      timbre: timbre.reshape([1, -1]),
      weights,
    });
    return { samples };
  },
});
