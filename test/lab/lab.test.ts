import { expect, test } from "vitest";

import type { Studio } from "@shared/studio";
import { isUnfinished } from "@shared/speech/job";

import { createSineSynth } from "../stand-ins/sine-synth";
import { digestOf, generate, LONG_TEXT, newVoice, readyStudio, speak } from "../support/studio";
import { until } from "../support/until";

const selectedNames = ({ lab }: Studio) => lab.store.getState().selected.map(({ name }) => name);
const rows = ({ lab }: Studio) => lab.store.getState().session!.rows;
const states = (studio: Studio) => rows(studio).map(({ state }) => state);
const idOf = ({ voices }: Studio, name: string) =>
  voices.store.getState().voices.find((voice) => voice.name === name)!.id;
const select = (studio: Studio, ...names: string[]) =>
  studio.lab.select(names.map((name) => idOf(studio, name)));
const ended = ({ lab }: Studio) =>
  until(lab.store, ({ session }) => !session!.rows.some(isUnfinished));

test("eight voices are selected at first: favorites, then the user's, then built-in", async () => {
  const { studio } = await readyStudio();
  await studio.voices.add(newVoice("Mine"));
  await studio.voices.setFavorite(idOf(studio, "Merlin"), true);
  expect(selectedNames(studio).join(" ")).toBe("Merlin Mine Linnet Lark Dove Tern Heron Rook");
});

test("the user's choice stays as voices are added, and loses one that is deleted", async () => {
  const { studio } = await readyStudio();
  const mine = await studio.voices.add(newVoice("Mine"));
  select(studio, "Rook", "Mine", "Lark");
  await studio.voices.add(newVoice("Later"));
  expect(selectedNames(studio)).toEqual(["Mine", "Lark", "Rook"]);
  await studio.voices.remove(mine.id);
  expect(selectedNames(studio)).toEqual(["Lark", "Rook"]);
});

test("what cannot be run is refused, queues nothing and keeps the last run", async () => {
  const { studio } = await readyStudio();
  const { lab } = studio;
  select(studio, "Lark", "Rook");
  lab.runAll("é".normalize("NFD").repeat(500), 7);
  const { session, candidates } = await ended(studio);
  expect(states(studio)).toEqual(["done", "done"]);

  expect(() => lab.select(candidates.slice(0, 9).map(({ id }) => id))).toThrow("up to 8");
  expect(() => lab.runAll("a".repeat(501), 7)).toThrow("500 characters");
  expect(() => lab.runAll("...", 7)).toThrow("nothing to say");
  expect(() => lab.runAll("Hello", -1)).toThrow("whole number");
  select(studio, "Lark");
  expect(() => lab.runAll("Hello", 7)).toThrow("2 to 8");

  expect(studio.speech.store.getState().jobs).toEqual([]);
  expect(lab.store.getState().session).toBe(session);
});

test("rows run in turn behind Compose's job, each with its own progress", async () => {
  const { studio } = await readyStudio();
  select(studio, "Lark", "Rook");
  generate(studio);
  studio.lab.runAll(LONG_TEXT, 7);
  studio.lab.runAll(LONG_TEXT, 7);
  expect(states(studio)).toEqual(["queued", "queued"]);

  const seen = new Set<string>();
  studio.lab.store.subscribe(() => seen.add(rows(studio).map(({ progress }) => progress) + ""));
  await ended(studio);
  expect([...seen].join(" ")).toBe("0,0 0.25,0 0.5,0 0.75,0 1,0 1,0.25 1,0.5 1,0.75 1,1");
  const sources = studio.history.store.getState().entries.map(({ source }) => source);
  expect(sources).toEqual(["lab", "lab", "compose"]);
});

test("a row's audio is Compose's, byte for byte, and no two rows are alike", async () => {
  const { studio, device } = await readyStudio();
  await studio.voices.add(newVoice("Mine"));
  select(studio, "Mine", "Lark", "Rook");
  studio.lab.runAll("Hello world", 7);
  await ended(studio);

  const digests = new Set<string>();
  for (const { voiceId, generationId } of rows(studio)) {
    const digest = digestOf(device, (await studio.history.get(generationId!))!.audioPath);
    expect(digestOf(device, (await speak(studio, { voiceId, seed: 7 })).audioPath)).toBe(digest);
    digests.add(digest);
  }
  expect(digests.size).toBe(3);
});

test("a row that fails, or whose voice is deleted, does not stop the rest", async () => {
  const sine = createSineSynth();
  const { studio } = await readyStudio({
    synth: {
      ...sine,
      synthesize: (chunks, voice, ...rest) =>
        voice.kind === "builtin" && voice.key === "af_bella"
          ? Promise.reject(new Error("No sound"))
          : sine.synthesize(chunks, voice, ...rest),
    },
  });
  const mine = await studio.voices.add(newVoice("Mine"));
  select(studio, "Mine", "Lark", "Rook");
  await sine.suspend();
  studio.lab.runAll("Hello world", 7);
  await studio.voices.remove(mine.id);
  sine.resume();
  await ended(studio);
  expect(rows(studio)).toMatchObject([
    { state: "error", voiceNameSnapshot: "Mine", message: "Voice deleted" },
    { state: "error", message: "The speech could not be made (No sound)" },
    { state: "done" },
  ]);
});

test("Cancel all shows at once, keeps what is done and spares Compose's job", async () => {
  const { studio } = await readyStudio({ chunkDelayMs: 5 });
  select(studio, "Linnet", "Lark", "Rook");
  studio.lab.runAll(LONG_TEXT, 7);
  const composed = generate(studio);
  await until(studio.lab.store, ({ session }) => session!.rows[1].progress > 0);
  studio.lab.cancelAll();
  expect(states(studio)).toEqual(["done", "cancelled", "cancelled"]);
  expect((await composed.finished).state).toBe("done");
  expect(studio.history.store.getState().entries).toHaveLength(2);

  studio.lab.runAll(LONG_TEXT, 7);
  await ended(studio);
  expect(states(studio)).toEqual(["done", "done", "done"]);
});

test("Delete model cancels the run", async () => {
  const { studio } = await readyStudio({ chunkDelayMs: 50 });
  studio.lab.runAll(LONG_TEXT, 7);
  await studio.model.remove();
  expect(states(studio)).toEqual(Array(8).fill("cancelled"));
  expect(() => studio.lab.runAll("Hello", 7)).toThrow("Download the speech model");
});
