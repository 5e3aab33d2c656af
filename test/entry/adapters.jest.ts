import fs from "node:fs";
import path from "node:path";

import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";

import { phoneFiles } from "@/lib/phone/file-store";
import { phoneMicrophone } from "@/lib/phone/microphone";
import { phonePickers } from "@/lib/phone/pickers";
import { clearScratch } from "@/lib/phone/scratch";
import { systemShareSheet } from "@/lib/phone/share-sheet";

import { FILE_STORE_CONTRACT } from "../contract/file-store";
import { audio, speakIntoMicrophone } from "./native/audio";
import { CACHE, filesUnder, host } from "./native/host";
import { picker, shared } from "./native/system";

describe("the FileStore contract", () => {
  test.each(FILE_STORE_CONTRACT)("$name", async (clause) => {
    const folder = `contract-${FILE_STORE_CONTRACT.indexOf(clause)}`;
    expect(await clause.run(phoneFiles, folder)).toEqual(clause.expected);
    expect(filesUnder(CACHE)).toEqual([]);
  });
});

describe("a shared file", () => {
  const file = { path: "audio/1.m4a", fileName: "Zoë - [laughs] 2^8.m4a", mimeType: "audio/mp4" };

  beforeEach(async () => {
    jest.useFakeTimers();
    await phoneFiles.write(file.path, Uint8Array.of(1, 2));
    await systemShareSheet.share(file);
  });
  afterEach(() => void jest.useRealTimers());

  test("has its given name, and its copy outlasts the sheet by ten minutes", async () => {
    expect(shared.at(-1)).toEqual({ name: file.fileName, bytes: Uint8Array.of(1, 2) });
    await jest.advanceTimersByTimeAsync(9 * 60_000);
    expect(filesUnder(CACHE)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(filesUnder(CACHE)).toEqual([]);
  });

  test("leaves no copy past the next start", () => {
    clearScratch();
    expect(filesUnder(CACHE)).toEqual([]);
  });
});

test("a picked file is read, and is deleted only where it is the app's own copy", async () => {
  picker.file = path.join(host.folder, "My voice.voicecard");
  fs.writeFileSync(picker.file, "{}");
  const picked = await phonePickers.pickFile(async ({ size, read }) => [size, await read()]);
  expect(picked).toEqual([2, Uint8Array.of(123, 125)]);
  expect(fs.existsSync(picker.file)).toBe(Platform.OS === "android");
});

describe("the microphone", () => {
  const samples = Float32Array.of(0.5, -0.25);

  test("passes on each buffer at its own rate until it is closed", async () => {
    const buffers: unknown[] = [];
    expect(await phoneMicrophone.requestPermission()).toBe(true);
    const { close } = await phoneMicrophone.open({
      onBuffer: (it) => buffers.push(it),
      onLost() {},
    });
    speakIntoMicrophone(samples, 44_100);
    await close();
    speakIntoMicrophone(samples, 44_100);
    expect(buffers).toEqual([{ samples, sampleRate: 44_100 }]);
    expect(audio).toMatchObject({ inRecordMode: false, streams: new Set() });
  });

  test("that is refused says so, and leaves the phone able to play", async () => {
    audio.permitted = false;
    expect(await phoneMicrophone.permission()).toBe("denied");
    expect(await phoneMicrophone.requestPermission()).toBe(false);
    await expect(phoneMicrophone.open({ onBuffer() {}, onLost() {} })).rejects.toThrow();
    expect(audio.inRecordMode).toBe(false);
  });
});
