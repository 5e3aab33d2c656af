import type { ReactElement } from "react";

import { usePlayer } from "@/contexts/services-context";
import { usePlayback } from "@/hooks/use-playback";
import type { Clip } from "@/lib/player";

import { IconButton } from "./icon-button";

interface PlayButtonProps {
  clip: Clip;
  /** In a list, what sets this row apart for a screen reader: "Play Linnet". */
  subject?: string;
  size?: number;
  testID?: string;
}

export function PlayButton({ clip, subject, size, testID }: PlayButtonProps): ReactElement {
  const player = usePlayer();
  const { playing } = usePlayback(clip.id);
  const verb = playing ? "Pause" : "Play";
  return (
    <IconButton
      icon={playing ? "pause-filled" : "play-filled"}
      label={subject ? `${verb} ${subject}` : verb}
      variant="primary"
      haptic="play"
      size={size}
      onPress={() => (playing ? player.pause() : player.play(clip))}
      testID={testID}
    />
  );
}
