import type { Synth } from "@shared/speech/synth";

import type { RunProgram } from "./graph/program";
import type { EngineHost } from "./host";
import { createReader } from "./reading";
import { Sessions } from "./sessions";
import { speak } from "./speaking/speak";
import { builtinVoice } from "./voices/builtin-voice";
import { readVoicePack, type VoicePack } from "./voices/voice-pack";

/** Kokoro-82M behind the app's `Synth`. Nothing is loaded until the first job. */
export function createEngine(host: EngineHost): Synth {
  const sessions = new Sessions(host);
  const reader = createReader(host.readAsset);
  let pack: VoicePack | undefined;
  let job = { cancelled: false };
  let suspended = false;
  let suspendedMs = 0;
  let wake = (): void => undefined;

  /** Starts a job, and gives the function through which it runs programs and can be stopped. */
  function beginJob(): RunProgram {
    const own = (job = { cancelled: false });
    const checkpoint = async (): Promise<void> => {
      const start = performance.now();
      while (suspended && !own.cancelled) await new Promise<void>((resolve) => (wake = resolve));
      suspendedMs += performance.now() - start;
      if (own.cancelled) throw new Error("The job was cancelled");
    };
    return async (program, inputs) => {
      // Asked again after the wait, since a suspension may begin in the very turn that it ends.
      do await checkpoint();
      while (suspended);
      return sessions.run(program, inputs);
    };
  }

  const workingTime = (): number => performance.now() - sessions.loadingMs - suspendedMs;

  return {
    async synthesize(chunks, source, seed, onProgress) {
      const run = beginJob();
      pack ??= readVoicePack(await host.readAsset("voices"));
      if (source.kind !== "builtin") throw new Error("This engine has built-in voices only");
      const voice = builtinVoice(pack, source.key);
      const start = workingTime();
      const speech = await speak({ run, reader, pack }, chunks, voice, seed, onProgress);
      return { ...speech, synthMs: Math.round(workingTime() - start) };
    },
    cancel() {
      job.cancelled = true;
      wake();
    },
    release: () => sessions.release(),
    suspend() {
      suspended = true;
      return sessions.release();
    },
    resume() {
      suspended = false;
      wake();
    },
  };
}
