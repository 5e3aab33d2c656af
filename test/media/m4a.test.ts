import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";

import { createM4aEncoder } from "@shared/media/m4a";
import { SAMPLE_RATE } from "@shared/speech/synth";

import { wasmAacEncoder } from "../../dev/aac-encoder";

const encoder = createM4aEncoder(wasmAacEncoder);
const folder = mkdtempSync(join(tmpdir(), "hushwren-m4a-"));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => vi.useRealTimers());

/** A rising tone, loud from its first sample to its last: no shifted copy resembles it. */
const sweep = (length: number) =>
  Float32Array.from({ length }, (_, at) => 0.5 * Math.sin(0.05 * at + 4e-6 * at * at));

/** Reads a file back with FFmpeg, which shares no code with the muxer. */
function readBack(bytes: Uint8Array) {
  const path = join(folder, "speech.m4a");
  writeFileSync(path, bytes);
  const run = (program: string, args: string) =>
    execFileSync(program, ["-v", "error", "-i", path, ...args.split(" ")]);
  const { streams } = JSON.parse(run("ffprobe", "-show_streams -of json").toString());
  return { streams, samples: new Float32Array(new Uint8Array(run("ffmpeg", "-f f32le -")).buffer) };
}

function snrDb(original: Float32Array, decoded: Float32Array, from: number, to: number) {
  let signal = 0;
  let noise = 0;
  for (let at = from; at < to; at++) {
    signal += original[at] ** 2;
    noise += (original[at] - decoded[at]) ** 2;
  }
  return 10 * Math.log10(signal / noise);
}

describe("M4A", () => {
  it.each([600, 4096, 4097, 30_001])("keeps all of %i samples, each in its place", async (n) => {
    const original = sweep(n);
    const { streams, samples } = readBack(await encoder.encodeM4a(original, SAMPLE_RATE));

    expect(streams).toMatchObject([
      { codec_name: "aac", profile: "LC", channels: 1, sample_rate: "24000", duration_ts: n },
    ]);
    expect(snrDb(original, samples, 0, 240)).toBeGreaterThan(15);
    expect(snrDb(original, samples, n - 240, n)).toBeGreaterThan(15);
    expect(snrDb(original, samples, 0, n)).toBeGreaterThan(20);
  });

  it("gives the same bytes on another day, after another file", async () => {
    const first = await encoder.encodeM4a(sweep(20_000), SAMPLE_RATE);
    await encoder.encodeM4a(sweep(5000), SAMPLE_RATE);
    vi.setSystemTime(new Date("2040-05-06"));
    expect(await encoder.encodeM4a(sweep(20_000), SAMPLE_RATE)).toEqual(first);
  });

  it("trims a delay that is no whole number of frames, as the phones' are", async () => {
    const delaySamples = 2112;
    const slowToStart = createM4aEncoder({
      async encode(samples, ...format) {
        const late = new Float32Array(samples.length + delaySamples - 1024);
        late.set(samples, delaySamples - 1024);
        return { ...(await wasmAacEncoder.encode(late, ...format)), delaySamples };
      },
    });
    const original = sweep(10_000);
    const { streams, samples } = readBack(await slowToStart.encodeM4a(original, SAMPLE_RATE));

    expect(streams[0].duration_ts).toBe(10_000);
    expect(snrDb(original, samples, 0, 10_000)).toBeGreaterThan(20);
  });

  it("fails rather than write a file that lacks its end", async () => {
    const cutShort = createM4aEncoder({
      async encode(...input) {
        const { frames, delaySamples } = await wasmAacEncoder.encode(...input);
        return { frames: frames.slice(0, 5), delaySamples };
      },
    });
    await expect(cutShort.encodeM4a(sweep(10_000), SAMPLE_RATE)).rejects.toThrow(/before the end/);
  });
});
