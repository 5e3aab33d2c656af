import type { Generation, GenerationSource } from "../history/generation";
import type { ReadonlyStore } from "../store";
import type { Job } from "./job";

export interface SpeechRequest {
  text: string;
  voiceId: string;
  seed: number;
  source: GenerationSource;
}

export interface SpeechJob extends Job<Generation> {
  /** For a list's keys. It becomes the id of the generation. */
  id: string;
  request: SpeechRequest;
}

export interface SpeechService {
  /** The jobs that are running or queued, oldest first. */
  store: ReadonlyStore<{ jobs: SpeechJob[] }>;
  /**
   * Queues a job, whose result is saved to History. Throws `UserError` at once for text, a seed or
   * a voice that makes no job. A request equal to an unfinished one (a double tap) gives that job.
   */
  generate(request: SpeechRequest): SpeechJob;
}
