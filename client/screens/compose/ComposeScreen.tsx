import { useState, type ReactElement } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { JobProgress } from "@/components/job-progress";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { SettingsButton } from "@/components/settings-button";
import { TextWell } from "@/components/text-well";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useWideWindow } from "@/hooks/use-wide-window";
import type { TabScreenProps } from "@/navigation/routes";
import type { Generation } from "@shared/history/generation";
import { hasTextWithin, MAX_TEXT_LENGTH } from "@shared/text/limits";

import { DeliveryCard } from "./delivery-card";
import { useComposeJobs } from "./use-compose-jobs";
import { useSeed } from "./use-seed";
import { WaitingResult } from "./waiting-result";

/** From this window width, the sidebar leaves room for the text beside its controls. */
const TWO_COLUMN_WIDTH = 1000;
const CONTROLS_WIDTH = 352;
const WELL_HEIGHT = 128;
/** The share of the window that jobs and messages take before they scroll. */
const MAX_ACTIVITY_SHARE = 0.3;

export function ComposeScreen({ navigation }: TabScreenProps<"Compose">): ReactElement {
  const studio = useStudio();
  const voice = useStore(studio.voices.store, (state) => state.chosen);
  const [text, setText] = useState("");
  const seed = useSeed();
  const starting = useAttempt();
  const { jobs, waiting, failure, openWaiting, clearFailure } = useComposeJobs(handleOpen);

  const window = useWindowDimensions();
  const { textScale } = useTheme();
  const wide = useWideWindow();
  const twoColumns = window.width >= TWO_COLUMN_WIDTH;

  const hasText = hasTextWithin(text, MAX_TEXT_LENGTH);

  function handleOpen({ id }: Generation): void {
    Keyboard.dismiss();
    navigation.navigate("Result", { generationId: id, autoPlay: true });
  }

  function handleChangeText(changed: string): void {
    setText(changed);
    starting.clearError();
  }

  function handleGenerate(): void {
    const { value } = seed;
    if (value === null) return;
    Keyboard.dismiss();
    clearFailure();
    starting.attempt("The speech could not be started", () =>
      studio.speech.generate({ text, voiceId: voice.id, seed: value, source: "compose" }),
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
    waiting && <WaitingResult key="waiting" text={waiting.text} onOpen={openWaiting} />,
    ...jobs.map((job) => <JobProgress key={job.id} job={job} />),
  ].filter(Boolean);

  const generateButton = (
    <Button
      title="Generate"
      disabled={!hasText || seed.value === null}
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
    <Screen
      title="Compose"
      actions={<SettingsButton />}
      footer={!twoColumns && footer}
      testID="compose-screen"
    >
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
          <DeliveryCard
            voice={voice}
            seed={seed}
            sideBySide={wide && !twoColumns}
            onPickVoice={() => navigation.navigate("VoicePicker")}
          />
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
