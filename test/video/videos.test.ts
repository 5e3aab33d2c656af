import fs from "node:fs";
import path from "node:path";
import { expect, it, vi } from "vitest";

import type { VideoTools } from "@shared/video/video";

import { ownedFiles, readyStudio, speak } from "../support/studio";

/** A studio with one entry, and a writer that keeps a byte for each frame in a real draft. */
async function setUp() {
  const script = { beforeFrame: async (_frame: number): Promise<unknown> => null, painters: 0 };
  const videoTools: VideoTools = {
    measureLevels: async () => [],
    async openPainter({ captions }) {
      script.painters++;
      const pixels = Uint8Array.of(captions.length);
      return { pixelsAt: () => pixels, poster: () => "", close: () => void script.painters-- };
    },
    async openWriter() {
      const draft = device.locate("video/draft");
      fs.mkdirSync(path.dirname(draft), { recursive: true });
      let frame = 0;
      return {
        async addFrame(pixels) {
          await script.beforeFrame(frame++);
          fs.appendFileSync(draft, pixels);
        },
        finish: async () => {},
        moveTo: async (to) => fs.renameSync(draft, device.locate(to)),
        close: async () => fs.rmSync(draft, { force: true }),
      };
    },
  };
  const { device, studio } = await readyStudio({ videoTools });
  const { id } = await speak(studio);
  const controller = new AbortController();
  const make = (captioned = true) =>
    studio.videos.make(
      id,
      { picture: null, captioned },
      { signal: controller.signal, onProgress() {} },
    );
  const video = () => [...fs.readFileSync(device.locate(`video/${id}.mp4`))];
  async function expectNoTrace() {
    expect(device.files()).toEqual(await ownedFiles(studio));
    expect(script.painters).toBe(0);
    await vi.waitFor(() => expect([...device.awake]).toEqual([]));
  }
  return { device, studio, id, script, controller, make, video, expectNoTrace };
}

/** "Hello world" lasts 660 ms. */
const FRAMES = 16;

it("makes a video with the screen awake, counts it, shares it, and deletes it with its entry", async () => {
  const { device, studio, id, script, make, video, expectNoTrace } = await setUp();
  const before = (await studio.storageUsed()).history;
  script.beforeFrame = async (frame) => frame > 0 && expect([...device.awake]).toEqual(["video"]);

  expect(await make()).toBe("made");
  expect(video()).toEqual(Array(FRAMES).fill(1));
  expect((await studio.storageUsed()).history).toBe(before + FRAMES);
  await studio.history.shareVideo(id);
  expect(device.shared).toMatchObject([{ path: `video/${id}.mp4`, mimeType: "video/mp4" }]);

  await studio.history.remove(id);
  await expectNoTrace();
});

it.each([
  ["The codec broke", "The codec broke"],
  ["ENOSPC", "Not enough storage"],
])("keeps the M4A and leaves nothing after %s", async (fault, message) => {
  const { script, make, expectNoTrace } = await setUp();
  script.beforeFrame = async (frame) => frame === 5 && Promise.reject(new Error(fault));
  await expect(make()).rejects.toThrow(message);
  await expectNoTrace();
});

it("draws no more after Cancel, and keeps the earlier video", async () => {
  const { script, controller, make, video } = await setUp();
  await make();
  script.beforeFrame = vi.fn(async (frame) => frame === 5 && controller.abort());
  expect(await make(false)).toBe("cancelled");
  expect(script.beforeFrame).toHaveBeenCalledTimes(6);
  expect(video()).toEqual(Array(FRAMES).fill(1));
});

it("stores no video for an entry that was deleted meanwhile", async () => {
  const { studio, id, script, make, expectNoTrace } = await setUp();
  script.beforeFrame = async (frame) => frame === 5 && studio.history.remove(id);
  await expect(make()).rejects.toThrow("This entry has been deleted.");
  await expectNoTrace();
});

it("starts over when the app is back, if the background took the encoder", async () => {
  const { device, script, make, video } = await setUp();
  script.beforeFrame = async (frame) => {
    if (frame < 5) return;
    device.setForeground(false);
    script.beforeFrame = () => Promise.reject(new Error("Tried in the background"));
    setTimeout(() => {
      script.beforeFrame = async () => null;
      device.setForeground(true);
    }, 30);
    throw new Error("Interrupted");
  };
  expect(await make()).toBe("made");
  expect(video()).toHaveLength(FRAMES);
});
