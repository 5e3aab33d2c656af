import { pause } from "../pause";
import {
  encodeModel,
  type Attribute,
  type ElementType,
  type GraphProto,
  type Shape,
  type TensorProto,
} from "./onnx";
import { prune } from "./prune";
import { Value } from "./value";

export type Attributes = Record<string, Attribute>;

/** A value that enters or leaves a loop's body. ONNX wants its rank there. */
export type Port = [value: Value, shape: Shape];

interface Scope {
  proto: GraphProto;
  /** Results by what made them, so that asking twice for the same thing emits one node. */
  made: Map<string, Value[]>;
}

const ARRAYS = { float32: Float32Array, int32: Int32Array, bool: Uint8Array } as const;

/** An ONNX graph under construction. Layers add to it through the methods of `Value`. */
export class Graph {
  private readonly scopes: Scope[] = [newScope()];
  private count = 0;

  input(name: string, type: ElementType, shape: Shape): Value {
    this.scopes[0].proto.inputs.push({ name, type, shape });
    return new Value(this, name, type);
  }

  output(name: string, value: Value, shape: Shape): void {
    const { nodes, outputs } = this.scopes[0].proto;
    nodes.push({ op: "Identity", inputs: [value.name], outputs: [name], attributes: {} });
    outputs.push({ name, type: value.type, shape });
  }

  constant(type: ElementType, values: ArrayLike<number>, dims = [values.length]): Value {
    const key = values.length <= 8 ? `${type} ${dims} ${Array.from(values)}` : this.newName();
    return this.tensor(key, () => {
      const array =
        type === "int64"
          ? BigInt64Array.from(Array.from(values), BigInt)
          : new ARRAYS[type](Array.from(values));
      return { type, dims, data: new Uint8Array(array.buffer) };
    });
  }

  scalar(type: ElementType, value: number): Value {
    return this.constant(type, [value], []);
  }

  /** Matrices that share a `key` are stored once. */
  matrix(rows: number[][], key = this.newName()): Value {
    return this.tensor(key, () => ({
      type: "float32",
      dims: [rows.length, rows[0].length],
      data: new Uint8Array(new Float32Array(rows.flat()).buffer),
    }));
  }

  /** A constant, which is described once however often `key` is asked for. */
  tensor(key: string, describe: () => Omit<TensorProto, "name">): Value {
    const { proto, made } = this.scopes[0];
    const known = made.get(key);
    if (known) return known[0];
    const tensor = { ...describe(), name: this.newName() };
    const value = new Value(this, tensor.name, tensor.type);
    proto.tensors.push(tensor);
    made.set(key, [value]);
    return value;
  }

  /** Emits a node with one output for each of `types`. */
  node(op: string, inputs: Value[], attributes: Attributes, types: ElementType[]): Value[] {
    const names = inputs.map((input) => input.name);
    const key = op === "Scan" ? this.newName() : `${op} ${names} ${JSON.stringify(attributes)}`;
    for (const scope of this.scopes) {
      const known = scope.made.get(key);
      if (known) return known;
    }
    const { proto, made } = this.scopes[this.scopes.length - 1];
    const origin = { op, inputs, attributes };
    const outputs = types.map((type) => new Value(this, this.newName(), type, origin));
    proto.nodes.push({ op, inputs: names, outputs: outputs.map(({ name }) => name), attributes });
    made.set(key, outputs);
    return outputs;
  }

  /** The integers from `start` up to, but without, `end`. */
  range(start: Value | number, end: Value | number, step: Value | number = 1): Value {
    const bounds = [start, end, step].map((bound) =>
      typeof bound === "number" ? this.scalar("int64", bound) : bound,
    );
    return this.node("Range", bounds, {}, ["int64"])[0];
  }

  /**
   * Runs `body` once for each index along the first axis of `sequences`. It is given the `state`
   * and then one slice of each sequence, and returns the new state and then its outputs. The
   * result is the last state and then the stacked outputs. Shapes are those inside the body.
   */
  scan(state: Port[], sequences: Port[], body: (values: Value[]) => Port[]): Value[] {
    const scope = newScope();
    const ports = [...state, ...sequences];
    const inner = ports.map(([{ type }, shape]) => {
      const name = this.newName();
      scope.proto.inputs.push({ name, type, shape });
      return new Value(this, name, type);
    });
    this.scopes.push(scope);
    const results = body(inner);
    this.scopes.pop();
    scope.proto.outputs = results.map(([{ name, type }, shape]) => ({ name, type, shape }));
    return this.node(
      "Scan",
      ports.map(([value]) => value),
      { body: { graph: scope.proto }, num_scan_inputs: sequences.length },
      results.map(([{ type }]) => type),
    );
  }

  async encode(): Promise<Uint8Array> {
    await pause();
    return encodeModel(prune(this.scopes[0].proto));
  }

  private newName(): string {
    return `v${(this.count++).toString(36)}`;
  }
}

function newScope(): Scope {
  return { proto: { nodes: [], tensors: [], inputs: [], outputs: [] }, made: new Map() };
}
