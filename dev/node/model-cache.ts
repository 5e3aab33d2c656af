import envPaths from "env-paths";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { MODEL_PATH, type ModelManifest } from "@shared/model/manifest";
import type { ModelStatus } from "@shared/model/model";
import { MODEL_MANIFEST, MODEL_URL } from "@shared/model/pinned-model";

import { downloadModelTo } from "./download-model";

// Each caller downloads into a folder of its own, and only a verified file is renamed into place.
// So callers can never harm one another; waiting for another's download just saves the traffic.
const DRAFT = /^download-(\d+)-/;

/** A draft that was not touched for this long is abandoned, though its process id be in use. */
const ABANDONED_MS = 120_000;

interface CacheOptions {
  folder: string;
  url: string;
  manifest: ModelManifest;
  log(line: string): void;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === "EPERM";
  }
}

function isInUse(draft: string): boolean {
  const touchedMs = fs.statSync(draft, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const pid = Number(DRAFT.exec(path.basename(draft))?.[1]);
  return Date.now() - touchedMs < ABANDONED_MS && isRunning(pid);
}

/** A folder to download in, with an interrupted download's bytes if any; null while one runs. */
function claimDraft(folder: string): string | null {
  fs.mkdirSync(folder, { recursive: true });
  const drafts = fs
    .readdirSync(folder)
    .filter((name) => DRAFT.test(name))
    .map((name) => path.join(folder, name));
  if (drafts.some(isInUse)) return null;

  const mine = path.join(folder, `download-${process.pid}-${randomUUID()}`);
  const [abandoned, ...others] = drafts;
  for (const other of others) fs.rmSync(other, { recursive: true, force: true });
  try {
    if (abandoned) fs.renameSync(abandoned, mine);
    else fs.mkdirSync(mine);
  } catch (error) {
    // Another caller took it first.
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
    throw error;
  }
  touch(mine);
  return mine;
}

function touch(draft: string): void {
  fs.utimesSync(draft, new Date(), new Date());
}

function describe({ state, doneBytes, totalBytes }: ModelStatus): string {
  const tenths = Math.floor((doneBytes / totalBytes) * 10);
  return `Speech model: ${state}, ${tenths * 10}% of ${Math.round(totalBytes / 1e6)} MB`;
}

export async function cacheModel({ folder, url, manifest, log }: CacheOptions): Promise<string> {
  const target = path.join(folder, MODEL_PATH);
  let lastLine = "";
  const say = (line: string): void => {
    if (line !== lastLine) log((lastLine = line));
  };

  while (fs.statSync(target, { throwIfNoEntry: false })?.size !== manifest.totalBytes) {
    const draft = claimDraft(folder);
    if (!draft) {
      say("Speech model: waiting for another download of it");
      await sleep(250);
      continue;
    }
    try {
      await downloadModelTo(draft, url, manifest, (status) => {
        touch(draft);
        say(describe(status));
      });
    } catch (error) {
      // Marks it abandoned, so that the next caller goes on from its bytes at once.
      fs.utimesSync(draft, 0, 0);
      throw error;
    }
    fs.mkdirSync(path.dirname(target), { recursive: true });
    fs.renameSync(path.join(draft, MODEL_PATH), target);
    fs.rmSync(draft, { recursive: true });
  }
  return target;
}

/** The path of the real model in the user's cache folder. It is downloaded and verified once. */
export function ensureModel(): Promise<string> {
  return cacheModel({
    folder: envPaths("hushwren", { suffix: "" }).cache,
    url: MODEL_URL,
    manifest: MODEL_MANIFEST,
    log: console.error,
  });
}
