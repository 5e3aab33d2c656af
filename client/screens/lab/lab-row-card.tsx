import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { FavoriteButton } from "@/components/favorite-button";
import { Notice } from "@/components/notice";
import { describeVoice, VoiceSummary } from "@/components/voice-summary";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { LabRow } from "@shared/lab/lab";

import { FinishedTake, PendingTake } from "./take";

/** Above this text scale a row shows only the name, so that its waveform stays in view with it. */
const LARGE_TEXT = 1.3;

interface LabRowCardProps {
  row: LabRow;
  onVoiceChosen: () => void;
}

export function LabRowCard({ row, onVoiceChosen }: LabRowCardProps): ReactElement {
  const { voices } = useStudio();
  const voice = useStore(voices.store, (state) =>
    state.voices.find(({ id }) => id === row.voiceId),
  );
  const inUse = useStore(voices.store, ({ chosen }) => chosen.id === row.voiceId);
  const { textScale } = useTheme();
  const { error, attempt } = useAttempt();
  const name = voice?.name ?? row.voiceNameSnapshot;

  function handleFavorite(favorite: boolean): void {
    attempt("The star could not be saved", () => voices.setFavorite(row.voiceId, favorite));
  }

  function handleUse(): void {
    attempt("Your choice could not be saved", async () => {
      await voices.choose(row.voiceId);
      onVoiceChosen();
    });
  }

  const action = voice && (
    <Button
      title="Use this voice"
      label={`Use this voice: ${name}`}
      accessibilityHint={inUse ? "Compose already speaks with it" : undefined}
      icon={inUse ? "check-circle" : undefined}
      variant="plain"
      compact
      onPress={handleUse}
      style={styles.use}
    />
  );

  return (
    <Card chosen={inUse} style={styles.card} testID="lab-row">
      <View style={styles.voice}>
        {voice && textScale > LARGE_TEXT ? (
          <AppText variant="subheading" style={styles.name} testID="lab-row-name">
            {name}
          </AppText>
        ) : (
          <VoiceSummary
            voiceId={row.voiceId}
            name={name}
            detail={voice ? describeVoice(voice) : "Voice deleted"}
            testID="lab-row-name"
          />
        )}
        {voice && <FavoriteButton voice={voice} onChange={handleFavorite} />}
      </View>
      {row.generationId ? (
        <FinishedTake generationId={row.generationId} name={name} action={action} />
      ) : (
        <PendingTake row={row} name={name} action={action} />
      )}
      {error ? <Notice tone="error" message={error} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, paddingBottom: space.xs },
  voice: { flexDirection: "row", alignItems: "center", marginRight: -space.sm },
  name: { flex: 1, minWidth: 0 },
  use: { flexShrink: 1, paddingHorizontal: 0 },
});
