import type { CloneProgress, Recording, TextChunk } from "@shared/speech/synth";
import {
  asStored,
  CLONE_ACCENT,
  decodeFingerprint,
  encodeFingerprint,
} from "@shared/voices/fingerprint";

import type { Workshop } from "../speaking/workshop";
import { untonedVoice, type Untoned } from "../voices/cloned-voice";
import type { SoundAtlas } from "../voices/sound-atlas";
import { align } from "./align";
import { Fit, stepsFor } from "./fit";
import { inSpeakersManner } from "./manner";
import { rehearse, type Attempt } from "./rehearsal";
import { forget, listenTo, type Speaker } from "./speaker";
import { startingVoice } from "./start";
import { plainToneTable, toneTable } from "./tone-table";

interface CloningWorkshop extends Workshop {
  atlas: SoundAtlas;
}

/** For progress: a reading before the fit and one after it, and what one costs. */
const READINGS = 2;
const STEPS_IN_READING = 10;

/** The draft is renewed after this many steps of the fit, and again each time. */
const STEPS_IN_DRAFT = 12;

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

  const work = stepsFor(speaker) + READINGS * STEPS_IN_READING;
  let draft: Uint8Array | null = null;
  let done = 0;
  function advance(by: number): void {
    done += by;
    onProgress({ progress: Math.min(1, done / work), draft });
  }

  async function attempt(voice: Untoned): Promise<Attempt> {
    const rehearsal = await rehearse(run, pieces, untonedVoice(pack, voice), atlas.mixture, () =>
      advance(STEPS_IN_READING / pieces.length),
    );
    return { voice, rehearsal, alignment: await align(run, speaker.measures, rehearsal.measures) };
  }

  function fingerprintOf(voice: Untoned, { rehearsal: { measures } }: Attempt): Uint8Array {
    return encodeFingerprint({ ...voice, norm: measures.norm, tone: toneTable(speaker, measures) });
  }

  const first = await attempt(await startingVoice(pack, atlas, speaker));
  const start = await inSpeakersManner(run, speaker, first);
  const unfitted = (draft = fingerprintOf(start, first));

  await release();
  const fit = new Fit(pack, speaker, first);
  while (!fit.finished) {
    await fit.step(run);
    if (fit.done % STEPS_IN_DRAFT === 0) {
      // A whole table would take another reading. The colour is at hand, and does most of its work.
      const { norm } = first.rehearsal.measures;
      const tone = plainToneTable(speaker, fit.colour);
      const soFar = encodeFingerprint({ ...start, timbre: fit.timbre, norm, tone });
      if (decodeFingerprint(soFar)) draft = soFar;
    }
    advance(1);
  }
  await release();

  const last = await attempt({ ...start, timbre: asStored("timbre", fit.timbre) });
  const fitted = fingerprintOf(last.voice, last);
  // A fit that has left the voice further from the speaker, or out of bounds, is not kept.
  const isNearer = last.alignment.mismatch < first.alignment.mismatch;
  return isNearer && decodeFingerprint(fitted) ? fitted : unfitted;
}
