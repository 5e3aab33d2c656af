import fs from "node:fs";
import { beforeEach, expect, test, vi } from "vitest";

import type { Platform } from "@shared/platform";
import { openStudio, type Studio } from "@shared/studio";
import type { VideoTools } from "@shared/video/video";

import { ownedFiles, readyStudio, speak } from "../support/studio";

/** A byte for each frame, written through the disk that fails. */
const toolsOn = ({ files }: Platform): VideoTools => ({
  measureLevels: async () => [],
  openPainter: async () => ({ pixelsAt: () => Uint8Array.of(1), poster: () => "", close() {} }),
  async openWriter() {
    const path = "video/draft";
    const draft = await files.openAppender(path);
    return {
      addFrame: (pixels) => draft.append(pixels),
      finish: async () => {},
      moveTo: async (to) => files.write(to, await files.read(path)),
      close: () => draft.close().then(() => files.remove(path)),
    };
  },
});

const makeVideo = ({ videos }: Studio, id: string) =>
  videos.make(
    id,
    { picture: null, captioned: false },
    { signal: new AbortController().signal, onProgress() {} },
  );

beforeEach(() => void vi.spyOn(console, "warn").mockImplementation(() => {}));

test.each(["kill", "full"] as const)(
  "the fault %j at every write of a video keeps the M4A and the earlier video",
  async (fault) => {
    for (let write = 0; ; write++) {
      const { device } = await readyStudio();
      const restart = () => device.boot((it) => openStudio({ ...it, videoTools: toolsOn(it) }));
      const studio = await restart();
      const { id } = await speak(studio, { text: "Hi" });
      const video = device.locate(`video/${id}.mp4`);
      await makeVideo(studio, id);
      const frames = fs.statSync(video).size;
      device.disk.failFrom(write, fault);
      const error = await makeVideo(studio, id).then(
        () => null,
        (reason: Error) => reason,
      );
      if (!device.disk.struck) return expect(write).toBeGreaterThan(frames);
      if (fault === "full") expect(error?.message).toContain("Not enough storage");

      await device.stop();
      device.disk.mend();
      const restarted = await restart();
      const withVideo = [...(await ownedFiles(restarted)), `video/${id}.mp4`];
      expect(device.files()).toEqual(withVideo);
      expect(fs.statSync(video).size).toBe(frames);
      expect(await makeVideo(restarted, id)).toBe("made");
      expect(device.files()).toEqual(withVideo);
    }
  },
);
