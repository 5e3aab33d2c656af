import { useCallback, useEffect } from "react";
import { useFrameCallback, useSharedValue, type SharedValue } from "react-native-reanimated";

import { AT_REST, moveNeedles, type Needles, type PacedFrame } from "@shared/metering/ballistics";
import type { Meter } from "@shared/metering/meter";
import { paceFrames } from "@shared/metering/pacing";

/** The bar and the peak marker, moved on the UI thread for each frame that the display draws. */
export function useNeedles(meter: Meter, moving: boolean): SharedValue<Needles> {
  // Each thread writes only one of the two. `Date.now` is the clock that they share.
  const paced = useSharedValue<PacedFrame[]>([]);
  const needles = useSharedValue(AT_REST);

  useEffect(() => {
    let sent = paced.get();
    return meter.onFrames((frames) => paced.set((sent = paceFrames(sent, frames, Date.now()))));
  }, [meter, paced]);

  const move = useCallback(() => {
    "worklet";
    needles.set(moveNeedles(needles.get(), paced.get(), Date.now()));
  }, [needles, paced]);
  const loop = useFrameCallback(move, false);
  useEffect(() => loop.setActive(moving), [loop, moving]);

  return needles;
}
