export type GenerationSource = "compose" | "lab";

/** A chunk's text and when it is heard. */
export interface Caption {
  text: string;
  startMs: number;
  endMs: number;
}

export interface Generation {
  id: string;
  text: string;
  /** May name a voice that has since been deleted. */
  voiceId: string;
  voiceNameSnapshot: string;
  seed: number;
  /** An M4A in the `FileStore`. Play it through `History.audioUri`, which checks it. */
  audioPath: string;
  audioBytes: number;
  durationMs: number;
  synthMs: number;
  rtf: number;
  /** 400 heights from 0 to 1, as a share of full scale. */
  peaks: number[];
  captions: Caption[];
  createdAt: string;
  source: GenerationSource;
}

/** What a row of the list shows. */
export interface GenerationSummary extends Pick<
  Generation,
  "id" | "voiceId" | "voiceNameSnapshot" | "seed" | "durationMs" | "rtf" | "createdAt" | "source"
> {
  /** The start of the text. */
  snippet: string;
}
