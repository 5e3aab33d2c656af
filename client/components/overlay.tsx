import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View, type ModalProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { InOverlayContext } from "@/hooks/use-double-tap-guard";

import { AppModal } from "./app-modal";

interface OverlayProps extends Pick<ModalProps, "visible" | "onDismiss"> {
  /** What a screen reader calls it. */
  label: string;
  /** At the foot of the window, in reach of a thumb, in place of the middle. */
  low?: boolean;
  /** Android's back button, or the Escape key. */
  onClose: () => void;
  /** Not for a form, where a stray tap would lose what was typed. */
  closesOnScrim?: boolean;
  /** A card that shrinks to the room there is, and scrolls inside. */
  children: ReactNode;
}

/** Dims the screen under a dialog or a menu, and keeps that clear of the edges and the keyboard. */
export function Overlay(props: OverlayProps): ReactElement {
  const { label, low, onClose, closesOnScrim, children, ...modal } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };
  return (
    <AppModal
      {...modal}
      transparent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={label}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View style={[styles.content, low && styles.low, margins]}>
          {closesOnScrim && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
          <InOverlayContext value>{children}</InOverlayContext>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
  },
  low: { justifyContent: "flex-end" },
});
