import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import {
  bandOf,
  BANDS,
  CLIPPING_DB,
  GOOD_DB,
  LOUD_DB,
  SCALE_DB,
  scalePosition,
  type Band,
} from "@shared/metering/bands";
import type { Meter } from "@shared/metering/meter";

import { AxisLabels, type AxisLabel } from "./axis-labels";
import { BAND_COLORS, formatDb, growthAt, strokePath } from "./look";
import { useNeedles } from "./use-needles";

const HEIGHT = 28;
/** The marker stands out this far beyond the segments. */
const OVERHANG = 4;
const MARKER_WIDTH = 3;
/** One for each decibel. */
const SEGMENTS = -SCALE_DB;
const UNLIT_OPACITY = 0.28;

const LABELS: AxisLabel[] = [
  ...[SCALE_DB, GOOD_DB].map((db) => ({ text: formatDb(db), at: scalePosition(db) })),
  { text: formatDb(LOUD_DB), at: scalePosition(LOUD_DB), color: "warning" },
  { text: "0", at: 1, color: "error" },
  { text: "Quiet", at: scalePosition((SCALE_DB + GOOD_DB) / 2 + 1) },
  { text: "Good", at: scalePosition((GOOD_DB + LOUD_DB) / 2), color: "good" },
];

function Segments({ width, opacity = 1 }: { width: number; opacity?: number }): ReactElement {
  const { colors } = useTheme();
  const height = HEIGHT * growthAt(width);
  const pitch = width / SEGMENTS;
  const strokeWidth = 0.6 * pitch;
  const pathOf = (band: Band): string =>
    Array.from({ length: SEGMENTS }, (_, index) => index + 0.5)
      .filter((at) => bandOf({ rmsDb: SCALE_DB + at, peakDb: SCALE_DB }) === band)
      .map((at) => strokePath(at * pitch, height - 2 * OVERHANG - strokeWidth, height))
      .join("");
  return (
    <Svg width={width} height={height} style={{ opacity }}>
      {BANDS.map((band) => (
        <Path
          key={band}
          d={pathOf(band)}
          stroke={colors[BAND_COLORS[band]]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

interface LevelBarProps {
  meter: Meter;
  live: boolean;
  width: number;
}

/** RMS as a row of lit segments, and the peak as a marker. The number beside it speaks for both. */
export function LevelBar({ meter, live, width }: LevelBarProps): ReactElement {
  const { text, error } = useTheme().colors;
  const needles = useNeedles(meter, live);

  // An opening slides one way and the lit segments in it the other, so that nothing is laid out anew.
  const opening = useAnimatedStyle(() => ({
    transform: [{ translateX: (scalePosition(needles.get().barDb) - 1) * width }],
  }));
  const lit = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - scalePosition(needles.get().barDb)) * width }],
  }));
  const marker = useAnimatedStyle(() => {
    const { peakDb } = needles.get();
    return {
      opacity: peakDb > SCALE_DB ? 1 : 0,
      backgroundColor: peakDb > CLIPPING_DB ? error : text,
      transform: [{ translateX: scalePosition(peakDb) * (width - MARKER_WIDTH) }],
    };
  });

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} testID="level-track">
        <Segments width={width} opacity={UNLIT_OPACITY} />
        <Animated.View style={[styles.opening, opening]} testID="level-bar">
          <Animated.View style={lit}>
            <Segments width={width} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.marker, marker]} testID="peak-marker" />
      </View>
      <AxisLabels labels={LABELS} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs / 2 },
  track: { overflow: "hidden" },
  opening: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  marker: { position: "absolute", width: MARKER_WIDTH, height: "100%", borderRadius: radius.pill },
});
