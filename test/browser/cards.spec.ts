import { readFileSync } from "node:fs";

import { measureJpeg } from "../../shared/media/jpeg-size";
import { INVALID_CARD, readCard, writeCard } from "../../shared/voices/voice-card";
import { babble } from "../metering/signals";
import { photo, PLACE, quarters, withExif } from "../voices/photos";
import { sampleCard } from "../voices/sample-card";
import type { App } from "./support/app";
import {
  chooseAction,
  deleteVoice,
  importCard,
  importVoice,
  pickCard,
  pickFile,
} from "./support/cards";
import { expect, openLevelCheck, record, test } from "./support/microphone";
import { shareAudio } from "./support/studio";

const CLONE = "test/fixtures/release-1/clone.voicecard";

async function shareCard(app: App, name: string) {
  await app.page.getByTestId("tab-voices").click();
  await chooseAction(app, name, "Share card");
  await expect(app.page.getByTestId("share-card")).toContainText("the speaker's consent");
  const download = app.page.waitForEvent("download");
  await app.button("Share").click();
  const file = await download;
  await expect(app.page.getByTestId("share-card")).toHaveCount(0);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

async function speakAtSeed42(app: App) {
  await app.page.getByTestId("text").fill("Hello world");
  await app.page.getByTestId("seed").fill("42");
  await app.button("Generate").click();
  await expect(app.page.getByTestId("result-rtf")).toBeVisible({ timeout: 120_000 });
  const { bytes } = await shareAudio(app);
  await app.button("Back").click();
  return bytes;
}

async function roundTrip(app: App, name: string, addVoice: () => Promise<void>) {
  const builtin = await speakAtSeed42(app);
  await addVoice();
  await chooseAction(app, name, "Use this voice");
  const original = await speakAtSeed42(app);
  expect(original.equals(builtin)).toBe(false);

  const card = await shareCard(app, name);
  await deleteVoice(app, name);
  await expect(app.page.getByTestId("no-custom-voices")).toBeVisible();
  await importCard(app, card.bytes);
  await expect(app.page.getByTestId("voice-row").first()).toContainText(`${name}Imported`);

  await app.page.reload();
  await app.page.getByTestId("tab-voices").click();
  await chooseAction(app, name, "Use this voice");
  expect((await speakAtSeed42(app)).equals(original)).toBe(true);
  expect(Object.keys(await app.files()).filter((path) => path.endsWith("card"))).toEqual([]);
}

test("acceptance 8: card round-trip", async ({ readyApp, microphone, page }) => {
  microphone.hear(babble(10, -20));
  await roundTrip(readyApp, "Ada", async () => {
    await openLevelCheck(readyApp);
    await record(readyApp, 6);
    await readyApp.button("Save").click();
    await page.getByTestId("new-voice-name").fill("Ada");
    await readyApp.button("Save voice").click();
    await expect(page.getByTestId("voice-row").first()).toContainText("AdaRecorded");
  });
});

test("acceptance 8: card round-trip, on the real engine", async ({ realApp }) => {
  test.slow();
  const clone = readFileSync(CLONE);
  await roundTrip(realApp, readCard(clone).name, () => importCard(realApp, clone));
});

test("acceptance 9: bad card", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Ada");
  const library = () => page.getByTestId("voice-row").allTextContents();
  const before = { voices: await library(), files: await readyApp.files() };

  const picture = photo(64, 64);
  const headerOnly = picture.subarray(0, Buffer.from(picture).indexOf("ffc0", 0, "hex") + 12);
  for (const file of [
    Buffer.from("Shopping list: milk, eggs"),
    Buffer.concat([writeCard(sampleCard("Over 1 MB")), Buffer.alloc(1_000_000, " ")]),
    writeCard(sampleCard("Broken picture", { picture: headerOnly })),
  ]) {
    await pickCard(readyApp, file);
    await expect(page.getByTestId("import-error")).toContainText(INVALID_CARD);
    await readyApp.button("Close").click();
  }

  await page.reload();
  await page.getByTestId("tab-voices").click();
  await expect.poll(library).toEqual(before.voices);
  expect(await readyApp.files()).toEqual(before.files);
});

test("the preview shows the card, and nothing is stored before Add to library", async ({
  readyApp,
  page,
}) => {
  const file = writeCard(sampleCard("Ada", { picture: withExif(photo(200, 100)) }));
  const before = await readyApp.files();
  await pickCard(readyApp, file);
  const preview = page.getByTestId("import-card");
  await expect(preview).toContainText(/Ada.*Card version 1.*the speaker's consent/);
  await expect(preview.locator("img")).toHaveJSProperty("naturalWidth", 100);
  await readyApp.button("Cancel").click();
  await expect(page.getByTestId("no-custom-voices")).toBeVisible();
  expect(await readyApp.files()).toEqual(before);

  await pickCard(readyApp, file);
  await readyApp.button("Add to library").dblclick();
  await expect(preview).toHaveCount(0);
  await expect(readyApp.button(/^Actions for/)).toHaveCount(1);
  const { picture } = readCard((await shareCard(readyApp, "Ada")).bytes);
  expect(Buffer.from(picture!).includes(PLACE)).toBe(false);
});

test("a photo travels small, upright and without its location", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Голос 1/2");
  await readyApp.button("Actions for Голос 1/2").click();
  await pickFile(readyApp, "Add picture", "holiday.jpg", withExif(photo(1600, 1200)));
  await expect(page.getByTestId("voice-row").locator("img")).toBeVisible();

  const card = await shareCard(readyApp, "Голос 1/2");
  const picture = readCard(card.bytes).picture!;
  expect(card.name).toMatch(/^[^/]+\.voicecard$/);
  expect(measureJpeg(picture)).toEqual({ width: 256, height: 256 });
  expect(quarters(picture)).toEqual(["red", "red", "blue", "blue"]);
  expect(Buffer.from(picture).includes(PLACE)).toBe(false);
});
