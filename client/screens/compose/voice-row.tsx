import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { describeVoice, VoiceSummary } from "@/components/voice-summary";
import { space } from "@/constants/theme";
import type { Voice } from "@shared/voices/voice";

/** The chosen voice, which opens the picker. */
export function VoiceRow({ voice, onPress }: { voice: Voice; onPress: () => void }): ReactElement {
  return (
    <AppPressable
      label={`Voice: ${voice.name}`}
      accessibilityHint="Opens the list of voices"
      onPress={onPress}
      style={styles.control}
      testID="voice-picker"
    >
      <AppText variant="overline" color="secondary">
        Voice
      </AppText>
      <View style={styles.row}>
        <VoiceSummary name={voice.name} detail={describeVoice(voice)} />
        <Icon name="chevron-right" color="secondary" />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
