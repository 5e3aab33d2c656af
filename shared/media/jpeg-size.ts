interface PictureSize {
  width: number;
  height: number;
}

const START_OF_IMAGE = 0xffd8;
/** Baseline, extended and progressive: the kinds of frame that every platform decodes. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantisation tables, the restart interval and comments. */
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd, 0xfe];

const isMetadata = (marker: number): boolean => marker >= 0xe0 && marker <= 0xef;

/**
 * The size in pixels that a JPEG declares, or null if it is no JPEG. Nothing is decoded, so a
 * small file that unpacks to gigabytes can be refused first.
 */
export function measureJpeg(bytes: Uint8Array): PictureSize | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return null;

  // A segment is 0xff, a marker and its length. A frame's goes on: precision, height, width.
  for (let at = 2; at + 9 <= bytes.length && bytes[at] === 0xff; at += 2 + view.getUint16(at + 2)) {
    const marker = bytes[at + 1];
    if (FRAME_MARKERS.includes(marker)) {
      const size = { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
      return size.width > 0 && size.height > 0 ? size : null;
    }
    if (!TABLE_MARKERS.includes(marker) && !isMetadata(marker)) return null;
  }
  return null;
}
