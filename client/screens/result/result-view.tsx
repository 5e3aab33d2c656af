import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Card, Divider } from "@/components/card";
import { Columns } from "@/components/columns";
import { EmptyState } from "@/components/empty-state";
import { VoiceSummary } from "@/components/voice-summary";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useGeneration } from "@/hooks/use-generation";
import { formatDateTime } from "@/lib/format";
import type { Generation } from "@shared/history/generation";

import { PlayerCard } from "./player-card";
import { ResultActions } from "./result-actions";

interface ResultViewProps {
  generationId: string;
  autoPlay?: boolean;
  /** Regenerating made a new entry, which should take this one's place. */
  onRegenerated: (generationId: string) => void;
}

/** The body of Result, for a screen or a detail pane. Its parent scrolls it. */
export function ResultView({ generationId, ...props }: ResultViewProps): ReactElement {
  const { colors } = useTheme();
  const loaded = useGeneration(generationId);
  switch (loaded.state) {
    case "loading":
      return (
        <ActivityIndicator accessibilityLabel="Loading" color={colors.accent} style={styles.wait} />
      );
    case "deleted":
      return <EmptyState icon="trash-2" title="This result has been deleted" />;
    case "failed":
      return (
        <EmptyState
          icon="alert-triangle"
          tone="error"
          title="This result could not be opened"
          message={loaded.message}
        />
      );
    case "ready":
      return <LoadedResult key={generationId} generation={loaded.generation} {...props} />;
  }
}

interface LoadedResultProps extends Omit<ResultViewProps, "generationId"> {
  generation: Generation;
}

function LoadedResult({ generation, autoPlay, onRegenerated }: LoadedResultProps): ReactElement {
  const voice = useStore(useStudio().voices.store, ({ voices }) =>
    voices.find(({ id }) => id === generation.voiceId),
  );
  return (
    <Columns
      main={
        <>
          <PlayerCard generation={generation} autoPlay={autoPlay} />
          <ResultActions
            generation={generation}
            voiceDeleted={!voice}
            onRegenerated={onRegenerated}
          />
        </>
      }
      side={
        <Card>
          <View style={styles.voice}>
            <VoiceSummary
              voiceId={generation.voiceId}
              name={generation.voiceNameSnapshot}
              detail={formatDateTime(generation.createdAt)}
              testID="result-voice"
            />
          </View>
          <Divider />
          <AppText selectable testID="result-text">
            {generation.text}
          </AppText>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  wait: { padding: space.huge },
  voice: { flexDirection: "row" },
});
