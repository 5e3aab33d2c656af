import { useState, type ReactElement } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card, Divider } from "@/components/card";
import { JobProgress } from "@/components/job-progress";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { SeedField } from "@/components/seed-field";
import { TextWell } from "@/components/text-well";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { TabScreenProps } from "@/navigation/routes";
import type { Generation } from "@shared/history/generation";
import { countCharacters, MAX_TEXT_LENGTH } from "@shared/text/limits";

import { useComposeJobs } from "./use-compose-jobs";
import { useSeed } from "./use-seed";
import { VoiceRow } from "./voice-row";
import { WaitingResult } from "./waiting-result";

/** From this window width, the sidebar leaves room for the text beside its controls. */
const TWO_COLUMN_WIDTH = 960;
const CONTROLS_WIDTH = 320;
const WELL_HEIGHT = 128;
/** The share of the window that jobs and messages take before they scroll. */
const MAX_ACTIVITY_SHARE = 0.3;

export function ComposeScreen({ navigation }: TabScreenProps<"Compose">): ReactElement {
  const studio = useStudio();
  const voice = useStore(studio.voices.store, (state) => state.chosen);
  const [text, setText] = useState("");
  const { typed, seed, type } = useSeed();
  const starting = useAttempt();
  const saving = useAttempt();
  const { jobs, waiting, failure, clearWaiting, clearFailure } = useComposeJobs(handleOpen);

  const window = useWindowDimensions();
  const { textScale } = useTheme();
  const twoColumns = window.width >= TWO_COLUMN_WIDTH;

  const hasText = text.trim() !== "" && countCharacters(text) <= MAX_TEXT_LENGTH;

  function handleOpen({ id }: Generation): void {
    Keyboard.dismiss();
    navigation.navigate("Result", { generationId: id, autoPlay: true });
  }

  function handleChangeText(changed: string): void {
    setText(changed);
    starting.clearError();
  }

  function handleChangeSeed(changed: string): void {
    saving.attempt("The seed could not be saved", () => type(changed));
  }

  function handleGenerate(): void {
    if (seed === null) return;
    Keyboard.dismiss();
    clearFailure();
    starting.attempt("The speech could not be started", () =>
      studio.speech.generate({ text, voiceId: voice.id, seed, source: "compose" }),
    );
  }

  const activity = [
    failure && (
      <Notice
        key="failure"
        tone="error"
        message={failure}
        onDismiss={clearFailure}
        testID="job-error"
      />
    ),
    waiting && (
      <WaitingResult
        key="waiting"
        text={waiting.text}
        onOpen={() => {
          clearWaiting();
          handleOpen(waiting);
        }}
      />
    ),
    ...jobs.map((job) => <JobProgress key={job.id} job={job} />),
  ].filter(Boolean);

  const generateButton = (
    <Button
      title="Generate"
      disabled={!hasText || seed === null}
      onPress={handleGenerate}
      testID="generate"
    />
  );

  const footer = (
    <>
      {activity.length > 0 && (
        <ScrollView
          style={{ maxHeight: window.height * MAX_ACTIVITY_SHARE }}
          contentContainerStyle={styles.activity}
          keyboardShouldPersistTaps="handled"
        >
          {activity}
        </ScrollView>
      )}
      {generateButton}
    </>
  );

  return (
    <Screen title="Compose" footer={!twoColumns && footer} testID="compose-screen">
      <View style={[styles.form, twoColumns && styles.columns]}>
        <View style={twoColumns ? styles.textColumn : styles.text}>
          <TextWell
            label="Text to speak"
            placeholder="Type or paste what you want to hear."
            value={text}
            onChangeText={handleChangeText}
            limit={MAX_TEXT_LENGTH}
            error={starting.error}
            minHeight={WELL_HEIGHT * Math.max(1, textScale)}
            testID="text"
          />
        </View>
        <View style={[styles.controls, twoColumns && { width: CONTROLS_WIDTH }]}>
          <Card>
            <VoiceRow voice={voice} onPress={() => navigation.navigate("VoicePicker")} />
            <Divider />
            <SeedField
              value={typed}
              onChangeText={handleChangeSeed}
              onRoll={() => handleChangeSeed(String(studio.randomSeed()))}
            />
            <AppText variant="caption" color="secondary">
              The same seed repeats a delivery. A new one varies it.
            </AppText>
          </Card>
          {saving.error ? <Notice tone="error" message={saving.error} /> : null}
          {twoColumns && generateButton}
          {twoColumns && activity}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: space.md },
  columns: { flexDirection: "row", gap: space.xxl, paddingBottom: space.lg },
  text: { flexGrow: 1 },
  textColumn: { flex: 1 },
  controls: { gap: space.md },
  activity: { gap: space.sm },
});
