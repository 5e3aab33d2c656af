import type { Caption } from "../history/generation";

/** In pixels. */
export const VIDEO_SIDE = 1080;
export const FRAMES_PER_SECOND = 24;
/** In bit/s: at most 30 MB a minute. */
export const VIDEO_BITRATE = 4_000_000;
export const KEY_FRAME_SECONDS = 2;
/** History's 400 peaks are too few to follow the syllables of a long speech. */
export const LEVELS_PER_SECOND = 48;

/** What the user chooses. */
export interface VideoLook {
  /** An upright JPEG, or null for the default background. */
  picture: Uint8Array | null;
  captioned: boolean;
}

/** All that the frames of one video are drawn from. */
export interface Scene {
  picture: Uint8Array | null;
  /** Empty with the caption off. */
  captions: Caption[];
  /** From 0 to 1, `LEVELS_PER_SECOND` of them a second. */
  levels: number[];
  durationMs: number;
}

export interface Painter {
  /** Four bytes a pixel, as the platform's writer takes them. The next call overwrites them. */
  pixelsAt(timeMs: number): Uint8Array;
  /** A frame that stands for the whole video, as an address that an image view can open. */
  poster(): string;
  close(): void;
}

/** Writes H.264 and the M4A's own AAC frames into a draft, which no kill can leave as a video. */
export interface VideoWriter {
  /** `pixels` may be overwritten once this has settled. */
  addFrame(pixels: Uint8Array): Promise<void>;
  finish(): Promise<void>;
  /** Moves the finished draft to a path of the `FileStore`, in place of any file there. */
  moveTo(path: string): Promise<void>;
  /** Frees the encoder, and removes the draft if it was not moved. */
  close(): Promise<void>;
}

/** A platform's part in making a video. Paths are in the `FileStore`. */
export interface VideoTools {
  /** The RMS of each stretch of an M4A, `LEVELS_PER_SECOND` of them a second. */
  measureLevels(audioPath: string): Promise<number[]>;
  openPainter(scene: Scene): Promise<Painter>;
  openWriter(audioPath: string, frameCount: number): Promise<VideoWriter>;
}

export interface Making {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** Ids are those of History's entries. */
export interface Videos {
  /** How the video would look, as `Painter.poster` gives it. */
  poster(id: string, look: VideoLook): Promise<string>;
  /** Gives the entry a new video. If it throws or is cancelled, the entry's files are unchanged. */
  make(id: string, look: VideoLook, making: Making): Promise<"made" | "cancelled">;
}
