import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

import { yieldThread } from "../waiting";
import type { AudioEncoder } from "./audio-encoder";

export interface AacFrames {
  /** Raw AAC-LC frames of 1,024 samples each, with no ADTS header. */
  frames: Uint8Array[];
  /** How many samples of its own the encoder puts before the first of ours. */
  delaySamples: number;
}

export interface AacEncoder {
  /** Runs mono samples through a fresh software encoder and drains it. `bitrate` is in bit/s. */
  encode(samples: Float32Array, sampleRate: number, bitrate: number): Promise<AacFrames>;
}

/** In bit/s: 480 KB a minute. */
const BITRATE = 64_000;
const FRAME_SAMPLES = 1024;
/** Silence after the speech, longer than any encoder's delay, so that none can keep the end back. */
const TAIL_SAMPLES = 3 * FRAME_SAMPLES;
/** Muxing never waits for anything, so it has to leave the thread to touches now and then. */
const FRAMES_PER_TURN = 128;
/** A rate's place in this list is its code in an AudioSpecificConfig (ISO/IEC 14496-3). */
const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000];

/** Makes M4A files from any platform's AAC frames. They hold no date, so their bytes repeat. */
export function createM4aEncoder(aac: AacEncoder): AudioEncoder {
  return {
    async encodeM4a(samples, sampleRate) {
      const decoderConfig = describeStream(sampleRate);
      const padded = new Float32Array(samples.length + TAIL_SAMPLES);
      padded.set(samples);
      return mux(await aac.encode(padded, sampleRate, BITRATE), samples.length, decoderConfig);
    },
  };
}

function describeStream(sampleRate: number): AudioDecoderConfig {
  const rateCode = SAMPLE_RATES.indexOf(sampleRate);
  if (rateCode < 0) throw new Error(`AAC has no sample rate of ${sampleRate} Hz`);
  // Five bits of object type (2, low complexity), four of rate, four of channels, three of zeros.
  const bits = (2 << 11) | (rateCode << 7) | (1 << 3);
  const description = Uint8Array.of(bits >> 8, bits & 0xff);
  return { codec: "mp4a.40.2", sampleRate, numberOfChannels: 1, description };
}

/**
 * The encoder's delay goes before time zero, which the file states as an edit list, and the last
 * frame is cut short. So a player starts at the first sample and stops at the last.
 */
async function mux(
  { frames, delaySamples }: AacFrames,
  sampleCount: number,
  decoderConfig: AudioDecoderConfig,
): Promise<Uint8Array> {
  const frameCount = Math.ceil((delaySamples + sampleCount) / FRAME_SAMPLES);
  if (frames.length < frameCount) throw new Error("The audio encoder stopped before the end");

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: "in-memory" }), target });
  const track = new EncodedAudioPacketSource("aac");
  output.addAudioTrack(track);
  output.setMetadataTags({ creationTime: null });
  await output.start();

  const { sampleRate } = decoderConfig;
  for (let index = 0; index < frameCount; index++) {
    const start = index * FRAME_SAMPLES - delaySamples;
    const length = Math.min(FRAME_SAMPLES, sampleCount - start);
    const packet = new EncodedPacket(frames[index], "key", start / sampleRate, length / sampleRate);
    await track.add(packet, index === 0 ? { decoderConfig } : undefined);
    if ((index + 1) % FRAMES_PER_TURN === 0) await yieldThread();
  }
  await output.finalize();
  return new Uint8Array(target.buffer!);
}
