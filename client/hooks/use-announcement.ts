import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say `message` when it appears, and again whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
