import { createStore } from "zustand/vanilla";

import { UserError } from "../errors";
import { isUnfinished } from "../speech/job";
import type { SpeechJob, SpeechService } from "../speech/speech";
import { countCharacters } from "../text/limits";
import { favoritesFirst, type Voice } from "../voices/voice";
import type { Voices } from "../voices/voices";
import {
  MAX_LAB_TEXT_LENGTH,
  MAX_LAB_VOICES,
  MIN_LAB_VOICES,
  VOICE_COUNT_MESSAGE,
  type Lab,
  type LabRow,
  type LabState,
} from "./lab";

const TOO_MANY = `The Lab compares up to ${MAX_LAB_VOICES} voices. Untick one first.`;

function rowOf(voice: Voice, job: SpeechJob): LabRow {
  const status = job.store.getState();
  return {
    voiceId: voice.id,
    voiceNameSnapshot: voice.name,
    state: status.state,
    progress: status.progress,
    ...(status.state === "done" && { generationId: status.result.id }),
    ...(status.state === "error" && { message: status.message }),
  };
}

export function createLab(speech: SpeechService, voices: Voices): Lab {
  let chosenIds: string[] | null = null;
  let jobs: SpeechJob[] = [];

  function arrange(): Pick<LabState, "candidates" | "selected"> {
    const candidates = favoritesFirst(voices.store.getState().voices);
    const selected = candidates.filter(({ id }, index) =>
      chosenIds ? chosenIds.includes(id) : index < MAX_LAB_VOICES,
    );
    return { candidates, selected };
  }

  const store = createStore<LabState>(() => ({ ...arrange(), session: null }));
  voices.store.subscribe(() => store.setState(arrange()));

  function runAll(text: string, seed: number): void {
    const { selected, session } = store.getState();
    if (session?.rows.some(isUnfinished)) return;
    if (selected.length < MIN_LAB_VOICES) throw new UserError(VOICE_COUNT_MESSAGE);
    if (countCharacters(text) > MAX_LAB_TEXT_LENGTH) {
      throw new UserError(`Shorten the text to ${MAX_LAB_TEXT_LENGTH} characters.`);
    }

    // Whatever would refuse one of these refuses the first, so no run is half queued.
    jobs = selected.map(({ id }) => speech.generate({ text, voiceId: id, seed, source: "lab" }));

    let rows = jobs.map((job, index) => rowOf(selected[index], job));
    const publish = (): void => store.setState({ session: { text, seed, rows } });
    jobs.forEach((job, index) =>
      job.store.subscribe(() => {
        rows = rows.map((row, at) => (at === index ? rowOf(selected[index], job) : row));
        publish();
      }),
    );
    publish();
  }

  return {
    store,
    runAll,
    cancelAll: () => jobs.forEach((job) => job.cancel()),
    select(voiceIds) {
      if (voiceIds.length > MAX_LAB_VOICES) throw new UserError(TOO_MANY);
      chosenIds = voiceIds;
      store.setState(arrange());
    },
  };
}
