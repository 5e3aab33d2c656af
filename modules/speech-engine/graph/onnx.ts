import { PbfWriter } from "pbf";

import { pause } from "../pause";

/** The few ONNX messages that our graphs need. Field numbers are those of onnx.proto. */

export const ELEMENT_TYPES = { float32: 1, int32: 6, int64: 7, bool: 9 } as const;
export type ElementType = keyof typeof ELEMENT_TYPES;

/** A tensor's shape, with null for a size that is known only at run time. */
export type Shape = (number | null)[];

export interface PortProto {
  name: string;
  type: ElementType;
  shape: Shape;
}

export interface TensorProto {
  name: string;
  type: ElementType;
  dims: number[];
  data: Uint8Array | { file: string; offset: number; length: number };
}

/** A bare number is an integer attribute. */
export type Attribute = number | number[] | string | { float: number } | { graph: GraphProto };

export interface NodeProto {
  op: string;
  inputs: string[];
  outputs: string[];
  attributes: Record<string, Attribute>;
}

export interface GraphProto {
  nodes: NodeProto[];
  tensors: TensorProto[];
  inputs: PortProto[];
  outputs: PortProto[];
}

const IR_VERSION = 9;
const OPSET = 20;

/** Operators that ONNX Runtime adds to the standard, in a domain of its own. */
const RUNTIME_DOMAIN = "com.microsoft";
const RUNTIME_OPERATORS = ["FusedMatMul"];

const NODES_AT_ONCE = 200;

export async function encodeModel(graph: GraphProto): Promise<Uint8Array> {
  const out = new PbfWriter();
  out.writeVarintField(1, IR_VERSION);
  // A reader merges the parts of a message that is written more than once.
  for (let at = 0; at < graph.nodes.length; at += NODES_AT_ONCE) {
    await pause();
    out.writeMessage(7, writeNodes, graph.nodes.slice(at, at + NODES_AT_ONCE));
  }
  out.writeMessage(7, writeGraph, { ...graph, nodes: [] });
  out.writeMessage(8, writeOperatorSet, ["", OPSET]);
  out.writeMessage(8, writeOperatorSet, [RUNTIME_DOMAIN, 1]);
  return out.finish().slice();
}

function writeOperatorSet([domain, version]: [string, number], out: PbfWriter): void {
  out.writeStringField(1, domain);
  out.writeVarintField(2, version);
}

function writeGraph(graph: GraphProto, out: PbfWriter): void {
  writeNodes(graph.nodes, out);
  out.writeStringField(2, "hushwren");
  for (const tensor of graph.tensors) out.writeMessage(5, writeTensor, tensor);
  for (const port of graph.inputs) out.writeMessage(11, writePort, port);
  for (const port of graph.outputs) out.writeMessage(12, writePort, port);
}

function writeNodes(nodes: NodeProto[], out: PbfWriter): void {
  for (const node of nodes) out.writeMessage(1, writeNode, node);
}

function writeNode(node: NodeProto, out: PbfWriter): void {
  for (const input of node.inputs) out.writeStringField(1, input);
  for (const output of node.outputs) out.writeStringField(2, output);
  out.writeStringField(4, node.op);
  if (RUNTIME_OPERATORS.includes(node.op)) out.writeStringField(7, RUNTIME_DOMAIN);
  for (const entry of Object.entries(node.attributes)) out.writeMessage(5, writeAttribute, entry);
}

function writeAttribute([name, value]: [string, Attribute], out: PbfWriter): void {
  const writeKind = (kind: number): void => out.writeVarintField(20, kind);
  out.writeStringField(1, name);
  if (typeof value === "number") {
    out.writeVarintField(3, value);
    writeKind(2);
  } else if (typeof value === "string") {
    out.writeStringField(4, value);
    writeKind(3);
  } else if (Array.isArray(value)) {
    for (const item of value) out.writeVarintField(8, item);
    writeKind(7);
  } else if ("float" in value) {
    out.writeFloatField(2, value.float);
    writeKind(1);
  } else {
    out.writeMessage(6, writeGraph, value.graph);
    writeKind(5);
  }
}

function writeTensor({ name, type, dims, data }: TensorProto, out: PbfWriter): void {
  for (const size of dims) out.writeVarintField(1, size);
  out.writeVarintField(2, ELEMENT_TYPES[type]);
  out.writeStringField(8, name);
  if (data instanceof Uint8Array) return out.writeBytesField(9, data);

  const place = { location: data.file, offset: data.offset, length: data.length };
  for (const entry of Object.entries(place)) out.writeMessage(13, writeEntry, entry);
  out.writeVarintField(14, 1); // The data is external.
}

function writeEntry([key, value]: [string, string | number], out: PbfWriter): void {
  out.writeStringField(1, key);
  out.writeStringField(2, String(value));
}

function writePort({ name, type, shape }: PortProto, out: PbfWriter): void {
  const writeSize = (size: number | null): void => {
    if (size !== null) out.writeVarintField(1, size);
  };
  const writeTensorType = (): void => {
    out.writeVarintField(1, ELEMENT_TYPES[type]);
    out.writeMessage(2, () => shape.forEach((size) => out.writeMessage(1, writeSize, size)), null);
  };
  out.writeStringField(1, name);
  out.writeMessage(2, () => out.writeMessage(1, writeTensorType, null), null);
}
