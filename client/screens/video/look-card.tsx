import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { Card, Divider } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { SettingButton, SettingRow } from "@/screens/settings/setting-row";
import type { VideoLook } from "@shared/video/video";

interface LookCardProps {
  look: VideoLook;
  disabled: boolean;
  onChoosePicture: () => void;
  onChange: (change: Partial<VideoLook>) => void;
}

export function LookCard({
  look,
  disabled,
  onChoosePicture,
  onChange,
}: LookCardProps): ReactElement {
  const { picture, captioned } = look;
  return (
    <Card style={disabled && styles.disabled}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <SettingButton
            icon="image"
            title="Picture"
            detail={picture ? "Your photo" : "Default background"}
            chevron={picture ? undefined : "right"}
            disabled={disabled}
            onPress={onChoosePicture}
            testID="video-picture"
          />
        </View>
        {picture && (
          <IconButton
            icon="x"
            label="Remove picture"
            disabled={disabled}
            onPress={() => onChange({ picture: null })}
          />
        )}
      </View>
      <Divider />
      <AppPressable
        role="switch"
        label="Caption"
        aria-checked={captioned}
        disabled={disabled}
        onPress={() => onChange({ captioned: !captioned })}
        style={styles.row}
      >
        <View aria-hidden style={styles.fill}>
          <SettingRow
            icon="type"
            title="Caption"
            detail={captioned ? "Follows the speech" : "Off"}
            testID="video-caption"
          />
        </View>
        <Toggle on={captioned} />
      </AppPressable>
    </Card>
  );
}

/** Only the look of a switch: the whole row is the control, which makes it a thumb's size. */
function Toggle({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  const track = on
    ? { backgroundColor: colors.accentLine, borderColor: colors.accentLine }
    : { backgroundColor: colors.well, borderColor: colors.outline };
  return (
    <View style={[styles.track, track, on && styles.on]}>
      <View style={[styles.thumb, { backgroundColor: on ? colors.card : colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  fill: { flex: 1 },
  disabled: { opacity: 0.6 },
  track: { width: 52, padding: 2, borderWidth: 2, borderRadius: radius.pill },
  on: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
