import type { Attributes, Graph } from "./graph";
import { ELEMENT_TYPES, type ElementType } from "./onnx";

/** A number stands for a scalar of the other operand's type. */
type Operand = Value | number;

/** For `slice`: past the end of any axis. */
export const END = 2 ** 31 - 1;

/** What a value is made from, each with the step from the value's gradient to its own. */
export type Derivation = [input: Value, backward: (gradient: Value) => Value][];

/** A tensor in a graph under construction. Each method emits a node and returns its result. */
export class Value {
  derivation?: () => Derivation;

  constructor(
    readonly graph: Graph,
    readonly name: string,
    readonly type: ElementType,
    readonly origin?: { op: string; inputs: Value[]; attributes: Attributes },
  ) {}

  /** Gives this value a backward pass of its own. It is emitted only if a gradient is asked for. */
  derivedBy(derivation: () => Derivation): this {
    this.derivation = derivation;
    return this;
  }

  /**
   * The same numbers, but not before `awaited` has been computed. Left alone, the runtime does all
   * work on constants first, and holds every result until it is read.
   */
  after(awaited: Value): Value {
    const nothing = awaited.apply("Shape", [], { end: 0 }, "int64");
    return this.apply("Reshape", [this.shape().concat(0, nothing)]);
  }

  /** Any ONNX operator, with this value as its first input. */
  apply(op: string, others: Operand[] = [], attributes: Attributes = {}, type = this.type): Value {
    const inputs = others.map((other) =>
      typeof other === "number" ? this.graph.scalar(this.type, other) : other,
    );
    return this.graph.node(op, [this, ...inputs], attributes, [type])[0];
  }

  add(other: Operand): Value {
    return this.apply("Add", [other]);
  }

  sub(other: Operand): Value {
    return this.apply("Sub", [other]);
  }

  mul(other: Operand): Value {
    return this.apply("Mul", [other]);
  }

  div(other: Operand): Value {
    return this.apply("Div", [other]);
  }

  square(): Value {
    return this.mul(this);
  }

  matMul(other: Value): Value {
    return this.apply("MatMul", [other]);
  }

  leakyRelu(slope: number): Value {
    return this.apply("LeakyRelu", [], { alpha: { float: slope } });
  }

  clip(low: Operand, high: Operand): Value {
    return this.apply("Clip", [low, high]);
  }

  less(other: Operand): Value {
    return this.apply("Less", [other], {}, "bool");
  }

  greater(other: Operand): Value {
    return this.apply("Greater", [other], {}, "bool");
  }

  /** On a condition: `then` where it holds, and `otherwise` elsewhere. */
  choose(then: Value, otherwise: Value): Value {
    return this.apply("Where", [then, otherwise], {}, then.type);
  }

  cast(type: ElementType): Value {
    return this.apply("Cast", [], { to: ELEMENT_TYPES[type] }, type);
  }

  /** Sums along `axis`, which stays, with size 1. */
  sum(axis: number): Value {
    return this.reduce("ReduceSum", axis);
  }

  reduce(op: string, axis: number): Value {
    return this.apply(op, [this.integers([axis])]);
  }

  shape(): Value {
    return this.apply("Shape", [], {}, "int64");
  }

  /** The size of `axis`, as an integer scalar. */
  size(axis: number): Value {
    return this.shape().gather(this.graph.scalar("int64", axis));
  }

  /** One size may be -1, for what remains. */
  reshape(shape: Operand[]): Value {
    return this.apply("Reshape", [this.integers(shape)]);
  }

  expand(shape: Operand[]): Value {
    return this.apply("Expand", [this.integers(shape)]);
  }

  transpose(...order: number[]): Value {
    return this.apply("Transpose", [], { perm: order });
  }

  slice(axis: number, start: Operand, end: Operand): Value {
    const bounds = [start, end, axis].map((bound) => this.integers([bound]));
    return this.apply("Slice", bounds);
  }

  gather(indices: Value, axis = 0): Value {
    return this.apply("Gather", [indices], { axis });
  }

  concat(axis: number, ...others: Value[]): Value {
    return this.apply("Concat", others, { axis });
  }

  pad(axis: number, before: Operand, after: Operand, mode = "constant"): Value {
    const [amounts, axes] = [this.integers([before, after]), this.integers([axis])];
    return this.apply("Pad", [amounts, 0, axes], { mode });
  }

  private integers(items: Operand[]): Value {
    if (items.every((item) => typeof item === "number")) return this.graph.constant("int64", items);
    const [first, ...rest] = items.map((item) =>
      typeof item === "number" ? this.graph.constant("int64", [item]) : item.reshape([1]),
    );
    return rest.length > 0 ? first.concat(0, ...rest) : first;
  }
}
