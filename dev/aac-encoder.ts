import { registerAacEncoder } from "@mediabunny/aac-encoder";
import { AudioSample, AudioSampleSource, Mp4OutputFormat, NullTarget, Output } from "mediabunny";

import type { AacEncoder } from "@shared/media/m4a";

/** FFmpeg's encoder begins with one frame of its own. */
const DELAY_SAMPLES = 1024;

registerAacEncoder();

/** FFmpeg's AAC encoder as WebAssembly, for the browser and for Node. */
export const wasmAacEncoder: AacEncoder = {
  async encode(samples, sampleRate, bitrate) {
    const frames: Uint8Array[] = [];
    const source = new AudioSampleSource({
      codec: "aac",
      bitrate,
      onEncodedPacket: (packet) => frames.push(packet.data),
    });
    // mediabunny encodes only into an output. The frames are all that is wanted from this one.
    const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() });
    output.addAudioTrack(source);
    await output.start();
    const audio = new AudioSample({
      data: samples,
      format: "f32",
      numberOfChannels: 1,
      sampleRate,
      timestamp: 0,
    });
    try {
      await source.add(audio);
      await output.finalize();
    } catch (error) {
      await output.cancel();
      throw error;
    } finally {
      audio.close();
    }
    return { frames, delaySamples: DELAY_SAMPLES };
  },
};
