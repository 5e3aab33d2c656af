import { VIDEO_SIDE } from "@shared/video/video";

export const MIDDLE = VIDEO_SIDE / 2;
/** Clear of the corners that apps round off, and of the controls that they lay over a video. */
export const MARGIN = 72;

/** In pixels of the frame. */
export interface Layout {
  /** `anchor` is the share of the text's height that lies above `y`. */
  caption: { y: number; anchor: number; fontSize: number; maxLines: number };
  waveform: { y: number; height: number };
  /** Over a picture, the navy shade rises from nothing at `from` to hold white text by `to`. */
  shade: { from: number; to: number };
}

/** A picture keeps its upper part clear. Without one, the words or the wren take the middle. */
export function layoutOf(hasPicture: boolean, captioned: boolean): Layout {
  return {
    caption: hasPicture
      ? { y: 850, anchor: 1, fontSize: 54, maxLines: 2 }
      : { y: 490, anchor: 0.5, fontSize: 78, maxLines: 3 },
    waveform: hasPicture ? { y: 948, height: 128 } : { y: 880, height: 200 },
    shade: captioned ? { from: 440, to: 750 } : { from: 700, to: 940 },
  };
}
