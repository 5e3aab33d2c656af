import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useWideWindow } from "@/hooks/use-wide-window";

/** Under this window width, as on an upright tablet, both panes give up half of their gutters. */
const ROOMY_WINDOW = 1100;

interface ListDetailProps {
  /** A `Screen`. */
  list: ReactNode;
  /**
   * A `Screen`. In a narrow window it is not rendered, unless `keepDetail` is set.
   * Without one the list takes the whole width.
   */
  detail: ReactNode;
  /** For work under way: in a narrow window the detail takes the list's place, still mounted. */
  keepDetail?: boolean;
}

/** From 768 points wide, a list beside its detail pane. Resizing never remounts the list. */
export function ListDetail({ list, detail, keepDetail = false }: ListDetailProps): ReactElement {
  const { colors } = useTheme();
  const wide = useWideWindow() && !!detail;
  const tight = useWindowDimensions().width < ROOMY_WINDOW && wide;
  const content = [styles.pane, tight && styles.tight];
  const listPane = wide ? [styles.beside, { borderColor: colors.divider }] : styles.pane;
  return (
    <View style={styles.panes}>
      <View style={[listPane, !wide && keepDetail && styles.hidden]}>
        <View style={content}>{list}</View>
      </View>
      {(wide || keepDetail) && (
        <View style={[styles.pane, styles.clipped]} testID="detail-pane">
          <View style={content}>{detail}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  clipped: { overflow: "hidden" },
  beside: { width: "43%", minWidth: 270, maxWidth: 460, borderRightWidth: 1, overflow: "hidden" },
  tight: { marginHorizontal: -space.lg },
  hidden: { display: "none" },
});
