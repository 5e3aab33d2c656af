import type { Page } from "@playwright/test";

import { babble, join, noise, silence, tone } from "../metering/signals";
import { expect, openLevelCheck, record, test, waitForTimer } from "./support/microphone";

/** Where a part's right edge stands on the scale, in dBFS. */
async function shownDb(page: Page, part: string) {
  const track = (await page.getByTestId("level-track").boundingBox())!;
  const box = (await page.getByTestId(part).boundingBox())!;
  return 60 * ((box.x + box.width - track.x) / track.width - 1);
}

const columnsOf = async (page: Page, band: string) =>
  (await page.getByTestId(`strip-${band}`).getAttribute("d"))!.split("v").length - 1;

test("a -20 dBFS tone reads -20 dBFS", async ({ readyApp, page, microphone }) => {
  microphone.hear(tone(20, -20));
  await openLevelCheck(readyApp);
  await expect(page.getByTestId("level")).toHaveText("−20 dBFS");
  await expect.poll(() => shownDb(page, "level-bar")).toBeCloseTo(-20, 0);
  await expect.poll(() => shownDb(page, "peak-marker")).toBeCloseTo(-17, 0);
  await expect(page.getByTestId("coaching")).toHaveText("Good level");
});

test("the coaching line names each state", async ({ readyApp, page, microphone }) => {
  microphone.hear(noise(5, -58));
  await openLevelCheck(readyApp);
  await expect(page.getByTestId("coaching")).toHaveText("Say a few words to test");
  for (const [sound, words] of [
    [babble(10, -50), /^Too quiet/],
    [tone(10, -5), /^Loud/],
    [babble(10, -5), /^Clipping/],
    [noise(10, -30), /^Noisy room/],
    [silence(10), "No sound from the microphone"],
  ] as const) {
    await readyApp.setForeground(false);
    await microphone.expectOpen(false);
    microphone.hear(sound);
    await readyApp.setForeground(true);
    await expect(page.getByTestId("coaching")).toHaveText(words);
  }
});

test("a take that clips is refused, and its strip and lamp stay", async ({
  readyApp,
  page,
  microphone,
}) => {
  microphone.hear(join(babble(2.73, -22), babble(2.73, -5)));
  await openLevelCheck(readyApp);
  await record(readyApp, 6);
  await expect(page.getByTestId("take-message")).toContainText(/clipped.*Try again/);
  await expect(readyApp.button("Save")).toBeDisabled();
  await expect(page.getByRole("img", { name: "Clipped", exact: true })).toBeVisible();
  expect(await columnsOf(page, "clipping")).toBeGreaterThan(4);
  expect(await columnsOf(page, "good")).toBeGreaterThan(4);

  microphone.hear(babble(10, -22));
  await readyApp.button("Try again").click();
  await expect(page.getByRole("img", { name: "Not clipped" })).toBeVisible();
  await expect.poll(() => columnsOf(page, "clipping")).toBe(0);
});

test("on a small phone all is in view, and at 150% only the passage scrolls", async ({
  readyApp,
  page,
  microphone,
}) => {
  microphone.hear(babble(15, -22));
  await page.setViewportSize({ width: 375, height: 667 });
  await openLevelCheck(readyApp);
  await readyApp.button("Record").click();
  await waitForTimer(readyApp, 1);
  for (const part of [
    page.getByTestId("meter"),
    page.getByText(/^Each day/),
    readyApp.button("Stop"),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }

  await page.evaluate(() => localStorage.setItem("settings", JSON.stringify({ textZoom: 1.5 })));
  await page.reload();
  await openLevelCheck(readyApp);
  const scrolling = await page.getByTestId("enrollment").evaluate((screen) =>
    [...screen.querySelectorAll("div")]
      .filter((box) => getComputedStyle(box).overflowY === "auto")
      .filter((box) => box.scrollHeight > box.clientHeight + 1)
      .map((box) => box.dataset.testid),
  );
  expect(scrolling).toEqual(["passage"]);
  await expect(page.getByTestId("meter")).toBeInViewport({ ratio: 0.99 });
  await expect(readyApp.button("Record")).toBeInViewport({ ratio: 0.99 });
});
