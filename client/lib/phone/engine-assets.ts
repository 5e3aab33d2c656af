import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { EngineAssetName } from "@modules/speech-engine";

import heteronyms from "../../../assets/engine/heteronyms.bin";
import lexiconGb from "../../../assets/engine/lexicon-gb.bin";
import lexiconUs from "../../../assets/engine/lexicon-us.bin";
import soundClasses from "../../../assets/engine/sound-classes.bin";
import spellingModel from "../../../assets/engine/spelling-model.bin";
import voices from "../../../assets/engine/voices.bin";

const ASSET_IDS: Record<EngineAssetName, number> = {
  heteronyms,
  "lexicon-gb": lexiconGb,
  "lexicon-us": lexiconUs,
  "sound-classes": soundClasses,
  "spelling-model": spellingModel,
  voices,
};

export async function readEngineAsset(name: EngineAssetName): Promise<Uint8Array> {
  // In a release this touches no network: Android copies the file out of the app's package.
  const { localUri } = await Asset.fromModule(ASSET_IDS[name]).downloadAsync();
  return new File(localUri!).bytes();
}
