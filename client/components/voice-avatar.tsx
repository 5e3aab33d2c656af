import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { brand, radius } from "@/constants/theme";

const SIZE = 40;
/** The shortest that each bar is, in points. The middle ones are taller, to fit the circle. */
const BAR_BASES = [4, 8, 8, 4];

/** An emblem of gold bars on navy. The name sets their heights, so voices are told apart. */
export function VoiceAvatar({ name }: { name: string }): ReactElement {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return (
    <View style={styles.disc}>
      {BAR_BASES.map((base, bar) => (
        <View key={bar} style={[styles.bar, { height: base + 4 * ((hash >> (2 * bar)) % 4) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    borderRadius: radius.pill,
    backgroundColor: brand.navy,
  },
  bar: { width: 3, borderRadius: radius.pill, backgroundColor: brand.gold[0] },
});
