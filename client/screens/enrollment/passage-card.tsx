import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { space } from "@/constants/theme";
import { useWideWindow } from "@/hooks/use-wide-window";
import { PASSAGE } from "@shared/enrollment/passage";

/** Takes the room that the meter leaves and scrolls within it, so that the meter never moves. */
export function PassageCard(): ReactElement {
  const wide = useWideWindow();
  return (
    <View style={styles.room}>
      <View style={StyleSheet.absoluteFill}>
        <Card style={styles.card}>
          <ScrollView
            nestedScrollEnabled
            persistentScrollbar
            tabIndex={0}
            contentContainerStyle={wide ? styles.roomy : styles.words}
            testID="passage"
          >
            <AppText variant={wide ? "heading" : "body"}>{PASSAGE}</AppText>
          </ScrollView>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 96 },
  card: { maxHeight: "100%", padding: 0, overflow: "hidden" },
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
  roomy: { padding: space.xxl },
});
