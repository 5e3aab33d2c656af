import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { sizes, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { MAX_TEXT_ZOOM, MIN_TEXT_ZOOM } from "@shared/settings/settings";

import { SettingRow } from "./setting-row";

// In whole percent, so that steps gather no rounding error.
const STEP = 5;
const MIN = Math.round(MIN_TEXT_ZOOM * 100);
const MAX = Math.round(MAX_TEXT_ZOOM * 100);

interface ZoomControlProps {
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomControl({ zoom, onChange }: ZoomControlProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(zoom * 100);
  const shown = `${percent}%`;

  function handleChange(wanted: number): void {
    const next = Math.min(MAX, Math.max(MIN, Math.round(wanted)));
    if (next !== percent) onChange(next / 100);
  }

  return (
    <>
      <SettingRow icon="type" title="Text zoom" value={shown} testID="zoom" />
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label="Smaller text"
          disabled={percent === MIN}
          onPress={() => handleChange(percent - STEP)}
        />
        <Slider
          // A phone reads these two, since only React Native's own views translate aria props.
          accessibilityLabel="Text zoom"
          accessibilityValue={{ text: shown }}
          aria-valuemin={MIN}
          aria-valuemax={MAX}
          aria-valuenow={percent}
          aria-valuetext={shown}
          minimumValue={MIN}
          maximumValue={MAX}
          step={STEP}
          value={percent}
          tapToSeek
          onValueChange={handleChange}
          minimumTrackTintColor={colors.accentLine}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accentLine}
          style={styles.slider}
          testID="zoom-slider"
        />
        <IconButton
          icon="plus"
          label="Larger text"
          disabled={percent === MAX}
          onPress={() => handleChange(percent + STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  slider: { flex: 1, height: sizes.target },
});
