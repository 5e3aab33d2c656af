import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { beforeAll, expect, jest, test } from "@jest/globals";
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry } from "react-native";

import { MODEL_URL } from "@shared/model/pinned-model";

import { audio } from "./native/audio";
import { requests } from "./native/fetch";
import { host } from "./native/host";
import { picker, shared, sheet } from "./native/system";

const CARD = path.join(__dirname, "../fixtures/release-1/clone.voicecard");
const PATIENCE = { timeout: 60_000, interval: 250 };

/** Each touch lands elsewhere, or the app would take two in a row for a double tap. */
let touches = 0;
const touch = () => ({ nativeEvent: { pageX: 0, pageY: 50 * touches++ } });

async function press(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole("button", { name }, PATIENCE), touch());
}

function loudSeconds(m4a: string) {
  const pcm = execFileSync("ffmpeg", ["-v", "error", "-i", m4a, "-f", "f32le", "-"]);
  const samples = new Float32Array(new Uint8Array(pcm).buffer);
  return samples.filter((sample) => Math.abs(sample) > 0.02).length / 24_000;
}

// A first download may take longer than a test is allowed.
beforeAll(() => host.ensureModel(), 900_000);

test("the phone's entry downloads the model, speaks, plays, shares and imports a card", async () => {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../client/index");
  render(createElement(register.mock.lastCall![1]()));

  await press(/^Download/);
  fireEvent.changeText(await screen.findByTestId("text", {}, PATIENCE), "Hello world, 42 wrens.");
  await press("Generate");
  await screen.findByText(/^RTF \d+\.\d\d×$/, {}, PATIENCE);

  await waitFor(() => expect(audio.heard).toHaveLength(1), PATIENCE);
  expect(loudSeconds(audio.heard[0])).toBeGreaterThan(0.5);

  // The second tap comes while the sheet is still on its way up.
  sheet.closed = new Promise(() => {});
  await press("Share M4A");
  await press("Share M4A");
  await act(() => sleep(500));
  expect(shared).toHaveLength(1);
  expect(shared[0].bytes).toEqual(new Uint8Array(fs.readFileSync(audio.heard[0])));

  await press("Back");
  await fireEventAsync.press(screen.getByTestId("tab-voices"), touch());
  picker.file = path.join(host.folder, "picked.voicecard");
  fs.copyFileSync(CARD, picker.file);
  await press("Import card");
  await press("Add to library");
  const { name } = JSON.parse(fs.readFileSync(CARD, "utf8"));
  await screen.findByRole("button", { name: `Actions for ${name}` }, PATIENCE);
  await fireEventAsync.press(screen.getByTestId("tab-compose"), touch());
  await press(/^Voice: /);
  await fireEventAsync.press(screen.getByRole("radio", { name: new RegExp(`^${name},`) }), touch());
  await press("Generate");
  await waitFor(() => expect(audio.heard).toHaveLength(2), PATIENCE);
  const [builtin, clone] = audio.heard.map((file) => fs.readFileSync(file));
  expect(clone.equals(builtin)).toBe(false);
  expect(loudSeconds(audio.heard[1])).toBeGreaterThan(0.5);

  expect(requests).toEqual([`HEAD ${MODEL_URL}`, `GET ${MODEL_URL}`]);
});
