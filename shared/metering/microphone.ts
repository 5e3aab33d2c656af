import type { Recording } from "../speech/synth";

/** "undecided" while the system would still ask the user. */
export type Permission = "granted" | "denied" | "undecided";

export interface MicrophoneListener {
  /** About every 100 ms, with no gain control. The samples are the listener's to keep or wipe. */
  onBuffer(buffer: Recording): void;
  /** Where the system tells of it. A phone does not: its buffers just stop. */
  onLost(): void;
}

export interface OpenMicrophone {
  /** No buffer comes after the call. Resolves once the speaker can be used again. */
  close(): Promise<void>;
}

export interface Microphone {
  /** Never asks the user. */
  permission(): Promise<Permission>;
  /** Asks the user if it is undecided. True if granted. */
  requestPermission(): Promise<boolean>;
  /** Opens the place where the permission is changed. */
  openSettings(): Promise<void>;
  open(listener: MicrophoneListener): Promise<OpenMicrophone>;
}
