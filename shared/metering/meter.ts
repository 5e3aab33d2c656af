import { createStore } from "zustand/vanilla";

import type { Unsubscribe } from "../device/lifecycle";
import type { ReadonlyStore } from "../store";
import type { Frame } from "./frames";
import { BLANK_READOUT, createReadout, type Readout } from "./readout";

/** What the screen shows of the microphone. */
export interface Meter {
  readout: ReadonlyStore<Readout>;
  /** Tells of each buffer's frames, for the parts that move. */
  onFrames(listener: (frames: Frame[]) => void): Unsubscribe;
}

interface MeterInput extends Meter {
  show(frames: Frame[]): void;
  /** Forgets all that it has heard. */
  reset(): void;
  clearClipLamp(): void;
}

export function createMeter(): MeterInput {
  const readout = createStore(() => BLANK_READOUT);
  const listeners = new Set<(frames: Frame[]) => void>();
  let read = createReadout();

  return {
    readout,
    onFrames(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    show(frames) {
      for (const listener of listeners) listener(frames);
      readout.setState((shown) => frames.reduce(read, shown));
    },
    reset() {
      read = createReadout();
      readout.setState(BLANK_READOUT);
    },
    clearClipLamp: () => readout.setState({ clipped: false }),
  };
}
