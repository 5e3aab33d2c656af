export type { EngineAssetName } from "./assets";
export { diskRuntime, type OnnxRuntime } from "./disk-runtime";
export { createEngine } from "./engine";
export { WEIGHTS_FILE, type EngineHost, type Runtime } from "./host";
