import { readFileSync } from "node:fs";

import { ROUTES } from "../../dev/routes";
import { MODEL_PATH } from "../../shared/model/manifest";
import { readCard } from "../../shared/voices/voice-card";
import { babble } from "../metering/signals";
import { photo } from "../voices/photos";
import type { App } from "./support/app";
import { chooseAction, deleteVoice, importCard, pickFile } from "./support/cards";
import { expect, openLevelCheck, record, test } from "./support/microphone";
import { expectSavedAudio, openResult, shareAudio } from "./support/studio";

const SECRET = "The marzipan is under the stairs.";

async function exported(app: App, press: () => Promise<void>) {
  const download = app.page.waitForEvent("download", { timeout: 60_000 });
  await press();
  return readFileSync(await (await download).path());
}

/** A take that is refused, and then one that becomes the voice "Ada". */
async function enroll(app: App, expectNothingNew: () => Promise<void>) {
  await openLevelCheck(app);
  await record(app, 1);
  await expect(app.button("Save")).toBeDisabled();
  await expectNothingNew();
  await app.button("Try again").click();
  await record(app, 6);
  await app.button("Save").click();
  await app.page.getByRole("textbox", { name: "Name" }).fill("Ada");
  await expectNothingNew();
  await app.button("Save voice").click();
  await expect(app.button("Actions for Ada")).toBeVisible();
}

test("a full tour asks nothing of any host, and what is deleted is gone from storage", async ({
  readyApp: app,
  page,
  microphone,
  modelServer,
  baseURL,
}) => {
  const requests: { method: string; url: URL }[] = [];
  page
    .context()
    .on("request", (it) => requests.push({ method: it.method(), url: new URL(it.url()) }));
  const downloadRequests = modelServer.requests.length;
  await page.reload();
  await app.expectCompose();

  const fresh = await app.storedBytes();
  microphone.hear(babble(10, -22));
  await enroll(app, async () => expect((await app.storedBytes()).equals(fresh)).toBe(true));
  // A fingerprint takes a page or two of the database. A second of audio would take 96 KB.
  expect((await app.storedBytes()).length - fresh.length).toBeLessThan(16_384);

  await app.button("Actions for Ada").click();
  await pickFile(app, "Add picture", "photo.jpg", photo(300, 300));
  await expect(page.getByTestId("voice-row").first().locator("img")).toBeVisible();
  await chooseAction(app, "Ada", "Share card");
  const card = await exported(app, () => app.button("Share").click());
  await importCard(app, card);
  await chooseAction(app, "Ada", "Use this voice");

  await openResult(app, SECRET);
  await shareAudio(app);
  await app.button("Make video").click();
  await exported(app, () => page.getByTestId("make-video").click());
  await app.button("Back").click();
  await app.button("Back").click();

  await page.getByTestId("tab-lab").click();
  await page.getByTestId("lab-text").fill(SECRET);
  await app.button("Run all").click();
  await expectSavedAudio(app, 9);

  await app.button("Settings").click();
  await app.button(/^Verify again/).click();
  await expect(page.getByTestId("model-sound")).toBeVisible();
  await app.button("Back").click();

  // In pieces, since SQLite spreads a long value over several pages.
  const fingerprint = Buffer.from(readCard(card).fingerprint);
  const traces = [64, 512, 1536].map((at) => fingerprint.subarray(at, at + 32));
  // Reading fails while the app is writing, so an error is tried again too.
  const expectStored = (stored: boolean) =>
    expect(async () => {
      const bytes = await app.storedBytes();
      for (const trace of [...traces, "marzipan"]) expect(bytes.includes(trace)).toBe(stored);
    }).toPass({ timeout: 20_000 });
  await expectStored(true);

  await deleteVoice(app, "Ada");
  await deleteVoice(app, "Ada (2)");
  await page.getByTestId("tab-history").click();
  await app.button("Clear all").click();
  await page.getByTestId("clear-history").getByRole("button", { name: "Clear all" }).click();
  await expect.poll(async () => Object.keys(await app.files())).toEqual([MODEL_PATH]);
  await expectStored(false);

  // What remains is the page fetching its own code, which on a phone is installed.
  const sent = requests.filter(({ url }) => url.protocol.startsWith("http"));
  expect(sent.length).toBeGreaterThan(0);
  const origin = new URL(baseURL!).origin;
  expect(sent.filter(({ method, url }) => method !== "GET" || url.origin !== origin)).toEqual([]);
  expect(sent.filter(({ url }) => url.pathname === ROUTES.model)).toEqual([]);
  expect(modelServer.requests).toHaveLength(downloadRequests);
});
