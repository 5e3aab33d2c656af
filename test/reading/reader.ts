import { createReader } from "@modules/speech-engine/reading";
import { planChunks } from "@shared/text/chunking";
import type { Accent } from "@shared/voices/builtin-voices";
import { readAsset } from "../../scripts/reading/files";

const reader = createReader(readAsset);

/** Typed text through the same steps as in the app, with the chunks' readings joined. */
export async function read(text: string, accent: Accent = "us") {
  const readings = await Promise.all(
    planChunks(text).map((chunk) => reader.read(chunk.text, accent)),
  );
  return {
    words: readings.map((reading) => reading.words).join(" "),
    phonemes: readings.map((reading) => reading.phonemes).join(" "),
    pieces: readings.flatMap((reading) => reading.pieces),
  };
}
