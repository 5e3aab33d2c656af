import type { App } from "./support/app";
import { deleteVoice, importVoice } from "./support/cards";
import { expect, test } from "./support/fixtures";
import {
  addEntries,
  expectSavedAudio,
  expectSilence,
  expectSoundPast,
  noteSounds,
  TWELVE_SECONDS,
} from "./support/studio";

const texts = (app: App) => app.page.getByTestId("history-text");
const openHistory = (app: App) => app.page.getByTestId("tab-history").click();

test.beforeEach(noteSounds);

test("acceptance 11: history after deletion", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Mine");
  await page.getByTestId("tab-compose").click();
  await page.getByTestId("voice-picker").click();
  await page.getByRole("radio", { name: /^Mine,/ }).click();
  await addEntries(readyApp, TWELVE_SECONDS);
  await deleteVoice(readyApp, "Mine");

  await openHistory(readyApp);
  await page.getByTestId("history-open").click();
  await expect(page.getByTestId("result-voice")).toHaveText("Mine");
  await readyApp.button("Play").click();
  await expectSoundPast(page, 0.2);
  await expect(readyApp.button("Regenerate with the same seed")).toBeDisabled();
  await expect(readyApp.button("New seed")).toBeDisabled();
  await expect(page.getByTestId("voice-deleted")).toHaveText("Voice deleted");
});

test("entries come newest first, a swipe deletes one, and the rest survive a restart", async ({
  readyApp,
  page,
}) => {
  await addEntries(readyApp, "First light", "Second wind", "Third time");
  await openHistory(readyApp);
  await expect(texts(readyApp)).toHaveText(["Third time", "Second wind", "First light"]);
  await expect(page.getByTestId("history-open").first()).toHaveAccessibleName(
    /^Linnet, 0\.6 s, Third time, .*\d{4}/,
  );

  const { x, y, width, height } = (await page.getByTestId("history-row").nth(1).boundingBox())!;
  await page.mouse.move(x + width * 0.6, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await readyApp.button("Delete").click();
  await expect(texts(readyApp)).toHaveText(["Third time", "First light"]);
  await expectSavedAudio(readyApp, 2);

  await page.reload();
  await openHistory(readyApp);
  await expect(texts(readyApp)).toHaveText(["Third time", "First light"]);
  await page.getByTestId("history-play").last().click();
  await expectSoundPast(page, 0);
});

test("Clear all asks first, then stops the sound and leaves no file", async ({
  readyApp,
  page,
}) => {
  await addEntries(readyApp, "First light", TWELVE_SECONDS);
  await openHistory(readyApp);
  await readyApp.button("Clear all").click();
  await readyApp.button("Cancel").click();
  await expect(texts(readyApp)).toHaveCount(2);

  await page.getByTestId("history-play").first().click();
  await expectSoundPast(page, 0);
  const dialog = page.getByTestId("clear-history");
  await expect(dialog).toHaveCount(0);
  await readyApp.button("Clear all").click();
  await expect(dialog).toContainText("2 entries");
  await dialog.getByRole("button", { name: "Clear all" }).click();
  await expect(page.getByText("Your generations appear here.")).toBeVisible();
  await expectSilence(page);
  await expectSavedAudio(readyApp, 0);

  await page.reload();
  await openHistory(readyApp);
  await expect(page.getByText("Your generations appear here.")).toBeVisible();
});

test("on a tablet the result stands beside the list", async ({ readyApp, page }) => {
  await addEntries(readyApp, "First light", "Second wind");
  await page.setViewportSize({ width: 1180, height: 820 });
  await openHistory(readyApp);
  const pane = page.getByTestId("detail-pane");
  await expect(pane.getByTestId("result-text")).toHaveText("Second wind");
  await page.getByTestId("history-open").last().click();
  await expect(pane.getByTestId("result-text")).toHaveText("First light");

  await readyApp.button("New seed").click();
  await expect(texts(readyApp)).toHaveText(["First light", "Second wind", "First light"]);
  await expect(pane.getByTestId("result-seed")).not.toHaveText("42");

  await page.getByTestId("history-menu").first().click();
  await readyApp.button("Delete").click();
  await expect(pane.getByTestId("result-text")).toHaveText("Second wind");
});
