import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Card, Divider } from "@/components/card";
import { FieldError } from "@/components/field-error";
import { Icon } from "@/components/icon";
import { SeedField } from "@/components/seed-field";
import { TextWell } from "@/components/text-well";
import { TitledText } from "@/components/titled-text";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { formatQuantity } from "@/lib/format";
import { MAX_LAB_TEXT_LENGTH, MIN_LAB_VOICES, VOICE_COUNT_MESSAGE } from "@shared/lab/lab";

import { VoiceSheet } from "./voice-sheet";

const WELL_HEIGHT = 128;

interface LabFormProps {
  text: string;
  onChangeText: (text: string) => void;
  textError: string | null;
  typedSeed: string;
  onChangeSeed: (typed: string) => void;
}

/** What a run is made from: the text, the voices and the seed. */
export function LabForm(props: LabFormProps): ReactElement {
  const { text, onChangeText, textError, typedSeed, onChangeSeed } = props;
  const studio = useStudio();
  const selected = useStore(studio.lab.store, (state) => state.selected);
  const { textScale } = useTheme();
  const [choosing, setChoosing] = useState(false);

  const count = formatQuantity(selected.length, "voice", "voices");
  const names = selected.map(({ name }) => name).join(", ");

  function handleChoose(): void {
    Keyboard.dismiss();
    setChoosing(true);
  }

  return (
    <View style={styles.form}>
      <TextWell
        label="Text to compare"
        placeholder="Type a line for every voice to say."
        value={text}
        onChangeText={onChangeText}
        limit={MAX_LAB_TEXT_LENGTH}
        error={textError}
        minHeight={WELL_HEIGHT * Math.max(1, textScale)}
        testID="lab-text"
      />
      <Card>
        <View style={styles.part}>
          <AppText variant="overline" color="secondary" aria-hidden>
            Voices
          </AppText>
          <AppPressable
            label={`${count} ${names}`}
            accessibilityHint="Opens the list of voices"
            onPress={handleChoose}
            style={styles.voices}
            testID="lab-voices"
          >
            <TitledText title={count} detail={names} large detailLines={2} />
            <Icon name="chevron-right" color="secondary" />
          </AppPressable>
          {selected.length < MIN_LAB_VOICES && (
            <FieldError message={VOICE_COUNT_MESSAGE} testID="lab-voices-error" />
          )}
        </View>
        <Divider />
        <SeedField
          value={typedSeed}
          onChangeText={onChangeSeed}
          onRoll={() => onChangeSeed(String(studio.randomSeed()))}
          testID="lab-seed"
        />
      </Card>
      {choosing && <VoiceSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: space.md },
  part: { gap: space.sm },
  voices: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
