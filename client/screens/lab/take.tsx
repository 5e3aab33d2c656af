import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { Notice } from "@/components/notice";
import { PlayButton } from "@/components/play-button";
import { ProgressBar } from "@/components/progress-bar";
import { Waveform } from "@/components/waveform";
import { sizes, space } from "@/constants/theme";
import { useGeneration } from "@/hooks/use-generation";
import { usePlayback, usePlayedShare, useStopOnLeave } from "@/hooks/use-playback";
import { formatDuration, toPercent } from "@/lib/format";
import type { Generation } from "@shared/history/generation";
import type { LabRow } from "@shared/lab/lab";
import { formatRtf } from "@shared/speech/rtf";

interface TakeProps {
  /** Of the voice. */
  name: string;
  /** The button at the end of the status line. */
  action: ReactNode;
}

/** A row that has no sound: it waits, runs, was cancelled or failed. */
export function PendingTake({ row, name, action }: TakeProps & { row: LabRow }): ReactElement {
  const { state, progress, message } = row;
  if (message) {
    return (
      <Take status="Failed" action={action}>
        <Notice tone="error" message={message} testID="lab-row-error" />
      </Take>
    );
  }
  if (state === "cancelled") return <Take status="Cancelled" action={action} />;
  return (
    <Take
      status={state === "running" ? `Generating ${toPercent(progress)}%` : "Queued"}
      action={action}
    >
      <Progress name={name} fraction={progress} />
    </Take>
  );
}

/** A row that is done. Its sound is an entry of History, and goes when that goes. */
export function FinishedTake(props: TakeProps & { generationId: string }): ReactElement {
  const { generationId, name, action } = props;
  const loaded = useGeneration(generationId);
  switch (loaded.state) {
    case "ready":
      return (
        <Take status={figuresOf(loaded.generation)} action={action}>
          <Sound generation={loaded.generation} name={name} />
        </Take>
      );
    case "loading":
      return (
        <Take status="Done" action={action}>
          <Progress name={name} fraction={1} />
        </Take>
      );
    case "deleted":
      return <Take status="Deleted from History" action={action} />;
    case "failed":
      return (
        <Take status="Failed" action={action}>
          <Notice tone="error" message={loaded.message} testID="lab-row-error" />
        </Take>
      );
  }
}

const figuresOf = ({ rtf, durationMs }: Generation): string =>
  `RTF ${formatRtf(rtf)} · ${formatDuration(durationMs)}`;

function Take(props: { status: string; action: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <View>
      {props.children}
      <View style={styles.statusLine}>
        <AppText variant="small" color="secondary" tabular testID="lab-row-status">
          {props.status}
        </AppText>
        {props.action}
      </View>
    </View>
  );
}

/** As high as the sound that will take its place, so that the rows below do not move. */
function Progress({ name, fraction }: { name: string; fraction: number }): ReactElement {
  return (
    <View style={styles.track}>
      <IconButton icon="play-filled" label={`Play ${name}`} disabled onPress={() => {}} />
      <View style={styles.line}>
        <ProgressBar label={name} fraction={fraction} />
      </View>
    </View>
  );
}

function Sound({ generation, name }: { generation: Generation; name: string }): ReactElement {
  const played = usePlayedShare(generation);
  const { error } = usePlayback(generation.id);
  useStopOnLeave(generation.id);
  return (
    <View style={styles.sound}>
      <View style={styles.track}>
        <PlayButton clip={generation} subject={name} variant="secondary" />
        <View style={styles.line}>
          <Waveform peaks={generation.peaks} height={sizes.target} played={played} />
        </View>
      </View>
      {error ? <Notice tone="error" message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    minHeight: sizes.target,
  },
  sound: { gap: space.sm },
  track: { flexDirection: "row", alignItems: "center", gap: space.md },
  line: { flex: 1 },
});
