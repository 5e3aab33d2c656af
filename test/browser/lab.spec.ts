import type { App } from "./support/app";
import { deleteVoice, importVoice } from "./support/cards";
import { expect, test } from "./support/fixtures";
import {
  expectSavedAudio,
  expectSilence,
  expectSoundPast,
  noteSounds,
  openResult,
  savedAudio,
  shareAudio,
  sounding,
  TWELVE_SECONDS,
} from "./support/studio";

const statuses = (app: App) => app.page.getByTestId("lab-row-status");
const option = (app: App, name: string) =>
  app.page.getByRole("checkbox", { name: new RegExp(`^${name},`) });

const DONE = /^RTF \d\.\d\d× · /;

async function run(app: App, voices: string[], text: string) {
  const { page } = app;
  await page.getByTestId("tab-lab").click();
  await page.getByTestId("lab-voices").click();
  await app.button("Clear").click();
  for (const name of voices) await option(app, name).click();
  await app.button("Done").click();
  await page.getByTestId("lab-text").fill(text);
  await page.getByTestId("lab-seed").fill("7");
  await app.button("Run all").click();
}

test.beforeEach(noteSounds);

test("acceptance 10: voice lab", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Mine");
  await run(readyApp, ["Lark", "Rook", "Mine"], "Hello world");
  await expect(page.getByTestId("lab-row-name")).toHaveText(["Mine", "Lark", "Rook"]);
  await expect(statuses(readyApp)).toHaveText([DONE, DONE, DONE]);
  const rows = page.getByTestId("lab-row");
  await expect(rows.getByRole("img", { name: "Waveform" })).toHaveCount(3);

  const star = rows.getByRole("checkbox", { name: "Favorite Rook" });
  await star.click();
  await expect(star).toBeChecked();
  await page.getByTestId("tab-compose").click();
  await page.getByTestId("voice-picker").click();
  await expect(page.getByRole("radio").first()).toHaveAccessibleName(/^Rook,/);
});

test("Use this voice leads to Compose, which makes the row's very bytes", async ({
  readyApp,
  page,
}) => {
  await run(readyApp, ["Lark", "Rook"], "Hello world");
  await expect(statuses(readyApp)).toHaveText([DONE, DONE]);
  const rows = await Promise.all(
    (await savedAudio(readyApp)).map((path) => readyApp.readFile(path)),
  );

  await readyApp.button("Use this voice: Rook").click();
  await expect(page.getByTestId("voice-picker")).toContainText("Rook");
  await openResult(readyApp, "Hello world", "7");
  const { bytes } = await shareAudio(readyApp);
  expect(rows.filter((row) => row.equals(bytes))).toHaveLength(1);
});

test("one sound plays at a time, and none once its screen is left", async ({ readyApp, page }) => {
  await run(readyApp, ["Lark", "Rook"], TWELVE_SECONDS);
  await expect(statuses(readyApp)).toHaveText([DONE, DONE]);
  await readyApp.button("Play Lark").click();
  await expectSoundPast(page, 0);
  await readyApp.button("Play Rook").click();
  await expectSoundPast(page, 0);
  expect(await sounding(page)).toHaveLength(1);
  await expect(readyApp.button(/^Pause/)).toHaveAccessibleName("Pause Rook");

  await page.getByTestId("tab-history").click();
  await expectSilence(page);
  for (const play of await page.getByTestId("history-play").all()) {
    await play.click();
    await expectSoundPast(page, 0);
    expect(await sounding(page)).toHaveLength(1);
  }
  await page.getByTestId("tab-lab").click();
  await expectSilence(page);
});

test("the form keeps to 2 to 8 voices and 500 characters", async ({ readyApp, page }) => {
  await page.getByTestId("tab-lab").click();
  await page.getByTestId("lab-text").fill("a".repeat(501));
  await expect(page.getByTestId("lab-text-error")).toContainText("500 characters");
  await expect(readyApp.button("Run all")).toBeDisabled();
  await page.getByTestId("lab-text").fill("🎉");
  await readyApp.button("Run all").click();
  await expect(page.getByTestId("lab-text-error")).toContainText("nothing to say");

  await page.getByTestId("lab-voices").click();
  await option(readyApp, "Merlin").click();
  await expect(page.getByTestId("lab-selection-error")).toContainText("up to 8");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(8);
  await readyApp.button("Clear").click();
  await option(readyApp, "Merlin").click();
  await readyApp.button("Done").click();
  await expect(page.getByTestId("lab-voices-error")).toHaveText("Choose 2 to 8 voices.");
  await expect(readyApp.button("Run all")).toBeDisabled();
});

test("a row outlives its voice, and says when its entry is deleted", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Mine");
  await run(readyApp, ["Mine", "Lark"], "Hello world");
  await expect(statuses(readyApp)).toHaveText([DONE, DONE]);
  await deleteVoice(readyApp, "Mine");
  await page.getByTestId("tab-history").click();
  await page.getByTestId("history-menu").first().click();
  await readyApp.button("Delete").click();

  await page.getByTestId("tab-lab").click();
  await expect(statuses(readyApp)).toHaveText([DONE, "Deleted from History"]);
  await expect(page.getByTestId("lab-row").first()).toContainText("Voice deleted");
  await expect(readyApp.button("Use this voice: Mine")).toHaveCount(0);
  await readyApp.button("Play Mine").click();
  await expectSoundPast(page, 0);
});

test.describe("with a slow engine", () => {
  test.use({ chunkDelayMs: 1000 });

  test("a run shares the queue, goes on past a failure and a resize, and can be cancelled", async ({
    readyApp,
    page,
  }) => {
    const text = "The wren sings.\n\n".repeat(25);
    const generating = /^Generating \d+%$/;
    await run(readyApp, ["Lark", "Dove", "Rook"], text);
    await expect(statuses(readyApp)).toHaveText([generating, "Queued", "Queued"]);
    await page.getByTestId("tab-compose").click();
    await page.getByTestId("text").fill("Hello world");
    await readyApp.button("Generate").click();
    await expect(page.getByTestId("job-state")).toHaveText("Queued");

    await page.getByTestId("tab-lab").click();
    await readyApp.warnOfLowMemory();
    await page.setViewportSize({ width: 1180, height: 820 });
    await expect(statuses(readyApp)).toHaveText(["Failed", generating, "Queued"]);
    await expect(page.getByTestId("lab-row-error")).toContainText("Not enough memory");
    await expect(page.getByTestId("lab-text")).toHaveValue(text);

    await readyApp.button("Cancel all").click();
    await expect(statuses(readyApp)).toHaveText(["Failed", "Cancelled", "Cancelled"]);
    await expectSavedAudio(readyApp, 1);
  });
});
