import { useRef, useState, type ReactElement } from "react";
import {
  Keyboard,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { ListDetail } from "@/components/list-detail";
import { Screen } from "@/components/screen";
import { SettingsButton } from "@/components/settings-button";
import { sizes } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useWideWindow } from "@/hooks/use-wide-window";
import type { TabScreenProps } from "@/navigation/routes";
import { MAX_LAB_TEXT_LENGTH, MIN_LAB_VOICES } from "@shared/lab/lab";
import { isUnfinished } from "@shared/speech/job";
import { parseSeed } from "@shared/speech/seed";
import { hasTextWithin } from "@shared/text/limits";

import { LabForm } from "./lab-form";
import { LabResults } from "./lab-results";
import { RunProgress } from "./run-progress";
import { useFinishSignal } from "./use-finish-signal";

export function LabScreen({ navigation }: TabScreenProps<"Lab">): ReactElement {
  const { lab, settings } = useStudio();
  const { selected, session } = useStore(lab.store);
  const [text, setText] = useState(session?.text ?? "");
  const [typedSeed, setTypedSeed] = useState(
    String(session?.seed ?? settings.store.getState().lastSeed),
  );
  const starting = useAttempt();
  const wide = useWideWindow();
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  // With large text, an upright tablet has room for one column only.
  const hasPane = wide && width >= sizes.wideWindow * textScale;
  useFinishSignal(session);

  // Each run has a view of its own, which is scrolled to once, when it is first laid out.
  const [runs, setRuns] = useState(0);
  const shownRun = useRef(0);
  const scroller = useRef<ScrollView>(null);

  const seed = parseSeed(typedSeed);
  const hasText = hasTextWithin(text, MAX_LAB_TEXT_LENGTH);

  function handleChangeText(changed: string): void {
    setText(changed);
    starting.clearError();
  }

  function handleRun(): void {
    if (seed === null) return;
    Keyboard.dismiss();
    starting.attempt("The run could not be started", () => {
      lab.runAll(text, seed);
      setRuns(runs + 1);
    });
  }

  function handleResultsLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (shownRun.current !== runs) scroller.current?.scrollTo({ y: nativeEvent.layout.y });
    shownRun.current = runs;
  }

  const results = session && (
    <View key={runs} onLayout={handleResultsLayout}>
      <LabResults session={session} onVoiceChosen={() => navigation.navigate("Compose")} />
    </View>
  );

  const footer = session?.rows.some(isUnfinished) ? (
    <RunProgress rows={session.rows} onCancel={lab.cancelAll} />
  ) : (
    <Button
      title="Run all"
      disabled={!hasText || seed === null || selected.length < MIN_LAB_VOICES}
      onPress={handleRun}
      testID="run-all"
    />
  );

  const form = (
    <Screen
      title="Voice Lab"
      actions={<SettingsButton />}
      footer={footer}
      scrollRef={hasPane ? undefined : scroller}
      testID="lab-screen"
    >
      <LabForm
        text={text}
        onChangeText={handleChangeText}
        textError={starting.error}
        typedSeed={typedSeed}
        onChangeSeed={setTypedSeed}
      />
      {!hasPane && results}
    </Screen>
  );

  return (
    <ListDetail
      list={form}
      detail={
        hasPane && (
          <Screen scrollRef={scroller}>
            {results ?? (
              <EmptyState
                icon="sliders"
                title="Hear voices side by side"
                message="Type a line and run it. Each voice says it with the same seed."
                testID="lab-empty"
              />
            )}
          </Screen>
        )
      }
    />
  );
}
