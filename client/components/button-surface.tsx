import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { brand, radius, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

/** A screen has one `primary` control: its main action. */
export type ButtonVariant = "primary" | "secondary" | "tinted" | "plain" | "destructive";

interface ButtonLook {
  ink: ColorName;
  fill?: ColorName | "gold";
  border?: ColorName;
}

const LOOKS: Record<ButtonVariant, ButtonLook> = {
  primary: { ink: "onGold", fill: "gold" },
  secondary: { ink: "text", fill: "card", border: "track" },
  tinted: { ink: "accent", fill: "accentTint" },
  plain: { ink: "accent" },
  destructive: { ink: "error", fill: "errorTint" },
};

export function buttonLook(variant: ButtonVariant, disabled = false): ButtonLook {
  if (!disabled) return LOOKS[variant];
  return { ink: "secondary", fill: variant === "plain" ? undefined : "divider" };
}

/** The pill or disc behind a button's content. */
export function ButtonSurface({ look: { fill, border } }: { look: ButtonLook }): ReactElement {
  const { colors } = useTheme();
  if (fill === "gold") {
    return (
      <LinearGradient
        colors={brand.gold}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.surface}
      />
    );
  }
  return (
    <View
      style={[
        styles.surface,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
});
