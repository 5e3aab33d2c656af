import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { space } from "@/constants/theme";
import { formatDuration } from "@/lib/format";
import {
  faultsOf,
  LONGEST_TAKE_MS,
  MOST_CLIPPED_SHARE,
  SHORTEST_TAKE_MS,
  type Verdict,
} from "@shared/enrollment/verdict";
import { GOOD_DB } from "@shared/metering/bands";

import { formatDb } from "./meter/look";

interface CheckProps {
  title: string;
  rule: string;
  value: string;
  failed: boolean;
}

function Check({ title, rule, value, failed }: CheckProps): ReactElement {
  const label = `${title}: ${value}, ${failed ? "failed" : "passed"}. ${rule}`;
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <Icon name={failed ? "x" : "check"} color={failed ? "error" : "good"} />
      <View style={styles.words}>
        <View style={styles.pair}>
          <AppText variant="control">{title}</AppText>
          <AppText variant="control" color={failed ? "error" : "text"} tabular>
            {value}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {rule}
        </AppText>
      </View>
    </View>
  );
}

/** Every rule beside what was measured, so that one more try can mend all that was wrong. */
export function TakeReport({ verdict }: { verdict: Verdict }): ReactElement {
  const { durationMs, speechDb, clippedShare } = verdict;
  const faults = faultsOf(verdict);
  // Both are rounded towards failing, so that a refused figure never reads as within its limit.
  const level = speechDb === null ? "None heard" : `${formatDb(Math.floor(speechDb))} dBFS`;
  const clipped = `${Math.ceil(clippedShare * 100 - 1e-9)}%`;
  return (
    <Card style={styles.card} testID="take-report">
      <Check
        title="Length"
        rule={`From ${SHORTEST_TAKE_MS / 1000} to ${LONGEST_TAKE_MS / 1000} seconds`}
        value={formatDuration(durationMs)}
        failed={faults.short}
      />
      <Check
        title="Speech"
        rule={`${formatDb(GOOD_DB)} dBFS or louder, without the pauses`}
        value={level}
        failed={faults.noSpeech || faults.quiet}
      />
      <Check
        title="Clipping"
        rule={`${MOST_CLIPPED_SHARE * 100}% of the take at most`}
        value={clipped}
        failed={faults.clipping}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
  pair: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
