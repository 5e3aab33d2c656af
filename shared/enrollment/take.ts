import { createFramer, type Frame } from "../metering/frames";
import type { Recording } from "../speech/synth";
import { LONGEST_TAKE_MS } from "./verdict";

/** A recording in the making. It is only ever in memory. */
export interface Take {
  sampleRate: number;
  /** Every frame so far. They are levels, not sound, and outlast a wipe. */
  frames: Frame[];
  isFull(): boolean;
  /** Copies in what fits within 30 s, and returns the frames that this completes. */
  add(samples: Float32Array): Frame[];
  /** Hands over the only copy of the audio, for the caller to wipe. */
  handOver(): Recording;
  wipe(): void;
}

export function createTake(sampleRate: number): Take {
  // One block for the whole take: a growing one would leave copies behind that nothing can wipe.
  const audio = new Float32Array(Math.round((sampleRate * LONGEST_TAKE_MS) / 1000));
  const framer = createFramer(sampleRate);
  const frames: Frame[] = [];
  let length = 0;

  function wipe(): void {
    audio.fill(0);
    framer.wipe();
  }

  return {
    sampleRate,
    frames,
    wipe,
    isFull: () => length === audio.length,
    add(samples) {
      const part = samples.subarray(0, audio.length - length);
      audio.set(part, length);
      length += part.length;
      const added = framer.push(part);
      frames.push(...added);
      return added;
    },
    handOver() {
      const samples = audio.slice(0, length);
      wipe();
      return { samples, sampleRate };
    },
  };
}

export function wipeRecording({ samples }: Recording): void {
  // Samples that went to another thread are wiped there. Here they are empty, and `fill` throws.
  if (samples.length > 0) samples.fill(0);
}
