import type { ProgressListener, Speech, TextChunk } from "@shared/speech/synth";

import { pause } from "../pause";
import { createRandom } from "../random";
import type { Voice } from "../voices/voice";
import { drawDelivery } from "./delivery";
import { joinChunks } from "./join";
import { sayInLanes, WORTH_LANES } from "./side-by-side";
import { utter, type Say } from "./utter";
import type { Workshop } from "./workshop";

/** Says the chunks in one delivery, and joins them with pauses. */
export async function speak(
  workshop: Workshop & { hasLanes: boolean },
  chunks: TextChunk[],
  voice: Voice,
  seed: number,
  onProgress: ProgressListener,
): Promise<Omit<Speech, "synthMs">> {
  const random = createRandom(seed);
  const take = { voice, random, delivery: drawDelivery(workshop.pack, random) };
  onProgress(0, chunks.length);

  const script: number[][][] = [];
  for (const { text } of chunks) {
    await pause();
    script.push((await workshop.reader.read(text, voice.accent)).pieces);
  }
  const say = workshop.hasLanes && script.flat(2).length >= WORTH_LANES ? sayInLanes : sayInTurn;
  const said = await say(workshop, script, take, (done) => onProgress(done, chunks.length));
  return joinChunks(chunks, said);
}

const sayInTurn: Say = async ({ run }, script, take, onDone) => {
  const said: Float32Array[][] = [];
  for (const pieces of script) {
    const utterances = [];
    for (const tokens of pieces) utterances.push(await utter(run, tokens, take));
    onDone(said.push(utterances));
  }
  return said;
};
