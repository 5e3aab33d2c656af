import { expect, test, vi } from "vitest";

import { createReader } from "@modules/speech-engine/reading";
import { remembering } from "@modules/speech-engine/reading/remember";

import { nodeEngineHost } from "../../dev/node/engine-host";

test("a text is read once for each accent, until many others have been", async () => {
  const read = vi.fn(createReader(nodeEngineHost().readAsset).read);
  const reader = remembering({ read });

  const phonemes = [];
  for (const accent of ["us", "gb", "us", "gb"]) {
    phonemes.push((await reader.read("A tomato.", accent)).phonemes);
  }
  expect(read).toHaveBeenCalledTimes(2);
  expect(phonemes.slice(2)).toEqual(phonemes.slice(0, 2));
  expect(phonemes[0]).not.toBe(phonemes[1]);

  for (let i = 0; i < 40; i++) await reader.read(`${i} tomatoes.`, "us");
  read.mockClear();
  await reader.read("A tomato.", "us");
  expect(read).toHaveBeenCalledOnce();
});
