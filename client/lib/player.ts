import {
  cancelAnimation,
  Easing,
  makeMutable,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { createStore } from "zustand/vanilla";

import { describeError } from "@shared/errors";
import type { History } from "@shared/history/history";
import type { ReadonlyStore } from "@shared/store";

import { isQuiet, quiet } from "./quiet";
import { END_MARGIN_MS, startSound } from "./sound";

/** A generation, or a row of History. */
export interface Clip {
  id: string;
  durationMs: number;
}

export interface PlayerState {
  /** The clip that the rest of the state, and the position, belong to. */
  clipId: string | null;
  playing: boolean;
  /** Written for the user. */
  error: string | null;
}

/** The app's one player, so that one sound plays at a time. */
export interface Player {
  store: ReadonlyStore<PlayerState>;
  /** Moves on the UI thread. */
  positionMs: SharedValue<number>;
  /** Goes on from the clip's position, or from its start if another clip came between. */
  play(clip: Clip): void;
  pause(): void;
  seek(clip: Clip, positionMs: number): void;
  /** Stops the clip if it is the current one. Without a clip, stops whichever is. */
  stop(clipId?: string): void;
}

const IDLE: PlayerState = { clipId: null, playing: false, error: null };

export function createPlayer(history: History): Player {
  const store = createStore<PlayerState>(() => IDLE);
  const positionMs = makeMutable(0);
  let endSound: (() => void) | undefined;

  function pause(): void {
    endSound?.();
    endSound = undefined;
    cancelAnimation(positionMs);
    store.setState({ playing: false });
  }

  function glide(fromMs: number, toMs: number): void {
    positionMs.set(Math.min(fromMs, toMs));
    positionMs.set(
      withTiming(toMs, {
        duration: Math.max(0, toMs - fromMs),
        easing: Easing.linear,
        // This is the sound's position, not an ornament.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  function cue(clip: Clip, atMs: number): void {
    pause();
    positionMs.set(atMs);
    store.setState({ clipId: clip.id, error: null });
  }

  function playFrom(clip: Clip, atMs: number): void {
    if (isQuiet()) return;
    const fromMs = clip.durationMs - atMs < END_MARGIN_MS ? 0 : atMs;
    cue(clip, fromMs);
    store.setState({ playing: true });
    endSound = startSound(() => history.audioUri(clip.id), fromMs, {
      onPosition: (nowMs) => glide(nowMs, clip.durationMs),
      onFinish: () => cue(clip, 0),
      onInterrupt: pause,
      onError(error) {
        pause();
        store.setState({ error: describeError(error, "The audio could not be played") });
      },
    });
  }

  function stop(clipId?: string): void {
    if (clipId && store.getState().clipId !== clipId) return;
    pause();
    store.setState(IDLE);
  }

  quiet.subscribe(() => {
    if (isQuiet()) pause();
  });
  history.store.subscribe(({ entries }) => {
    const { clipId } = store.getState();
    if (clipId && !entries.some(({ id }) => id === clipId)) stop(clipId);
  });

  return {
    store,
    positionMs,
    pause,
    stop,
    play: (clip) => playFrom(clip, store.getState().clipId === clip.id ? positionMs.get() : 0),
    seek(clip, atMs) {
      const { clipId, playing } = store.getState();
      if (playing && clipId === clip.id && atMs < clip.durationMs - END_MARGIN_MS) {
        playFrom(clip, atMs);
      } else {
        cue(clip, atMs);
      }
    },
  };
}
