import type { Graph } from "../graph/graph";
import type { Value } from "../graph/value";
import { WEIGHTS_FILE } from "../host";
import storedIndex from "./weight-index.json";

/** For each weight, its offset in the downloaded file and then its shape. */
const index: Record<string, number[] | undefined> = storedIndex;

/** A module of the network: a place in its tree of weights, named as in the reference. */
export class Module {
  constructor(
    readonly graph: Graph,
    readonly path = "",
  ) {}

  at(name: string): Module {
    return new Module(this.graph, this.pathOf(name));
  }

  has(name: string): boolean {
    return index[this.pathOf(name)] !== undefined;
  }

  shape(name: string): number[] {
    return this.entry(name).slice(1);
  }

  /** The weight as external data, which stays in the file. `dims` views it in another shape. */
  get(name: string, dims = this.shape(name)): Value {
    const [offset, ...stored] = this.entry(name);
    const length = stored.reduce((bytes, size) => bytes * size, Float32Array.BYTES_PER_ELEMENT);
    return this.graph.tensor(`${this.pathOf(name)} ${dims}`, () => ({
      type: "float32",
      dims,
      data: { file: WEIGHTS_FILE, offset, length },
    }));
  }

  private entry(name: string): number[] {
    const entry = index[this.pathOf(name)];
    if (!entry) throw new Error(`The model has no weight ${this.pathOf(name)}`);
    return entry;
  }

  private pathOf(name: string): string {
    return this.path ? `${this.path}.${name}` : name;
  }
}
