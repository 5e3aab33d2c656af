import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import type { RowAction } from "./action-menu";
import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { Icon } from "./icon";

/** With its gap. Three must fit in the narrowest list, so their labels barely grow. */
const TILE_PITCH = 78;
const MAX_LABEL_SCALE = 1.1;

/** Opening a row closes the one before. */
let openRow: SwipeableMethods | null = null;

interface SwipeRowProps {
  /** Up to three, shown by a swipe to the left. An `ActionMenu` must offer them too. */
  actions: RowAction[];
  /** Up to three, shown by a swipe to the right. */
  leadingActions?: RowAction[];
  testID?: string;
  /** An opaque card. */
  children: ReactNode;
}

/** A list's row that slides aside to show its actions as tiles. */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  const { actions, leadingActions = [], testID, children } = props;
  const row = useRef<SwipeableMethods>(null);
  // Tiles exist only while they show: a long list opens sooner, and a screen reader meets none.
  const [open, setOpen] = useState(false);

  function handleOpen(): void {
    if (openRow !== row.current) openRow?.close();
    openRow = row.current;
    setOpen(true);
  }

  function handlePress(action: RowAction): void {
    row.current?.close();
    action.onPress();
  }

  function renderTiles(side: RowAction[], justifyContent: "flex-start" | "flex-end"): ReactNode {
    return (
      <View style={[styles.tiles, { width: side.length * TILE_PITCH, justifyContent }]}>
        {open &&
          side.map((action, place) => (
            <Tile key={place} {...action} onPress={() => handlePress(action)} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={row}
      overshootFriction={8}
      renderLeftActions={() => renderTiles(leadingActions, "flex-start")}
      renderRightActions={() => renderTiles(actions, "flex-end")}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableClose={() => setOpen(false)}
      containerStyle={styles.row}
      testID={testID}
    >
      {/* Letting go of a swipe is no tap on the card. */}
      <View style={open && styles.inert}>{children}</View>
    </Swipeable>
  );
}

function Tile({ title, icon, tone = "accent", onPress }: RowAction): ReactElement {
  const { colors } = useTheme();
  return (
    <AppPressable
      label={title}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="caption" color={tone} maxScale={MAX_LABEL_SCALE} centered>
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  inert: { pointerEvents: "none" },
  tiles: { flexDirection: "row", gap: space.xs },
  tile: {
    width: TILE_PITCH - space.xs,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.card,
  },
});
