import type { KeepAwake } from "./device/keep-awake";
import type { Lifecycle } from "./device/lifecycle";
import type { NetworkMonitor } from "./device/network";
import type { AudioEncoder } from "./media/audio-encoder";
import type { Pickers } from "./media/pickers";
import type { ShareSheet } from "./media/share-sheet";
import type { Microphone } from "./metering/microphone";
import type { ModelManifest, Sha256 } from "./model/manifest";
import type { ModelSource } from "./model/model-source";
import type { Synth } from "./speech/synth";
import type { Databases } from "./storage/database";
import type { FileStore } from "./storage/file-store";
import type { KeyValueStore } from "./storage/key-value-store";
import type { VideoTools } from "./video/video";

/** Everything that an entry point hands to the app. */
export interface Platform {
  databases: Databases;
  files: FileStore;
  keyValues: KeyValueStore;
  synth: Synth;
  audioEncoder: AudioEncoder;
  videoTools: VideoTools;
  shareSheet: ShareSheet;
  pickers: Pickers;
  microphone: Microphone;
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
