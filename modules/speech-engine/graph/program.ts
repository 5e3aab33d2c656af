import { Graph } from "./graph";
import type { Value } from "./value";

interface Arrays {
  float32: Float32Array;
  int32: Int32Array;
}

/** The names and types of a program's inputs or outputs. All of them are flat arrays. */
export type Ports = Record<string, keyof Arrays>;
export type PortData<P extends Ports> = { [Name in keyof P]: Arrays[P[Name]] };
export type PortValues<P extends Ports> = { [Name in keyof P]: Value };

/** One graph that the engine runs. */
export interface Program<In extends Ports = Ports, Out extends Ports = Ports> {
  /** Also the name of its file. */
  name: string;
  /** Too little work to share among threads. */
  light?: boolean;
  /** It holds the decoder or a part of it, in which the runtime finds nothing to optimise. */
  heavy?: boolean;
  inputs: In;
  outputs: Out;
  build(inputs: PortValues<In>, graph: Graph): PortValues<Out> | Promise<PortValues<Out>>;
}

/** Each has half of the threads, and its own copy of a program. They run at the same time. */
export const LANES = [0, 1] as const;
export type Lane = (typeof LANES)[number];

/** Without a lane, the program has all of the threads. */
export type RunProgram = <In extends Ports, Out extends Ports>(
  program: Program<In, Out>,
  inputs: PortData<In>,
  lane?: Lane,
) => Promise<PortData<Out>>;

export function defineProgram<const In extends Ports, const Out extends Ports>(
  program: Program<In, Out>,
): Program<In, Out> {
  return program;
}

export async function encodeProgram(program: Program): Promise<Uint8Array> {
  const graph = new Graph();
  const inputs = Object.fromEntries(
    Object.entries(program.inputs).map(([name, type]) => [name, graph.input(name, type, [null])]),
  );
  for (const [name, value] of Object.entries(await program.build(inputs, graph))) {
    graph.output(name, value.reshape([-1]), [null]);
  }
  return graph.encode();
}
