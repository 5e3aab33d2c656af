import { SOUND_CLASSES, TONE_BANDS } from "@shared/voices/fingerprint";

import { defineProgram, type RunProgram } from "../graph/program";
import { STEP_SAMPLES } from "../network/source-module";
import { speechRms } from "../signal/loudness";
import { bandShares, DECIBELS_PER_LOG } from "../signal/mel";
import { memberships, normalise, soundFeatures, speechShare } from "../signal/sound-classes";
import { filtered, powerOf, spectrumOf } from "../signal/spectrum";
import type { Tone } from "../voices/voice";

const TONE = defineProgram({
  name: "tone",
  light: true,
  inputs: { raw: "float32", table: "float32", norm: "float32", mixture: "float32" },
  outputs: { samples: "float32" },
  build({ raw, table, norm, mixture }, graph) {
    const rms = speechRms(raw.reshape([-1, STEP_SAMPLES]));
    const steps = raw.reshape([-1, STEP_SAMPLES]).div(rms);
    const spectrum = spectrumOf(steps);
    const power = powerOf(spectrum);
    const features = normalise(soundFeatures(power), norm.reshape([2, -1]));
    const wanted = memberships(features, mixture).matMul(
      table.reshape([SOUND_CLASSES, TONE_BANDS]),
    );
    // A pause may be turned down, but never up: that would only raise its noise.
    const decibels = wanted.sub(wanted.apply("Relu").mul(speechShare(power).mul(-1).add(1)));
    const gains = decibels
      .matMul(bandShares(graph).transpose(1, 0))
      .div(2 * DECIBELS_PER_LOG)
      .apply("Exp");
    const toned = filtered(spectrum, gains);
    return { samples: toned.mul(rms.div(speechRms(toned))) };
  },
});

/** Filters each sound by its class's row of a clone's tone table. The loudness stays. */
export async function applyTone(
  run: RunProgram,
  raw: Float32Array,
  tone: Tone,
): Promise<Float32Array> {
  return (await run(TONE, { raw, ...tone })).samples;
}
