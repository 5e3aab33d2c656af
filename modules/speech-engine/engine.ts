import { UserError } from "@shared/errors";
import type { Synth, VoiceSource } from "@shared/speech/synth";
import { decodeFingerprint } from "@shared/voices/fingerprint";

import { cloneVoice } from "./cloning/clone";
import type { RunProgram } from "./graph/program";
import type { EngineHost } from "./host";
import { createReader } from "./reading";
import { remembering } from "./reading/remember";
import { Sessions } from "./sessions";
import { speak } from "./speaking/speak";
import { builtinVoice } from "./voices/builtin-voice";
import { clonedVoice } from "./voices/cloned-voice";
import { readSoundAtlas, type SoundAtlas } from "./voices/sound-atlas";
import type { Voice } from "./voices/voice";
import { readVoicePack, type VoicePack } from "./voices/voice-pack";

/** Kokoro-82M behind the app's `Synth`. Nothing is loaded until the first job. */
export function createEngine(host: EngineHost): Synth {
  const sessions = new Sessions(host);
  const reader = remembering(createReader(host.readAsset));
  let pack: VoicePack | undefined;
  let atlas: SoundAtlas | undefined;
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

  const loadPack = async (): Promise<VoicePack> =>
    (pack ??= readVoicePack(await host.readAsset("voices")));
  const loadAtlas = async (): Promise<SoundAtlas> =>
    (atlas ??= readSoundAtlas(await host.readAsset("sound-classes")));

  async function voiceOf(source: VoiceSource): Promise<Voice> {
    if (source.kind === "builtin") return builtinVoice(await loadPack(), source.key);
    const fingerprint = decodeFingerprint(source.fingerprint);
    if (!fingerprint)
      throw new UserError("This voice is damaged. Record it again, or import its card.");
    return clonedVoice(await loadPack(), (await loadAtlas()).mixture, fingerprint);
  }

  const release = (): Promise<void> => sessions.release();
  const workingTime = (): number => performance.now() - sessions.loadingMs - suspendedMs;

  return {
    async synthesize(chunks, source, seed, onProgress) {
      const workshop = { run: beginJob(), reader, pack: await loadPack() };
      const voice = await voiceOf(source);
      const start = workingTime();
      const speech = await speak(workshop, chunks, voice, seed, onProgress);
      return { ...speech, synthMs: Math.round(workingTime() - start) };
    },
    async clone(recording, passage, onProgress) {
      try {
        const run = beginJob();
        const workshop = { run, reader, release, pack: await loadPack(), atlas: await loadAtlas() };
        return await cloneVoice(workshop, recording, passage, onProgress);
      } finally {
        recording.samples.fill(0);
        // The runtime's buffers held the recording too.
        await release();
      }
    },
    cancel() {
      job.cancelled = true;
      wake();
    },
    release,
    suspend() {
      suspended = true;
      return release();
    },
    resume() {
      suspended = false;
      wake();
    },
  };
}
