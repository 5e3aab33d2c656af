import { createEngine } from "@modules/speech-engine";
import { PASSAGE } from "@shared/enrollment/passage";
import { planChunks } from "@shared/text/chunking";

import { nodeEngineHost } from "../../dev/node/engine-host";

/** The passage's first sentences, as the engine says them in a man's voice, at 24 kHz. */
export async function speakPassage(sentences: number) {
  const text = PASSAGE.split(/(?<=[.?]) /)
    .slice(0, sentences)
    .join(" ");
  const engine = createEngine(nodeEngineHost(2));
  const voice = { kind: "builtin", key: "am_michael" } as const;
  const { samples } = await engine.synthesize(planChunks(text), voice, 1, () => {});
  await engine.release();
  return samples;
}
