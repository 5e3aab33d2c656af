import { TONE_BANDS } from "@shared/voices/fingerprint";

import { rowsOf, sum, weightedMean } from "../vectors";
import type { Speaker } from "./speaker";

interface Difference {
  /** The speaker's level less the voice's over all speech, in each band. */
  overall: Float32Array;
  /** The same for each sound class, less `overall`. */
  byClass: Float32Array[];
  /** The mean size of `byClass` in decibels: what no fixed filter could mend. */
  distance: number;
}

/** `levels` are a voice's `spectra` or `strengths`, as `measure` gives them. */
export function compare(
  { measures, bands }: Speaker,
  levels: Float32Array,
  kind: "spectra" | "strengths" = "spectra",
): Difference {
  const rows = rowsOf(
    measures[kind].map((level, i) => level - levels[i]),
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
