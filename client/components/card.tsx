import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }, style]}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.lg, gap: space.md },
  divider: { height: 1 },
});
