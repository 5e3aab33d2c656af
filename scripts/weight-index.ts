/**
 * Writes where each of the network's weights lies in the publisher's file, under the name that it
 * has in the reference implementation.
 *
 *     npx tsx scripts/weight-index.ts
 */
import { readFile, writeFile } from "node:fs/promises";
import { PbfReader } from "pbf";

import { ensureModel } from "../dev/node/model-cache";

interface StoredTensor {
  name: string;
  dims: number[];
  offset: number;
}

interface StoredNode {
  name: string;
  op: string;
  inputs: string[];
}

/** The export folded or transposed these operators' weights, and so lost their names. */
const WEIGHT_ROLES: Record<string, string[]> = {
  Conv: ["weight"],
  ConvTranspose: ["weight"],
  MatMul: ["weight"],
  LSTM: ["weight_ih", "weight_hh", "bias"],
};

function readGraph(file: Uint8Array): { tensors: StoredTensor[]; nodes: StoredNode[] } {
  const reader = new PbfReader(file);
  const readTensor = (field: number, tensor: StoredTensor): void => {
    if (field === 1) tensor.dims.push(reader.readVarint());
    if (field === 8) tensor.name = reader.readString();
    if (field === 9) tensor.offset = reader.readBytes().byteOffset - file.byteOffset;
  };
  const readNode = (field: number, node: StoredNode): void => {
    if (field === 1) node.inputs.push(reader.readString());
    if (field === 3) node.name = reader.readString();
    if (field === 4) node.op = reader.readString();
  };
  const tensors: StoredTensor[] = [];
  const nodes: StoredNode[] = [];
  const readGraphField = (field: number): void => {
    if (field === 1) nodes.push(reader.readMessage(readNode, { name: "", op: "", inputs: [] }));
    if (field === 5)
      tensors.push(reader.readMessage(readTensor, { name: "", dims: [], offset: 0 }));
  };
  reader.readFields((field) => field === 7 && reader.readMessage(readGraphField, null), null);
  return { tensors, nodes };
}

/** "/encoder/text_encoder/cnn.0/cnn.0.0/Conv" is a node of "text_encoder.cnn.0.0". */
function moduleOf(node: StoredNode): string {
  const steps = node.name.split("/").slice(2, -1);
  const path = steps.filter((step, i) => !steps[i + 1]?.startsWith(`${step}.`)).join(".");
  return /^(F0|N|shared)\b/.test(path) ? `predictor.${path}` : path;
}

async function main(): Promise<void> {
  const { tensors, nodes } = readGraph(await readFile(await ensureModel()));
  const names = new Map<string, string>();
  for (const { name } of tensors) {
    if (/^(en|de)coder\./.test(name)) names.set(name, name.replace(/^\w+\./, ""));
  }
  for (const node of nodes) {
    WEIGHT_ROLES[node.op]?.forEach((role, i) => {
      const stored = node.inputs[i + 1];
      if (!names.has(stored)) names.set(stored, `${moduleOf(node)}.${role}`);
    });
  }
  const lines = tensors
    .filter(({ name }) => names.has(name))
    .map(({ name, offset, dims }) => `  "${names.get(name)}": [${[offset, ...dims].join(", ")}]`)
    .sort();
  await writeFile(
    "modules/speech-engine/network/weight-index.json",
    `{\n${lines.join(",\n")}\n}\n`,
  );
}

void main();
