export const MAX_SEED = 0xffff_ffff;
export const SEED_RANGE_MESSAGE = "The seed must be a whole number from 0 to 4,294,967,295.";

export function isSeed(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_SEED;
}

/** The seed that was typed, or null where `SEED_RANGE_MESSAGE` is due. */
export function parseSeed(typed: string): number | null {
  // Commas between thousands pass, since our own message writes the largest seed that way.
  const digits = typed.normalize("NFKC").trim();
  if (!/^(\d+|[1-9]\d{0,2}(,\d{3})+)$/.test(digits)) return null;
  const seed = Number(digits.replaceAll(",", ""));
  return isSeed(seed) ? seed : null;
}
