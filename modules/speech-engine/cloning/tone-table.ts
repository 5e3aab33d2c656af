import { SOUND_CLASSES, TONE_BANDS } from "@shared/voices/fingerprint";

import { bandCentre, DECIBELS_PER_LOG } from "../signal/mel";
import { clamp, concatenate, rowsOf, sum, weightedMean } from "../vectors";
import { compare } from "./compare";
import type { Measures } from "./measure";
import type { Speaker } from "./speaker";

/** A class's own difference counts for half when each side has this many steps of it. */
const TRUST_STEPS = 2;

/** Soft classes and overlapping windows wash out some of the contrast between the table's rows. */
const CONTRAST = 1.6;

/**
 * In decibels, as an RMS. Rows that differ by more than this are drawn together: the take was noisy,
 * short or off script, and a filter that swings so far makes the voice flutter.
 */
const WIDE_SWING = 4.2;

/** The ear follows single harmonics in the lowest bands, so those get only a share of the swing. */
const BASS = { share: 0.6, until: 4, fullFrom: 10 };

/** The share that is taken back of what a row does to its sound's loudness. */
const STEADYING = 0.5;

/** In decibels. */
const GAINS = { lowest: -24, highest: 18 };

const toPower = (decibels: number): number => Math.exp(decibels / DECIBELS_PER_LOG);

/** The most noise in a band that is too faint to hear under speech: far more in the deep bass. */
const faintNoise = (band: number): number => 0.1 + 1000 / (1 + (bandCentre(band) / 50) ** 4);

/** The gains that take a voice's sounds to the speaker's. */
export function toneTable(speaker: Speaker, voice: Measures): Float32Array {
  const { overall, byClass } = compare(speaker, voice.strengths, "strengths");
  const own = rowsOf(voice.spectra, TONE_BANDS);
  const wanted = rowsOf(speaker.measures.spectra, TONE_BANDS);
  // Cleaning also took out the faint floor, which is part of the microphone's colour.
  const floor = speaker.noise.map((power, b) => Math.min(power, faintNoise(b)));

  const rows = swings(speaker, voice, byClass).map((swing, c) => {
    const plain = own[c].map((level, b) => level + overall[b]);
    const swung = plain.map((level, b) => level + swing[b]);
    const louder = loudnessOf(swung, speaker) - loudnessOf(plain, speaker);
    return swing.map((gain, b) => {
      const refill = DECIBELS_PER_LOG * Math.log1p(floor[b] / toPower(wanted[c][b]));
      return overall[b] + gain - STEADYING * louder + refill;
    });
  });
  return concatenate(rows.map((row) => bounded(row, { ...speaker.bands, low: 0 })));
}

/** A table that treats all sounds alike. */
export function plainToneTable({ bands }: Speaker, gains: Float32Array): Float32Array {
  return concatenate(Array(SOUND_CLASSES).fill(bounded(gains, bands)));
}

/** How far each class's row departs from the overall gains. */
function swings(speaker: Speaker, voice: Measures, byClass: Float32Array[]): Float32Array[] {
  const { counts } = speaker.measures;
  const { low, high } = speaker.bands;
  const trusted = byClass.map((row, c) => {
    const steps = 2 / (1 / counts[c] + 1 / voice.counts[c]);
    return row.map((level) => (level * steps) / (steps + TRUST_STEPS));
  });
  const squares = trusted.map((row) => row.subarray(low, high).map((level) => level ** 2));
  const meanSquare = sum(weightedMean(squares, counts)) / (high - low);
  const contrast = Math.min(CONTRAST, WIDE_SWING ** 2 / meanSquare);
  const shareOf = (band: number): number =>
    BASS.share + (1 - BASS.share) * clamp((band - BASS.until) / (BASS.fullFrom - BASS.until), 0, 1);
  return trusted.map((row) => row.map((level, b) => contrast * shareOf(b) * level));
}

/** In decibels, from each band's mean level. A band is as wide as its centre and 700 Hz. */
function loudnessOf(levels: Float32Array, { bands }: Speaker): number {
  const powers = levels.map((level, b) => toPower(level) * (bandCentre(b) + 700));
  return DECIBELS_PER_LOG * Math.log(sum(powers.subarray(bands.low, bands.high)));
}

/** Outside the bands from `low` up to `high` nothing is known. A cut goes on there, a boost not. */
function bounded(row: Float32Array, { low, high }: Speaker["bands"]): Float32Array {
  const gains = row.map((gain) => clamp(gain, GAINS.lowest, GAINS.highest));
  return gains.map((gain, b) =>
    b >= low && b < high ? gain : Math.min(0, gains[clamp(b, low, high - 1)]),
  );
}
