import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import type { RowAction } from "./action-menu";
import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { Icon } from "./icon";

/** With its gap, in points. Tiles shrink to fit a narrow list, so their labels cannot grow. */
const TILE_PITCH = 76;

/** Opening a row closes the one before. */
let openRow: RefObject<SwipeableMethods | null> | null = null;

/** A mouse that lets go of a swipe also clicks what it held. A finger's press is cancelled. */
function blockClicks(card: View): () => void {
  const element = card as unknown as HTMLElement;
  const block = (event: Event): void => event.stopPropagation();
  element.addEventListener("click", block, true);
  return () => element.removeEventListener("click", block, true);
}

interface SwipeRowProps {
  /** Up to four, shown by a swipe to the left. An `ActionMenu` must offer them too. */
  actions: RowAction[];
  /** Done by a swipe to the right, with no tap after it. Only for what is easy to undo. */
  quickAction?: RowAction;
  testID?: string;
  /** An opaque card. */
  children: ReactNode;
}

/** A list's row that slides aside to show its actions as tiles. */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  const { actions, quickAction, testID, children } = props;
  const row = useRef<SwipeableMethods>(null);
  const card = useRef<View>(null);
  // Tiles exist only while they show: a long list opens sooner, and a screen reader meets none.
  const [open, setOpen] = useState(false);

  useEffect(() => {
    if (open && card.current && Platform.OS === "web") return blockClicks(card.current);
  }, [open]);

  function handleOpen(): void {
    if (openRow !== row) openRow?.current?.close();
    openRow = row;
    setOpen(true);
  }

  function handlePress(action: RowAction): void {
    row.current?.close();
    action.onPress();
  }

  function handleRelease(direction: SwipeDirection): void {
    if (quickAction && direction === SwipeDirection.RIGHT) handlePress(quickAction);
  }

  function renderTiles(side: RowAction[], gap: ViewStyle): ReactNode {
    return (
      <View style={[styles.tiles, gap, { width: side.length * TILE_PITCH }]}>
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
      renderLeftActions={quickAction && (() => renderTiles([quickAction], styles.before))}
      renderRightActions={() => renderTiles(actions, styles.after)}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillOpen={handleRelease}
      onSwipeableClose={() => setOpen(false)}
      containerStyle={styles.row}
      testID={testID}
    >
      <View ref={card}>{children}</View>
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
      <AppText variant="caption" color={tone} maxScale={1} centered>
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  tiles: { flexDirection: "row", gap: space.xs, maxWidth: "90%" },
  before: { paddingRight: space.xs },
  after: { paddingLeft: space.xs },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.card,
  },
});
