import { mkdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it, vi } from "vitest";

import { loadRuntime } from "@/lib/phone/engine-runtime";
import { WEIGHTS_FILE } from "@modules/speech-engine/host";
import { MODEL_PATH } from "@shared/model/manifest";

import { createNodeFileStore } from "../../dev/node/file-store";
import { temporaryFolder } from "./project";

// The same native library under another binding. It too opens a path exactly as it is given.
vi.mock("onnxruntime-react-native", () => import("onnxruntime-node"));

type Field = [id: number, value: number | string | Field[]];

/** Protocol Buffers, for numbers and lengths under 16,384. */
function message(fields: Field[]): number[] {
  const varint = (value: number) => (value < 128 ? [value] : [(value & 127) | 128, value >> 7]);
  return fields.flatMap(([id, value]) => {
    if (typeof value === "number") return [id << 3, ...varint(value)];
    const bytes = typeof value === "string" ? [...Buffer.from(value)] : message(value);
    return [(id << 3) | 2, ...varint(bytes.length), ...bytes];
  });
}

/** An ONNX model whose output "y" is `operator` of the one float in the weights file. */
// prettier-ignore
const graphOf = (operator: string) => Uint8Array.from(message([
  [1, 9], [8, [[2, 20]]],
  [7, [
    [1, [[1, "w"], [2, "y"], [4, operator]]],
    [2, "graph"],
    [5, [[1, 1], [2, 1], [8, "w"], [13, [[1, "location"], [2, WEIGHTS_FILE]]], [14, 1]]],
    [12, [[1, "y"], [2, [[1, [[1, 1]]]]]]],
  ]],
]));

describe("the phone's runtime", () => {
  const documents = temporaryFolder("Application Support é%20-");
  mkdirSync(join(documents, "model"));
  writeFileSync(join(documents, MODEL_PATH), Float32Array.of(2.5));

  async function run(graph: Uint8Array) {
    const runtime = await loadRuntime(createNodeFileStore(documents));
    const session = await runtime.openSession("part", graph, {});
    const { y } = await session.run({});
    await session.release();
    return y.data[0];
  }

  it("finds the weights in a folder whose name a URI has to escape", async () => {
    expect(await run(graphOf("Neg"))).toBe(-2.5);
  });

  it("writes a graph again only when it has changed, even to the same length", async () => {
    const written = () => statSync(join(documents, "model/part.graph.onnx")).mtimeMs;
    await run(graphOf("Neg"));
    const first = written();
    await run(graphOf("Neg"));
    expect(written()).toBe(first);
    expect(await run(graphOf("Abs"))).toBe(2.5);
  });
});
