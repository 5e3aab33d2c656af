import * as fc from "fast-check";
import { expect, test } from "vitest";

import { TIMBRE_SIZE } from "@modules/speech-engine/network/timbre";
import { createRandom } from "@modules/speech-engine/random";
import { PACKED_VOICES } from "@modules/speech-engine/voices/voice-pack";
import { decodeFingerprint, encodeFingerprint } from "@shared/voices/fingerprint";

const random = createRandom(1);
const voice = {
  pitch: Float32Array.of(181.5),
  pitchRange: Float32Array.of(0.8),
  speed: Float32Array.of(1.1),
  prosody: new Float32Array(PACKED_VOICES.length).fill(1 / 3, 2, 5),
  timbre: random.gaussians(TIMBRE_SIZE).map((x) => x * 0.2),
  norm: random.gaussians(32),
  tone: random.gaussians(2048).map((x) => x * 5),
};

test("a voice goes into 4,096 bytes and comes back, rounded", () => {
  const bytes = encodeFingerprint(voice);
  const read = decodeFingerprint(bytes);
  expect(bytes.length).toBe(4096);
  for (const [name, values] of Object.entries(voice)) {
    expect(read[name].length).toBe(values.length);
    const worst = Math.max(...values.map((x, i) => Math.abs(x - read[name][i])));
    expect(worst).toBeLessThanOrEqual(name === "tone" ? 1 / 8 : 1 / 128);
  }
  expect(encodeFingerprint(read)).toEqual(bytes);
});

test("any flipped bit is noticed", () => {
  const property = fc.property(fc.nat(4095), fc.nat(7), (at, bit) => {
    const bytes = encodeFingerprint(voice);
    bytes[at] ^= 1 << bit;
    expect(decodeFingerprint(bytes)).toBeNull();
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ["no pitch", { pitch: Float32Array.of(NaN) }],
  ["no prosody", { prosody: new Float32Array(54) }],
  ["a timbre far from any voice", { timbre: voice.timbre.map((x) => x * 20) }],
  ["every gain at its limit", { tone: new Float32Array(2048).fill(24) }],
])("a fingerprint with %s is refused, though its checksum is right", (_, change) => {
  expect(decodeFingerprint(encodeFingerprint({ ...voice, ...change }))).toBeNull();
});
