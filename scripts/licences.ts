/**
 * Writes the licences that the app shows, as paragraphs that a narrow screen can wrap.
 *
 *     npx tsx scripts/licences.ts
 */
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const ROOT = path.dirname(__dirname);

const SOURCES = {
  apache: "assets/licences/misaki.txt",
  cmudict: "assets/licences/cmudict.txt",
  nunito: "node_modules/@expo-google-fonts/nunito/LICENSE_FONT",
};

function paragraphsOf(file: string): string[] {
  return readFileSync(path.join(ROOT, file), "utf8")
    .replace(/^-+\s*$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "));
}

const texts = Object.entries(SOURCES).map(([key, file]) => [key, paragraphsOf(file)]);
writeFileSync(
  path.join(ROOT, "client/screens/settings/licence-texts.json"),
  `${JSON.stringify(Object.fromEntries(texts), null, 2)}\n`,
);
