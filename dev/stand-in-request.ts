import type { ModelManifest } from "@shared/model/manifest";

/** The stand-ins that the page's address asks for. With none, everything is real. */
export interface StandInRequest {
  /** Seeded tones in place of the engine, each chunk taking this long. */
  sine?: { chunkDelayMs: number };
  /** A test model server in place of the real model. */
  model?: { url: string; manifest: ModelManifest };
}

export function writeRequest({ sine, model }: StandInRequest): string {
  const query = new URLSearchParams();
  if (sine) query.set("sine", String(sine.chunkDelayMs));
  if (model) query.set("model", JSON.stringify(model));
  return query.toString();
}

export function readRequest(search: string): StandInRequest {
  const query = new URLSearchParams(search);
  const model = query.get("model");
  return {
    sine: query.has("sine") ? { chunkDelayMs: Number(query.get("sine")) } : undefined,
    model: model ? JSON.parse(model) : undefined,
  };
}
