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
import type { Workshop } from "./workshop";

interface Take {
  voice: Voice;
  /** From `drawDelivery`. */
  delivery: Float32Array;
  random: Random;
}

/**
 * From the tokens of each chunk's utterances to their finished samples. `onDone` is told how many
 * chunks are done.
 */
export type Say = (
  workshop: Workshop,
  script: number[][][],
  take: Take,
  onDone: (chunks: number) => void,
) => Promise<Float32Array[][]>;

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

/** From decoded samples to finished ones, which start and end at 0. */
export async function finishUtterance(
  run: RunProgram,
  decoded: Float32Array,
  thinning: Thinning,
  { tone }: Voice,
): Promise<Float32Array> {
  const toned = tone ? await applyTone(run, decoded, tone) : decoded;
  return restorePauses(await level(run, toned, thinning.heard), thinning);
}

/** One pass through the model, from tokens to finished samples. */
export async function utter(run: RunProgram, tokens: number[], take: Take): Promise<Float32Array> {
  const { feed, thinning } = await planUtterance(run, tokens, take);
  return finishUtterance(run, await decodePhrases(run, feed, thinning.heard), thinning, take.voice);
}
