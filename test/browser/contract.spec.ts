import { join } from "node:path";

import { build } from "esbuild";

import { FILE_STORE_CONTRACT } from "../contract/file-store";
import { expect, test } from "./support/fixtures";

test("the browser's files keep the FileStore contract", async ({ newApp: { page } }) => {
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
});
