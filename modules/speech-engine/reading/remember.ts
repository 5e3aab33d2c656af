import type { Reader, Reading } from ".";

/** Enough for the longest text of the Lab, in both accents. */
const KEPT = 32;

/** A reader that keeps its last readings, for a text that is said in another voice or seed. */
export function remembering(reader: Reader): Reader {
  const readings = new Map<string, Reading>();
  return {
    async read(text, accent) {
      const key = `${accent} ${text}`;
      const reading = readings.get(key) ?? (await reader.read(text, accent));
      readings.set(key, reading);
      if (readings.size > KEPT) readings.delete(readings.keys().next().value!);
      return reading;
    },
  };
}
