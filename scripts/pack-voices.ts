/**
 * Packs the makers' voices into assets/engine/voices.bin, with each one's median pitch. The folder
 * is `voices/` of their npm package kokoro-js.
 *
 *     npx tsx scripts/pack-voices.ts <folder>
 */
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { createReader } from "@modules/speech-engine/reading";
import { Sessions } from "@modules/speech-engine/sessions";
import { summarisePitch } from "@modules/speech-engine/speaking/pitch";
import { PLAN } from "@modules/speech-engine/speaking/programs";
import { STYLE_SIZE } from "@modules/speech-engine/voices/voice";
import { PACKED_COUNTS, PACKED_VOICES } from "@modules/speech-engine/voices/voice-pack";

import { nodeEngineHost } from "../dev/node/engine-host";

const PASSAGE =
  "The ferry leaves at nine, so we have time for coffee. Did you bring the map? " +
  "I left mine on the kitchen table, beside the keys and a bag of oranges.";

async function main(folder: string): Promise<void> {
  const host = nodeEngineHost();
  const sessions = new Sessions(host);
  const reader = createReader(host.readAsset);
  const records: number[][] = [];

  for (const key of PACKED_VOICES) {
    const rows = new Float32Array(
      new Uint8Array(await readFile(path.join(folder, `${key}.bin`))).buffer,
    );
    const styleAt = (count: number): Float32Array =>
      rows.slice((count - 1) * 2 * STYLE_SIZE, count * 2 * STYLE_SIZE);
    const [tokens] = (await reader.read(PASSAGE, key.startsWith("b") ? "gb" : "us")).pieces;
    const { pitch } = await sessions.run(PLAN, {
      tokens: Int32Array.of(0, ...tokens, 0),
      prosody: styleAt(tokens.length).slice(STYLE_SIZE),
      speed: Float32Array.of(1),
    });
    const median = summarisePitch(pitch)?.median;
    if (median === undefined) throw new Error(`${key} has no voiced sound`);
    records.push([median, ...PACKED_COUNTS.flatMap((count) => [...styleAt(count)])]);
    console.log(key, `${median.toFixed(0)} Hz`);
  }
  await writeFile("assets/engine/voices.bin", Float32Array.from(records.flat()));
}

void main(process.argv[2]);
