import { expect, test } from "./support/fixtures";
import { expectSavedAudio } from "./support/studio";

const PHONE = { width: 767, height: 820 };
const WINDOWS = [{ width: 768, height: 1024 }, { width: 1180, height: 820 }, PHONE];

test.use({ chunkDelayMs: 400, viewport: PHONE });

test("resizing across 768 points loses no typed text and no running job", async ({
  readyApp,
  page,
}) => {
  await page.getByTestId("tab-lab").click();
  await page.getByTestId("lab-text").fill("Typed in the Lab");
  await page.getByTestId("lab-seed").fill("7");
  await page.getByTestId("tab-compose").click();
  const spoken = "The wren sings.\n\n".repeat(20).trim();
  await page.getByTestId("text").fill(spoken);
  await page.getByTestId("seed").fill("42");
  await readyApp.button("Generate").click();
  await page.getByTestId("seed").fill("1.5");
  await page.getByTestId("text").fill("Typed meanwhile");

  for (const window of WINDOWS) {
    await page.setViewportSize(window);
    await expect(page.getByTestId("sidebar")).toHaveCount(window === PHONE ? 0 : 1);
    await expect(page.getByTestId("job-progress")).toBeVisible();
    await expect(page.getByTestId("text")).toHaveValue("Typed meanwhile");
    await expect(page.getByTestId("text")).toBeFocused();
    await expect(page.getByTestId("seed")).toHaveValue("1.5");
    await expect(page.getByTestId("lab-text")).toHaveValue("Typed in the Lab");
    await expect(page.getByTestId("lab-seed")).toHaveValue("7");
  }

  await expect(page.getByTestId("result-text")).toHaveText(spoken);
  await expectSavedAudio(readyApp, 1);
});
