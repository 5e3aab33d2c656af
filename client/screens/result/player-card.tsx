import { useEffect, useEffectEvent, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/card";
import { FigureStrip } from "@/components/figure-strip";
import { NavyCard } from "@/components/navy-card";
import { Notice } from "@/components/notice";
import { PlayButton } from "@/components/play-button";
import { Waveform } from "@/components/waveform";
import { sizes, space } from "@/constants/theme";
import { usePlayer } from "@/contexts/services-context";
import { usePlayback, usePlayedShare, useStopOnLeave } from "@/hooks/use-playback";
import { useWideWindow } from "@/hooks/use-wide-window";
import { formatDuration } from "@/lib/format";
import type { Generation } from "@shared/history/generation";
import { formatRtf } from "@shared/speech/rtf";

import { ScrubBar, THUMB_SIZE } from "./scrub-bar";

interface PlayerCardProps {
  generation: Generation;
  autoPlay?: boolean;
}

export function PlayerCard({ generation, autoPlay }: PlayerCardProps): ReactElement {
  const { id, peaks, durationMs, synthMs, rtf, seed } = generation;
  const player = usePlayer();
  const { error } = usePlayback(id);
  const played = usePlayedShare(generation);
  const wide = useWideWindow();

  useStopOnLeave(id);
  const handleShown = useEffectEvent(() => autoPlay && player.play(generation));
  useEffect(() => void handleShown(), []);

  return (
    <NavyCard>
      <View style={styles.waveform}>
        <Waveform peaks={peaks} height={wide ? 200 : 104} played={played} testID="waveform" />
      </View>
      <ScrubBar clip={generation} played={played}>
        <PlayButton clip={generation} size={sizes.playDisc} testID="play" />
      </ScrubBar>
      {error ? <Notice tone="error" message={error} testID="playback-error" /> : null}
      <Divider />
      <FigureStrip
        figures={[
          { label: "Duration", value: formatDuration(durationMs), testID: "result-duration" },
          {
            label: `Made in ${formatDuration(synthMs)}`,
            value: `RTF ${formatRtf(rtf)}`,
            testID: "result-rtf",
          },
          { label: "Seed", value: String(seed), testID: "result-seed" },
        ]}
      />
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  // Inset as far as the thumb's centre is, so that the thumb stands under the edge of the fill.
  waveform: { paddingHorizontal: THUMB_SIZE / 2, paddingTop: space.sm, marginBottom: -space.sm },
});
