import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Card, Divider } from "@/components/card";
import { Icon } from "@/components/icon";
import { Notice } from "@/components/notice";
import { SeedField } from "@/components/seed-field";
import { describeVoice, VoiceSummary } from "@/components/voice-summary";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { Voice } from "@shared/voices/voice";

import type { Seed } from "./use-seed";

interface DeliveryCardProps {
  voice: Voice;
  seed: Seed;
  /** The voice beside the seed, in place of above it. */
  sideBySide: boolean;
  onPickVoice: () => void;
}

/** How the text will be spoken: the voice and the seed. */
export function DeliveryCard(props: DeliveryCardProps): ReactElement {
  const { voice, seed, sideBySide, onPickVoice } = props;
  const studio = useStudio();
  const { error, attempt } = useAttempt();

  function handleChangeSeed(typed: string): void {
    attempt("The seed could not be saved", () => seed.type(typed));
  }

  const detail = describeVoice(voice);
  const part = [styles.part, sideBySide && styles.half];
  return (
    <Card style={sideBySide && styles.sideBySide}>
      <View style={part}>
        <AppText variant="overline" color="secondary" aria-hidden>
          Voice
        </AppText>
        <AppPressable
          label={`Voice: ${voice.name}, ${detail}`}
          accessibilityHint="Opens the list of voices"
          onPress={onPickVoice}
          style={styles.voice}
          testID="voice-picker"
        >
          <VoiceSummary voiceId={voice.id} name={voice.name} detail={detail} />
          <Icon name="chevron-right" color="secondary" />
        </AppPressable>
      </View>
      {!sideBySide && <Divider />}
      <View style={part}>
        <SeedField
          value={seed.typed}
          onChangeText={handleChangeSeed}
          onRoll={() => handleChangeSeed(String(studio.randomSeed()))}
        />
        <AppText variant="caption" color="secondary">
          The same seed gives the same delivery.
        </AppText>
        {error ? <Notice tone="error" message={error} /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", gap: space.xxl },
  part: { gap: space.sm },
  half: { flex: 1 },
  voice: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
