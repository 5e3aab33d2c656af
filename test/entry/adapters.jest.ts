import fs from "node:fs";
import path from "node:path";

import { afterEach, beforeAll, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { AppState, Platform } from "react-native";

import { createCommonAdapters } from "@/lib/adapters/common";
import { phoneFiles } from "@/lib/phone/file-store";
import { checkMemory, onMemoryWarning } from "@/lib/phone/memory-warning";
import { phoneMicrophone } from "@/lib/phone/microphone";
import { phonePickers } from "@/lib/phone/pickers";
import { clearScratch } from "@/lib/phone/scratch";
import { systemShareSheet } from "@/lib/phone/share-sheet";
import { phoneVideoTools } from "@/lib/phone/video-tools";
import { nativeAacEncoder } from "@modules/native-media";
import { measureJpeg } from "@shared/media/jpeg-size";
import { createM4aEncoder } from "@shared/media/m4a";

import { FILE_STORE_CONTRACT } from "../contract/file-store";
import { createPhotos, MEDIA_CONTRACT, writeSpeech } from "../contract/media";
import { audio, memory, speakIntoMicrophone } from "./native/audio";
import { CACHE, DOCUMENTS, filesUnder, host } from "./native/host";
import { bitmaps, library } from "./native/pictures";
import { loadCanvasKit } from "./native/skia";
import { picker, shared } from "./native/system";
import { openWriters } from "./native/video";

describe("the FileStore contract", () => {
  test.each(FILE_STORE_CONTRACT)("$name", async (clause) => {
    const folder = `contract-${FILE_STORE_CONTRACT.indexOf(clause)}`;
    expect(await clause.run(phoneFiles, folder)).toEqual(clause.expected);
    expect(filesUnder(CACHE)).toEqual([]);
  });
});

describe("the video and picture adapters", () => {
  const photos = createPhotos();
  const given = {
    files: phoneFiles,
    videoTools: phoneVideoTools,
    pickers: phonePickers,
    ...photos,
  };

  beforeAll(async () => {
    await loadCanvasKit();
    await writeSpeech({ files: phoneFiles, audioEncoder: createM4aEncoder(nativeAacEncoder) });
  });
  afterEach(() => void expect([...filesUnder(CACHE), ...bitmaps, ...openWriters]).toEqual([]));

  test.each(MEDIA_CONTRACT)("$name", async ({ run, observe, expected }) => {
    expect(observe(await run(given), path.join(host.folder, "scratch"))).toEqual(expected);
  });

  test("the library's copy of a photo goes, whether it can be used or not", async () => {
    expect(await phonePickers.pickPicture(32)).toBeNull();
    library.photo = photos.small;
    expect(measureJpeg((await phonePickers.pickPicture(32))!)).toEqual({ width: 32, height: 32 });
    library.photo = Uint8Array.of(1, 2, 3);
    await expect(phonePickers.pickPicture(32)).rejects.toThrow("could not be opened");
  });
});

test("a database can be removed, and so can one that is not there", async () => {
  const { databases } = createCommonAdapters();
  const connection = await databases.open("old.db");
  await connection.execAsync("CREATE TABLE old (id)");
  await connection.closeAsync();
  await databases.remove("old.db");
  await databases.remove("never.db");
  expect(filesUnder(path.join(DOCUMENTS, "SQLite"))).toEqual([]);
});

test("a shortage of memory is heard: iOS tells of it, and Android is asked", () => {
  const listen = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  const unsubscribe = onMemoryWarning(listener);
  checkMemory();
  expect(listener).not.toHaveBeenCalled();

  if (Platform.OS === "ios") {
    listen.mock.calls.find(([event]) => event === "memoryWarning")![1]("active");
  } else {
    memory.low = true;
    checkMemory();
  }
  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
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
