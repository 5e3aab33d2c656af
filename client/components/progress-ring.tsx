import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/contexts/theme-context";
import { useProgress } from "@/hooks/use-progress";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE = 6;

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  size: number;
  children: ReactNode;
}

export function ProgressRing({ label, fraction, size, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const { shown, accessibilityProps } = useProgress(label, fraction);
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));
  return (
    <View {...accessibilityProps} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size} fill="none">
          <Circle {...ring} stroke={colors.divider} />
          <AnimatedCircle
            {...ring}
            stroke={colors.accentLine}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  fromTop: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] },
});
