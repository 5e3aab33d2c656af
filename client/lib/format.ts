const LOCALE = "en-US";

/** "2,000" */
export function formatCount(count: number): string {
  return count.toLocaleString(LOCALE);
}

/** "1 entry", "500 entries" */
export function formatQuantity(count: number, one: string, many: string): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** Rounded down, so that 100 means done. The addend absorbs the error in 0.29 * 100. */
export function toPercent(fraction: number): number {
  return Math.floor(fraction * 100 + 1e-9);
}

const BYTE_UNITS = [
  { unit: "GB", size: 1e9 },
  { unit: "MB", size: 1e6 },
  { unit: "kB", size: 1e3 },
];

/** "326 MB", "1.9 GB": in decimal units, as a phone's own settings count storage. */
export function formatBytes(bytes: number): string {
  // From 999.5 of a unit, the rounded figure belongs to the next one.
  const match = BYTE_UNITS.find(({ size }) => bytes >= size * 0.9995);
  if (!match) return `${Math.round(bytes)} B`;
  const amount = bytes / match.size;
  return `${amount.toFixed(amount < 9.95 ? 1 : 0)} ${match.unit}`;
}

/** "1:05": a place in a sound. */
export function formatClock(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** "1.4 s" under a minute, else "1:05". */
export function formatDuration(ms: number): string {
  return ms < 60_000 ? `${(Math.floor(ms / 100) / 10).toFixed(1)} s` : formatClock(ms);
}

/** In the device's own locale and time zone. */
export function formatDateTime(iso: string): string {
  return new Date(iso).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" });
}

const PREVIEW_LENGTH = 120;

/** The start of a text on one line, short enough for a screen reader to say. */
export function previewOf(text: string): string {
  return [...text.trim().replace(/\s+/g, " ")].slice(0, PREVIEW_LENGTH).join("");
}
