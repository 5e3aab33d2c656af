import path from "node:path";
import { Worker } from "node:worker_threads";
import { wrap } from "comlink";
import nodeEndpoint from "comlink/dist/umd/node-adapter";
import { Tensor } from "onnxruntime-common";

import type { OnnxRuntime } from "@modules/speech-engine";

import type { RuntimeWorker } from "./runtime-worker";

/** ONNX Runtime in a thread of its own. Node's binding, unlike the phone's, blocks its caller. */
export function startRuntimeThread(): OnnxRuntime {
  const worker = new Worker(path.join(__dirname, "runtime-worker.ts"), {
    execArgv: ["--require", "tsx/cjs"],
  });
  const remote = wrap<RuntimeWorker>(nodeEndpoint(worker));

  // An idle thread must not keep the process alive.
  worker.unref();
  let pending = 0;
  function awaited<Result>(call: Promise<Result>): Promise<Result> {
    if (pending++ === 0) worker.ref();
    return call.finally(() => --pending === 0 && worker.unref());
  }

  return {
    Tensor,
    InferenceSession: {
      async create(file, options) {
        const id = await awaited(remote.open(file, options));
        return {
          run(feeds) {
            const arrays = Object.entries(feeds).map(([name, { data }]) => [name, data]);
            return awaited(remote.run(id, Object.fromEntries(arrays)));
          },
          release: () => awaited(remote.release(id)),
        };
      },
    },
  };
}
