import type { Value } from "../graph/value";
import { styleAffine } from "./adain";
import { adainResBlock } from "./adain-res-block";
import { conv1d, layerNorm, linear, lstm, toChannelsFirst } from "./layers";
import type { Module } from "./weights";

const WIDTH = 512;

interface Prosody {
  /** For each 25 ms frame, the token that is being said: [frames]. */
  alignment: Value;
  /** In hertz, every 12.5 ms, and near zero where there is no voice: [2 * frames]. */
  pitch: Value;
  /** On a logarithmic scale, every 12.5 ms: [2 * frames]. */
  energy: Value;
}

/** How long each token lasts, how high and how strong. `text` is [tokens, 512]. */
export function prosodyPredictor(module: Module, text: Value, style: Value, speed: Value): Prosody {
  const encoded = durationEncoder(module.at("text_encoder"), text, style);
  const durations = linear(
    module.at("duration_proj.linear_layer"),
    lstm(module.at("lstm"), encoded),
  )
    .apply("Sigmoid")
    .sum(1)
    .div(speed)
    .apply("Round")
    .apply("Max", [1])
    .cast("int64");
  const alignment = align(durations);

  const shared = toChannelsFirst(lstm(module.at("shared"), encoded.gather(alignment)), WIDTH);
  const weights = module.graph.scalar("float32", 1).expand([alignment.size(0)]);
  const curve = (name: string): Value => {
    let x = shared;
    for (const i of [0, 1, 2]) {
      const steps = i === 2 ? weights.concat(0, weights) : weights;
      x = adainResBlock(module.at(`${name}.${i}`), x, (norm) => styleAffine(norm, style), steps);
    }
    return conv1d(module.at(`${name}_proj`), x).reshape([-1]);
  };
  return { alignment, pitch: curve("F0"), energy: curve("N") };
}

function durationEncoder(module: Module, text: Value, style: Value): Value {
  const styles = style.expand([text.size(0), 1]);
  let x = text.concat(1, styles);
  for (const i of [0, 2, 4]) {
    const { scale, shift } = styleAffine(module.at(`lstms.${i + 1}`), style);
    x = lstm(module.at(`lstms.${i}`), x);
    x = layerNorm(x, scale.reshape([-1]), shift.reshape([-1])).concat(1, styles);
  }
  return x;
}

/** A frame's token is the number of tokens that have ended by then. `durations` is [tokens, 1]. */
function align(durations: Value): Value {
  const ends = durations.apply("CumSum", [0]);
  const frames = durations.graph.range(1, durations.sum(0).reshape([]).add(1));
  return ends.less(frames).cast("int32").sum(0).reshape([-1]);
}
