import { execFileSync } from "node:child_process";
import fs from "node:fs";

import { expo, toPath } from "./host";

interface VideoOptions {
  audioUri: string;
  videoUri: string;
  side: number;
  framesPerSecond: number;
}

/** The writers that hold an encoder. */
export const openWriters = new Set<VideoWriter>();

const ffmpeg = (...options: (string | number)[]) =>
  execFileSync("ffmpeg", ["-v", "error", ...options.map(String)]);

/** As the Swift does, it keeps a file of its own beside the draft. */
class VideoWriter extends expo.SharedObject {
  private frames: string;
  private staged: Uint8Array | null = null;

  constructor(private options: VideoOptions) {
    super();
    this.frames = `${toPath(options.videoUri)}.frames`;
  }

  async start() {
    openWriters.add(this);
    fs.accessSync(toPath(this.options.audioUri));
  }

  stageFrame(pixels: Uint8Array) {
    if (pixels.length !== 4 * this.options.side ** 2) throw new Error("Wrong frame size");
    this.staged = pixels.slice();
  }

  async encodeFrame() {
    if (!this.staged) throw new Error("No frame is staged");
    fs.appendFileSync(this.frames, this.staged);
    this.staged = null;
  }

  async finish() {
    const { audioUri, videoUri, side, framesPerSecond } = this.options;
    ffmpeg(
      ...["-f", "rawvideo", "-pix_fmt", "bgra", "-s", `${side}x${side}`, "-r", framesPerSecond],
      ...["-i", this.frames, "-i", toPath(audioUri), "-c:a", "copy"],
      ...["-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p", toPath(videoUri)],
    );
  }

  async close() {
    openWriters.delete(this);
  }

  release() {}
}

/** modules/native-media's video half, on FFmpeg. */
export const NativeVideo = {
  VideoWriter,
  async measureLevels(audioUri: string, perSecond: number) {
    const pcm = ffmpeg("-i", toPath(audioUri), "-f", "f32le", "-");
    const samples = new Float32Array(new Uint8Array(pcm).buffer);
    const stretch = 24_000 / perSecond;
    return Array.from({ length: Math.floor(samples.length / stretch) }, (_, at) =>
      Math.sqrt(Math.hypot(...samples.subarray(at * stretch, (at + 1) * stretch)) ** 2 / stretch),
    );
  },
};
