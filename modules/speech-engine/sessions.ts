import { createMutex } from "@shared/mutex";

import {
  encodeProgram,
  LANES,
  type Lane,
  type PortData,
  type Ports,
  type Program,
} from "./graph/program";
import type { EngineHost, Runtime, Session } from "./host";
import { pause } from "./pause";

interface OpenProgram {
  runtime: Runtime;
  session: Session;
}

/** Kept through a release: they are small, and building one takes time. */
const graphs = new WeakMap<Program, Promise<Uint8Array>>();

/** The programs that are loaded. Loads, runs and releases take turns, in the order asked. */
export class Sessions {
  /** Time spent loading so far. */
  loadingMs = 0;
  private readonly loaded = new Map<Program, OpenProgram>();
  private readonly inTurn = createMutex();

  constructor(
    private readonly host: EngineHost,
    private readonly lane?: Lane,
  ) {}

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
    const { host, lane } = this;
    const runtime = await host.loadRuntime(lane);
    await pause();
    const graph = graphs.get(program) ?? encodeProgram(program);
    graphs.set(program, graph);
    // Lanes load at the same time, so one must not write the file that the other reads.
    const name = lane === undefined ? program.name : `${program.name}-${lane}`;
    const threads = lane === undefined ? host.threads : host.threads / LANES.length;
    const session = await runtime.openSession(name, await graph, {
      intraOpNumThreads: program.light ? 1 : threads,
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
