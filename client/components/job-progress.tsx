import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { previewOf, toPercent } from "@/lib/format";
import type { SpeechJob } from "@shared/speech/speech";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";
import { ProgressBar } from "./progress-bar";

/** A job that is queued or running, with its Cancel button. */
export function JobProgress({ job }: { job: SpeechJob }): ReactElement {
  const { state, progress } = useStore(job.store);
  const queued = state === "queued";
  const title = queued ? "Queued" : "Generating";
  useAnnouncement(title);
  return (
    <Card style={styles.card} testID="job">
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="control" tabular maxScale={1.3} testID="job-state">
            {queued ? title : `${title} ${toPercent(progress)}%`}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {previewOf(job.request.text)}
          </AppText>
        </View>
        <Button
          title="Cancel"
          variant="plain"
          compact
          onPress={() => job.cancel()}
          style={styles.cancel}
          testID="cancel-job"
        />
      </View>
      {!queued && <ProgressBar label={title} fraction={progress} testID="job-progress" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  cancel: { paddingHorizontal: space.sm, marginRight: -space.sm },
});
