import type { GraphProto } from "./onnx";

/**
 * The graph without what its outputs do not need. The runtime would compute those nodes too.
 * A loop loses its unread outputs. `needed` gathers the names that are read, which for a loop's
 * body include outer ones.
 */
export function prune(graph: GraphProto, needed = new Set<string>()): GraphProto {
  for (const { name } of graph.outputs) needed.add(name);
  const nodes = [];
  for (const node of [...graph.nodes].reverse()) {
    if (!node.outputs.some((name) => needed.has(name))) continue;
    for (const name of node.inputs) needed.add(name);
    const { body } = node.attributes;
    if (typeof body === "object" && "graph" in body) {
      const states = node.inputs.length - (node.attributes.num_scan_inputs as number);
      const kept = node.outputs.map((name, i) => i < states || needed.has(name));
      node.outputs = node.outputs.filter((_, i) => kept[i]);
      const outputs = body.graph.outputs.filter((_, i) => kept[i]);
      body.graph = prune({ ...body.graph, outputs }, needed);
    }
    nodes.push(node);
  }
  const tensors = graph.tensors.filter(({ name }) => needed.has(name));
  return { ...graph, nodes: nodes.reverse(), tensors };
}
