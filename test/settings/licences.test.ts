import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "vitest";

import texts from "../../client/screens/settings/licence-texts.json";
import libraries from "../../client/screens/settings/libraries.json";
import { dependencies } from "../../package.json";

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

test("the app lists every production dependency (scripts/licences.ts writes the list)", () => {
  const listed = libraries.flatMap(({ packages }) => packages);
  expect(Object.keys(dependencies).filter((name) => !listed.includes(name))).toEqual([]);
});

test("each library has its terms in full, and one under the MPL says where its source is", () => {
  for (const { packages, terms, source, paragraphs } of libraries) {
    expect(paragraphs.join(" "), packages[0]).toMatch(/as.is/i);
    if (terms.startsWith("MPL")) expect(source, packages[0]).toMatch(/^https:/);
  }
});
