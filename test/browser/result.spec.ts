import type { Page } from "@playwright/test";

import { DOCUMENTS } from "../../dev/browser/opfs";
import { expect, test } from "./support/fixtures";
import {
  expectSilence,
  expectSoundPast,
  noteSounds,
  openResult,
  savedAudio,
  shareAudio,
  sounding,
  TWELVE_SECONDS,
} from "./support/studio";

/** The slider's ends lie half a thumb inside its box. */
async function scrubTo(page: Page, share: number) {
  const slider = page.getByRole("slider", { name: "Position" });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: 10 + (width - 20) * share, y: height / 2 } });
}

test.beforeEach(noteSounds);

test("a result shows its facts, plays, pauses, and stops when it is left", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, TWELVE_SECONDS);
  await expect(page.getByTestId("result-duration")).toHaveText("12.0 s");
  await expect(page.getByTestId("result-rtf")).toHaveText(/^RTF \d\.\d\d×$/);
  await expect(page.getByTestId("result-voice")).toHaveText("Linnet");
  await expect(page.getByTestId("result-seed")).toHaveText("42");
  await expect(page.getByRole("img", { name: "Waveform" })).toBeVisible();

  await expectSoundPast(page, 1.2);
  await readyApp.button("Pause").click();
  expect(await sounding(page)).toEqual([]);
  await expect(page.getByTestId("position")).not.toHaveText("0:00");

  await readyApp.button("Play").click();
  await expect.poll(() => sounding(page), { intervals: [20] }).toHaveLength(1);
  expect((await sounding(page))[0]).toBeGreaterThan(1);

  await readyApp.button("Back").click();
  await expectSilence(page);
});

test("scrubbing moves the sound, paused or playing, and the end rewinds it", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, TWELVE_SECONDS);
  await expectSoundPast(page, 0);
  await readyApp.button("Pause").click();
  await scrubTo(page, 6.5 / 12);
  await expect(page.getByTestId("position")).toHaveText("0:06");
  expect(await sounding(page)).toEqual([]);

  await readyApp.button("Play").click();
  await expect.poll(() => sounding(page), { intervals: [20] }).toHaveLength(1);
  expect((await sounding(page))[0]).toBeGreaterThan(6);

  await scrubTo(page, 0.1);
  await expect.poll(() => sounding(page), { intervals: [20] }).toHaveLength(1);
  expect((await sounding(page))[0]).toBeLessThan(6);

  await scrubTo(page, 0.95);
  await expect(readyApp.button("Play")).toBeVisible();
  await expect(page.getByTestId("position")).toHaveText("0:00");
});

test("Share M4A gives the saved file under a safe name", async ({ readyApp }) => {
  await openResult(readyApp, 'Notes: a/b "test"?');
  const { name, bytes } = await shareAudio(readyApp);
  expect(name).toMatch(/^Linnet - Notes[^/:"?]*test[^/:"?]*\.m4a$/);
  const [path] = await savedAudio(readyApp);
  expect(bytes.equals(await readyApp.readFile(path))).toBe(true);
});

test("a missing audio file is explained, and Regenerate makes it again", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, "Hello world");
  const { bytes } = await shareAudio(readyApp);
  await expect(readyApp.button("Play")).toBeVisible();
  await page.evaluate(async (documents) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(documents);
    await folder.removeEntry("audio", { recursive: true });
  }, DOCUMENTS);

  await readyApp.button("Play").click();
  await expect(page.getByTestId("playback-error")).toContainText("audio is missing");
  await readyApp.button("Share M4A").click();
  await expect(page.getByTestId("result-error")).toContainText("audio is missing");

  await readyApp.button("Regenerate with the same seed").click();
  await expect(page.getByTestId("playback-error")).toBeHidden();
  expect((await shareAudio(readyApp)).bytes.equals(bytes)).toBe(true);
});

test("New seed makes another result, and Compose goes on with its seed", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, "Hello world");
  const first = await shareAudio(readyApp);
  await readyApp.button("New seed").click();
  await expect(page.getByTestId("result-seed")).not.toHaveText("42");
  expect((await shareAudio(readyApp)).bytes.equals(first.bytes)).toBe(false);
  expect(await savedAudio(readyApp)).toHaveLength(2);

  const newSeed = await page.getByTestId("result-seed").innerText();
  await readyApp.button("Back").click();
  await expect(page.getByTestId("seed")).toHaveValue(newSeed);
  await expect(page.getByTestId("waiting-result")).toHaveCount(0);
});

test.describe("with a slow engine", () => {
  test.use({ chunkDelayMs: 3000 });

  test("a job that outlives its Result is shown on Compose, failure and all", async ({
    readyApp,
    page,
  }) => {
    await openResult(readyApp, "Hello world");
    await readyApp.button("New seed").click();
    await readyApp.button("Back").click();
    await expect(page.getByTestId("compose-screen").getByRole("progressbar")).toBeVisible();
    await readyApp.warnOfLowMemory();
    await expect(page.getByTestId("job-error")).toContainText("Not enough memory");
  });
});
