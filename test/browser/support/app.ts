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

  /** Before a tap on what has taken the last one's place, which would else be half of a double tap. */
  async outlastDoubleTap() {
    await this.page.waitForTimeout(300);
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
      // The app may remove a file or a folder between its listing and the look at it.
      const skipIfGone = (error: DOMException) => {
        if (error.name !== "NotFoundError") throw error;
      };
      const visit = async ({ at, handle }: (typeof folders)[number]) => {
        for await (const [name, entry] of handle.entries()) {
          if (entry.kind === "directory") folders.push({ at: `${at}${name}/`, handle: entry });
          else await entry.getFile().then(({ size }) => (sizes[at + name] = size), skipIfGone);
        }
      };
      for (const folder of folders) await visit(folder).catch(skipIfGone);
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

  /** All that is stored but the model, SQLite's file and the settings included. For small tests. */
  async storedBytes() {
    const parts = await this.page.evaluate(async () => {
      const found = [[...new TextEncoder().encode(JSON.stringify(localStorage))]];
      const folders = [await navigator.storage.getDirectory()];
      for (const folder of folders) {
        for await (const entry of folder.values()) {
          if (entry.kind === "directory") folders.push(entry);
          else if (!entry.name.endsWith(".onnx")) {
            found.push([...new Uint8Array(await (await entry.getFile()).arrayBuffer())]);
          }
        }
      }
      return found;
    });
    return Buffer.concat(parts.map((part) => Buffer.from(part)));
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
