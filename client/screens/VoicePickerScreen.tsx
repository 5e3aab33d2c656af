import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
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

interface Row {
  group: string;
  voices: Voice[];
}

/** Each group starts a row of its own. */
function inRows(voices: Voice[], columns: number): Row[] {
  const rows: Row[] = [];
  for (const voice of voices) {
    const last = rows.at(-1);
    if (last?.group === groupOf(voice) && last.voices.length < columns) last.voices.push(voice);
    else rows.push({ group: groupOf(voice), voices: [voice] });
  }
  return rows;
}

export function VoicePickerScreen({ navigation }: RootScreenProps<"VoicePicker">): ReactElement {
  const { voices } = useStudio();
  const { picker, chosen } = useStore(voices.store);
  const { error, attempt } = useAttempt();
  const columns = useWideWindow() ? 2 : 1;
  const rows = inRows(picker, columns);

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
      scrolls={false}
      testID="voice-picker-screen"
    >
      <FlatList
        role="radiogroup"
        aria-label="Voice"
        data={rows}
        keyExtractor={(row) => row.voices[0].id}
        renderItem={({ item: row, index }) => (
          <>
            {row.group !== rows[index - 1]?.group && (
              <AppText
                variant="overline"
                color="secondary"
                role="heading"
                style={[styles.group, index > 0 && styles.laterGroup]}
              >
                {row.group}
              </AppText>
            )}
            <View style={styles.row}>
              {row.voices.map((voice) => (
                <View key={voice.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
                  <VoiceOption
                    voice={voice}
                    role="radio"
                    checked={voice.id === chosen.id}
                    onPress={() => handleChoose(voice)}
                  />
                </View>
              ))}
            </View>
          </>
        )}
        initialNumToRender={12}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Takes back the cells' outer padding.
  list: { marginHorizontal: -space.xs },
  content: { paddingBottom: space.lg },
  group: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  laterGroup: { paddingTop: space.xl },
  row: { flexDirection: "row" },
  cell: { padding: space.xs },
});
