import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FigureStrip, type Figure } from "@/components/figure-strip";
import { Mark } from "@/components/mark";
import { NavyCard } from "@/components/navy-card";
import { ProgressRing } from "@/components/progress-ring";
import { radius, space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useWideWindow } from "@/hooks/use-wide-window";
import { formatBytes, toPercent } from "@/lib/format";
import type { ModelState, ModelStatus } from "@shared/model/model";

const STATE_NAMES: Record<ModelState, string> = {
  absent: "Download the model to begin",
  downloading: "Downloading",
  paused: "Paused",
  verifying: "Verifying",
  ready: "Ready",
  failed: "Download failed",
};

/** The ring follows the window's height, so that a small phone keeps the figures in view. */
function ringSizeFor(windowHeight: number): number {
  return Math.min(240, Math.max(96, (windowHeight - 360) * 0.38));
}

function figuresOf(status: ModelStatus, fraction: number): Figure[] {
  const { state, doneBytes, bytesPerSecond } = status;
  const speed = state === "downloading" ? `${formatBytes(bytesPerSecond)}/s` : "–";
  return [
    { label: "Downloaded", value: formatBytes(doneBytes), testID: "model-bytes" },
    {
      label: state === "verifying" ? "Checked" : "Progress",
      value: `${toPercent(fraction)}%`,
      highlighted: true,
      testID: "model-percent",
    },
    { label: "Speed", value: speed, testID: "model-speed" },
  ];
}

export function ModelHero({ status }: { status: ModelStatus }): ReactElement {
  const { state, doneBytes, totalBytes, freeBytes, verifyProgress } = status;
  const wide = useWideWindow();
  const ringSize = ringSizeFor(useWindowDimensions().height);
  const downloaded = doneBytes / totalBytes;
  const free = freeBytes === null ? "" : ` · ${formatBytes(freeBytes)} free`;
  useAnnouncement(STATE_NAMES[state]);

  return (
    <NavyCard style={[styles.hero, wide && styles.wideHero]}>
      <View style={styles.centre}>
        <ProgressRing label="Speech model" fraction={downloaded} size={ringSize}>
          <Mark size={ringSize * 0.62} />
        </ProgressRing>
        <View>
          <AppText variant={wide ? "hero" : "title"} role="heading" centered maxScale={1.3}>
            Hushwren
          </AppText>
          <AppText variant="small" color="secondary" centered>
            Speaks English only
          </AppText>
        </View>
        <View>
          <AppText variant="control" color="accent" centered testID="model-state">
            {STATE_NAMES[state]}
          </AppText>
          <AppText variant="small" color="secondary" centered testID="model-size">
            {formatBytes(totalBytes)} model{free}
          </AppText>
        </View>
      </View>
      {state !== "absent" && state !== "failed" && (
        <FigureStrip even figures={figuresOf(status, verifyProgress ?? downloaded)} />
      )}
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.lg,
    paddingVertical: space.xl,
    borderRadius: radius.dialog,
  },
  wideHero: { gap: space.huge, padding: space.xxl },
  centre: { alignItems: "center", gap: space.md },
});
