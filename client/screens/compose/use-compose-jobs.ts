import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import { useStudio } from "@/contexts/services-context";
import { claimedJobs } from "@/lib/claimed-jobs";
import { playHaptic } from "@/lib/haptics";
import type { Generation } from "@shared/history/generation";
import type { JobOutcome } from "@shared/speech/job";
import type { SpeechJob } from "@shared/speech/speech";

interface ComposeJobs {
  /** Running or queued, oldest first. */
  jobs: SpeechJob[];
  /** The last result that finished while the user was elsewhere. */
  waiting: Generation | null;
  /** Why the last job failed. */
  failure: string | null;
  openWaiting(): void;
  clearFailure(): void;
}

const isFromCompose = (job: SpeechJob): boolean => job.request.source === "compose";

/** Follows Compose's jobs to their end. `onOpen` is called only while Compose is on screen. */
export function useComposeJobs(onOpen: (generation: Generation) => void): ComposeJobs {
  const { speech, history } = useStudio();
  const { store } = speech;
  const navigation = useNavigation();
  const jobs = useStore(
    store,
    useShallow((state) => state.jobs.filter(isFromCompose)),
  );
  const [finished, setWaiting] = useState<Generation | null>(null);
  // Once it is deleted from History, its text must not stay on show here.
  const waiting = useStore(history.store, ({ entries }) =>
    entries.some(({ id }) => id === finished?.id) ? finished : null,
  );
  const [failure, setFailure] = useState<string | null>(null);

  function open(generation: Generation): void {
    setWaiting(null);
    onOpen(generation);
  }

  const handleOutcome = useEffectEvent((job: SpeechJob, outcome: JobOutcome<Generation>) => {
    if (outcome.state === "done") playHaptic("success");
    if (claimedJobs.has(job)) return;
    if (outcome.state === "error") setFailure(outcome.message);
    if (outcome.state !== "done") return;
    if (navigation.isFocused()) open(outcome.result);
    else setWaiting(outcome.result);
  });

  useEffect(() => {
    let mounted = true;
    function follow(current: SpeechJob[], known: SpeechJob[]): void {
      for (const job of current.filter((each) => isFromCompose(each) && !known.includes(each))) {
        void job.finished.then((outcome) => mounted && handleOutcome(job, outcome));
      }
    }
    follow(store.getState().jobs, []);
    const unsubscribe = store.subscribe((state, before) => follow(state.jobs, before.jobs));
    return () => {
      mounted = false;
      unsubscribe();
    };
  }, [store]);

  return {
    jobs,
    waiting,
    failure,
    openWaiting: () => waiting && open(waiting),
    clearFailure: () => setFailure(null),
  };
}
