import type { RunProgram } from "../graph/program";
import type { Reader } from "../reading";
import type { VoicePack } from "../voices/voice-pack";

/** What the engine lends to a job. */
export interface Workshop {
  run: RunProgram;
  /** Frees the programs that are loaded, so that the next are not in memory beside them. */
  release(): Promise<void>;
  reader: Reader;
  pack: VoicePack;
}
