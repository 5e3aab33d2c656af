import { join } from "node:path";

import { build } from "esbuild";

import { FILE_STORE_CONTRACT } from "../contract/file-store";
import { createPhotos, MEDIA_CONTRACT, writeSpeech } from "../contract/media";
import { expect, test } from "./support/fixtures";

test("the browser's file, video and picture adapters keep their contracts", async ({ newApp }) => {
  const { page } = newApp;
  await expect(newApp.button(/^Download/)).toBeVisible();
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, "../contract/in-browser.ts")],
    bundle: true,
    globalName: "contract",
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  expect(await page.evaluate("contract.runFileStoreContract()")).toEqual(
    Object.fromEntries(FILE_STORE_CONTRACT.map(({ name, expected }) => [name, expected])),
  );

  const given = await page.evaluateHandle(
    (photos) => ({ ...(window as any).platform, ...photos }),
    createPhotos(),
  );
  await page.evaluate(writeSpeech, given);
  for (const { name, run, observe, expected } of MEDIA_CONTRACT) {
    const answer = await page.evaluate(run, given);
    expect.soft(observe(answer, test.info().outputPath("scratch")), name).toEqual(expected);
  }
});
