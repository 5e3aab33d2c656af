export type { EngineAssetName } from "./assets";
export { diskRuntime } from "./disk-runtime";
export { createEngine } from "./engine";
export { WEIGHTS_FILE, type EngineHost, type Runtime } from "./host";
