import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { VoiceOption } from "@/components/voice-option";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useWideWindow } from "@/hooks/use-wide-window";
import type { RootScreenProps } from "@/navigation/routes";
import type { Voice } from "@shared/voices/voice";

function groupOf({ favorite, kind }: Voice): string {
  if (favorite) return "Favorites";
  return kind === "builtin" ? "Built-in voices" : "Your voices";
}

export function VoicePickerScreen({ navigation }: RootScreenProps<"VoicePicker">): ReactElement {
  const { voices } = useStudio();
  const { picker, chosen } = useStore(voices.store);
  const { error, attempt } = useAttempt();
  const width = useWideWindow() ? "50%" : "100%";

  function handleChoose(voice: Voice): void {
    attempt("Your choice could not be saved", async () => {
      await voices.choose(voice.id);
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <Screen
      title="Voice"
      onBack={navigation.goBack}
      footer={error ? <Notice tone="error" message={error} /> : null}
      testID="voice-picker-screen"
    >
      <View role="radiogroup" aria-label="Voice" style={styles.groups}>
        {[...new Set(picker.map(groupOf))].map((group) => (
          <Section key={group} title={group}>
            <View style={styles.grid}>
              {picker
                .filter((voice) => groupOf(voice) === group)
                .map((voice) => (
                  <View key={voice.id} style={[styles.cell, { width }]}>
                    <VoiceOption
                      voice={voice}
                      role="radio"
                      checked={voice.id === chosen.id}
                      onPress={() => handleChoose(voice)}
                    />
                  </View>
                ))}
            </View>
          </Section>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xxl },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { padding: space.xs },
});
