/** The far end of `runtime-thread.ts`. */
import { parentPort } from "node:worker_threads";
import { expose, transfer } from "comlink";
import nodeEndpoint from "comlink/dist/umd/node-adapter";
import { InferenceSession, Tensor } from "onnxruntime-node";

/** Tensors lose their class between threads, and ours are all flat. */
type Arrays = Record<string, Pick<Tensor, "data">>;

const sessions = new Map<number, InferenceSession>();
let count = 0;

const api = {
  async open(path: string, options: InferenceSession.SessionOptions): Promise<number> {
    const id = count++;
    sessions.set(id, await InferenceSession.create(path, options));
    return id;
  },
  async run(id: number, feeds: Record<string, Float32Array>): Promise<Arrays> {
    const tensors = Object.entries(feeds).map(([name, data]) => [name, new Tensor(data)]);
    const outputs = Object.entries(await sessions.get(id)!.run(Object.fromEntries(tensors)));
    return transfer(
      Object.fromEntries(outputs.map(([name, { data }]) => [name, { data }])),
      outputs.map(([, { data }]) => (data as Float32Array).buffer),
    );
  },
  async release(id: number): Promise<void> {
    await sessions.get(id)!.release();
    sessions.delete(id);
  },
};
export type RuntimeWorker = typeof api;

expose(api, nodeEndpoint(parentPort!));
