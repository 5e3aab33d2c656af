import { createStore } from "zustand/vanilla";

import { UserError } from "../errors";
import type { Generation } from "../history/generation";
import type { HistoryService } from "../history/open-history";
import type { ModelService } from "../model/open-model";
import type { Platform } from "../platform";
import { planChunks } from "../text/chunking";
import type { VoicesService } from "../voices/open-voices";
import { throwIfAborted } from "../waiting";
import { isUnfinished, type JobQueue, type TaskContext } from "./job";
import { measurePeaks } from "./peaks";
import { realTimeFactor } from "./rtf";
import { isSeed, SEED_RANGE_MESSAGE } from "./seed";
import type { SpeechJob, SpeechRequest, SpeechService } from "./speech";
import { SAMPLE_RATE, samplesToMs, type TextChunk } from "./synth";

interface Services {
  queue: JobQueue;
  model: ModelService;
  voices: VoicesService;
  history: HistoryService;
}

const isSameRequest = (a: SpeechRequest, b: SpeechRequest): boolean =>
  a.text === b.text && a.voiceId === b.voiceId && a.seed === b.seed && a.source === b.source;

export function createSpeechService(
  platform: Pick<Platform, "synth" | "audioEncoder" | "newId">,
  { queue, model, voices, history }: Services,
): SpeechService {
  const store = createStore<{ jobs: SpeechJob[] }>(() => ({ jobs: [] }));

  async function speak(
    id: string,
    request: SpeechRequest,
    chunks: TextChunk[],
    { signal, onProgress, commit }: TaskContext,
  ): Promise<Generation> {
    const voice = await voices.source(request.voiceId);
    throwIfAborted(signal);
    const speech = await platform.synth.synthesize(chunks, voice, request.seed, onProgress);
    throwIfAborted(signal);

    const durationMs = samplesToMs(speech.samples.length);
    const synthMs = Math.round(speech.synthMs);
    const peaks = await measurePeaks(speech.samples);
    const audio = await platform.audioEncoder.encodeM4a(speech.samples, SAMPLE_RATE);

    commit();
    return history.add(
      {
        id,
        // SQLite's bindings end a string at a NUL.
        text: request.text.replaceAll("\0", ""),
        voiceId: request.voiceId,
        voiceNameSnapshot: voices.requireVoice(request.voiceId).name,
        seed: request.seed,
        durationMs,
        synthMs,
        rtf: realTimeFactor(synthMs, durationMs),
        peaks,
        captions: chunks.map(({ text }, index) => ({ text, ...speech.timings[index] })),
        source: request.source,
      },
      audio,
    );
  }

  return {
    store,
    generate(request) {
      const twin = store.getState().jobs.find((job) => isSameRequest(job.request, request));
      if (twin) return twin;

      model.requireReady();
      voices.requireVoice(request.voiceId);
      if (!isSeed(request.seed)) throw new UserError(SEED_RANGE_MESSAGE);
      const chunks = planChunks(request.text);

      const id = platform.newId();
      const job: SpeechJob = {
        id,
        request,
        ...queue.add({
          failure: "The speech could not be made",
          voiceId: request.voiceId,
          run: (context) => speak(id, request, chunks, context),
        }),
      };
      store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
      job.store.subscribe((status) => {
        if (isUnfinished(status)) return;
        store.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other !== job) }));
      });
      return job;
    },
  };
}
