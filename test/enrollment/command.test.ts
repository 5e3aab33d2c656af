import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { judgeTake, REFUSALS } from "@shared/enrollment/verdict";

import { readWavTake } from "../../dev/commands/read-wav";
import { babble, framesOf, writeWav } from "../metering/signals";
import { tempFolder } from "../support/device";

function wavOf(samples: Float32Array) {
  const file = path.join(tempFolder(), "my take.wav");
  writeWav(file, samples);
  return file;
}

const enroll = (...args: string[]) =>
  spawnSync(process.execPath, ["--import", "tsx", "dev/commands/enroll.ts", ...args], {
    encoding: "utf8",
  });

test.each([
  ["8-bit", "-c:a pcm_u8 -ar 8000"],
  ["16-bit", "-c:a pcm_s16le -ar 22050"],
  ["24-bit stereo", "-c:a pcm_s24le -ar 44100 -af pan=stereo|c0=c0|c1=c0"],
  ["32-bit", "-c:a pcm_s32le -ar 96000"],
  ["float, in an extensible header", "-c:a pcm_f32le -ar 48000"],
  ["64-bit float", "-c:a pcm_f64le"],
  ["µ-law", "-c:a pcm_mulaw -ar 8000"],
  ["the right channel alone", "-af pan=stereo|c1=c0"],
  ["channels in opposite phase", "-af pan=stereo|c0=c0|c1=-1*c0"],
  ["a header with no length, as from a pipe", "-seekable 0"],
])("a file of %s reads at its true level", async (_, options) => {
  const sound = babble(6, -22);
  const source = wavOf(sound);
  const file = `${source}.wav`;
  execFileSync("ffmpeg", ["-v", "error", "-i", source, ...options.split(" "), file]);
  const { refusal, durationMs, speechDb } = judgeTake((await readWavTake(file)).frames);
  expect([refusal, durationMs]).toEqual([null, 6000]);
  expect(speechDb).toBeCloseTo(judgeTake(framesOf(sound)).speechDb!, 0);
});

test.each(["", "Not audio at all", "RIFF\x24\0\0\0WAVEfmt "])("%j is no WAV file", async (text) => {
  const file = path.join(tempFolder(), "take.wav");
  writeFileSync(file, text);
  await expect(readWavTake(file)).rejects.toThrow("This isn't a WAV file");
});

test("a dry run gives the verdict on the first 30 s", () => {
  const { status, stdout } = enroll(wavOf(babble(35, -22)), "--dry-run");
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({ verdict: "accepted", durationMs: 30_000 });
});

test("a refused take fails with the app's message, and writes no card", () => {
  const take = wavOf(babble(3, -22));
  const out = `${take}.voicecard`;
  const { status, stderr } = enroll(take, "--name", "Test", "--out", out);
  expect([status, stderr.trim(), existsSync(out)]).toEqual([1, REFUSALS.short, false]);
});
