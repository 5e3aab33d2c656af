import { TONE_BANDS } from "@shared/voices/fingerprint";

import { clamp, rowsOf, sum, weightedMean } from "../vectors";
import type { Measures } from "./measure";
import type { Speaker } from "./speaker";

export interface Difference {
  /** The speaker's level less the voice's over all speech, in each band. */
  overall: Float32Array;
  /** The same for each sound class, less `overall`. */
  byClass: Float32Array[];
  /** The mean size of `byClass` in decibels: what no fixed filter could mend. */
  distance: number;
}

/** `spectra` are a voice's, as `measure` gives them. */
export function compare({ measures, bands }: Speaker, spectra: Float32Array): Difference {
  const rows = rowsOf(
    measures.spectra.map((level, i) => level - spectra[i]),
    TONE_BANDS,
  );
  const overall = weightedMean(rows, measures.counts);
  const byClass = rows.map((row) => row.map((level, b) => level - overall[b]));
  const sizes = weightedMean(
    byClass.map((row) => row.map(Math.abs)),
    measures.counts,
  );
  const distance = sum(sizes.subarray(bands.low, bands.high)) / (bands.high - bands.low);
  return { overall, byClass, distance };
}

/** A class's own difference counts for half when each side has this many steps of it. */
const TRUST_STEPS = 2;

/** Soft classes and overlapping windows wash out some of the contrast between the table's rows. */
const CONTRAST = 1.6;

/** In decibels. */
const GAINS = { lowest: -24, highest: 18 };

/** The gains that take a voice's sounds to the speaker's. */
export function toneTable(speaker: Speaker, voice: Measures): Float32Array {
  const { overall, byClass } = compare(speaker, voice.spectra);
  const { low, high } = speaker.bands;
  const rows = byClass.map((row, c) => {
    const steps = 2 / (1 / speaker.measures.counts[c] + 1 / voice.counts[c]);
    const trust = steps / (steps + TRUST_STEPS);
    const gains = row.map((level, b) =>
      clamp(overall[b] + CONTRAST * trust * level, GAINS.lowest, GAINS.highest),
    );
    // Outside the recording's bands nothing is known. A cut goes on there, and a boost does not.
    return gains.map((gain, b) =>
      b >= low && b < high ? gain : Math.min(0, gains[clamp(b, low, high - 1)]),
    );
  });
  return Float32Array.from(rows.flatMap((row) => [...row]));
}
