import type { App } from "./support/app";
import { importVoice } from "./support/cards";
import { expect, test } from "./support/fixtures";
import { addEntries, savedAudio } from "./support/studio";

/** Closes the app, zeroes the page of SQLite's file that holds `text`, and opens the app again. */
async function damagePageWith({ page }: App, text: string) {
  const address = page.url();
  await page.route("**/closed", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("/closed");
  const damage = () =>
    page.evaluate(async (wanted) => {
      const root = await navigator.storage.getDirectory();
      for await (const entry of (await root.getDirectoryHandle("expo-sqlite")).values()) {
        const file = entry as FileSystemFileHandle;
        const bytes = await (await file.getFile()).arrayBuffer();
        const at = new TextDecoder("latin1").decode(bytes).indexOf(wanted);
        if (at < 0) continue;
        const stream = await file.createWritable({ keepExistingData: true });
        const position = at - (at % 4096);
        await stream.write({ type: "write", position, data: new Uint8Array(4096) });
        await stream.close();
      }
    }, text);
  // The app's worker holds the file until it has ended.
  await expect(damage).toPass({ timeout: 20_000 });
  await page.goto(address);
}

test("a damaged library is repaired, and is kept until it is deleted in Settings", async ({
  readyApp,
  page,
}) => {
  await addEntries(readyApp, "The first.", "The second.", "The third.", "The fourth.", "The last.");
  await importVoice(readyApp, "Ada");
  await damagePageWith(readyApp, "The first.");

  await expect(page.getByTestId("repair-screen")).toContainText("Your library is damaged");
  await readyApp.button("Repair library").dblclick({ delay: 60 });
  await expect(page.getByTestId("repair-screen")).toContainText(
    /1 voice of your own and [34] hist/,
  );
  await readyApp.outlastDoubleTap();
  await readyApp.button("Continue").click();
  await page.getByTestId("tab-history").click();
  await expect(page.getByTestId("history-text").first()).toHaveText("The last.");
  const entries = await page.getByTestId("history-text").count();
  expect(await savedAudio(readyApp)).toHaveLength(5);

  await readyApp.button("Settings").click();
  await page.getByTestId("delete-damaged").click();
  await readyApp.button("Delete").click();
  await expect(page.getByTestId("delete-damaged")).toHaveCount(0);
  expect(await savedAudio(readyApp)).toHaveLength(entries);
});
