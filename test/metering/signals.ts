import { writeFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { createFramer } from "@shared/metering/frames";

export const RATE = 24_000;

const gainOf = (db: number) => 10 ** (db / 20);

function generate(seconds: number, rate: number, at: (time: number) => number) {
  return Float32Array.from({ length: Math.round(seconds * rate) }, (_, i) => at(i / rate));
}

export const silence = (seconds: number) => new Float32Array(Math.round(seconds * RATE));

/** Scaled to an RMS of `db` dBFS, and clipped at full scale as a microphone would. */
export function atLevel(samples: Float32Array, db: number) {
  const rms = Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);
  return samples.map((x) => Math.max(-1, Math.min(1, (x * gainOf(db)) / rms)));
}

export function tone(seconds: number, db: number, { hertz = 440, rate = RATE } = {}) {
  const amplitude = gainOf(db) * Math.SQRT2;
  return generate(seconds, rate, (time) => amplitude * Math.sin(2 * Math.PI * hertz * time));
}

/** Seeded. With a `pole` near 1 it is a rumble, and with 0 a hiss. */
export function noise(seconds: number, db: number, { pole = 0, rate = RATE, seed = 1 } = {}) {
  let last = 0;
  const next = () => {
    seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) >>> 0;
    return (last = pole * last + seed / 2 ** 31 - 1);
  };
  return atLevel(generate(seconds, rate, next), db);
}

/** A buzz in syllables and phrases, over a quiet room: enough like speech to be accepted. */
export function babble(seconds: number, db: number, rate = RATE) {
  const voice = generate(seconds, rate, (time) => {
    const syllable = Math.sin(Math.PI * 3.3 * time) ** 2 * (0.7 + 0.3 * Math.sin(2.3 * time));
    const turns = 2 * Math.PI * (140 * time + 2 * Math.sin(5 * time));
    const buzz = Math.sin(turns) + Math.sin(2 * turns) / 2 + Math.sin(4 * turns) / 3;
    return time % 2.73 < 2.12 ? syllable * buzz : 0;
  });
  return mix(atLevel(voice, db), noise(seconds, -70, { rate }));
}

/** As long as the first. */
export const mix = (a: Float32Array, b: Float32Array) =>
  a.map((x, i) => Math.max(-1, Math.min(1, x + (b[i] ?? 0))));

export function join(...parts: Float32Array[]) {
  const joined = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((at, part) => (joined.set(part, at), at + part.length), 0);
  return joined;
}

export const framesOf = (samples: Float32Array, rate = RATE) => createFramer(rate).push(samples);

/** 16-bit mono. */
export function writeWav(file: string, samples: Float32Array, rate = RATE) {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    rate,
    "16",
    Int16Array.from(samples, (x) => Math.round(x * 32_767)),
  );
  writeFileSync(file, wav.toBuffer());
}
