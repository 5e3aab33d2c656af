import type { Locator } from "@playwright/test";

import { BUILTIN_VOICES } from "../../shared/voices/builtin-voices";
import { babble } from "../metering/signals";
import { photo } from "../voices/photos";
import type { App } from "./support/app";
import { chooseAction, deleteVoice, importVoice, pickFile } from "./support/cards";
import { consent, expect, test, waitForTimer } from "./support/microphone";

const LONG_NAME = "Wilhelmina Featherstonehaugh of Nantwich";
const BUILTIN_NAMES = BUILTIN_VOICES.map(({ name }) => name);
const TABLET = { width: 1180, height: 820 };

const row = (app: App, name: string) =>
  app.page.getByTestId("voice-row").filter({ has: app.page.getByText(name, { exact: true }) });

const expectOwnVoices = (app: App, names: string[]) =>
  expect(app.page.getByTestId("voice-name")).toHaveText([...names, ...BUILTIN_NAMES]);

const pictures = async (app: App) =>
  Object.keys(await app.files()).filter((path) => path.startsWith("pictures/"));

async function restartOnVoices(app: App) {
  await app.page.reload();
  await app.page.getByTestId("tab-voices").click();
}

async function swipe(target: Locator, direction: "left" | "right") {
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = target.page();
  const [from, to] = direction === "left" ? [0.7, 0.05] : [0.1, 0.75];
  await mouse.move(x + from * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + to * width, y + height / 2, { steps: 12 });
  await mouse.up();
}

test("a new library has the built-in voices, which can only be used and starred", async ({
  readyApp,
  page,
}) => {
  await page.getByTestId("tab-voices").click();
  await expect(page.getByText("No custom voices yet — record one")).toBeVisible();
  await expectOwnVoices(readyApp, []);

  await readyApp.button(/^Lark,/).click();
  const menu = page.getByTestId("action-menu").getByRole("button");
  await expect(menu.filter({ hasText: /\w/ })).toHaveText([/Use this voice/, /Favorite/]);
  await readyApp.button("Use this voice").click();
  await expect(page.getByTestId("voice-picker")).toContainText("Lark");
});

test("names are checked, kept apart and remembered", async ({ readyApp, page }) => {
  await importVoice(readyApp, LONG_NAME);
  await importVoice(readyApp, LONG_NAME);
  await importVoice(readyApp, "Ada");

  await chooseAction(readyApp, "Ada", "Rename");
  const field = page.getByRole("textbox", { name: "Name" });
  await field.fill("  ");
  await expect(page.getByTestId("new-name-error")).toHaveText("Give the voice a name.");
  await field.fill(`${LONG_NAME}!`);
  await expect(page.getByTestId("new-name-error")).toContainText("at most 40");
  await expect(readyApp.button("Save")).toBeDisabled();
  await field.fill(` ${LONG_NAME} `);
  await field.press("Enter");

  const stem = LONG_NAME.slice(0, 36);
  await expectOwnVoices(readyApp, [`${stem} (3)`, `${stem} (2)`, LONG_NAME]);
  await restartOnVoices(readyApp);
  await expectOwnVoices(readyApp, [`${stem} (3)`, `${stem} (2)`, LONG_NAME]);
});

test("favorites lead the picker, after a restart too", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Ada");
  await chooseAction(readyApp, "Ada", "Favorite");
  await expect(page.getByRole("checkbox", { name: "Favorite Ada" })).toBeChecked();
  await page.getByRole("checkbox", { name: "Favorite Heron" }).click();
  await expect(page.getByRole("checkbox", { name: "Favorite Heron" })).toBeChecked();

  await page.reload();
  await page.getByTestId("voice-picker").click();
  await expect(page.getByTestId("voice-option").nth(0)).toContainText("Heron");
  await expect(page.getByTestId("voice-option").nth(1)).toContainText("Ada");
});

