import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { ReadingAssetName } from "@modules/speech-engine/reading/assets";

const assetPath = (name: ReadingAssetName): string =>
  path.join(__dirname, "../../assets/engine", `${name}.bin`);

export async function readAsset(name: ReadingAssetName): Promise<Uint8Array> {
  return readFileSync(assetPath(name));
}

export function writeAsset(name: ReadingAssetName, bytes: Uint8Array): void {
  writeFileSync(assetPath(name), bytes);
  console.log(`${name}.bin: ${bytes.length.toLocaleString("en-US")} bytes`);
}

/** The counterpart of `readSections`. The first section is JSON. */
export function packSections(header: unknown, ...arrays: ArrayBufferView[]): Uint8Array {
  const sections = [Buffer.from(JSON.stringify(header)), ...arrays];
  return Buffer.concat(
    sections.flatMap(({ buffer, byteOffset, byteLength }) => [
      new Uint8Array(Uint32Array.of(byteLength).buffer),
      new Uint8Array(buffer, byteOffset, byteLength),
    ]),
  );
}

/** The folder of public data that the command was given. docs/reading.md has its layout. */
export function dataFolder(): string {
  const folder = process.argv[2];
  if (folder === undefined) throw new Error("Give the data folder as an argument.");
  return folder;
}

/** Lines, without blank ones and those that start with "# ". */
export function readLines(...parts: string[]): string[] {
  return readFileSync(path.join(...parts), "utf8")
    .split(/\r?\n/)
    .filter((line) => line !== "" && !line.startsWith("# "));
}

/** The rows under a tab-separated file's header, with any quoting undone. */
export function readTable(...parts: string[]): string[][] {
  const unquote = (cell: string): string =>
    /^".*"$/.test(cell) ? cell.slice(1, -1).replace(/""/g, '"') : cell;
  return readLines(...parts)
    .slice(1)
    .map((line) => line.split("\t").map(unquote));
}
