import type { Microphone, MicrophoneListener, Permission } from "@shared/metering/microphone";

import { RATE } from "../metering/signals";

/** A microphone that hears what a test plays into it, in a phone's buffers of 100 ms. */
export function createStandInMicrophone() {
  const listeners = new Set<MicrophoneListener>();
  const state = {
    permission: "undecided" as Permission,
    /** What the user says when asked. */
    answer: async (): Promise<Permission> => "granted",
    asked: 0,
    /** Awaited while it opens. */
    opening: async () => {},
    /** Every buffer that the app was given. */
    buffers: [] as Float32Array[],
    openCount: () => listeners.size,
    play(samples: Float32Array, sampleRate = RATE) {
      for (let at = 0; at < samples.length; at += sampleRate / 10) {
        for (const listener of listeners) {
          state.buffers.push(samples.slice(at, at + sampleRate / 10));
          listener.onBuffer({ samples: state.buffers.at(-1)!, sampleRate });
        }
      }
    },
    unplug: () => listeners.forEach((listener) => listener.onLost()),
  };
  const microphone: Microphone = {
    permission: async () => state.permission,
    openSettings: async () => {},
    async requestPermission() {
      if (state.permission === "undecided") {
        state.asked++;
        state.permission = await state.answer();
      }
      return state.permission === "granted";
    },
    async open(listener) {
      await state.opening();
      listeners.add(listener);
      return { close: async () => void listeners.delete(listener) };
    },
  };
  return { microphone, mic: state };
}
