import type { App } from "./support/app";
import { expect, test } from "./support/fixtures";
import { savedAudio } from "./support/studio";

/** A paragraph is a chunk of its own, so a job on these lasts four chunks. */
const PARAGRAPHS = "The wren sings.\n\nThe rook waits.\n\nThe lark climbs.\n\nThe dove sleeps.";

const text = (app: App) => app.page.getByRole("textbox", { name: "Text to speak" });
const seed = (app: App) => app.page.getByRole("textbox", { name: "Seed" });

async function generate(app: App, words: string) {
  await text(app).fill(words);
  await app.button("Generate").click();
}

test("a bad seed names the range, and spaces round a good one are ignored", async ({
  readyApp,
  page,
}) => {
  await text(readyApp).fill("Hello world");
  for (const typed of ["", "-1", "1.5", "4294967296"]) {
    await seed(readyApp).fill("7");
    await expect(page.getByTestId("seed-error")).toBeHidden();
    await seed(readyApp).fill(typed);
    await expect(seed(readyApp)).toHaveValue(typed);
    await expect(page.getByTestId("seed-error")).toContainText("0 to 4,294,967,295");
    await expect(readyApp.button("Generate")).toBeDisabled();
  }

  await readyApp.button("Draw a random seed").click();
  await expect(seed(readyApp)).toHaveValue(/^\d+$/);
  await expect(readyApp.button("Generate")).toBeEnabled();

  await seed(readyApp).fill(" 42 ");
  await readyApp.button("Generate").click();
  await expect(page.getByTestId("result-seed")).toHaveText("42");
});

test("text with nothing to say, or not in English, makes no job", async ({ readyApp, page }) => {
  for (const blank of ["", " \n "]) {
    await text(readyApp).fill(blank);
    await expect(readyApp.button("Generate")).toBeDisabled();
  }
  for (const wordless of ['""', "...", "🎉"]) {
    await text(readyApp).fill(wordless);
    await expect(page.getByTestId("text-error")).toBeHidden();
    await readyApp.button("Generate").click();
    await expect(page.getByTestId("text-error")).toContainText("nothing to say");
  }
  await generate(readyApp, "Meet me in 東京.");
  await expect(page.getByTestId("text-error")).toContainText(/English only.*東京/);
  expect(await savedAudio(readyApp)).toEqual([]);
});

test("the counter counts characters, and a paste past the limit is kept whole", async ({
  readyApp,
  page,
}) => {
  const counter = page.getByTestId("text-counter");
  await text(readyApp).fill("Hi 🎉");
  await expect(counter).toHaveText("4 / 2,000");

  const full = "word ".repeat(400);
  await text(readyApp).fill(full);
  await expect(counter).toHaveText("2,000 / 2,000");
  await expect(readyApp.button("Generate")).toBeEnabled();

  await text(readyApp).fill(`${full}s`);
  await expect(counter).toHaveText("2,001 / 2,000");
  await expect(text(readyApp)).toHaveValue(`${full}s`);
  await expect(page.getByTestId("text-error")).toContainText("2,000 characters");
  await expect(readyApp.button("Generate")).toBeDisabled();
});

test("the last voice and seed survive a restart", async ({ readyApp, page }) => {
  await readyApp.button(/^Voice: Linnet/).click();
  await expect(page.getByRole("radio", { name: /^Linnet/ })).toBeChecked();
  await page.getByRole("radio", { name: /^Heron/ }).click();
  await seed(readyApp).fill("4294967295");

  await page.reload();
  await expect(readyApp.button(/^Voice: Heron/)).toBeVisible();
  await expect(seed(readyApp)).toHaveValue("4294967295");
  await generate(readyApp, "Hello world");
  await expect(page.getByTestId("result-voice")).toHaveText("Heron");
});

test("a start that fails can be tried again, and nothing is lost", async ({ readyApp, page }) => {
  await seed(readyApp).fill("42");
  await page.route("**/*.ttf*", (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("heading", { name: "Hushwren could not start" })).toBeVisible();

  await page.unrouteAll();
  await readyApp.button("Try again").click();
  await expect(seed(readyApp)).toHaveValue("42");
});

test.describe("while a job runs", () => {
  test.use({ chunkDelayMs: 600 });

  /** Long enough that a test can act before it ends, however busy the machine is. */
  const LONG = `${PARAGRAPHS}\n\n`.repeat(20);

  test("a second one is Queued, and runs when the first is cancelled", async ({
    readyApp,
    page,
  }) => {
    await generate(readyApp, LONG);
    await readyApp.button("Generate").click();
    await generate(readyApp, "Second in line.");
    await expect(page.getByTestId("job-state")).toHaveText([/^Generating \d+%$/, "Queued"]);
    await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");

    await readyApp.button("Cancel").first().click();
    await expect(page.getByTestId("result-text")).toHaveText("Second in line.");
    expect(await savedAudio(readyApp)).toHaveLength(1);
  });

  test("Cancel keeps the text and is no error", async ({ readyApp, page }) => {
    await generate(readyApp, LONG);
    await readyApp.button("Cancel").click();
    await expect(page.getByTestId("job")).toBeHidden();
    await expect(page.getByRole("alert")).toBeHidden();
    await expect(text(readyApp)).toHaveValue(LONG);
    expect(await savedAudio(readyApp)).toEqual([]);
  });

  test("a failure says why, keeps the text and frees the queue", async ({ readyApp, page }) => {
    await generate(readyApp, LONG);
    await expect(page.getByRole("progressbar")).toBeVisible();
    await readyApp.warnOfLowMemory();
    await expect(page.getByRole("alert")).toHaveText(
      "Not enough memory — close other apps or shorten text",
    );
    await expect(text(readyApp)).toHaveValue(LONG);

    await generate(readyApp, "Shorter.");
    await expect(page.getByTestId("job-error")).toHaveCount(0);
    await expect(page.getByTestId("result-text")).toHaveText("Shorter.");
  });

  test("Result opens only if the user is still on Compose", async ({ readyApp, page }) => {
    await generate(readyApp, PARAGRAPHS);
    await readyApp.button(/^Voice:/).click();
    await expect(page.getByTestId("waiting-result")).toBeAttached();
    await expect(page.getByRole("radiogroup")).toBeVisible();
    await expect(page.getByTestId("result-screen")).toHaveCount(0);

    await readyApp.button("Back").click();
    await readyApp.button(/^Your speech is ready/).click();
    await expect(page.getByTestId("result-text")).toHaveText(PARAGRAPHS);
  });

  test("a result that waits on Compose goes when its entry does", async ({ readyApp, page }) => {
    await generate(readyApp, PARAGRAPHS);
    await page.getByTestId("tab-history").click();
    await expect(page.getByTestId("waiting-result")).toBeAttached();
    await readyApp.button("Clear all").click();
    await page.getByTestId("clear-history").getByRole("button", { name: "Clear all" }).click();
    await expect(page.getByTestId("waiting-result")).toHaveCount(0);
  });
});
