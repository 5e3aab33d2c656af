import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radius } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useProgress } from "@/hooks/use-progress";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  testID?: string;
}

export function ProgressBar({ label, fraction, testID }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const { shown, accessibilityProps } = useProgress(label, fraction);
  const fill = useAnimatedStyle(() => ({ width: `${shown.get() * 100}%` }));
  return (
    <View
      {...accessibilityProps}
      style={[styles.bar, { backgroundColor: colors.track }]}
      testID={testID}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.accentLine }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: "hidden" },
});
