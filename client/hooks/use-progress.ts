import { useEffect } from "react";
import type { ViewProps } from "react-native";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { motion } from "@/constants/theme";
import { toPercent } from "@/lib/format";

import { useAnnouncement } from "./use-announcement";

/** A screen reader hears progress in steps of this many percent. */
const ANNOUNCED_STEP = 25;

interface Progress {
  /** Eases towards the fraction. */
  shown: SharedValue<number>;
  accessibilityProps: ViewProps;
}

/** What a progress bar and a progress ring share. `fraction` runs from 0 to 1. */
export function useProgress(label: string, fraction: number): Progress {
  const shown = useSharedValue(fraction);
  useEffect(() => {
    shown.set(withTiming(fraction, { duration: motion.normalMs }));
  }, [shown, fraction]);

  const percent = toPercent(fraction);
  const step = percent - (percent % ANNOUNCED_STEP);
  useAnnouncement(step > 0 ? `${label}, ${step}%` : null);

  return {
    shown,
    accessibilityProps: {
      accessible: true,
      role: "progressbar",
      "aria-label": label,
      "aria-valuemin": 0,
      "aria-valuemax": 100,
      "aria-valuenow": percent,
    },
  };
}
