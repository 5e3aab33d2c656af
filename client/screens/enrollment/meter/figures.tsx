import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { formatClock } from "@/lib/format";
import { hasEnded, isLive, type Recorder, type RecorderStatus } from "@shared/enrollment/recorder";
import { FRAME_MS } from "@shared/metering/frames";

import { FIGURE_SCALE, formatDb } from "./look";

export interface MeterProps {
  recorder: Recorder;
  status: RecorderStatus;
}

function Timer({ recorder, status }: MeterProps): ReactElement {
  const { colors } = useTheme();
  const clock = useStore(recorder.store, ({ frames }) => formatClock(frames.length * FRAME_MS));
  const recording = status.phase === "recording";
  const begun = recording || hasEnded(status);
  return (
    <View style={styles.timer}>
      {recording && <View style={[styles.dot, { backgroundColor: colors.error }]} />}
      <AppText
        variant={begun ? "headline" : "control"}
        color={begun ? "text" : "secondary"}
        tabular
        maxScale={FIGURE_SCALE}
        testID="timer"
      >
        {begun ? clock : "Level check"}
      </AppText>
    </View>
  );
}

/** The level now, or once a take is judged, that of its speech. */
function Level({ recorder, status }: MeterProps): ReactElement {
  const nowDb = useStore(recorder.meter.readout, ({ levelDb }) => levelDb);
  const takeDb = status.phase === "judged" ? status.verdict.speechDb : null;
  const db = isLive(status) ? nowDb : takeDb;
  return (
    <AppText variant="headline" tabular maxScale={FIGURE_SCALE} testID="level">
      {db === null ? "—" : formatDb(Math.floor(db))}
      <AppText variant="control" color="secondary" maxScale={0.85}>
        {" dBFS"}
      </AppText>
    </AppText>
  );
}

function ClipLamp({ recorder }: Pick<MeterProps, "recorder">): ReactElement {
  const { colors } = useTheme();
  const lit = useStore(recorder.meter.readout, ({ clipped }) => clipped);
  const look = lit
    ? { backgroundColor: colors.error, borderColor: colors.error }
    : { borderColor: colors.track };
  return (
    <View
      accessible
      role="img"
      aria-label={lit ? "Clipped" : "Not clipped"}
      style={[styles.lamp, look]}
      testID="clip-lamp"
    >
      <AppText variant="overline" color={lit ? "onGold" : "secondary"} maxScale={1}>
        Clip
      </AppText>
    </View>
  );
}

/** Each part renders by itself, when its own words change: twice a second at most. */
export function Figures(props: MeterProps): ReactElement {
  return (
    <View style={styles.row}>
      <Timer {...props} />
      <Level {...props} />
      <ClipLamp recorder={props.recorder} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  timer: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  lamp: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
