import { DOCUMENTS } from "../../dev/browser/opfs";
import { MODEL_PATH } from "../../shared/model/manifest";
import { ENGINE_REVISION } from "../../shared/speech/engine-revision";
import type { App } from "./support/app";
import { importVoice } from "./support/cards";
import { expect, test } from "./support/fixtures";
import { addEntries, savedAudio } from "./support/studio";

const openSettings = (app: App) => app.button("Settings").click();

test("zoom and appearance apply at once, keep to their range and survive a restart", async ({
  readyApp,
  page,
}) => {
  await openSettings(readyApp);
  const zoom = page.getByTestId("zoom-value");
  for (let step = 0; step < 3; step++) await readyApp.button("Smaller text").click();
  await expect(zoom).toHaveText("85%");
  await expect(readyApp.button("Smaller text")).toBeDisabled();

  const slider = page.getByRole("slider", { name: "Text zoom" });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width - 2, y: height / 2 } });
  await expect(zoom).toHaveText("150%");
  await expect(readyApp.button("Larger text")).toBeDisabled();
  await page.getByRole("radio", { name: "Dark" }).click();

  await page.reload();
  await expect(page.getByTestId("text")).toHaveCSS("font-size", "24px");
  await openSettings(readyApp);
  const screen = page.getByTestId("settings-screen");
  await expect(screen).toHaveCSS("background-color", "rgb(15, 28, 63)");

  await page.getByRole("radio", { name: "System" }).click();
  await expect(screen).toHaveCSS("background-color", "rgb(245, 247, 250)");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(screen).toHaveCSS("background-color", "rgb(15, 28, 63)");
});

test("Settings tells the model's version and the storage used, and has its licences offline", async ({
  readyApp,
  page,
  modelServer,
}) => {
  await addEntries(readyApp, "Hello world");
  const files = await readyApp.files();
  const [audio] = await savedAudio(readyApp);
  await readyApp.setAirplaneMode(true);
  await openSettings(readyApp);
  await expect(page.getByTestId("model-detail")).toHaveText(
    `${modelServer.manifest.version}, engine ${ENGINE_REVISION}`,
  );
  await expect(page.getByTestId("storage-model")).toHaveText(
    `${(files[MODEL_PATH] / 1e6).toFixed(1)} MB`,
  );
  const history = page.getByTestId("storage-history");
  await expect(history).toHaveText(/ kB$/);
  expect(parseFloat(await history.innerText())).toBeCloseTo(files[audio] / 1000, 0);
  await expect(page.getByTestId("consent-notice")).toContainText("the speaker's consent");

  await readyApp.button("Licences").click();
  for (const [name, words] of [
    [/^Kokoro-82M, hexgrad/, "END OF TERMS AND CONDITIONS"],
    [/^CMU/, "POSSIBILITY OF SUCH DAMAGE"],
    [/^LibriSpeech/, "(c) 2014 Vassil Panayotov"],
    [/^Nunito/, "OTHER DEALINGS IN THE FONT SOFTWARE"],
  ] as const) {
    await readyApp.button(name).click();
    await expect(page.getByTestId("licences-screen")).toContainText(words);
  }
});

test("Verify again passes a sound file, and deletes one with a changed byte", async ({
  readyApp,
  page,
}) => {
  await openSettings(readyApp);
  await readyApp.button(/^Verify again/).click();
  await expect(page.getByTestId("model-sound")).toBeVisible();

  await page.evaluate(
    async ([documents, folder, name]) => {
      const root = await (await navigator.storage.getDirectory()).getDirectoryHandle(documents);
      const file = await (await root.getDirectoryHandle(folder)).getFileHandle(name);
      const first = new Uint8Array(await (await file.getFile()).slice(0, 1).arrayBuffer());
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.write(first.map((byte) => byte ^ 1));
      await stream.close();
    },
    [DOCUMENTS, ...MODEL_PATH.split("/")],
  );
  await readyApp.button(/^Verify again/).click();
  await expect(page.getByTestId("model-error")).toContainText("damaged");
  await expect(readyApp.button("Retry")).toBeVisible();
  expect(await readyApp.files()).toEqual({});
});

test.describe("with a slow engine", () => {
  test.use({ chunkDelayMs: 500 });

  test("Delete model stops the job, and keeps voices and history across a restart", async ({
    readyApp,
    page,
  }) => {
    await importVoice(readyApp, "Mine");
    await page.getByTestId("tab-compose").click();
    await addEntries(readyApp, "Hello world");
    await page.getByTestId("text").fill("The wren sings.\n\n".repeat(100));
    await readyApp.button("Generate").click();

    await openSettings(readyApp);
    await readyApp.button(/^Delete model/).click();
    await readyApp.button("Delete").click();
    await expect(page.getByTestId("model-setup-screen")).toBeVisible();
    expect(Object.keys(await readyApp.files())).toEqual([expect.stringMatching(/^audio\//)]);

    await page.reload();
    await readyApp.startDownload();
    await readyApp.expectCompose();
    await page.getByTestId("tab-history").click();
    await expect(page.getByTestId("history-text")).toHaveText(["Hello world"]);
    await page.getByTestId("tab-voices").click();
    await expect(page.getByTestId("voice-name").first()).toHaveText("Mine");
  });
});
