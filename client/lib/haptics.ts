import * as Haptics from "expo-haptics";

import { isQuiet } from "./quiet";

const FEEDBACK = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  play: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type Haptic = keyof typeof FEEDBACK;

export function playHaptic(haptic: Haptic): void {
  if (!isQuiet()) void FEEDBACK[haptic]();
}
