import { buf as crc32 } from "crc-32";

/** A cloned voice as 4,096 bytes. docs/cloning.md gives the layout, which is released for good. */
export const FINGERPRINT_BYTES = 4096;

/** A clone takes on timbre, pitch and pace, but no accent. */
export const CLONE_ACCENT = "us";

export const SOUND_CLASSES = 32;
export const SOUND_FEATURES = 16;
export const TONE_BANDS = 64;

/** "HWVF", then the format (1) and the weights that it was fitted on (1: Kokoro-82M v1.0). */
const HEADER = [0x48, 0x57, 0x56, 0x46, 1, 1];

interface Field {
  count: number;
  /** Each value is a signed integer of this size, little-endian, that counts `unit`s. */
  bytes: 1 | 2;
  unit: number;
  low: number;
  high: number;
  /** The most that the values' RMS may be. No fit comes near it, and beyond it lies noise. */
  rms?: number;
}

/** In stored order. Nothing here runs along the time of the recording. */
const FIELDS = {
  /** The median pitch in hertz. */
  pitch: { count: 1, bytes: 2, unit: 1 / 32, low: 50, high: 500 },
  /** How much wider the melody is, and how much faster the speech, than those of `prosody`. */
  pitchRange: { count: 1, bytes: 2, unit: 1 / 1024, low: 0.5, high: 1.5 },
  speed: { count: 1, bytes: 2, unit: 1 / 1024, low: 0.75, high: 1.25 },
  /** The share of each of the model's 54 voices in the prosody. */
  prosody: { count: 54, bytes: 1, unit: 1 / 120, low: 0, high: 1 },
  /** The decoder's style vectors and offsets. */
  timbre: { count: 1792, bytes: 1, unit: 1 / 64, low: -127 / 64, high: 127 / 64, rms: 0.8 },
  /** The mean and spread of the fitted voice's sound features, by which its sounds are classed. */
  norm: { count: 2 * SOUND_FEATURES, bytes: 2, unit: 1 / 1024, low: -16, high: 16 },
  /** For each sound class, the gain of each band in decibels. */
  tone: { count: SOUND_CLASSES * TONE_BANDS, bytes: 1, unit: 1 / 4, low: -30, high: 24, rms: 18 },
} satisfies Record<string, Field>;

export type Fingerprint = Record<keyof typeof FIELDS, Float32Array>;

const ENTRIES = Object.entries(FIELDS) as [keyof Fingerprint, Field][];
const CHECKSUM_AT = FINGERPRINT_BYTES - 4;

/** A field's values as they are stored: rounded, and held to its range. */
export function asStored(name: keyof Fingerprint, values: Float32Array): Float32Array {
  const { unit, low, high } = FIELDS[name];
  return values.map((value) => unit * Math.round(Math.min(high, Math.max(low, value)) / unit));
}

export function encodeFingerprint(fingerprint: Fingerprint): Uint8Array {
  const bytes = new Uint8Array(FINGERPRINT_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(HEADER);
  let at = HEADER.length;
  for (const [name, { count, bytes: size, unit }] of ENTRIES) {
    const values = asStored(name, fingerprint[name]);
    for (let i = 0; i < count; i++, at += size) {
      const stored = Math.round(values[i] / unit);
      if (size === 1) view.setInt8(at, stored);
      else view.setInt16(at, stored, true);
    }
  }
  view.setInt32(CHECKSUM_AT, crc32(bytes.subarray(0, CHECKSUM_AT)), true);
  return bytes;
}

/** Null for anything that the engine cannot use: another size, format or model, damage, absurdity. */
export function decodeFingerprint(bytes: Uint8Array): Fingerprint | null {
  if (bytes.length !== FINGERPRINT_BYTES || HEADER.some((byte, i) => bytes[i] !== byte))
    return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getInt32(CHECKSUM_AT, true) !== crc32(bytes.subarray(0, CHECKSUM_AT))) return null;

  const fingerprint = {} as Fingerprint;
  let at = HEADER.length;
  for (const [name, { count, bytes: size, unit, low, high, rms = Infinity }] of ENTRIES) {
    const values = new Float32Array(count).map(
      (_, i) => unit * (size === 1 ? view.getInt8(at + i) : view.getInt16(at + 2 * i, true)),
    );
    if (values.some((x) => x < low || x > high)) return null;
    if (values.reduce((sum, x) => sum + x * x, 0) > count * rms ** 2) return null;
    fingerprint[name] = values;
    at += count * size;
  }
  return fingerprint.prosody.some((share) => share > 0) ? fingerprint : null;
}
