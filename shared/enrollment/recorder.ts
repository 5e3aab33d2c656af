import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import { createAwakeSwitch } from "../device/keep-awake";
import { describeError } from "../errors";
import { createFramer, type Frame, type Framer } from "../metering/frames";
import { createMeter, type Meter } from "../metering/meter";
import type { OpenMicrophone } from "../metering/microphone";
import { openWatched } from "../metering/watched-microphone";
import { createMutex } from "../mutex";
import type { Platform } from "../platform";
import type { Recording } from "../speech/synth";
import type { ReadonlyStore } from "../store";
import { createTake, type Take } from "./take";
import { judgeTake, REFUSALS, type Verdict } from "./verdict";

const LEFT = "The recording stopped when you left this screen. Try again from the start.";
const CHANGED = "The recording stopped because the microphone changed. Try again from the start.";

/** The microphone is open only while "checking" and "recording". */
export type RecorderStatus =
  | { phase: "idle" | "denied" | "opening" | "checking" | "recording" }
  | { phase: "judged"; verdict: Verdict }
  /** `message` is written for the user. */
  | { phase: "interrupted"; message: string };

export const isLive = ({ phase }: RecorderStatus): boolean =>
  phase === "checking" || phase === "recording";

export const hasEnded = ({ phase }: RecorderStatus): boolean =>
  phase === "judged" || phase === "interrupted";

export interface RecorderState {
  status: RecorderStatus;
  /** The take so far. They stay after it ends, until the next level check. */
  frames: readonly Frame[];
}

export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  meter: Meter;
  /** Drops any take and starts a level check, asking for the permission if need be. */
  check(): void;
  record(): void;
  stop(): void;
  /**
   * Out of view, a take is ended and the microphone closed. Back in view, the permission is looked
   * at again and a level check goes on.
   */
  setInView(inView: boolean): void;
  /** The accepted take, for the caller to wipe. Null if there is none. */
  handOver(): Recording | null;
  /** Closes the microphone and wipes any take. */
  reset(): void;
}

export function createRecorder({
  microphone,
  keepAwake,
}: Pick<Platform, "microphone" | "keepAwake">): Recorder {
  const store = createStore<RecorderState>(() => ({ status: { phase: "idle" }, frames: [] }));
  const meter = createMeter();
  const setAwake = createAwakeSwitch(keepAwake, "recording");
  // One opening or closing at a time, since they share the phone's one audio session.
  const inTurn = createMutex();
  let opened: OpenMicrophone | null = null;
  let checkFramer: Framer | null = null;
  let take: Take | null = null;
  let inView = false;
  let checkWanted = false;

  const isIn = (...phases: RecorderStatus["phase"][]): boolean =>
    phases.includes(store.getState().status.phase);
  const isListening = (): boolean => isLive(store.getState().status);

  function enter(status: RecorderStatus): void {
    store.setState({ status });
    setAwake(isIn("recording"));
    if (isListening()) return;
    checkFramer?.wipe();
    checkFramer = null;
    if (!opened) return;
    const closing = opened.close();
    opened = null;
    void inTurn(() => bestEffort("close the microphone", closing));
  }

  function dropTake(): void {
    take?.wipe();
    take = null;
  }

  function interrupt(message: string): void {
    dropTake();
    enter({ phase: "interrupted", message });
  }

  function stop(): void {
    if (!isIn("recording")) return;
    const verdict = judgeTake(store.getState().frames);
    if (verdict.refusal) dropTake();
    enter({ phase: "judged", verdict });
  }

  function hear({ samples, sampleRate }: Recording): void {
    if (isIn("checking")) {
      if (checkFramer?.sampleRate !== sampleRate) {
        checkFramer?.wipe();
        checkFramer = createFramer(sampleRate);
      }
      meter.show(checkFramer.push(samples));
    } else if (!take) {
      // This buffer began before Record was pressed, and holds the tap, so it is left out.
      take = createTake(sampleRate);
    } else if (take.sampleRate !== sampleRate) {
      interrupt(CHANGED);
    } else {
      meter.show(take.add(samples));
      store.setState({ frames: [...take.frames] });
      if (take.isFull()) stop();
    }
  }

  async function open(): Promise<void> {
    if (!isIn("opening")) return;
    const granted = await microphone.requestPermission();
    // Android's question sends the app to the background. Coming back opens the microphone.
    if (!isIn("opening")) return;
    if (!granted) return enter({ phase: "denied" });
    opened = await openWatched(microphone, {
      onBuffer(buffer) {
        if (isListening()) hear(buffer);
        buffer.samples.fill(0);
      },
      onLost() {
        if (isListening()) interrupt(REFUSALS.silent);
      },
    });
    // If the user left meanwhile, entering the same status again closes it.
    enter(isIn("opening") ? { phase: "checking" } : store.getState().status);
  }

  function startCheck(): void {
    dropTake();
    meter.reset();
    store.setState({ frames: [] });
    enter({ phase: "opening" });
    inTurn(open).catch((error: unknown) => {
      if (isIn("opening")) interrupt(describeError(error, "The microphone could not be opened"));
    });
  }

  /** It never asks: on Android each refusal would bring the app back into view, and ask again. */
  async function lookAtPermission(): Promise<void> {
    const permission = await microphone.permission();
    if (!inView || !isIn("idle", "denied")) return;
    if (checkWanted && permission === "granted") startCheck();
    else enter({ phase: checkWanted || permission === "denied" ? "denied" : "idle" });
  }

  return {
    store,
    meter,
    stop,
    check() {
      checkWanted = true;
      if (inView && !isIn("opening", "checking", "recording")) startCheck();
    },
    record() {
      if (!isIn("checking")) return;
      meter.clearClipLamp();
      enter({ phase: "recording" });
    },
    setInView(value) {
      inView = value;
      if (inView) void bestEffort("look at the microphone's permission", lookAtPermission());
      else if (isIn("recording")) interrupt(LEFT);
      else if (isIn("opening", "checking")) enter({ phase: "idle" });
    },
    handOver() {
      if (!take || !isIn("judged")) return null;
      const recording = take.handOver();
      take = null;
      return recording;
    },
    reset() {
      checkWanted = false;
      dropTake();
      enter({ phase: "idle" });
    },
  };
}
