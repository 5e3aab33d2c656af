import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";
import { totalMemory } from "expo-device";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { addNetworkStateListener } from "expo-network";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { fetch } from "expo/fetch";

import { createHttpModelSource } from "@shared/model/http-model-source";
import type { Platform } from "@shared/platform";

/** On a phone they lie in `SQLite/` under the document directory. */
const databases: Platform["databases"] = {
  open: (name) => openDatabaseAsync(name),
  async remove(name) {
    // Deleting one that is not there is an error, and nothing tells whether it is.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};

type CommonAdapters = Pick<
  Platform,
  | "databases"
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
export function createCommonAdapters(): CommonAdapters {
  return {
    databases,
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
