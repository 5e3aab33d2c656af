import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";
import { totalMemory } from "expo-device";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { addNetworkStateListener } from "expo-network";
import { openDatabaseAsync } from "expo-sqlite";
import { fetch } from "expo/fetch";

import { createHttpModelSource } from "@shared/model/http-model-source";
import type { Platform } from "@shared/platform";

/** On a phone it lies in `SQLite/` under the document directory. */
const DATABASE_NAME = "hushwren.db";

type CommonAdapters = Pick<
  Platform,
  | "database"
  | "keyValues"
  | "network"
  | "keepAwake"
  | "modelSource"
  | "sha256"
  | "memoryBytes"
  | "newId"
  | "randomSeed"
>;

/** The adapters whose Expo modules work alike on a phone and in a browser. */
export async function openCommonAdapters(): Promise<CommonAdapters> {
  return {
    database: await openDatabaseAsync(DATABASE_NAME),
    keyValues: AsyncStorage,
    network: {
      onChange(listener) {
        const subscription = addNetworkStateListener((state) => listener(!!state.isConnected));
        return () => subscription.remove();
      },
    },
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    modelSource: createHttpModelSource(fetch),
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
    memoryBytes: totalMemory,
    newId: randomUUID,
    randomSeed: () => getRandomValues(new Uint32Array(1))[0],
  };
}
