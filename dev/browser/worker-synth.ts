import { proxy, transfer } from "comlink";

import type { Synth } from "@shared/speech/synth";

import { startWorker } from "./worker";

/** The engine, in a worker. Arguments are copied there; a callback has to go as a `proxy`. */
export async function startWorkerSynth(): Promise<Synth> {
  const engine = await startWorker<Synth>("engine");
  return {
    synthesize: (chunks, voice, seed, onProgress) =>
      engine.synthesize(chunks, voice, seed, proxy(onProgress)),
    clone(recording, passage, onProgress) {
      // Handed over, not copied: the worker then holds the only copy, and wipes it.
      const { buffer } = recording.samples;
      return engine.clone(transfer(recording, [buffer]), passage, proxy(onProgress));
    },
    cancel: () => void engine.cancel(),
    release: () => engine.release(),
    suspend: () => engine.suspend(),
    resume: () => void engine.resume(),
  };
}
