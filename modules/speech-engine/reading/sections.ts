/**
 * An asset with several arrays: each is its length in bytes (32 bits, little-endian like every
 * device that we run on), then its bytes. Each comes back as a copy, which aligns it.
 */
export function readSections(bytes: Uint8Array): ArrayBuffer[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const sections: ArrayBuffer[] = [];
  for (let start = 4; start <= bytes.length;) {
    const end = start + view.getUint32(start - 4, true);
    sections.push(new Uint8Array(bytes.subarray(start, end)).buffer);
    start = end + 4;
  }
  return sections;
}

export function parseJsonSection<T>(section: ArrayBuffer): T {
  return JSON.parse(new TextDecoder().decode(section)) as T;
}

/** The first index from `low` to `high` whose value is at least `wanted`. */
export function lowerBound(
  values: Uint32Array,
  wanted: number,
  low = 0,
  high = values.length,
): number {
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}
