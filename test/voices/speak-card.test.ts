import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";

import { INVALID_CARD, writeCard } from "@shared/voices/voice-card";

import { findVoice } from "../../dev/commands/find-voice";
import { tempFolder } from "../support/device";
import { sampleCard } from "./sample-card";

test("--voice finds a card from the folder where the command was typed", async () => {
  const folder = tempFolder();
  const card = sampleCard("Ada");
  fs.writeFileSync(path.join(folder, "Ada.voicecard"), writeCard(card));
  vi.stubEnv("INIT_CWD", folder);
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(await findVoice("Ada.voicecard")).toEqual({
    source: { kind: "fingerprint", fingerprint: card.fingerprint },
    accent: "us",
  });
  await expect(findVoice("Bea.voicecard")).rejects.toThrow('There is no voice "Bea.voicecard"');
});

test("speak ends with the app's message on a bad card", { timeout: 60_000 }, () => {
  const file = path.join(tempFolder(), "notes.voicecard");
  fs.writeFileSync(file, "Buy milk");
  const speak = ["dev/commands/speak.ts", "--voice", file, "--text", "Hello", "--dry-run"];
  const run = spawnSync(process.execPath, ["--import", "tsx", ...speak], { encoding: "utf8" });
  expect(run).toMatchObject({ status: 1, stdout: "", stderr: `${INVALID_CARD}\n` });
});
