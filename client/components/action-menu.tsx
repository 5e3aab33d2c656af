import { useState, type ReactElement } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";

import { radius, space, type Tone } from "@/constants/theme";
import { useWideWindow } from "@/hooks/use-wide-window";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { Card, Divider } from "./card";
import type { IconName } from "./icon";
import { IconButton } from "./icon-button";
import { IconDisc } from "./icon-disc";
import { Overlay } from "./overlay";

/** One thing that can be done to an item. The same list feeds its menu and its `SwipeRow`. */
export interface RowAction {
  title: string;
  icon: IconName;
  /** "error" for one that destroys. */
  tone?: Tone;
  onPress: () => void;
}

/** Actions as rows, for a menu or a card in a detail pane. */
export function ActionList({ actions }: { actions: RowAction[] }): ReactElement {
  return (
    <View>
      {actions.map(({ title, icon, tone, onPress }, place) => (
        <AppPressable key={place} label={title} onPress={onPress} style={styles.action}>
          <IconDisc icon={icon} tone={tone} size={36} />
          <AppText variant="control" color={tone === "error" ? tone : "text"} style={styles.title}>
            {title}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

interface ActionMenuProps {
  /** The name of the item that the actions apply to. */
  subject: string;
  actions: RowAction[];
  /** Also called just before the chosen action's `onPress`. */
  onClose: () => void;
}

/** An item's actions, over the screen. It is open for as long as it is rendered. */
export function ActionMenu({ subject, actions, onClose }: ActionMenuProps): ReactElement {
  const [chosen, setChosen] = useState<RowAction | null>(null);

  function finish(action: RowAction | null): void {
    onClose();
    action?.onPress();
  }

  // iOS presents no dialog or picker until the menu has gone, and it alone reports that moment.
  const handleChoose = Platform.OS === "ios" ? setChosen : finish;

  return (
    <Overlay
      label={subject}
      low={!useWideWindow()}
      closesOnScrim
      onClose={onClose}
      visible={!chosen}
      onDismiss={chosen ? () => finish(chosen) : undefined}
    >
      <Card style={styles.menu} onAccessibilityEscape={onClose} testID="action-menu">
        <View style={styles.header}>
          <AppText variant="subheading" role="heading" numberOfLines={2} style={styles.title}>
            {subject}
          </AppText>
          <IconButton icon="x" label="Cancel" onPress={onClose} />
        </View>
        <Divider />
        <ScrollView>
          <ActionList
            actions={actions.map((action) => ({ ...action, onPress: () => handleChoose(action) }))}
          />
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: { flexShrink: 1, width: "100%", maxWidth: 400, borderRadius: radius.dialog },
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  action: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 6 },
  title: { flex: 1, minWidth: 0 },
});
