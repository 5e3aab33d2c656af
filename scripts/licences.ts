/**
 * Writes the licences that the app shows, as paragraphs that a narrow screen can wrap. The
 * libraries are the production dependencies, and every other package in the phones' bundles.
 *
 *     npx tsx scripts/licences.ts
 */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { dependencies } from "../package.json";

const ROOT = path.dirname(__dirname);

const SOURCES = {
  apache: "assets/licences/misaki.txt",
  cmudict: "assets/licences/cmudict.txt",
  nunito: "node_modules/@expo-google-fonts/nunito/LICENSE_FONT",
  mit: "assets/licences/mit.txt",
  skia: "node_modules/canvaskit-wasm/LICENSE",
};

/** Of the MIT packages that come with no licence file, by the start of their names. */
const NOTICES = {
  "onnxruntime-": "Copyright (c) Microsoft Corporation",
  "@react-native-community/slider": "Copyright (c) 2019 callstack",
  "@react-native/": "Copyright (c) Meta Platforms, Inc. and affiliates.",
  "metro-": "Copyright (c) Meta Platforms, Inc. and affiliates.",
};

interface Library {
  packages: string[];
  terms: string;
  /** Where its source code is, which the MPL asks to be told. */
  source?: string;
  paragraphs: string[];
}

const read = (...parts: string[]): string => readFileSync(path.resolve(ROOT, ...parts), "utf8");

function paragraphsOf(text: string): string[] {
  return text
    .replace(/^(\/\/|[-=]+\s*$)/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "));
}

function bundledFolders(): string[] {
  const output = mkdtempSync(path.join(tmpdir(), "hushwren-licences-"));
  const options = "--platform ios --platform android --source-maps --no-bytecode --no-minify";
  try {
    execFileSync("npx", ["expo", "export", ...options.split(" "), "--output-dir", output], {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
    return readdirSync(output, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".map"))
      .flatMap((file): string[] => JSON.parse(read(output, file)).sources)
      .flatMap((source) => source.match(/(?<=^\/).*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
  } finally {
    rmSync(output, { recursive: true });
  }
}

function libraryIn(folder: string): Library {
  const { name, license: terms, repository } = JSON.parse(read(folder, "package.json"));
  const source = terms.startsWith("MPL") ? repository.url.replace(/^git\+|\.git$/g, "") : undefined;
  const file = readdirSync(path.join(ROOT, folder))
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry));
  if (file)
    return { packages: [name], terms, source, paragraphs: paragraphsOf(read(folder, file)) };
  const notice = Object.entries(NOTICES).find(([start]) => name.startsWith(start))?.[1];
  if (!notice || terms !== "MIT") throw new Error(`${name} has no licence file and no notice.`);
  return { packages: [name], terms, paragraphs: [notice, ...paragraphsOf(read(SOURCES.mit))] };
}

/** Packages with the very same text share an entry, and the one with the shortest name leads it. */
function listLibraries(): Library[] {
  const direct = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const byText = new Map<string, Library>();
  const folders = [...new Set([...direct, ...bundledFolders()])];
  for (const library of folders
    .sort((a, b) => a.length - b.length || a.localeCompare(b))
    .map(libraryIn)) {
    const text = library.paragraphs.join("\n");
    const others = byText.get(text)?.packages ?? [];
    byText.set(text, { ...library, packages: [...new Set([...others, ...library.packages])] });
  }
  const key = ({ packages }: Library): string => packages[0].replace("@", "");
  return [...byText.values()].sort((a, b) => key(a).localeCompare(key(b), "en"));
}

function write(name: string, value: unknown): void {
  const file = path.join(ROOT, "client/screens/settings", name);
  writeFileSync(file, JSON.stringify(value, null, 2));
  execFileSync("npx", ["prettier", "--write", file], { cwd: ROOT });
}

const texts = Object.entries(SOURCES).map(([key, file]) => [key, paragraphsOf(read(file))]);
write("licence-texts.json", Object.fromEntries(texts));
write("libraries.json", listLibraries());
