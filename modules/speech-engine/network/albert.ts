import type { Value } from "../graph/value";
import { layerNorm, linear } from "./layers";
import type { Module } from "./weights";

const LAYERS = 12;
const HEADS = 12;
const WIDTH = 768;

/** PL-BERT, which reads the phonemes in context: [tokens] to [tokens, 768]. */
export function albert(module: Module, tokens: Value): Value {
  const { graph } = module;
  const embeddings = module.at("embeddings");
  const embedded = embeddings
    .get("word_embeddings.weight")
    .gather(tokens)
    .add(embeddings.get("token_type_embeddings.weight").slice(0, 0, 1))
    .add(embeddings.get("position_embeddings.weight").slice(0, 0, tokens.size(0)));
  const first = linear(
    module.at("encoder.embedding_hidden_mapping_in"),
    norm(embeddings.at("LayerNorm"), embedded),
  );

  // All layers share their weights. As a loop, the runtime packs them once and not twelve times.
  const layer = module.at("encoder.albert_layer_groups.0.albert_layers.0");
  const [last] = graph.scan([[first, [null, WIDTH]]], [[graph.range(0, LAYERS), []]], ([x]) => [
    [albertLayer(layer, x), [null, WIDTH]],
  ]);
  return last;
}

function albertLayer(module: Module, input: Value): Value {
  const attended = attention(module.at("attention"), input);
  const x = norm(module.at("attention.LayerNorm"), input.add(attended));
  const hidden = linear(module.at("ffn"), x).apply("Gelu", [], { approximate: "tanh" });
  return norm(module.at("full_layer_layer_norm"), linear(module.at("ffn_output"), hidden).add(x));
}

function attention(module: Module, x: Value): Value {
  const heads = (name: string): Value =>
    linear(module.at(name), x).reshape([-1, HEADS, WIDTH / HEADS]);
  const mixed = heads("query")
    .transpose(1, 0, 2)
    .matMul(heads("key").transpose(1, 2, 0))
    .div(Math.sqrt(WIDTH / HEADS))
    .apply("Softmax")
    .matMul(heads("value").transpose(1, 0, 2));
  return linear(module.at("dense"), mixed.transpose(1, 0, 2).reshape([-1, WIDTH]));
}

function norm(module: Module, x: Value): Value {
  return layerNorm(x, module.get("weight"), module.get("bias"), 1e-12);
}
