import type { CloneProgress, Recording, TextChunk } from "@shared/speech/synth";
import { CLONE_ACCENT, decodeFingerprint, encodeFingerprint } from "@shared/voices/fingerprint";

import { createRandom } from "../random";
import { DECIBELS_PER_LOG } from "../signal/mel";
import { summarisePitch } from "../speaking/pitch";
import type { Workshop } from "../speaking/speak";
import { untonedVoice, type Untoned } from "../voices/cloned-voice";
import type { SoundAtlas } from "../voices/sound-atlas";
import { align, type Alignment } from "./align";
import { compare, toneTable } from "./compare";
import { Fit, stepsFor } from "./fit";
import { lessonsFrom } from "./lessons";
import { rehearse, type Rehearsal } from "./rehearsal";
import { forget, listenTo, type Speaker } from "./speaker";
import { startingVoice } from "./start";

export interface CloningWorkshop extends Workshop {
  atlas: SoundAtlas;
  /** Frees the programs that are loaded, so that the fit and synthesis are never in memory at once. */
  release(): Promise<void>;
}

/** A voice, its reading of the passage, and how that lines up with the take. */
interface Attempt {
  voice: Untoned;
  rehearsal: Rehearsal;
  alignment: Alignment;
}

/** After this share of the steps the passage is aligned again, by a voice that is now nearer. */
const FIRST_ROUND = 0.3;

/** For progress: a reading before each round and one after the last, and what one costs. */
const READINGS = 3;
const STEPS_IN_READING = 10;

/** Analysis by synthesis: the engine says the passage too, and is changed until it sounds alike. */
export async function cloneVoice(
  workshop: CloningWorkshop,
  recording: Recording,
  passage: TextChunk[],
  onProgress: (progress: CloneProgress) => void,
): Promise<Uint8Array> {
  const speaker = await listenTo(workshop.run, recording, workshop.atlas.mixture);
  try {
    await workshop.release();
    return await fitTo(workshop, speaker, passage, onProgress);
  } finally {
    forget(speaker);
  }
}

async function fitTo(
  { run, reader, pack, atlas, release }: CloningWorkshop,
  speaker: Speaker,
  passage: TextChunk[],
  onProgress: (progress: CloneProgress) => void,
): Promise<Uint8Array> {
  const pieces: number[][] = [];
  for (const { text } of passage) pieces.push(...(await reader.read(text, CLONE_ACCENT)).pieces);

  const steps = stepsFor(speaker);
  let draft: Uint8Array | null = null;
  let done = 0;
  function advance(by: number): void {
    done += by;
    onProgress({ progress: Math.min(1, done / (steps + READINGS * STEPS_IN_READING)), draft });
  }

  async function attempt(voice: Untoned): Promise<Attempt> {
    const rehearsal = await rehearse(run, pieces, untonedVoice(pack, voice), atlas.mixture, () =>
      advance(STEPS_IN_READING / pieces.length),
    );
    return { voice, rehearsal, alignment: await align(run, speaker.measures, rehearsal.measures) };
  }

  function fingerprintOf(voice: Untoned, { measures }: Rehearsal): Uint8Array {
    return encodeFingerprint({ ...voice, norm: measures.norm, tone: toneTable(speaker, measures) });
  }

  const first = await attempt(startingVoice(pack, atlas, speaker));
  const unfitted = (draft = fingerprintOf(inSpeakersManner(speaker, first), first.rehearsal));

  const { spectra, rms } = first.rehearsal.measures;
  const loudness = 2 * DECIBELS_PER_LOG * Math.log(rms[0]);
  const colour = compare(speaker, spectra).overall.map((gain) => gain - loudness);
  const fit = new Fit(steps, pack, speaker, first.voice.timbre, colour);
  const random = createRandom(0);

  let latest = first;
  for (const until of [FIRST_ROUND * steps, steps]) {
    const nextLesson = lessonsFrom(speaker, latest.rehearsal, latest.alignment.path, random);
    await release();
    while (fit.done < until) {
      await fit.step(run, nextLesson());
      advance(1);
    }
    await release();

    // Heard as it will be stored: rounded, and within the fingerprint's bounds.
    const voice = { ...inSpeakersManner(speaker, latest), timbre: fit.timbre };
    const stored = decodeFingerprint(fingerprintOf(voice, latest.rehearsal));
    if (!stored) return unfitted;
    latest = await attempt(stored);
    draft = fingerprintOf(stored, latest.rehearsal);
  }
  // A fit that has left the voice further from the speaker is not kept.
  return latest.alignment.mismatch < first.alignment.mismatch ? draft : unfitted;
}

/** The attempt's voice, at the speaker's pace and with their range of pitch. */
function inSpeakersManner({ melody }: Speaker, { voice, rehearsal, alignment }: Attempt): Untoned {
  const widening = melody.spread / (summarisePitch(rehearsal.pitch)?.spread || melody.spread);
  return {
    ...voice,
    speed: voice.speed.map((speed) => speed * alignment.pace),
    pitchRange: voice.pitchRange.map((range) => range * (widening || 1)),
  };
}
