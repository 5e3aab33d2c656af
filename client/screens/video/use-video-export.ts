import { useEffect, useRef, useState } from "react";

import { motion } from "@/constants/theme";
import { usePlatform, useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { toPercent } from "@/lib/format";
import { playHaptic } from "@/lib/haptics";
import { VIDEO_SIDE, type VideoLook } from "@shared/video/video";

type Phase =
  | { name: "opening" }
  | { name: "choosing" }
  | { name: "making"; percent: number }
  | { name: "ready"; uri: string };

interface VideoExport {
  phase: Phase;
  look: VideoLook;
  /** Written for the user. */
  error: string | null;
  changeLook(change: Partial<VideoLook>): void;
  choosePicture(): void;
  /** Ends in the share sheet. */
  make(): void;
  cancel(): void;
  share(): void;
  /** From a finished video back to its choices. */
  edit(): void;
}

const CHOOSING: Phase = { name: "choosing" };
const phaseOf = (uri: string | null): Phase => (uri ? { name: "ready", uri } : CHOOSING);

/** Opens on the entry's video if it has one. Leaving the screen cancels a video in the making. */
export function useVideoExport(id: string): VideoExport {
  const { history, videos } = useStudio();
  const { pickers } = usePlatform();
  const { error, attemptOnce, clearError } = useAttempt();
  const [phase, setPhase] = useState<Phase>({ name: "opening" });
  const [look, setLook] = useState<VideoLook>({ picture: null, captioned: true });
  const making = useRef<AbortController>(null);

  useEffect(() => {
    // A video that cannot be opened can still be made again.
    history.videoUri(id).then(
      (uri) => setPhase(phaseOf(uri)),
      () => setPhase(CHOOSING),
    );
    return () => making.current?.abort();
  }, [history, id]);

  function changeLook(change: Partial<VideoLook>): void {
    clearError();
    setLook((current) => ({ ...current, ...change }));
  }

  const share = (): void =>
    attemptOnce("The video could not be shared", () => history.shareVideo(id));

  async function make(): Promise<void> {
    const { signal } = (making.current = new AbortController());
    let shownAt = performance.now();
    function onProgress(fraction: number): void {
      // Frames are drawn on this thread too, so the screen is not rendered for each.
      if (performance.now() - shownAt < motion.normalMs) return;
      shownAt = performance.now();
      setPhase({ name: "making", percent: toPercent(fraction) });
    }

    let uri: string | null = null;
    setPhase({ name: "making", percent: 0 });
    try {
      const outcome = await videos.make(id, look, { signal, onProgress });
      if (outcome === "made") uri = await history.videoUri(id);
    } finally {
      making.current = null;
      setPhase(phaseOf(uri));
    }
    if (!uri || signal.aborted) return;
    playHaptic("success");
    share();
  }

  return {
    phase,
    look,
    error,
    changeLook,
    choosePicture: () =>
      attemptOnce("The picture could not be added", async () => {
        const picture = await pickers.pickPicture(VIDEO_SIDE);
        if (picture) changeLook({ picture });
      }),
    make: () => attemptOnce("The video could not be made", make),
    cancel: () => making.current?.abort(),
    share,
    edit() {
      clearError();
      setPhase(CHOOSING);
    },
  };
}
