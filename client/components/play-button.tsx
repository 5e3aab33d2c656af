import type { ReactElement } from "react";

import { usePlayer } from "@/contexts/services-context";
import { usePlayback } from "@/hooks/use-playback";
import type { Clip } from "@/lib/player";

import type { ButtonVariant } from "./button-surface";
import { IconButton } from "./icon-button";

interface PlayButtonProps {
  clip: Clip;
  /** In a list, what sets this row apart for a screen reader: "Play Linnet". */
  subject?: string;
  /** Its look at rest. It is always gold while it plays, so a list shows which row is heard. */
  variant?: ButtonVariant;
  size?: number;
  testID?: string;
}

export function PlayButton(props: PlayButtonProps): ReactElement {
  const { clip, subject, variant = "primary", size, testID } = props;
  const player = usePlayer();
  const { playing } = usePlayback(clip.id);
  const verb = playing ? "Pause" : "Play";
  return (
    <IconButton
      icon={playing ? "pause-filled" : "play-filled"}
      label={subject ? `${verb} ${subject}` : verb}
      variant={playing ? "primary" : variant}
      haptic="play"
      size={size}
      onPress={() => (playing ? player.pause() : player.play(clip))}
      testID={testID}
    />
  );
}
