import { useCallback, useEffect } from "react";
import { useFrameCallback, useSharedValue, type SharedValue } from "react-native-reanimated";

import { AT_REST, moveNeedles, type Needles, type PacedFrame } from "@shared/metering/ballistics";
import type { Meter } from "@shared/metering/meter";
import { paceFrames } from "@shared/metering/pacing";

/** The bar and the peak marker, moved on the UI thread for each frame that the display draws. */
export function useNeedles(meter: Meter, live: boolean): SharedValue<Needles> {
  // While it runs each thread writes only one of the two. `Date.now` is the clock that they share.
  const paced = useSharedValue<PacedFrame[]>([]);
  const needles = useSharedValue(AT_REST);

  const move = useCallback(() => {
    "worklet";
    needles.set(moveNeedles(needles.get(), paced.get(), Date.now()));
  }, [needles, paced]);
  const loop = useFrameCallback(move, false);

  useEffect(() => {
    loop.setActive(live);
    paced.set([]);
    needles.set(AT_REST);
    let sent: PacedFrame[] = [];
    return meter.onFrames((frames) => paced.set((sent = paceFrames(sent, frames, Date.now()))));
  }, [meter, loop, live, needles, paced]);

  return needles;
}
