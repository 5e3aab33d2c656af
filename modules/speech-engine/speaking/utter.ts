import type { RunProgram } from "../graph/program";
import type { Random } from "../random";
import type { Voice } from "../voices/voice";
import { drawBreath } from "./breath";
import { level } from "./level";
import { transposeTo } from "./pitch";
import { DECODE, PLAN } from "./programs";
import { restorePauses, thinSilence } from "./silence";

export interface Take {
  voice: Voice;
  /** From `drawDelivery`. */
  delivery: Float32Array;
  random: Random;
}

/** One pass through the model: at most 510 tokens to finished samples that start and end at 0. */
export async function utter(run: RunProgram, tokens: number[], take: Take): Promise<Float32Array> {
  const { voice, delivery, random } = take;
  const { timbre, prosody } = voice.styleFor(tokens.length);
  const plan = await run(PLAN, {
    tokens: Int32Array.of(0, ...tokens, 0),
    prosody: prosody.map((x, i) => x + delivery[i]),
    speed: Float32Array.of(1),
  });

  const thinning = thinSilence(plan.energy);
  const steps = thinning.frames.flatMap((frame) => [2 * frame, 2 * frame + 1]);
  const pitch = transposeTo(plan.pitch, voice.medianPitch);
  const { samples } = await run(DECODE, {
    features: plan.features,
    alignment: Int32Array.from(thinning.frames, (frame) => plan.alignment[frame]),
    pitch: Float32Array.from(steps, (step) => pitch[step]),
    energy: Float32Array.from(steps, (step) => plan.energy[step]),
    weights: thinning.weights,
    timbre,
    breath: drawBreath(random, steps.length),
  });
  return restorePauses(await level(run, samples, thinning.heard), thinning);
}
