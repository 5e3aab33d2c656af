import path from "node:path";
import { InferenceSession, Tensor } from "onnxruntime-node";

import { createEngine } from "@modules/speech-engine";
import { Sessions } from "@modules/speech-engine/sessions";
import { planChunks } from "@shared/text/chunking";

import { nodeEngineHost } from "../../dev/node/engine-host";
import { ensureModel } from "../../dev/node/model-cache";

const THREADS = 2;

export const testHost = () => nodeEngineHost(THREADS);

/** Runs programs that a test defines. They leave no graph file in the user's cache. */
export function scratchSessions() {
  const openSession = async (_name, graph, options) => {
    const folder = path.dirname(await ensureModel());
    const extra = { session: { model_external_initializers_file_folder_path: folder } };
    return InferenceSession.create(graph, { ...options, extra });
  };
  return new Sessions({ ...testHost(), loadRuntime: async () => ({ Tensor, openSession }) });
}

/** The real engine, with a record of what it loads and runs. `tamper` may change a run's outputs. */
export function watchedEngine(tamper = (_name, _outputs) => {}, host = testHost()) {
  const seen = { runs: [], open: 0, running: 0 };
  const engine = createEngine({
    ...host,
    async loadRuntime(lane) {
      const runtime = await host.loadRuntime(lane);
      return {
        ...runtime,
        async openSession(name, ...rest) {
          const session = await runtime.openSession(name, ...rest);
          seen.open++;
          return {
            async run(feeds) {
              seen.runs.push(name);
              seen.running++;
              const outputs = await session.run(feeds).finally(() => seen.running--);
              tamper(name, outputs);
              return outputs;
            },
            async release() {
              seen.open--;
              await session.release();
            },
          };
        },
      };
    },
  });
  const say = (text, { seed = 42, key = "af_heart", onProgress = () => {} } = {}) =>
    engine.synthesize(planChunks(text), { kind: "builtin", key }, seed, onProgress);
  return { engine, seen, say };
}

export function rmsDb(samples) {
  return 10 * Math.log10(samples.reduce((sum, x) => sum + x * x, 1e-20) / samples.length);
}

/** How far the difference between two signals lies below the first, in decibels. */
export function snrDb(wanted, got) {
  return rmsDb(wanted) - rmsDb(wanted.map((x, i) => x - got[i]));
}

export function sameBytes(a, b) {
  return Buffer.from(a.buffer).equals(Buffer.from(b.buffer));
}
