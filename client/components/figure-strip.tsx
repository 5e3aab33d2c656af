import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import { AppText } from "./app-text";

export interface Figure {
  label: string;
  value: string;
  highlighted?: boolean;
  testID?: string;
}

/** The mean width that a figure needs at normal text size, in points. */
const CELL_WIDTH = { even: 84, fitted: 98 };

interface FigureStripProps {
  figures: Figure[];
  /** Equal cells, which keep figures that change from shifting. Otherwise a cell fits its figure. */
  even?: boolean;
}

/** A few labelled numbers side by side, or one to a line where they do not fit. */
export function FigureStrip({ figures, even }: FigureStripProps): ReactElement {
  const { colors, textScale } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const stacked = width < figures.length * CELL_WIDTH[even ? "even" : "fitted"] * textScale;
  const divider = [
    stacked ? styles.lineDivider : styles.cellDivider,
    { borderColor: colors.track },
  ];
  return (
    <View
      style={!stacked && styles.strip}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {figures.map(({ label, value, highlighted, testID }, index) => (
        <View
          key={label}
          accessible
          style={[stacked ? styles.line : [styles.cell, even && styles.even], index > 0 && divider]}
        >
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText
            variant={stacked ? "control" : "subheading"}
            color={highlighted ? "accent" : "text"}
            tabular
            testID={testID}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  cell: { flexGrow: 1, alignItems: "center", gap: space.xs },
  even: { flexBasis: 0 },
  cellDivider: { borderLeftWidth: StyleSheet.hairlineWidth },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  lineDivider: { borderTopWidth: StyleSheet.hairlineWidth },
});
