import type { RunProgram } from "../graph/program";
import type { Random } from "../random";
import type { Voice } from "../voices/voice";
import { drawBreath } from "./breath";
import { level } from "./level";
import { decodePhrases } from "./phrases";
import { transposeTo } from "./pitch";
import { PLAN, type DecoderFeed } from "./programs";
import { restorePauses, thinSilence, type Thinning } from "./silence";
import { applyTone } from "./tone";

interface Take {
  voice: Voice;
  /** From `drawDelivery`. */
  delivery: Float32Array;
  random: Random;
}

/** All that the decoder needs to say at most 510 tokens. */
export async function planUtterance(
  run: RunProgram,
  tokens: number[],
  { voice, delivery, random }: Take,
): Promise<{ feed: DecoderFeed; thinning: Thinning }> {
  const { timbre, prosody } = voice.styleFor(tokens.length);
  const plan = await run(PLAN, {
    tokens: Int32Array.of(0, ...tokens, 0),
    prosody: prosody.map((x, i) => x + delivery[i]),
    speed: Float32Array.of(voice.speed),
  });

  const thinning = thinSilence(plan.energy);
  const steps = thinning.frames.flatMap((frame) => [2 * frame, 2 * frame + 1]);
  const pitch = transposeTo(plan.pitch, voice.medianPitch, voice.pitchRange);
  const feed = {
    features: plan.features,
    alignment: Int32Array.from(thinning.frames, (frame) => plan.alignment[frame]),
    pitch: Float32Array.from(steps, (step) => pitch[step]),
    energy: Float32Array.from(steps, (step) => plan.energy[step]),
    weights: thinning.weights,
    timbre,
    breath: drawBreath(random, steps.length),
  };
  return { feed, thinning };
}

/** One pass through the model, to finished samples that start and end at 0. */
export async function utter(run: RunProgram, tokens: number[], take: Take): Promise<Float32Array> {
  const { feed, thinning } = await planUtterance(run, tokens, take);
  const samples = await decodePhrases(run, feed, thinning.heard);
  const toned = take.voice.tone ? await applyTone(run, samples, take.voice.tone) : samples;
  return restorePauses(await level(run, toned, thinning.heard), thinning);
}
