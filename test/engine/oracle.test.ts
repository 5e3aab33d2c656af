import { readFile } from "node:fs/promises";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { PbfWriter } from "pbf";
import { afterAll, beforeAll, expect, test } from "vitest";

import { defineProgram } from "@modules/speech-engine/graph/program";
import { decoder } from "@modules/speech-engine/network/decoder";
import { sourceModule } from "@modules/speech-engine/network/source-module";
import { stft } from "@modules/speech-engine/network/stft";
import { timbreStyling, uniformTimbre } from "@modules/speech-engine/network/timbre";
import { Module } from "@modules/speech-engine/network/weights";
import { createReader } from "@modules/speech-engine/reading";
import { PLAN } from "@modules/speech-engine/speaking/programs";
import { readVoicePack } from "@modules/speech-engine/voices/voice-pack";

import { ensureModel } from "../../dev/node/model-cache";
import { logMelDistance } from "./log-mel";
import { scratchSessions, snrDb, testHost } from "./support";

// Values inside the publisher's graph.
const SOURCE = "/decoder/decoder/generator/Concat_3_output_0";
const PITCH = "/encoder/Reshape_output_0";

// Without noise, the source's phase in unvoiced frames is rounding error, which no two
// implementations share. So the decoder is given the publisher's source, and ours is compared apart.
const HELD = defineProgram({
  name: "held-source",
  heavy: true,
  inputs: {
    features: "float32",
    alignment: "int32",
    pitch: "float32",
    energy: "float32",
    timbre: "float32",
    source: "float32",
  },
  outputs: { samples: "float32", magnitudes: "float32" },
  async build({ features, alignment, pitch, energy, timbre, source }, graph) {
    const module = new Module(graph, "decoder");
    const samples = await decoder(module, {
      features: features.reshape([-1, 512]).gather(alignment),
      pitch,
      energy,
      timbre: timbreStyling(timbre),
      source: source.reshape([22, -1]).transpose(1, 0),
      weights: graph.scalar("float32", 1).expand([alignment.size(0)]),
    });
    const own = sourceModule(module.at("generator.m_source"), pitch, graph.scalar("float32", 0));
    return { samples, magnitudes: stft(own).slice(1, 0, 11).transpose(1, 0) };
  },
});

const { readAsset } = testHost();
const sessions = scratchSessions();
let publisher;

beforeAll(async () => {
  // Protobuf merges a second graph into the first, so appended bytes can add outputs.
  const more = new PbfWriter();
  const addOutput = (name) => more.writeMessage(12, () => more.writeStringField(1, name), null);
  more.writeMessage(7, () => [SOURCE, PITCH].forEach(addOutput), null);
  const model = Buffer.concat([await readFile(await ensureModel()), more.finish()]);
  publisher = await InferenceSession.create(model, { intraOpNumThreads: 2 });
});

afterAll(() => Promise.all([publisher.release(), sessions.release()]));

test.each([
  ["af_heart", "A cold wind blew over the harbour, and the boats pulled at their ropes."],
  ["am_fenrir", "Who left the gate open? Sixteen sheep are in the road!"],
  ["bm_george", "Go."],
  ["zf_xiaoni", "Thank you very much."],
])("%s sounds as in the publisher's graph: %s", async (key, text) => {
  const [ids] = (await createReader(readAsset).read(text, "us")).pieces;
  const tokens = Int32Array.of(0, ...ids, 0);
  const { timbre, prosody } = readVoicePack(await readAsset("voices")).style(key, ids.length);
  const wanted = await publisher.run({
    input_ids: new Tensor("int64", [...tokens], [1, tokens.length]),
    style: new Tensor("float32", [...timbre, ...prosody], [1, 256]),
    speed: new Tensor("float32", [1]),
  });

  const plan = await sessions.run(PLAN, { tokens, prosody, speed: Float32Array.of(1) });
  const source = wanted[SOURCE].data;
  const { samples, magnitudes } = await sessions.run(HELD, {
    ...plan,
    timbre: uniformTimbre(timbre),
    source,
  });

  expect(samples.length).toBe(wanted.waveform.size);
  expect(snrDb(wanted[PITCH].data, plan.pitch)).toBeGreaterThan(80);
  expect(snrDb(source.subarray(0, magnitudes.length), magnitudes)).toBeGreaterThan(25);
  // The export divides its first ten samples by the wrong window.
  expect(snrDb(wanted.waveform.data.subarray(10), samples.subarray(10))).toBeGreaterThan(50);
  expect(logMelDistance(wanted.waveform.data, samples)).toBeLessThan(0.05);
});
