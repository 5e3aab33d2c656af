import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import { Icon, type IconName } from "./icon";

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** A thin icon in a tinted circle. Not a control: see `IconButton`. */
export function IconDisc({ icon, tone = "accent", size = 40 }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
