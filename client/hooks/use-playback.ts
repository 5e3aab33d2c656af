import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { usePlayer } from "@/contexts/services-context";
import type { Clip } from "@/lib/player";

interface Playback {
  playing: boolean;
  error: string | null;
}

/** The player's state for one clip. A row renders again only when its own state changes. */
export function usePlayback(clipId: string): Playback {
  const { store } = usePlayer();
  const playing = useStore(store, (state) => state.clipId === clipId && state.playing);
  const error = useStore(store, (state) => (state.clipId === clipId ? state.error : null));
  return { playing, error };
}

/** How much of the clip has been played, from 0 to 1. */
export function usePlayedShare({ id, durationMs }: Clip): DerivedValue<number> {
  const { store, positionMs } = usePlayer();
  const current = useStore(store, (state) => state.clipId === id);
  return useDerivedValue(() => (current ? Math.min(1, positionMs.get() / durationMs) : 0));
}

/**
 * Stops the clip when its screen is left, since no control for it would be in view. A list, whose
 * rows come and go, names no clip.
 */
export function useStopOnLeave(clipId?: string): void {
  const player = usePlayer();
  useFocusEffect(useCallback(() => () => player.stop(clipId), [player, clipId]));
}
