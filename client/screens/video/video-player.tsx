import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StageError } from "./preview";

export function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (created) => {
    // Only the share sheet takes anything off the device, so AirPlay is not offered.
    created.allowsExternalPlayback = false;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  if (status === "error")
    return <StageError message="This video cannot be played. Make it again." />;
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="cover"
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners.
      surfaceType="textureView"
      accessibilityLabel="Your video"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
});
