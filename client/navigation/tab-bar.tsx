import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { Mark } from "@/components/mark";
import { brand, radius, sizes, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const SIDEBAR_WIDTH = 208;

/** Labels cannot wrap, and four must fit side by side on the smallest phone. */
const MAX_LABEL_SCALE = 1.3;

interface TabBarProps extends BottomTabBarProps {
  /** By route name, which is also the tab's label. */
  icons: Record<string, IconName>;
  sidebar: boolean;
}

export function TabBar({ state, navigation, insets, icons, sidebar }: TabBarProps): ReactElement {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider };

  const tabs = state.routes.map(({ key, name }, index) => {
    const selected = index === state.index;
    function handlePress(): void {
      const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
      if (!selected && !event.defaultPrevented) navigation.navigate(name);
    }
    return (
      <Tab
        key={key}
        name={name}
        icon={icons[name]}
        selected={selected}
        sidebar={sidebar}
        onPress={handlePress}
      />
    );
  });

  if (!sidebar) {
    const safeArea = {
      paddingBottom: Math.max(insets.bottom, space.sm),
      paddingLeft: insets.left,
      paddingRight: insets.right,
    };
    return (
      <View role="tablist" style={[styles.bar, surface, safeArea]}>
        {tabs}
      </View>
    );
  }

  const safeArea = {
    width: SIDEBAR_WIDTH + insets.left,
    paddingLeft: space.md + insets.left,
    paddingTop: space.xxl + insets.top,
  };
  return (
    <View style={[styles.sidebar, surface, safeArea]} testID="sidebar">
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Mark size={32} />
        </View>
        <AppText variant="heading" maxScale={1.15}>
          Hushwren
        </AppText>
      </View>
      <View role="tablist" style={styles.sideTabs}>
        {tabs}
      </View>
    </View>
  );
}

interface TabProps {
  name: string;
  icon: IconName;
  selected: boolean;
  sidebar: boolean;
  onPress: () => void;
}

function Tab({ name, icon, selected, sidebar, onPress }: TabProps): ReactElement {
  const { colors } = useTheme();
  const color = selected ? "accent" : "secondary";
  const tint = { backgroundColor: selected ? colors.accentTint : "transparent" };
  return (
    <AppPressable
      role="tab"
      aria-selected={selected}
      label={name}
      onPress={onPress}
      style={sidebar ? [styles.sideTab, tint] : styles.barTab}
      testID={`tab-${name.toLowerCase()}`}
    >
      <View style={!sidebar && [styles.barIcon, tint]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText
        variant={sidebar ? "control" : "caption"}
        color={color}
        maxScale={MAX_LABEL_SCALE}
        style={!sidebar && styles.barLabel}
      >
        {name}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, paddingTop: space.sm },
  barTab: { flex: 1, alignItems: "center", gap: 2 },
  barIcon: { paddingHorizontal: space.xl, paddingVertical: space.xs, borderRadius: radius.pill },
  barLabel: { fontWeight: "600" },
  sidebar: { borderRightWidth: 1, paddingRight: space.md, gap: space.xxl },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.target + space.sm,
    paddingLeft: space.xs,
  },
  logo: { padding: space.xs, borderRadius: space.md, backgroundColor: brand.navy },
  sideTabs: { gap: space.xs },
  sideTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.pill,
  },
});
