import { pause } from "../pause";
import type { Attributes } from "./graph";
import { END, type Derivation, type Value } from "./value";

/**
 * The backward pass, as more nodes in the same graph. A layer with tricks says how it is
 * differentiated (`Value.derivedBy`); a plain one is differentiated through its operators' rules.
 */

/** The gradient of input number `which`, given that of the result `y`. */
type Rule = (
  gradient: Value,
  node: { inputs: Value[]; y: Value; which: number; attributes: Attributes },
) => Value;

const reshapedBack: Rule = (g, { inputs }) => g.apply("Reshape", [inputs[0].shape()]);
const zerosLike = (x: Value): Value => x.graph.scalar("float32", 0).apply("Expand", [x.shape()]);
const isPositive = (x: Value): Value => x.greater(0).cast("float32");

/** An operand of arithmetic that needs a gradient must have the result's shape: see `applyAffine`. */
const RULES: Record<string, Rule | undefined> = {
  Add: (g) => g,
  Sub: (g, { which }) => (which === 0 ? g : g.apply("Neg")),
  Mul: (g, { inputs, which }) => g.mul(inputs[1 - which]),
  Div: (g, { inputs, y, which }) => (which === 0 ? g : g.mul(y).apply("Neg")).div(inputs[1]),
  Sqrt: (g, { y }) => g.div(y.mul(2)),
  Exp: (g, { y }) => g.mul(y),
  Log: (g, { inputs }) => g.div(inputs[0]),
  Sin: (g, { inputs }) => g.mul(inputs[0].apply("Cos")),
  Cos: (g, { inputs }) => g.mul(inputs[0].apply("Sin")).apply("Neg"),
  Abs: (g, { inputs }) => g.mul(inputs[0].apply("Sign")),
  Relu: (g, { y }) => g.mul(isPositive(y)),
  LeakyRelu(g, { y, attributes }) {
    const slope = (attributes.alpha as { float: number }).float;
    return g.mul(
      isPositive(y)
        .mul(1 - slope)
        .add(slope),
    );
  },
  ReduceSum: (g, { inputs }) => g.apply("Expand", [inputs[0].shape()]),

  // Matrices only. Every Gemm on the way to a voice has transB.
  MatMul: (g, { inputs: [a, b], which }) =>
    which === 0 ? g.apply("Gemm", [b], { transB: 1 }) : a.apply("Gemm", [g], { transA: 1 }),
  Gemm: (g, { inputs: [a, b], which }) =>
    which === 0 ? g.matMul(b.after(g)) : g.apply("Gemm", [a], { transA: 1 }),
  // With a stride of 1.
  Conv: (g, { inputs, attributes }) => g.apply("ConvTranspose", [inputs[1].after(g)], attributes),
  ConvTranspose: (g, { inputs, attributes: { group, strides, pads } }) =>
    g.apply("Conv", [inputs[1]], { group, strides, pads }),

  Reshape: reshapedBack,
  Flatten: reshapedBack,
  Transpose(g, { attributes }) {
    const order = attributes.perm as number[];
    return g.transpose(...order.map((_, axis) => order.indexOf(axis)));
  },
  Slice(g, { inputs: [x, start, , axis] }) {
    const after = x.shape().sub(g.shape()).gather(axis).sub(start);
    return g.apply("Pad", [start.concat(0, after), 0, axis]);
  },
  // With zeros.
  Pad(g, { inputs: [x, amounts, , axis] }) {
    const start = amounts.slice(0, 0, 1);
    return g.apply("Slice", [start, start.add(x.shape().gather(axis)), axis]);
  },
  Concat(g, { inputs, which, attributes }) {
    const axis = attributes.axis as number;
    const startOf = (i: number): Value =>
      inputs.slice(0, i).reduce((sum, x) => sum.add(x.size(axis)), g.graph.scalar("int64", 0));
    return g.slice(axis, startOf(which), which + 1 < inputs.length ? startOf(which + 1) : END);
  },
  // Of a matrix's rows. ScatterND would be shorter, but its threads race on a repeated row.
  Gather(g, { inputs: [x, indices] }) {
    const rows = g.reshape([-1, x.size(1)]);
    const targets = indices.reshape([-1, 1]).apply("Expand", [rows.shape()]);
    return zerosLike(x).apply("ScatterElements", [targets, rows], { reduction: "add" });
  },
};

function derivationOf(y: Value): Derivation {
  if (y.derivation) return y.derivation();
  // Nothing flows back through a shape, an index or a condition.
  if (!y.origin || y.type !== "float32") return [];
  const { op, inputs, attributes } = y.origin;
  return inputs.map((input, which) => [
    input,
    (gradient) => {
      const rule = RULES[op];
      if (!rule) throw new Error(`${op} has no gradient`);
      return rule(gradient, { inputs, y, which, attributes });
    },
  ]);
}

/** The gradient of the sum of `loss` with respect to `parameter`. */
export async function gradientOf(loss: Value, parameter: Value): Promise<Value> {
  await pause();
  // Only values that depend on the parameter are listed, each after those it is made from.
  const path: [Value, Derivation][] = [];
  const depends = new Map([[parameter, true]]);
  const visit = (value: Value): boolean => {
    if (!depends.has(value)) {
      const live = derivationOf(value).filter(([input]) => visit(input));
      depends.set(value, live.length > 0);
      if (live.length > 0) path.push([value, live]);
    }
    return depends.get(value)!;
  };
  if (!visit(loss)) throw new Error("The loss does not depend on the parameter");

  const gradients = new Map([[loss, zerosLike(loss).add(1)]]);
  for (const [value, derivation] of path.reverse()) {
    await pause();
    for (const [input, backward] of derivation) {
      const part = backward(gradients.get(value)!);
      gradients.set(input, gradients.get(input)?.add(part) ?? part);
    }
  }
  return gradients.get(parameter)!;
}
