import { bestEffort } from "../best-effort";
import { createAwakeSwitch } from "../device/keep-awake";
import type { Generation } from "../history/generation";
import type { HistoryService } from "../history/open-history";
import { createMutex } from "../mutex";
import type { Platform } from "../platform";
import { saving } from "../storage/full-disk";
import { throwIfAborted, yieldThread } from "../waiting";
import { retryAfterBackground } from "./retry-after-background";
import { FRAMES_PER_SECOND, type Making, type Painter, type VideoLook, type Videos } from "./video";
import { scaleLevels } from "./waveform";

export function createVideos(
  platform: Pick<Platform, "videoTools" | "files" | "keepAwake" | "lifecycle">,
  history: HistoryService,
): Videos {
  const { videoTools: tools, files, lifecycle } = platform;
  const setAwake = createAwakeSwitch(platform.keepAwake, "video");
  const inTurn = createMutex();
  // Each change of look draws a poster, and should not decode the audio again.
  let measured: { id: string; levels: number[] } | undefined;

  async function withPainter<Result>(
    id: string,
    { picture, captioned }: VideoLook,
    work: (painter: Painter, generation: Generation) => Result | Promise<Result>,
  ): Promise<Result> {
    const generation = await history.requireAudio(id);
    if (measured?.id !== id) {
      measured = { id, levels: scaleLevels(await tools.measureLevels(generation.audioPath)) };
    }
    const painter = await tools.openPainter({
      picture,
      captions: captioned ? generation.captions : [],
      levels: measured.levels,
      durationMs: generation.durationMs,
    });
    try {
      return await work(painter, generation);
    } finally {
      painter.close();
    }
  }

  async function write(painter: Painter, generation: Generation, making: Making): Promise<void> {
    const frameCount = Math.ceil((generation.durationMs * FRAMES_PER_SECOND) / 1000);
    const writer = await saving(files, () => tools.openWriter(generation.audioPath, frameCount));
    try {
      // Inside the `try`, so that the free space is asked while the draft still takes its share.
      await saving(files, async () => {
        for (let frame = 0; frame < frameCount; frame++) {
          throwIfAborted(making.signal);
          making.onProgress(frame / frameCount);
          await writer.addFrame(painter.pixelsAt((frame * 1000) / FRAMES_PER_SECOND));
          await yieldThread();
        }
        await writer.finish();
        throwIfAborted(making.signal);
        await history.replaceVideo(generation.id, (path) => writer.moveTo(path));
      });
      making.onProgress(1);
    } finally {
      await bestEffort("close the video's writer", writer.close());
    }
  }

  return {
    poster: (id, look) => inTurn(() => withPainter(id, look, (painter) => painter.poster())),

    make: (id, look, making) =>
      inTurn(async () => {
        setAwake(true);
        try {
          await retryAfterBackground(lifecycle, making.signal, () =>
            withPainter(id, look, (painter, generation) => write(painter, generation, making)),
          );
          return "made";
        } catch (error) {
          if (making.signal.aborted) return "cancelled";
          throw error;
        } finally {
          setAwake(false);
        }
      }),
  };
}
