import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { JobProgress } from "@/components/job-progress";
import { Notice } from "@/components/notice";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { RootParamList } from "@/navigation/routes";
import type { Generation } from "@shared/history/generation";

import { useRegenerate } from "./use-regenerate";

/** The least at normal text size, in points. One width for all keeps the two rows in line. */
const PILL_WIDTH = 138;

interface ResultActionsProps {
  generation: Generation;
  voiceDeleted: boolean;
  onRegenerated: (generationId: string) => void;
}

export function ResultActions(props: ResultActionsProps): ReactElement {
  const { generation, voiceDeleted, onRegenerated } = props;
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const studio = useStudio();
  const { job, failure, start } = useRegenerate(generation, onRegenerated);
  const sharing = useAttempt();
  const starting = useAttempt();
  const error = sharing.error ?? starting.error ?? failure;

  function handleShare(): void {
    sharing.attemptOnce("The audio could not be shared", () =>
      studio.history.shareAudio(generation.id),
    );
  }

  function handleRegenerate(seed: number): void {
    sharing.clearError();
    // Compose goes on with this seed, so that a delivery found here is not lost.
    starting.attempt("The seed could not be saved", () =>
      studio.settings.update({ lastSeed: seed }),
    );
    starting.attempt("The speech could not be started", () => start(seed));
  }

  const style = [styles.pill, { flexBasis: PILL_WIDTH * useTheme().textScale }];
  const pill = { variant: "secondary", compact: true, style } as const;
  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Button {...pill} title="Share M4A" icon="share" onPress={handleShare} testID="share" />
        <Button
          {...pill}
          title="Make video"
          icon="film"
          onPress={() => navigation.navigate("VideoExport", { generationId: generation.id })}
          testID="open-video"
        />
      </View>
      {job ? (
        <JobProgress job={job} />
      ) : (
        <View style={styles.row}>
          <Button
            {...pill}
            title="Regenerate"
            label="Regenerate with the same seed"
            icon="repeat"
            disabled={voiceDeleted}
            onPress={() => handleRegenerate(generation.seed)}
            testID="regenerate"
          />
          <Button
            {...pill}
            title="New seed"
            icon="dice"
            disabled={voiceDeleted}
            onPress={() => handleRegenerate(studio.randomSeed())}
            testID="new-seed"
          />
        </View>
      )}
      {voiceDeleted && <Notice tone="accent" message="Voice deleted" testID="voice-deleted" />}
      {error ? <Notice tone="error" message={error} testID="result-error" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "45%",
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
});