test("a swipe shows the actions, and deleting asks first", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Ada");
  await importVoice(readyApp, "Bea");
  const tile = (name: string, title: string) =>
    row(readyApp, name).getByRole("button", { name: title, exact: true });

  await swipe(row(readyApp, "Lark"), "right");
  await expect(page.getByRole("checkbox", { name: "Favorite Lark" })).toBeChecked();
  await expect(tile("Lark", "Unfavorite")).toHaveCount(0);

  await swipe(row(readyApp, "Bea"), "left");
  await expect(tile("Bea", "Share")).toBeVisible();
  await swipe(row(readyApp, "Ada"), "left");
  await expect(tile("Bea", "Share")).toHaveCount(0);
  await expect(page.getByTestId("action-menu")).toHaveCount(0);

  await tile("Ada", "Delete").click();
  await expect(page.getByTestId("delete-voice")).toContainText("Ada");
  await readyApp.button("Cancel").click();
  await expectOwnVoices(readyApp, ["Bea", "Ada"]);

  await expect(tile("Ada", "Rename")).toHaveCount(0);
  await swipe(row(readyApp, "Ada"), "left");
  await tile("Ada", "Rename").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Ada");
  await readyApp.button("Cancel").click();
  await expect(tile("Ada", "Rename")).toHaveCount(0);

  await deleteVoice(readyApp, "Ada");
  await restartOnVoices(readyApp);
  await expectOwnVoices(readyApp, ["Bea"]);
});

test("a picture shows wherever the voice does, and goes with it", async ({ readyApp, page }) => {
  await importVoice(readyApp, "Ada");
  const pick = async (action: string, bytes: Uint8Array) => {
    await readyApp.button("Actions for Ada").click();
    await pickFile(readyApp, action, "photo.jpg", bytes);
  };
  const picture = row(readyApp, "Ada").locator("img");

  await pick("Add picture", Buffer.from("not a picture"));
  await expect(page.getByTestId("voices-error")).toContainText("could not be opened");
  await pick("Add picture", photo(120, 600));
  await expect(picture).toHaveJSProperty("naturalWidth", 120);
  await chooseAction(readyApp, "Ada", "Remove picture");
  await expect(picture).toHaveCount(0);
  await pick("Add picture", photo(600, 400));
  await expect(picture).toHaveJSProperty("naturalWidth", 256);

  await restartOnVoices(readyApp);
  expect(await pictures(readyApp)).toHaveLength(1);
  await chooseAction(readyApp, "Ada", "Use this voice");
  const chosen = page.getByTestId("voice-picker");
  await expect(chosen.locator("img")).toHaveJSProperty("naturalWidth", 256);

  await deleteVoice(readyApp, "Ada");
  await expect.poll(() => pictures(readyApp)).toEqual([]);
  await page.getByTestId("tab-compose").click();
  await expect(chosen).toContainText("Linnet");
});

test("on a tablet the voice stands beside the list, with the menu's actions", async ({
  readyApp,
  page,
}) => {
  await page.setViewportSize(TABLET);
  await importVoice(readyApp, "Ada");
  const detail = page.getByTestId("voice-detail");
  await expect(detail).toContainText(/Ada.*Imported.*Last changed/);

  await readyApp.button(/^Lark,/).click();
  await expect(detail.getByRole("heading")).toHaveText("Lark");
  await expect(readyApp.button("Delete")).toHaveCount(0);

  await readyApp.button(/^Ada,/).click();
  await readyApp.button("Delete").click();
  await page.getByTestId("delete-voice").getByRole("button", { name: "Delete" }).click();
  await expect(detail.getByRole("heading")).toHaveText("Linnet");
});

test("a take in the pane outlasts resizing and a stray tap on the list", async ({
  readyApp,
  microphone,
  page,
}) => {
  microphone.hear(babble(10, -20));
  await page.setViewportSize(TABLET);
  await importVoice(readyApp, "Ada");
  await readyApp.button("Re-record").click();
  await consent(readyApp);
  await readyApp.button("Record").click();
  await waitForTimer(readyApp, 1);

  await page.setViewportSize({ width: 600, height: 820 });
  await expect(page.getByTestId("voice-list")).toBeHidden();
  await waitForTimer(readyApp, 6);
  await readyApp.button("Stop").click();
  await page.setViewportSize(TABLET);
  await readyApp.button(/^Lark,/).click();
  await readyApp.button("Stay").click();
  expect((await microphone.uses()).opened).toBe(1);

  await readyApp.button("Save").click();
  await readyApp.button("Save voice").click();
  await expect(page.getByTestId("voice-detail").getByRole("heading")).toHaveText("Ada");
  await expectOwnVoices(readyApp, ["Ada"]);
});
