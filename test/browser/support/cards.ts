import { expect } from "@playwright/test";

import { writeCard } from "../../../shared/voices/voice-card";
import { sampleCard } from "../../voices/sample-card";
import type { App } from "./app";

const TAB = "tab-voices";

/** Presses what opens a picker, and answers it with a file. */
export async function pickFile(app: App, button: string, name: string, bytes: Uint8Array) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.button(button).click();
  const mimeType = name.endsWith(".jpg") ? "image/jpeg" : "application/octet-stream";
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}

/** From any tab: picks the file for Import card, and leaves the preview or the error open. */
export async function pickCard(app: App, file: Uint8Array) {
  await app.page.getByTestId(TAB).click();
  await pickFile(app, "Import card", "picked.voicecard", file);
}

/** From any tab: imports the card, and stays on Voices. */
export async function importCard(app: App, file: Uint8Array) {
  await pickCard(app, file);
  await app.button("Add to library").click();
  await expect(app.page.getByTestId("import-card")).toHaveCount(0);
}

/** From any tab: gives the app a voice of the user's own, and stays on Voices. */
export const importVoice = (app: App, name: string) => importCard(app, writeCard(sampleCard(name)));

/** On Voices at a phone's width: chooses an action from a voice's menu. */
export async function chooseAction(app: App, name: string, action: string) {
  await app.button(`Actions for ${name}`).click();
  await app.button(action).click();
}

/** From any tab at a phone's width: deletes the voice, and stays on Voices. */
export async function deleteVoice(app: App, name: string) {
  await app.page.getByTestId(TAB).click();
  await chooseAction(app, name, "Delete");
  await app.page.getByTestId("delete-voice").getByRole("button", { name: "Delete" }).click();
  await expect(app.page.getByTestId("delete-voice")).toHaveCount(0);
}
