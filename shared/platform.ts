import type { KeepAwake } from "./device/keep-awake";
import type { Lifecycle } from "./device/lifecycle";
import type { NetworkMonitor } from "./device/network";
import type { AudioEncoder } from "./media/audio-encoder";
import type { ShareSheet } from "./media/share-sheet";
import type { ModelManifest, Sha256 } from "./model/manifest";
import type { ModelSource } from "./model/model-source";
import type { Synth } from "./speech/synth";
import type { Database } from "./storage/database";
import type { FileStore } from "./storage/file-store";
import type { KeyValueStore } from "./storage/key-value-store";

/** Everything that an entry point hands to the app. */
export interface Platform {
  database: Database;
  files: FileStore;
  keyValues: KeyValueStore;
  synth: Synth;
  audioEncoder: AudioEncoder;
  shareSheet: ShareSheet;
  lifecycle: Lifecycle;
  network: NetworkMonitor;
  keepAwake: KeepAwake;
  modelManifest: ModelManifest;
  modelUrl: string;
  modelSource: ModelSource;
  sha256: Sha256;
  /** The device's RAM, or null where it is not known. */
  memoryBytes: number | null;
  /** A random UUID. */
  newId(): string;
  /** A whole number from 0 to 4,294,967,295. */
  randomSeed(): number;
}
