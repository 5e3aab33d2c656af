import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FigureStrip, type Figure } from "@/components/figure-strip";
import { Mark } from "@/components/mark";
import { ProgressRing } from "@/components/progress-ring";
import { brand, radius, space } from "@/constants/theme";
import { ThemeProvider, useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useWideWindow } from "@/hooks/use-wide-window";
import { formatBytes, toPercent } from "@/lib/format";
import type { ModelState, ModelStatus } from "@shared/model/model";

const STATE_NAMES: Record<ModelState, string> = {
  absent: "Download the speech model to begin",
  downloading: "Downloading",
  paused: "Paused",
  verifying: "Verifying",
  ready: "Ready",
  failed: "Download failed",
};

/** The ring's share of the window's height, so that a small phone keeps the figures in view. */
const RING_SHARE = { phone: 0.16, wide: 0.28 };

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
  const backgroundColor = useTheme().scheme === "dark" ? brand.navyLight : brand.navy;
  const wide = useWideWindow();
  const ringSize = useWindowDimensions().height * RING_SHARE[wide ? "wide" : "phone"];
  const fraction = verifyProgress ?? doneBytes / totalBytes;
  const free = freeBytes === null ? "" : ` · ${formatBytes(freeBytes)} free`;
  useAnnouncement(STATE_NAMES[state]);

  return (
    <ThemeProvider appearance="dark">
      <View style={[styles.hero, wide && styles.wideHero, { backgroundColor }]}>
        <View style={styles.centre}>
          <ProgressRing label="Speech model" fraction={fraction} size={ringSize}>
            <Mark size={ringSize * 0.62} />
          </ProgressRing>
          <View>
            <AppText variant={wide ? "hero" : "title"} role="heading" centered maxScale={1.3}>
              Hushwren
            </AppText>
            <AppText variant="control" color="accent" centered testID="model-state">
              {STATE_NAMES[state]}
            </AppText>
            <AppText variant="small" color="secondary" centered testID="model-size">
              {formatBytes(totalBytes)} model{free}
            </AppText>
          </View>
        </View>
        {state !== "absent" && state !== "failed" && (
          <FigureStrip even figures={figuresOf(status, fraction)} />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderRadius: radius.dialog,
  },
  wideHero: { gap: space.xxxl, paddingVertical: space.huge },
  centre: { alignItems: "center", gap: space.md },
});
