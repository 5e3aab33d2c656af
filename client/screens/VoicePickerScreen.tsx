import { useRef, type ReactElement } from "react";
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

const FULL_WINDOW_ROWS = 12;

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

  const list = useRef<FlatList<Row>>(null);
  const revealed = useRef(false);
  const chosenRow = rows.findIndex((row) => row.voices.some(({ id }) => id === chosen.id));

  /** The list opens with the chosen voice in view, a frame after it has measured its rows. */
  function handleChosenLayout(): void {
    if (revealed.current) return;
    revealed.current = true;
    requestAnimationFrame(() =>
      list.current?.scrollToIndex({ index: chosenRow, viewPosition: 0.5, animated: false }),
    );
  }

  function handleChoose(voice: Voice): void {
    attempt("Your choice could not be saved", async () => {
      await voices.choose(voice.id);
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <Screen
      title="Pick a voice"
      onBack={navigation.goBack}
      footer={error ? <Notice tone="error" message={error} /> : null}
      scrolls={false}
      testID="voice-picker-screen"
    >
      <FlatList
        ref={list}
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
            <View
              style={styles.row}
              onLayout={index === chosenRow ? handleChosenLayout : undefined}
            >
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
        initialNumToRender={chosenRow + FULL_WINDOW_ROWS}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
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
