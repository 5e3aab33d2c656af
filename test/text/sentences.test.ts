import { expect, test } from "vitest";
import { splitSentences } from "@shared/text/sentences";

// "|" marks each boundary.
test.each([
  "The crate weighs 12.5 kg.",
  "Ask Prof. Oak at example.org today.",
  "It costs $3.50.|Pay by Friday!|Will you?",
  "We met J. R. Patel and Mrs. Cole.|They left.",
  "She moved to the U.K.|Then she wrote.",
  "The U.S. Senate meets at 9 a.m. on Jan. 5.",
  "See fig. 3 on p. 12.|No.|We won't.",
  "Turn left on Elm St.|It is near St. Luke's.",
  '"Stop!" he said.|"Why?"|Nobody knew.',
  "Well... maybe not.|I tried...|Nothing worked.",
  "1. Mix the flour|2. Add the eggs|3. Bake",
  "see you soon.|bring snacks, drinks etc. if you can",
])("%s", (marked) => {
  expect(splitSentences(marked.replaceAll("|", " "))).toEqual([marked.split("|")]);
});

test("a missing space after a full stop is mended, but not inside an address", () => {
  expect(splitSentences("We left.Write to Ann.Lee@example.org")).toEqual([
    ["We left.", "Write to Ann.Lee@example.org"],
  ]);
});
