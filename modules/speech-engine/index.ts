export type { EngineAssetName } from "./assets";
export { WEIGHTS_FILE, type EngineHost, type Runtime } from "./host";
