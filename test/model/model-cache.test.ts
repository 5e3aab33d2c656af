import fs from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { MODEL_PATH } from "@shared/model/manifest";

import { cacheModel } from "../../dev/node/model-cache";
import { describeModelFile } from "../../dev/node/model-manifest";
import { startModelServer, type Faults } from "../stand-ins/model-server";
import { tempFolder } from "../support/device";

async function setUp(faults: Faults = {}) {
  const server = await startModelServer({ faults });
  onTestFinished(() => server.close());
  const folder = tempFolder();
  const cache = () => cacheModel({ folder, url: server.url, manifest: server.manifest, log() {} });
  const gets = () => server.requests.filter(({ method }) => method === "GET");
  return { server, folder, cache, gets };
}

test("callers at once and callers later share one download", async () => {
  const { server, folder, cache, gets } = await setUp();
  const [file, ...others] = [...(await Promise.all([cache(), cache(), cache()])), await cache()];
  expect(others).toEqual([file, file, file]);
  expect(gets()).toHaveLength(1);
  expect(fs.readdirSync(folder)).toEqual(["model"]);

  const { version, pieceBytes } = server.manifest;
  expect(await describeModelFile(file, version, pieceBytes)).toEqual(server.manifest);
});

test("goes on from the bytes of a process that died", async () => {
  const { server, folder, cache, gets } = await setUp();
  const partial = path.join(folder, `download-${2 ** 30}-x`, MODEL_PATH);
  fs.mkdirSync(path.dirname(partial), { recursive: true });
  fs.writeFileSync(partial, server.bytes().subarray(0, 5000));
  expect(fs.readFileSync(await cache()).equals(server.bytes())).toBe(true);
  expect(gets()).toEqual([{ method: "GET", from: 5000 }]);
});

test("a wrong file never reaches the cache, and the next call works", async () => {
  const { server, folder, cache } = await setUp({ wrongBytes: true });
  await expect(cache()).rejects.toThrow("SHA-256");
  expect(fs.existsSync(path.join(folder, MODEL_PATH))).toBe(false);
  server.setFaults({});
  expect(fs.readFileSync(await cache()).equals(server.bytes())).toBe(true);
});
