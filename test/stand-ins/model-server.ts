import { createCipheriv, createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import type { ModelManifest } from "@shared/model/manifest";

const AES_BLOCK = 16;
const WRITE_BYTES = 64 * 1024;

/** Places are percentages of the file. */
export interface Faults {
  /** Each place drops the connection once. */
  dropAt?: number[];
  /** Each place makes the server fall silent once, with the connection left open. */
  stallAt?: number[];
  bytesPerSecond?: number;
  /** One byte in the middle is changed, so that the hash does not match. */
  wrongBytes?: boolean;
  /** How every Range request is answered. "early" and "late" are a 206 from another place. */
  range?: "200" | "416" | "early" | "late";
  /** Sends each request on to another port, as model hubs send it to another host. */
  redirect?: boolean;
  /** Every request gets this status, such as 403, 404 or 503. */
  status?: number;
  /** Every connection is cut, as in airplane mode. */
  offline?: boolean;
}

export interface ModelServer {
  url: string;
  manifest: ModelManifest;
  /** Requests for the file, in order. `from` is the start of the Range that was asked for. */
  requests: { method: string; from: number | null }[];
  /** The right bytes of the whole file. */
  bytes(): Buffer;
  /** Replaces the faults, also for answers that are under way. */
  setFaults(faults: Faults): void;
  close(): Promise<void>;
}

export interface ModelServerOptions {
  totalBytes?: number;
  pieceBytes?: number;
  seed?: number;
  port?: number;
  faults?: Faults;
}

/** Seeded noise that can be read from any place, so that no size of file needs memory or disk. */
function noise(seed: number, start: number, end: number): Buffer {
  const counter = Buffer.alloc(AES_BLOCK);
  counter.writeBigUInt64BE(BigInt(Math.floor(start / AES_BLOCK)), 8);
  const lead = start % AES_BLOCK;
  return createCipheriv("aes-256-ctr", createHash("sha256").update(`${seed}`).digest(), counter)
    .update(Buffer.alloc(lead + end - start))
    .subarray(lead);
}

function describeNoise(seed: number, totalBytes: number, pieceBytes: number): ModelManifest {
  const whole = createHash("sha256");
  const pieceSha256: string[] = [];
  for (let start = 0; start < totalBytes; start += pieceBytes) {
    const piece = noise(seed, start, Math.min(start + pieceBytes, totalBytes));
    whole.update(piece);
    pieceSha256.push(createHash("sha256").update(piece).digest("hex"));
  }
  const sha256 = whole.digest("hex");
  return { version: `Test model ${seed}`, totalBytes, sha256, pieceBytes, pieceSha256 };
}

const PAGE_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Headers": "Range",
  "Access-Control-Expose-Headers": "Content-Range, Accept-Ranges",
  "Cross-Origin-Resource-Policy": "cross-origin",
  "Cache-Control": "no-store",
};

/** A faulty model host on loopback. It serves its manifest too, at /manifest.json. */
export async function startModelServer({
  totalBytes = 2_000_000,
  pieceBytes = 256 * 1024,
  seed = 1,
  port = 0,
  faults: firstFaults = {},
}: ModelServerOptions = {}): Promise<ModelServer> {
  const manifest = describeNoise(seed, totalBytes, pieceBytes);
  const requests: ModelServer["requests"] = [];
  const toOffset = (percent: number): number => Math.floor((totalBytes * percent) / 100);
  let faults: Faults = {};
  let breaks: { offset: number; kind: "drop" | "stall" }[] = [];

  function slice(start: number, end: number): Buffer {
    const bytes = noise(seed, start, end);
    const middle = toOffset(50);
    if (faults.wrongBytes && start <= middle && middle < end) bytes[middle - start] ^= 0xff;
    return bytes;
  }

  async function sendFrom(start: number, response: ServerResponse): Promise<void> {
    const closed = once(response, "close");
    response.flushHeaders();
    for (let offset = start; offset < totalBytes;) {
      if (response.destroyed) return;
      const next = breaks.find((place) => place.offset >= offset);
      if (next?.offset === offset) {
        breaks = breaks.filter((place) => place !== next);
        // A client throws away what it has not read when the connection breaks.
        if (next.kind === "drop") await sleep(20).then(() => response.destroy());
        return;
      }
      const { bytesPerSecond } = faults;
      const step = Math.min(WRITE_BYTES, Math.ceil((bytesPerSecond ?? Infinity) / 20));
      const end = Math.min(offset + step, next?.offset ?? totalBytes, totalBytes);
      const bytes = slice(offset, end);
      await new Promise<unknown>((resolve) => {
        response.write(bytes, resolve);
        void closed.then(resolve);
      });
      if (bytesPerSecond) await sleep(((end - offset) * 1000) / bytesPerSecond);
      offset = end;
    }
    response.end();
  }

  function answer(request: IncomingMessage, response: ServerResponse, isOrigin: boolean): void {
    const reply = (status: number, headers = {}): ServerResponse =>
      response.writeHead(status, { ...PAGE_HEADERS, ...headers });
    const method = request.method ?? "GET";

    if (faults.offline) return void response.destroy();
    if (method === "OPTIONS") return void reply(204).end();
    if (request.url === "/manifest.json") return void reply(200).end(JSON.stringify(manifest));
    if (faults.redirect && isOrigin) return void reply(302, { Location: urlOf(mirror) }).end();

    const asked = /^bytes=(\d+)-$/.exec(request.headers.range ?? "");
    const from = asked ? Number(asked[1]) : null;
    requests.push({ method, from });
    if (faults.status) return void reply(faults.status).end("<h1>No model here</h1>");

    let start = 0;
    const headers = { "Accept-Ranges": "bytes", "Content-Type": "application/octet-stream" };
    if (from === null || faults.range === "200") {
      reply(200, { ...headers, "Content-Length": totalBytes });
    } else if (from >= totalBytes || faults.range === "416") {
      return void reply(416, { "Content-Range": `bytes */${totalBytes}` }).end();
    } else {
      start = from;
      if (faults.range === "early") start = Math.floor(from / 2);
      if (faults.range === "late") start = Math.floor((from + totalBytes) / 2);
      reply(206, {
        ...headers,
        "Content-Length": totalBytes - start,
        "Content-Range": `bytes ${start}-${totalBytes - 1}/${totalBytes}`,
      });
    }
    if (method === "HEAD") response.end();
    else void sendFrom(start, response);
  }

  const origin = createServer((request, response) => answer(request, response, true));
  const mirror = createServer((request, response) => answer(request, response, false));
  const servers = [origin, mirror];
  const urlOf = (server: typeof origin): string =>
    `http://127.0.0.1:${(server.address() as AddressInfo).port}/model.onnx`;
  await once(origin.listen(port, "127.0.0.1"), "listening");
  await once(mirror.listen(0, "127.0.0.1"), "listening");

  function setFaults(next: Faults): void {
    faults = next;
    breaks = [
      ...(next.dropAt ?? []).map((at) => ({ offset: toOffset(at), kind: "drop" as const })),
      ...(next.stallAt ?? []).map((at) => ({ offset: toOffset(at), kind: "stall" as const })),
    ].sort((a, b) => a.offset - b.offset);
    if (next.offline) for (const server of servers) server.closeAllConnections();
  }
  setFaults(firstFaults);

  return {
    url: urlOf(origin),
    manifest,
    requests,
    bytes: () => noise(seed, 0, totalBytes),
    setFaults,
    async close() {
      const closing = servers.map((server) => once(server.close(), "close"));
      for (const server of servers) server.closeAllConnections();
      await Promise.all(closing);
    },
  };
}
