import type { InferenceSession } from "onnxruntime-common";

import { createMutex } from "@shared/mutex";

import { encodeProgram, type PortData, type Ports, type Program } from "./graph/program";
import type { EngineHost, Runtime } from "./host";
import { pause } from "./pause";

interface OpenProgram {
  runtime: Runtime;
  session: InferenceSession;
}

/** The programs that are loaded. Loads, runs and releases take turns, in the order asked. */
export class Sessions {
  /** Time spent loading so far, which is no part of a job's measured time. */
  loadingMs = 0;
  private readonly loaded = new Map<Program, OpenProgram>();
  /** Kept through a release: they are small, and building one takes time. */
  private readonly graphs = new Map<Program, Uint8Array>();
  private readonly inTurn = createMutex();

  constructor(private readonly host: EngineHost) {}

  run<In extends Ports, Out extends Ports>(
    program: Program<In, Out>,
    inputs: PortData<In>,
  ): Promise<PortData<Out>> {
    return this.inTurn(async () => {
      const { runtime, session } = this.loaded.get(program) ?? (await this.load(program));
      // The phone's runtime reads an array's buffer from its start, so a view must be copied.
      const feeds = Object.entries(inputs).map(([name, data]: [string, Float32Array]) => [
        name,
        new runtime.Tensor(data.byteLength === data.buffer.byteLength ? data : data.slice()),
      ]);
      const outputs = Object.entries(await session.run(Object.fromEntries(feeds)));
      return Object.fromEntries(outputs.map(([name, { data }]) => [name, data])) as PortData<Out>;
    });
  }

  release(): Promise<void> {
    return this.inTurn(async () => {
      const open = [...this.loaded.values()];
      this.loaded.clear();
      for (const { session } of open) await session.release();
    });
  }

  private async load(program: Program): Promise<OpenProgram> {
    const start = performance.now();
    const runtime = await this.host.loadRuntime();
    await pause();
    const graph = this.graphs.get(program) ?? (await encodeProgram(program));
    this.graphs.set(program, graph);
    const session = await runtime.openSession(program.name, graph, {
      intraOpNumThreads: program.light ? 1 : this.host.threads,
      // The optimiser finds nothing in the decoder, and looking nearly doubles the time to load it.
      graphOptimizationLevel: program.heavy ? "disabled" : "all",
      // Shapes differ from run to run, so a planned layout would only hold memory.
      enableMemPattern: false,
      // Each program has its own threads, which would go on spinning into the next program's run.
      // The phone's binding does not pass this on.
      extra: { session: { force_spinning_stop: "1" } },
    });
    this.loaded.set(program, { runtime, session });
    this.loadingMs += performance.now() - start;
    return { runtime, session };
  }
}
