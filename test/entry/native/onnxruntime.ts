import type { InferenceSession, Tensor, TensorConstructor } from "onnxruntime-common";

import { host } from "./host";

const ARRAYS = {
  float32: "Float32Array",
  int32: "Int32Array",
  int64: "BigInt64Array",
  uint8: "Uint8Array",
  bool: "Uint8Array",
} as const;

/** As on a phone, an input is read from the start of its buffer, whatever its `byteOffset`. */
function toHost({ type, data, dims }: Tensor) {
  const Values = host.realm[ARRAYS[type as keyof typeof ARRAYS]];
  const values = new Values((data as Uint8Array).buffer as ArrayBuffer, 0, data.length);
  return new host.onnxruntime.Tensor(type as "float32", values as Float32Array, dims);
}

let AppTensor: TensorConstructor;

function toApp({ type, data, dims }: Tensor) {
  const Values = globalThis[ARRAYS[type as keyof typeof ARRAYS]];
  return new AppTensor(type as "float32", new Values(data as never) as Float32Array, [...dims]);
}

const mapTensors = (tensors: Record<string, Tensor>, convert: (tensor: Tensor) => Tensor) =>
  Object.fromEntries(Object.entries(tensors).map(([name, tensor]) => [name, convert(tensor)]));

class Session {
  private session!: InferenceSession;

  async loadModel(path: string, options: InferenceSession.SessionOptions) {
    this.session = await host.onnxruntime.InferenceSession.create(path, options);
  }

  get inputMetadata() {
    return this.session.inputNames.map((name) => ({ name }));
  }

  get outputMetadata() {
    return this.session.outputNames.map((name) => ({ name }));
  }

  async run(feeds: Record<string, Tensor>, fetches: Record<string, unknown>) {
    const outputs = await this.session.run(mapTensors(feeds, toHost), Object.keys(fetches));
    return mapTensors(outputs, toApp);
  }

  dispose() {
    void this.session.release();
  }
}

/** The binding beneath onnxruntime-react-native, on Node's build of the same runtime. */
export const Onnxruntime = {
  install() {
    const OrtApi = {
      listSupportedBackends: () => [{ name: "cpu" }],
      initOrtOnce: (_logLevel: number, tensor: TensorConstructor) => (AppTensor = tensor),
      createInferenceSession: () => new Session(),
    };
    Object.assign(globalThis, { OrtApi });
  },
};
