import { AppState, Platform } from "react-native";

import { addLowMemoryListener, checkNativeMemory } from "@modules/native-media";
import { bestEffort } from "@shared/best-effort";
import type { Unsubscribe } from "@shared/device/lifecycle";

/** React Native passes the warning on for iOS only. */
export function onMemoryWarning(listener: () => void): Unsubscribe {
  const subscription =
    Platform.OS === "ios"
      ? AppState.addEventListener("memoryWarning", listener)
      : addLowMemoryListener(listener);
  return () => subscription.remove();
}

export function checkMemory(): void {
  void bestEffort("ask whether memory is short", checkNativeMemory());
}
