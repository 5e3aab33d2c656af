import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";

/** Reports only correct the position's glide, so they can be far apart. */
const REPORT_INTERVAL_MS = 500;

/** A sound that stops this close to its end has finished. */
export const END_MARGIN_MS = 50;

interface SoundEvents {
  onPosition(positionMs: number): void;
  onFinish(): void;
  /** The system paused it: a call, the background, headphones pulled out. */
  onInterrupt(): void;
  onError(error: unknown): void;
}

/**
 * Plays a file from a position until the returned function is called. Each start has a native
 * player of its own, so no late report of an earlier one can be taken for it.
 */
export function startSound(
  findUri: () => Promise<string>,
  fromMs: number,
  on: SoundEvents,
): () => void {
  let phase: "loading" | "seeking" | "playing" | "ended" = "loading";
  let release: (() => void) | undefined;

  const fail = (error: unknown): void => {
    if (phase !== "ended") on.onError(error);
  };

  async function open(): Promise<void> {
    const uri = await findUri();
    if (phase === "ended") return;
    // Set each time, because iOS stays in record mode after the microphone was open.
    await setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      shouldRouteThroughEarpiece: false,
      shouldPlayInBackground: false,
      interruptionMode: "doNotMix",
    });
    load(uri);
  }

  function load(uri: string): void {
    if (phase === "ended") return;
    const sound = createAudioPlayer({ uri }, { updateInterval: REPORT_INTERVAL_MS });

    async function begin(): Promise<void> {
      // Without the two tolerances iOS may land anywhere.
      if (fromMs > 0) await sound.seekTo(fromMs / 1000, 0, 0);
      if (phase === "seeking") sound.play();
    }

    function handleStatus(status: AudioStatus): void {
      if (status.error) return fail(status.error);
      if (status.didJustFinish) return on.onFinish();
      if (phase === "loading" && status.isLoaded) {
        phase = "seeking";
        begin().catch(fail);
      } else if (status.playing) {
        phase = "playing";
        on.onPosition(status.currentTime * 1000);
      } else if (phase === "playing" && sound.paused && !status.isBuffering) {
        const atEnd = (status.duration - status.currentTime) * 1000 < END_MARGIN_MS;
        if (atEnd) on.onFinish();
        else on.onInterrupt();
      }
    }

    const subscription = sound.addListener("playbackStatusUpdate", handleStatus);
    release = () => {
      subscription.remove();
      sound.pause();
      sound.remove();
      sound.release();
    };
  }

  open().catch(fail);
  return () => {
    phase = "ended";
    release?.();
  };
}
