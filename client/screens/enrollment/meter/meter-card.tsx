import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NavyCard } from "@/components/navy-card";
import { space } from "@/constants/theme";
import { hasEnded, isLive } from "@shared/enrollment/recorder";

import { CoachingLine } from "./coaching-line";
import { Figures, type MeterProps } from "./figures";
import { LevelBar } from "./level-bar";
import { TakeStrip } from "./take-strip";

/** The advice comes last, next to the passage, where a reader's eyes are. */
export function MeterCard({ recorder, status }: MeterProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <NavyCard style={styles.card} testID="meter">
      <View style={styles.parts} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Figures recorder={recorder} status={status} />
        <TakeStrip recorder={recorder} width={width} />
        {!hasEnded(status) && (
          <LevelBar meter={recorder.meter} live={isLive(status)} width={width} />
        )}
        <CoachingLine meter={recorder.meter} status={status} width={width} />
      </View>
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  parts: { gap: space.sm },
});
