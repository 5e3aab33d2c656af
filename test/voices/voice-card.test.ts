import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { UserError } from "@shared/errors";
import { measureJpeg } from "@shared/media/jpeg-size";
import { decodeFingerprint, encodeFingerprint } from "@shared/voices/fingerprint";
import { INVALID_CARD, readCard, readCardFile, writeCard } from "@shared/voices/voice-card";

import { photo, withExif } from "./photos";
import { sampleCard } from "./sample-card";

const card = sampleCard("Голос 1/2", { picture: photo(256, 128) });
const file = writeCard(card);
const text = new TextDecoder().decode(file);
const json = JSON.parse(text);

const encode = (content: string) => new TextEncoder().encode(content);
const edited = (fields: object) => encode(JSON.stringify({ ...json, ...fields }));
const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64");
const withFingerprint = (bytes: Uint8Array) => edited({ fingerprint: base64(bytes) });

function claimingSize(side: number) {
  const jpeg = Buffer.from(card.picture!);
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  return jpeg;
}

test("a card holds the documented fields and no other", () => {
  expect(json).toEqual({
    format: "voicecard",
    version: 1,
    name: "Голос 1/2",
    createdAt: "2027-01-01T12:00:00.000Z",
    fingerprint: base64(card.fingerprint),
    picture: base64(card.picture!),
  });
});

test.each([
  ["as written", file],
  ["with a byte order mark", encode(`\uFEFF${text}`)],
  ["with CRLF", encode(text.replaceAll("\n", "\r\n"))],
  ["indented with tabs", encode(JSON.stringify(json, null, "\t"))],
  ["in another order", encode(JSON.stringify(Object.fromEntries(Object.entries(json).reverse())))],
  ["with unknown keys", edited({ note: { from: "a later release" } })],
  ["with escapes", encode(text.replaceAll("/", "\\/").replace("Г", "\\u0413"))],
])("a card %s is read whole", (_, bytes) => {
  expect(readCard(bytes)).toEqual(card);
});

test.each([undefined, null])("the picture may be %s", (picture) => {
  expect(readCard(edited({ picture }))).toEqual({ ...card, picture: undefined });
});

test("a date that a tool has spelled another way costs no voice", () => {
  const createdAt = "2027-01-01 12:00:00+0000";
  expect(readCard(edited({ createdAt }))).toEqual({ ...card, createdAt });
});

describe("is no valid card", () => {
  const absurd = { ...decodeFingerprint(card.fingerprint)!, tone: new Float32Array(2048).fill(24) };
  test.each([
    ["an empty file", encode("")],
    ["a text file", encode("Dear Ada,\nhere is my voice.")],
    ["a file cut short", file.subarray(0, 3000)],
    ["null", encode("null")],
    ["a list", encode(`[${text}]`)],
    ["endless nesting", encode("[".repeat(500_000))],
    ["Latin-1", Buffer.from(JSON.stringify({ ...json, name: "Zoë" }), "latin1")],
    ["another format", edited({ format: "vcard" })],
    ["another version", edited({ version: 2 })],
    ["no name", edited({ name: " " })],
    ["a name of 41 characters", edited({ name: "a".repeat(41) })],
    ["no date", edited({ createdAt: undefined })],
    ["a fingerprint that is not base64", edited({ fingerprint: "not base64!" })],
    ["a short fingerprint", withFingerprint(card.fingerprint.subarray(1))],
    ["a long fingerprint", withFingerprint(Uint8Array.of(...card.fingerprint, 0))],
    ["a wrong checksum", withFingerprint(card.fingerprint.map((x, at) => (at === 99 ? x ^ 1 : x)))],
    ["NaNs", withFingerprint(new Uint8Array(new Float32Array(1024).fill(NaN).buffer))],
    ["absurd values", withFingerprint(encodeFingerprint(absurd))],
    ["a picture that is no JPEG", edited({ picture: base64(encode("<svg></svg>")) })],
    ["a picture over 256 pixels", edited({ picture: base64(photo(258, 64)) })],
    ["a picture that claims 60,000 pixels", edited({ picture: base64(claimingSize(60_000)) })],
  ])("%s", (_, bytes) => {
    expect(() => readCard(bytes)).toThrow(INVALID_CARD);
  });
});

test("a file over 1 MB is refused unread", async () => {
  const read = vi.fn(async () => file);
  await expect(readCardFile({ size: 1_000_001, read })).rejects.toThrow(INVALID_CARD);
  expect(read).not.toHaveBeenCalled();
  expect(await readCardFile({ size: 1_000_000, read })).toEqual(card);
});

test("a JPEG is measured past its metadata, and never beyond its end", () => {
  const jpeg = withExif(card.picture!);
  const sizes = Array.from(jpeg, (_, length) => measureJpeg(jpeg.slice(0, length)));
  expect(new Set(sizes.map((size) => JSON.stringify(size)))).toEqual(
    new Set(["null", '{"width":256,"height":128}']),
  );
});

test("the reader never crashes: any file gives a usable card or the message", () => {
  const damaged = (bytes: Uint8Array, reach = bytes.length) =>
    fc.array(fc.tuple(fc.nat(reach - 1), fc.nat(255)), { maxLength: 4 }).map((changes) => {
      const copy = bytes.slice();
      for (const [at, byte] of changes) copy[at] = byte;
      return copy;
    });
  const anyFile = fc.oneof(
    fc.uint8Array(),
    fc.json().map(encode),
    damaged(file),
    damaged(file, 120),
    damaged(card.fingerprint).map(withFingerprint),
    damaged(card.picture!, 300).map((picture) => edited({ picture: base64(picture) })),
    fc.dictionary(fc.constantFrom(...Object.keys(json)), fc.jsonValue()).map(edited),
  );

  let accepted = 0;
  fc.assert(
    fc.property(anyFile, (bytes) => {
      let read;
      try {
        read = readCard(bytes);
      } catch (error) {
        expect(error).toBeInstanceOf(UserError);
        expect(error).toHaveProperty("message", INVALID_CARD);
        return;
      }
      accepted++;
      expect(base64(read.fingerprint)).toBe(json.fingerprint);
    }),
    { seed: 20270110, numRuns: 1000 },
  );
  expect(accepted).toBeGreaterThan(50);
});
