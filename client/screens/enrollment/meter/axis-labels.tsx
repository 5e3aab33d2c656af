import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import type { ColorName } from "@/constants/theme";

import { FIGURE_SCALE } from "./look";

const LABEL_WIDTH = 48;

export interface AxisLabel {
  text: string;
  /** From 0 to 1. A label is centred there, but those at the ends stay inside. */
  at: number;
  color?: ColorName;
}

export function AxisLabels({ labels }: { labels: AxisLabel[] }): ReactElement {
  return (
    <View>
      {/* Gives the row the height of a line, which Dynamic Type may have changed. */}
      <AppText variant="caption" maxScale={FIGURE_SCALE}>
        {"\u00A0"}
      </AppText>
      {labels.map(({ text, at, color = "secondary" }) => (
        <AppText
          key={text}
          variant="caption"
          color={color}
          maxScale={FIGURE_SCALE}
          style={[
            styles.label,
            at === 0 || at === 1
              ? { [at === 0 ? "left" : "right"]: 0 }
              : [styles.centred, { left: `${at * 100}%` }],
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute" },
  centred: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: "center" },
});
