import { measurePeriodicity } from "./periodicity";

export const FRAME_MS = 50;

/** What silence reads. It lies below the noise of any microphone, and of 16-bit dither. */
export const SILENCE_DB = -100;

/** 50 ms of sound. Levels are in dBFS, where a full-scale sine has an RMS of -3.0. */
export interface Frame {
  /** Without any DC offset. */
  rmsDb: number;
  /** With it, since an offset uses up headroom. */
  peakDb: number;
  /** From 0 to 1. A vowel is near 1, and a hiss or a knock far below. */
  periodicity: number;
}

export const framesIn = (ms: number): number => Math.round(ms / FRAME_MS);

function powerToDb(power: number): number {
  return power > 0 ? Math.max(SILENCE_DB, 10 * Math.log10(power)) : SILENCE_DB;
}

/** The level of the frames' mean energy. A mean of their decibels would lie far below it. */
export function meanLevelDb(frames: readonly Frame[]): number {
  return powerToDb(frames.reduce((sum, { rmsDb }) => sum + 10 ** (rmsDb / 10), 0) / frames.length);
}

function measureFrame(samples: Float32Array): Frame {
  let sum = 0;
  let squares = 0;
  let peak = 0;
  for (let i = 0; i < samples.length; i++) {
    const x = samples[i];
    const square = x * x;
    sum += x;
    squares += square;
    if (square > peak) peak = square;
  }
  const rmsDb = powerToDb(squares / samples.length - (sum / samples.length) ** 2);
  const periodicity = rmsDb > SILENCE_DB ? measurePeriodicity(samples) : 0;
  return { rmsDb, peakDb: powerToDb(peak), periodicity };
}

export interface Framer {
  sampleRate: number;
  /** The frames that these samples complete. The rest waits for the next call. */
  push(samples: Float32Array): Frame[];
  /** Zeroes the samples that it still holds. */
  wipe(): void;
}

/** Cuts by sample count, so the frames are the same however the buffers are cut. */
export function createFramer(sampleRate: number): Framer {
  // At 22,050 Hz a frame is 1,102.5 samples, so lengths alternate and time does not drift.
  const startOf = (frame: number): number => Math.round((frame * sampleRate * FRAME_MS) / 1000);
  const pending = new Float32Array(startOf(1) + 1);
  let filled = 0;
  let count = 0;

  return {
    sampleRate,
    push(samples) {
      const frames: Frame[] = [];
      for (let at = 0; at < samples.length;) {
        const length = startOf(count + 1) - startOf(count);
        const part = samples.subarray(at, at + length - filled);
        pending.set(part, filled);
        filled += part.length;
        at += part.length;
        if (filled < length) break;
        frames.push(measureFrame(pending.subarray(0, length)));
        filled = 0;
        count++;
      }
      return frames;
    },
    wipe: () => void pending.fill(0),
  };
}
