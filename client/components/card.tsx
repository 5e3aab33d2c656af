import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

/** The colours of a card with a 1-point border. A chosen one has a tint and a 2-point outline. */
export function useCardSurface(chosen: boolean): ViewStyle {
  const { colors } = useTheme();
  if (!chosen) return { backgroundColor: colors.card, borderColor: colors.divider };
  return {
    backgroundColor: colors.chosen,
    borderColor: colors.accentLine,
    // The second point is drawn inside, so that nothing moves.
    boxShadow: `inset 0 0 0 1px ${colors.accentLine}`,
  };
}

interface CardProps extends ViewProps {
  chosen?: boolean;
}

export function Card({ chosen = false, style, ...props }: CardProps): ReactElement {
  const surface = useCardSurface(chosen);
  return <View {...props} style={[styles.card, surface, style]} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.lg, gap: space.md },
  divider: { height: 1 },
});
