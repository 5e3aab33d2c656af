import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useWideWindow } from "@/hooks/use-wide-window";
import { PASSAGE } from "@shared/enrollment/passage";

/** Takes the room that the meter leaves and scrolls within it, so that the meter never moves. */
export function PassageCard(): ReactElement {
  const { card } = useTheme().colors;
  const wide = useWideWindow();
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [atEnd, setAtEnd] = useState(false);
  const hidden = contentHeight - viewHeight - space.md;
  const handleScroll = ({ contentOffset }: NativeScrollEvent): void =>
    setAtEnd(contentOffset.y >= hidden);

  return (
    <View style={styles.room}>
      <View style={StyleSheet.absoluteFill}>
        <Card style={styles.card}>
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            contentContainerStyle={wide ? styles.roomy : styles.words}
            scrollEventThrottle={100}
            onScroll={(event) => handleScroll(event.nativeEvent)}
            onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            testID="passage"
          >
            <AppText variant={wide ? "heading" : "body"}>{PASSAGE}</AppText>
          </ScrollView>
          {/* A cut that falls between two lines would look like the passage's end. */}
          {viewHeight > 0 && hidden > 0 && !atEnd && (
            <LinearGradient colors={[`${card}00`, card]} locations={[0, 0.7]} style={styles.more}>
              <Icon name="chevron-down" color="secondary" size={16} />
            </LinearGradient>
          )}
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
  more: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    paddingTop: space.md,
    pointerEvents: "none",
  },
});
