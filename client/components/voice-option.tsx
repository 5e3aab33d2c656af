import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { Voice } from "@shared/voices/voice";

import { AppPressable } from "./app-pressable";
import { useCardSurface } from "./card";
import { Icon } from "./icon";
import { describeVoice, VoiceSummary } from "./voice-summary";

const TICK_SIZE = 22;

interface VoiceOptionProps {
  voice: Voice;
  /** "radio" where one voice is chosen, "checkbox" where several are. */
  role: "radio" | "checkbox";
  checked: boolean;
  onPress: () => void;
}

export function VoiceOption({ voice, role, checked, onPress }: VoiceOptionProps): ReactElement {
  const surface = useCardSurface(checked);
  const detail = describeVoice(voice);
  return (
    <AppPressable
      role={role}
      aria-checked={checked}
      label={`${voice.name}, ${detail}`}
      onPress={onPress}
      style={[styles.card, surface]}
      testID="voice-option"
    >
      <VoiceSummary voiceId={voice.id} name={voice.name} detail={detail} />
      <View style={styles.tick}>
        {checked && <Icon name="check-circle" color="accent" size={TICK_SIZE} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    padding: space.md,
  },
  tick: { width: TICK_SIZE },
});
