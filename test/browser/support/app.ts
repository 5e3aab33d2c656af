import { expect, type Page } from "@playwright/test";

import { MEMORY_WARNING_EVENT } from "../../../dev/browser/memory-warning";
import { DOCUMENTS } from "../../../dev/browser/opfs";
import { type StandInRequest, writeRequest } from "../../../dev/stand-in-request";

/** The app in a page, and the device around it. */
export class App {
  constructor(readonly page: Page) {}

  /** Starts the app, or restarts it with other stand-ins. Stored data stays. */
  async open(standIns: StandInRequest = {}) {
    await this.page.goto(`/?${writeRequest(standIns)}`);
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  async startDownload() {
    await this.button(/^Download/).click();
  }

  async expectCompose() {
    await expect(this.button("Generate")).toBeVisible({ timeout: 90_000 });
  }

  /** The size of every file in the document directory, by path. */
  files(): Promise<Record<string, number>> {
    return this.page.evaluate(async (documents) => {
      const sizes: Record<string, number> = {};
      const root = await navigator.storage.getDirectory();
      const folders = [
        { at: "", handle: await root.getDirectoryHandle(documents, { create: true }) },
      ];
      for (const { at, handle } of folders) {
        for await (const [name, entry] of handle.entries()) {
          if (entry.kind === "directory") folders.push({ at: `${at}${name}/`, handle: entry });
          else sizes[at + name] = (await entry.getFile()).size;
        }
      }
      return sizes;
    }, DOCUMENTS);
  }

  /** For files of a few megabytes at most. */
  async readFile(path: string) {
    const dataUrl = await this.page.evaluate(
      async (names) => {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
        const reader = new FileReader();
        reader.readAsDataURL(await (await folder.getFileHandle(names.at(-1)!)).getFile());
        await new Promise((done) => reader.addEventListener("loadend", done));
        return reader.result as string;
      },
      [DOCUMENTS, ...path.split("/")],
    );
    return Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
  }

  /** Playwright keeps every page visible, so this tells the page what a change of tabs would. */
  async setForeground(inForeground: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      inForeground ? "visible" : "hidden",
    );
  }

  async warnOfLowMemory() {
    await this.page.evaluate((name) => dispatchEvent(new Event(name)), MEMORY_WARNING_EVENT);
  }

  async setAirplaneMode(on: boolean) {
    await this.page.context().setOffline(on);
  }
}
