import type { SpeechJob } from "@shared/speech/speech";

/**
 * The jobs whose outcome a Result on screen will show. Compose tells of every other job, so a
 * failure is never missed because its screen was closed.
 */
export const claimedJobs = new WeakSet<SpeechJob>();
