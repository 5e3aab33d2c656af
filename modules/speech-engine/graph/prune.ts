import type { GraphProto } from "./onnx";

/**
 * The graph without what its outputs do not need. The runtime would compute those nodes too.
 * `needed` gathers the names that are read, which for a loop's body include outer ones.
 */
export function prune(graph: GraphProto, needed = new Set<string>()): GraphProto {
  for (const { name } of graph.outputs) needed.add(name);
  const nodes = [];
  for (const node of [...graph.nodes].reverse()) {
    if (!node.outputs.some((name) => needed.has(name))) continue;
    for (const name of node.inputs) needed.add(name);
    const { body } = node.attributes;
    if (typeof body === "object" && "graph" in body) body.graph = prune(body.graph, needed);
    nodes.push(node);
  }
  const tensors = graph.tensors.filter(({ name }) => needed.has(name));
  return { ...graph, nodes: nodes.reverse(), tensors };
}
