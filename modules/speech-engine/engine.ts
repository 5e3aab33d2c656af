import { UserError } from "@shared/errors";
import { JobGate } from "@shared/speech/job-gate";
import type { Synth, VoiceSource } from "@shared/speech/synth";
import { decodeFingerprint } from "@shared/voices/fingerprint";

import { cloneVoice } from "./cloning/clone";
import { LANES, type RunProgram } from "./graph/program";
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
  const lanes = LANES.map((lane) => new Sessions(host, lane));
  const hasLanes = host.hasLanes === true && host.threads % LANES.length === 0;
  const gate = new JobGate();
  const reader = remembering(createReader(host.readAsset));
  let pack: VoicePack | undefined;
  let atlas: SoundAtlas | undefined;

  /** Starts a job, and gives the function through which it runs programs and can be stopped. */
  function beginJob(): RunProgram {
    const step = gate.begin();
    return (program, inputs, lane) =>
      step(() => (lane === undefined ? sessions : lanes[lane]).run(program, inputs));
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

  async function release(): Promise<void> {
    await Promise.all([sessions, ...lanes].map((open) => open.release()));
  }

  // Loading the lanes counts as work, since every job that uses them does it.
  const workingTime = (): number => performance.now() - sessions.loadingMs - gate.heldMs;

  return {
    async synthesize(chunks, source, seed, onProgress) {
      const run = beginJob();
      const workshop = { run, reader, release, pack: await loadPack(), hasLanes };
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
    cancel: () => gate.cancel(),
    release,
    suspend() {
      gate.suspend();
      return release();
    },
    resume: () => gate.resume(),
  };
}
