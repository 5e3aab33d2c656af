import { expect, test } from "vitest";

import { createNodeFileStore } from "../../dev/node/file-store";
import { tempFolder } from "../support/device";
import { FILE_STORE_CONTRACT } from "./file-store";

test.each(FILE_STORE_CONTRACT)("$name", async ({ run, expected }) => {
  expect(await run(createNodeFileStore(tempFolder()), "folder")).toEqual(expected);
});
