import type { Value } from "../graph/value";
import { conv1d, layerNorm, lstm, toChannelsFirst, toTimeFirst } from "./layers";
import type { Module } from "./weights";

export const FEATURES = 512;

/** What the decoder is told of each phoneme: [tokens] to [tokens, 512]. No voice enters here. */
export function textEncoder(module: Module, tokens: Value): Value {
  let x = module.get("embedding.weight").gather(tokens);
  for (const layer of [0, 1, 2].map((i) => module.at(`cnn.${i}`))) {
    x = toTimeFirst(conv1d(layer.at("0"), toChannelsFirst(x, FEATURES)), FEATURES);
    x = layerNorm(x, layer.get("1.gamma"), layer.get("1.beta")).leakyRelu(0.2);
  }
  return lstm(module.at("lstm"), x);
}
