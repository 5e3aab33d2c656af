import type { ReadingAssetName } from "./reading/assets";

/** Each name is a file `assets/engine/<name>.bin`. */
export type EngineAssetName = ReadingAssetName | "voices" | "sound-classes";
