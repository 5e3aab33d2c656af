import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

/** The least width of a column at normal text size, in points. */
const COLUMN_WIDTH = 320;

interface ColumnsProps {
  main: ReactNode;
  side: ReactNode;
}

/**
 * Two columns where there is room for both, else one above the other. It goes by its own width,
 * so it also fits a detail pane, and nothing in it is remounted when the window is resized.
 */
export function Columns({ main, side }: ColumnsProps): ReactElement {
  const flexBasis = COLUMN_WIDTH * Math.max(1, useTheme().textScale);
  return (
    <View style={styles.columns}>
      <View style={[styles.column, { flexBasis, flexGrow: 3 }]}>{main}</View>
      <View style={[styles.column, { flexBasis, flexGrow: 1 }]}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xxl, rowGap: space.lg },
  column: { maxWidth: "100%", gap: space.lg },
});
