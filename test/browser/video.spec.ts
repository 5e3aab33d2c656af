import { writeFileSync } from "node:fs";

import { pixelsOf, soundOf, streamsOf } from "../video/mp4";
import { photo, withExif } from "../voices/photos";
import type { App } from "./support/app";
import { pickFile } from "./support/cards";
import { babble } from "../metering/signals";
import { expect, openLevelCheck, record, test } from "./support/microphone";
import { openResult, savedAudio, shareAudio, TWELVE_SECONDS } from "./support/studio";

async function makeVideo(app: App, name: string) {
  const download = app.page.waitForEvent("download", { timeout: 60_000 });
  await app.page.getByTestId("make-video").click();
  const file = test.info().outputPath(name);
  await (await download).saveAs(file);
  return file;
}

const videoFiles = async (app: App) =>
  Object.keys(await app.files()).filter((path) => path.startsWith("video/"));

const isWhite = ([red, green, blue]: number[]) => Math.min(red, green, blue) > 200;
const isGold = ([red, green, blue]: number[]) => red > 180 && green > 150 && blue < 130;

test("a video has the speech, its captions and its waveform, and recording works after it", async ({
  readyApp,
  page,
  microphone,
}) => {
  await openResult(readyApp, "A small bird, with a very big voice.\n\nListen.");
  const m4a = test.info().outputPath("speech.m4a");
  writeFileSync(m4a, (await shareAudio(readyApp)).bytes);
  await readyApp.button("Make video").click();
  const mp4 = await makeVideo(readyApp, "video.mp4");

  const streams = streamsOf(mp4);
  expect(streams).toMatchObject([
    { codec_name: "h264", width: 1080, height: 1080, r_frame_rate: "24/1" },
    { codec_name: "aac" },
  ]);
  const seconds = Number(streamsOf(m4a)[0].duration);
  for (const { duration } of streams)
    expect(Math.abs(Number(duration) - seconds)).toBeLessThan(0.1);
  expect(soundOf(mp4).equals(soundOf(m4a))).toBe(true);

  const ink = (at: number) => pixelsOf(mp4, at, "crop=1080:400:0:290").filter(isWhite).length;
  expect(ink(seconds - 0.1)).toBeGreaterThan(1000);
  expect(ink(1)).toBeGreaterThan(3 * ink(seconds - 0.1));
  const bars = (at: number) => pixelsOf(mp4, at, "crop=1080:220:0:770").filter(isGold).length;
  expect(bars(1)).toBeGreaterThan(3 * bars(0));

  // The video is kept: it is there on coming back, and it plays.
  await readyApp.button("Back").click();
  await readyApp.button("Make video").click();
  const preview = page.locator("video");
  await preview.evaluate((video: HTMLVideoElement) => video.play());
  await expect(preview).not.toHaveJSProperty("currentTime", 0);
  await readyApp.button("Back").click();
  await readyApp.button("Back").click();
  microphone.hear(babble(5, -22));
  await openLevelCheck(readyApp);
  await record(readyApp, 1);
});

test("a video's photo is upright and fills the square, and the caption can be off", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, "Hello world");
  await readyApp.button("Make video").click();
  await page.getByRole("switch", { name: "Caption" }).click();
  await pickFile(readyApp, "Picture, Default background", "a.jpg", withExif(photo(4000, 3000)));
  await expect(readyApp.button("Remove picture")).toBeVisible();
  const mp4 = await makeVideo(readyApp, "photo.mp4");

  const colourAt = (x: number, y: number) => {
    const [[red, , blue]] = pixelsOf(mp4, 0.3, `crop=2:2:${x}:${y}`);
    return red > 200 && blue < 50 ? "red" : blue > 200 && red < 50 ? "blue" : "other";
  };
  expect([colourAt(0, 0), colourAt(1078, 520), colourAt(0, 560), colourAt(1078, 560)]).toEqual([
    "red",
    "red",
    "blue",
    "blue",
  ]);
  expect(pixelsOf(mp4, 0.3, "crop=1080:300:0:570").filter(isWhite)).toEqual([]);
});

test("Cancel, a codec error and a full disk leave the M4A and no video", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, TWELVE_SECONDS);
  await readyApp.button("Make video").click();
  const make = page.getByTestId("make-video");
  const error = page.getByTestId("video-error");

  await make.click();
  await expect(page.getByTestId("video-state")).toHaveText(/ [1-9]\d?%/);
  await readyApp.button("Cancel").click();
  await expect(make).toBeVisible();
  await expect(error).toBeHidden();
  expect(await videoFiles(readyApp)).toEqual([]);

  await page.evaluate(() => {
    const { encode } = VideoEncoder.prototype;
    VideoEncoder.prototype.encode = function (frame, options) {
      if (frame.timestamp < 200_000) return encode.call(this, frame, options);
      VideoEncoder.prototype.encode = encode;
      throw new DOMException("The codec broke", "EncodingError");
    };
  });
  await readyApp.outlastDoubleTap();
  await make.click();
  await expect(error).toHaveText("The video could not be made (The codec broke)");
  expect(await videoFiles(readyApp)).toEqual([]);

  await page.evaluate(() => {
    FileSystemWritableFileStream.prototype.write = () =>
      Promise.reject(new DOMException("No room", "QuotaExceededError"));
  });
  await readyApp.outlastDoubleTap();
  await make.click();
  await expect(error).toHaveText("Not enough storage. Free some space and try again.");
  expect(await videoFiles(readyApp)).toEqual([]);
  expect(await savedAudio(readyApp)).toHaveLength(1);
});
