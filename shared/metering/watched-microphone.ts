import { SILENT_MS } from "./coach";
import type { Microphone, MicrophoneListener, OpenMicrophone } from "./microphone";

const TICK_MS = 250;

/** Opens the microphone, and reports it lost when its buffers stop, as they do during a call. */
export async function openWatched(
  microphone: Microphone,
  listener: MicrophoneListener,
): Promise<OpenMicrophone> {
  // Ticks are counted, not time, so that a busy thread with buffers waiting raises no alarm.
  let idleTicks = 0;
  const opened = await microphone.open({
    onLost: listener.onLost,
    onBuffer(buffer) {
      idleTicks = 0;
      listener.onBuffer(buffer);
    },
  });
  const watch = setInterval(() => {
    if (++idleTicks === SILENT_MS / TICK_MS) listener.onLost();
  }, TICK_MS);
  return {
    close() {
      clearInterval(watch);
      return opened.close();
    },
  };
}
