import type { Page } from "@playwright/test";
import axe from "axe-core";

import { writeCard } from "../../shared/voices/voice-card";
import { babble } from "../metering/signals";
import { photo } from "../voices/photos";
import { sampleCard } from "../voices/sample-card";
import { chooseAction, importCard, importVoice } from "./support/cards";
import { layoutFaults } from "./support/clipping";
import { expect, test } from "./support/microphone";
import { addEntries } from "./support/studio";
import { settle, tour, zoomToLargest } from "./support/tour";

/** Each theme meets axe in one layout. The last window is the one that the tour goes on in. */
const WINDOWS = [
  { width: 1180, height: 820, axeIn: "dark" },
  { width: 768, height: 1024 },
  { width: 320, height: 568 },
  { width: 390, height: 844, axeIn: "light" },
] as const;

/** The tour's own text and voice name, which lists may shorten. */
const QUOTED = /The wren sings|The narrator/;

const seriousViolations = (page: Page) =>
  page.evaluate(async () => {
    const { run } = (window as unknown as { axe: typeof axe }).axe;
    const { violations } = await run({ resultTypes: ["violations"] });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
  });

test("acceptance 12: text zoom", async ({ readyApp, page, microphone }) => {
  test.slow();
  microphone.hear(babble(15, -22));
  await page.evaluate(axe.source);
  await zoomToLargest(readyApp);
  await expect(page.getByText("Generate", { exact: true })).toHaveCSS("font-size", "27px");

  const faults: string[] = [];
  await tour(readyApp, async (stop) => {
    for (const { width, height, ...window } of WINDOWS) {
      const colorScheme = "axeIn" in window ? window.axeIn : undefined;
      await page.setViewportSize({ width, height });
      if (colorScheme) await page.emulateMedia({ colorScheme });
      await settle(readyApp);
      const found = await layoutFaults(page, QUOTED);
      if (colorScheme) found.push(...(await seriousViolations(page)));
      faults.push(...found.map((fault) => `${stop} at ${width}: ${fault}`));
    }
  });
  expect(faults).toEqual([]);
});

test("a screen that crashes gives way to the recovery screen, and nothing stored is lost", async ({
  readyApp,
  page,
}) => {
  await addEntries(readyApp, "Hello world");
  // The text's counter formats a number while it renders.
  const mend = await page.evaluateHandle(() => {
    const { toLocaleString } = Number.prototype;
    const install = (value: unknown) => Object.assign(Number.prototype, { toLocaleString: value });
    install(() => {
      throw new Error("No locale");
    });
    return () => void install(toLocaleString);
  });
  await page.getByTestId("text").fill("Hello");
  await expect(page.getByTestId("recovery-screen")).toContainText(
    /Something went wrong.*No locale/,
  );
  await mend.evaluate((run) => run());

  await readyApp.button("Try again").click();
  await readyApp.expectCompose();
  await page.getByTestId("tab-history").click();
  await expect(page.getByTestId("history-text")).toHaveText(["Hello world"]);
});

test("a result shows its own voice's picture, whoever has its name by now", async ({
  readyApp,
  page,
}) => {
  await importCard(readyApp, writeCard(sampleCard("Mine", { picture: photo(64, 64) })));
  await chooseAction(readyApp, "Mine", "Use this voice");
  await addEntries(readyApp, "Hello world");

  await page.getByTestId("tab-voices").click();
  await chooseAction(readyApp, "Mine", "Rename");
  await page.getByTestId("new-name").fill("Renamed");
  await readyApp.button("Save").click();
  await importVoice(readyApp, "Mine");
  await page.getByTestId("tab-history").click();
  await page.getByTestId("history-open").click();
  await expect(page.getByTestId("result-voice")).toHaveText("Mine");
  await expect(page.getByTestId("result-screen").getByTestId("voice-picture")).toBeVisible();
});
