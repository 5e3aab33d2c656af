/** What the dev server offers beside the app. */
export const ROUTES = {
  model: "/model/kokoro.onnx",
  /** `<name>.js` here is the bundle of `dev/workers/<name>.ts`. */
  workers: "/workers",
  /** onnxruntime-web's own files. */
  runtime: "/onnxruntime",
  /** Skia as WebAssembly, which draws the frames of a video. */
  canvasKit: "/canvaskit.wasm",
};
