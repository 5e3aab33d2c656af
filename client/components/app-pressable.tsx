import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { motion, sizes } from "@/constants/theme";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { playHaptic, type Haptic } from "@/lib/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_DIMMING = 0.2;

export interface AppPressableProps extends Omit<
  PressableProps,
  "children" | "style" | "onPress" | "onPressIn" | "onPressOut" | "disabled"
> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Use "none" for a control that opens the microphone. */
  haptic?: Haptic | "none";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped. It owns the role, label, target size, motion and haptics. */
export function AppPressable({
  label,
  role = "button",
  onPress,
  haptic = "tap",
  style,
  ...props
}: AppPressableProps): ReactElement {
  const pressed = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 1 - motion.pressScale;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_DIMMING * pressed.get(),
    transform: [{ scale: 1 - shrink * pressed.get() }],
  }));

  // Play and Pause count as one label: they may follow each other as quickly as they like.
  const isMeant = useDoubleTapGuard(haptic === "play" ? haptic : label);

  function handlePress(event: GestureResponderEvent): void {
    if (!isMeant(event)) return;
    if (haptic !== "none") playHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => pressed.set(withSpring(1, motion.spring))}
      onPressOut={() => pressed.set(withSpring(0, motion.spring))}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
});
