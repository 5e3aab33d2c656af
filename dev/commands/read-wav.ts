import { readFile } from "node:fs/promises";

import { AudioSampleSink, BufferSource, Input, WAVE } from "mediabunny";

import { createTake, type Take } from "@shared/enrollment/take";
import { LONGEST_TAKE_MS } from "@shared/enrollment/verdict";
import { UserError } from "@shared/errors";

const LOWEST_RATE = 8000;
const HIGHEST_RATE = 192_000;

const energyOf = (parts: Float32Array[]): number =>
  parts.reduce((sum, part) => part.reduce((total, x) => total + x * x, sum), 0);

async function decode(
  bytes: Uint8Array,
): Promise<{ sampleRate: number; channels: Float32Array[][] }> {
  const input = new Input({ source: new BufferSource(bytes), formats: [WAVE] });
  const [track] = await input.getAudioTracks();
  const channels: Float32Array[][] = Array.from(
    { length: await track.getNumberOfChannels() },
    () => [],
  );
  for await (const sample of new AudioSampleSink(track).samples(0, LONGEST_TAKE_MS / 1000)) {
    channels.forEach((parts, planeIndex) => {
      const part = new Float32Array(sample.numberOfFrames);
      sample.copyTo(part, { planeIndex, format: "f32-planar" });
      // A float file can hold anything, and a microphone cannot.
      parts.push(part.map((x) => Math.max(-1, Math.min(1, x || 0))));
    });
    sample.close();
  }
  return { sampleRate: await track.getSampleRate(), channels };
}

/** A WAV file as the recorder would have taken it: mono, and cut at 30 s. */
export async function readWavTake(file: string): Promise<Take> {
  const { sampleRate, channels } = await decode(await readFile(file)).catch((cause: unknown) => {
    throw new UserError("This isn't a WAV file of PCM or float samples.", { cause });
  });
  if (sampleRate < LOWEST_RATE || sampleRate > HIGHEST_RATE) {
    throw new UserError("The sample rate must be from 8 to 192 kHz.");
  }
  // The loudest channel, since a mix would halve a voice on one side and hide its clipping.
  const loudest = channels.reduce((a, b) => (energyOf(b) > energyOf(a) ? b : a));
  const take = createTake(sampleRate);
  for (const part of loudest) take.add(part);
  return take;
}
