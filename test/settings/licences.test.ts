import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "vitest";

import texts from "../../client/screens/settings/licence-texts.json";

const files = [
  ...readdirSync("assets/licences")
    .filter((name) => name.endsWith(".txt"))
    .map((name) => `assets/licences/${name}`),
  "node_modules/@expo-google-fonts/nunito/LICENSE_FONT",
];

const words = (text: string) => text.match(/\w+/g)!.join(" ");

test.each(files)("the app holds every word of %s (scripts/licences.ts writes it)", (file) => {
  const shown = Object.values(texts).map((paragraphs) => words(paragraphs.join(" ")));
  expect(shown).toContain(words(readFileSync(file, "utf8")));
});
