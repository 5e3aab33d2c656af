import { beforeAll, describe, expect, test } from "vitest";

import { judgeTake } from "@shared/enrollment/verdict";
import { createCoach } from "@shared/metering/coach";

import { speakPassage } from "./engine-speech";
import { atLevel, framesOf, join, mix, noise, RATE, silence, tone } from "./signals";

/** 6 s, by the engine. */
let speech: Float32Array;
beforeAll(async () => {
  speech = (await speakPassage(1)).slice(0, 6 * RATE);
  expect(speech).toHaveLength(6 * RATE);
});

const say = (db: number) => atLevel(speech, db);
/** Hiss, rumble and the hum of the mains. */
const inRoom = (sound: Float32Array, db = -58) => {
  const seconds = sound.length / RATE;
  const rumble = mix(noise(seconds, db, { pole: 0.995 }), noise(seconds, db - 10, { seed: 2 }));
  return mix(sound, mix(rumble, tone(seconds, db - 2, { hertz: 120 })));
};
const knocks = (count: number) =>
  join(
    ...Array.from({ length: count }, (_, seed) => join(noise(0.1, -15, { seed }), silence(0.6))),
  );

describe("the verdict", () => {
  const cases: [string, string | null, () => Float32Array][] = [
    ["clean speech", null, () => inRoom(say(-22))],
    ["exactly 5 s", null, () => say(-22).slice(0, 5 * RATE)],
    ["just under 5 s", "short", () => say(-22).slice(0, 5 * RATE - 1)],
    ["nothing at all", "short", () => silence(0)],
    ["speech at -34, then 20 s of the room", null, () => inRoom(join(say(-34), silence(20)))],
    ["one peak at full scale", null, () => say(-22).fill(1, RATE, RATE + 1)],
    ["speech with noise 5 dB down", null, () => mix(say(-22), noise(6, -27, { pole: 0.8 }))],
    ["overdriven speech", "clipping", () => say(-6)],
    ["speech at -50", "quiet", () => inRoom(say(-50), -70)],
    [
      "speech at -50, then loud knocks",
      "quiet",
      () => inRoom(join(say(-50), silence(1), knocks(5)), -70),
    ],
    ["a hiss", "noSpeech", () => noise(10, -22)],
    ["an empty room", "noSpeech", () => inRoom(silence(30))],
    ["knocks", "noSpeech", () => inRoom(knocks(12))],
    ["a steady tone", "noSpeech", () => tone(10, -20)],
    ["digital silence", "silent", () => silence(10)],
  ];
  test.each(cases)("on %s is %s", (_, refusal, take) => {
    expect(judgeTake(framesOf(take())).refusal).toBe(refusal);
  });

  test("allows 10% of frames to clip, and no more", () => {
    const withClips = (count: number) =>
      framesOf(say(-25)).map((frame, at) => (at < count ? { ...frame, peakDb: 0 } : frame));
    expect(judgeTake(withClips(12)).refusal).toBeNull();
    expect(judgeTake(withClips(13)).refusal).toBe("clipping");
  });

  test("gives the same level with long pauses as without", () => {
    const levelOf = (take: Float32Array) => judgeTake(framesOf(inRoom(take))).speechDb!;
    expect(levelOf(join(silence(10), say(-30), silence(10)))).toBeCloseTo(levelOf(say(-30)), 0);
  });
});

describe("the coaching line", () => {
  /** Each line that is shown, with how many seconds it stays. */
  function lines(sound: Float32Array) {
    const shown: { advice: string; seconds: number }[] = [];
    for (const advice of framesOf(sound).map(createCoach())) {
      if (shown.at(-1)?.advice !== advice) shown.push({ advice, seconds: 0 });
      shown.at(-1)!.seconds += 0.05;
    }
    return shown;
  }

  const cases: [string, string[], () => Float32Array][] = [
    [
      "speech with long pauses",
      ["good"],
      () => inRoom(join(say(-34), silence(10), say(-34), silence(4))),
    ],
    [
      "moving away and back",
      ["good", "quiet", "good"],
      () => inRoom(join(say(-25), say(-48), say(-25)), -70),
    ],
    ["one peak", ["good"], () => inRoom(say(-25)).fill(1, 3 * RATE, 3 * RATE + 1)],
    ["overdriven speech", ["clipping"], () => say(-6)],
    ["an empty room", [], () => inRoom(silence(20))],
    ["rain", ["noisy"], () => noise(10, -30)],
    ["rain that starts later", ["good", "noisy"], () => join(inRoom(say(-22)), noise(10, -30))],
    ["a tone at -50", ["quiet"], () => tone(5, -50)],
    ["a tone at -20", ["good"], () => tone(20, -20)],
    ["a tone at -5", ["loud"], () => tone(5, -5)],
    ["digital silence", ["silent"], () => silence(2)],
    [
      "a microphone that drops out",
      ["good", "silent", "good"],
      () => join(inRoom(say(-25)), silence(3), inRoom(say(-25))),
    ],
  ];
  test.each(cases)("on %s says %j", (_, wanted, sound) => {
    const said = lines(sound()).map(({ advice }) => advice);
    expect(said.filter((advice) => advice !== "listening")).toEqual(wanted);
  });

  test("says that the room is noisy while someone speaks over it", () => {
    expect(lines(mix(say(-25), noise(6, -30))).at(-1)!.advice).toBe("noisy");
  });

  test.each([-42, -41, -40, -16, -14, -12])("does not flicker on speech at %i dBFS", (db) => {
    const shown = lines(inRoom(join(say(db), say(db), say(db)), -70)).slice(1, -1);
    expect(shown.filter(({ seconds }) => seconds < 1.49)).toEqual([]);
  });
});
