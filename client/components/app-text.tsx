import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import { typeScale, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** For numbers that change: every digit is equally wide. */
  tabular?: boolean;
  /** Caps zoom and Dynamic Type together. Only for text that has no room to wrap. */
  maxScale?: number;
}

/** A type style at the user's zoom, for the text that `AppText` cannot draw, such as an input's. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity): TextStyle {
  const { textZoom, textScale } = useTheme();
  const zoom = textZoom * Math.min(1, maxScale / textScale);
  const style = typeScale[variant];
  return { ...style, fontSize: style.fontSize * zoom, lineHeight: style.lineHeight * zoom };
}

/** All text in the app. It alone applies the zoom setting. */
export function AppText({
  variant = "body",
  color = "text",
  centered,
  tabular,
  maxScale,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const type = useTextStyle(variant, maxScale);
  return (
    <Text
      {...props}
      style={[
        type,
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
