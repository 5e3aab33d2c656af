import { execFileSync } from "node:child_process";

const run = (tool: string, ...options: string[]) =>
  execFileSync(tool, ["-v", "error", ...options], { maxBuffer: 1e8 });

export function streamsOf(file: string): Record<string, string | number>[] {
  return JSON.parse(run("ffprobe", "-show_streams", "-of", "json", file).toString()).streams;
}

/** The decoded audio, as 16-bit samples. */
export const soundOf = (file: string) => run("ffmpeg", "-i", file, "-vn", "-f", "s16le", "-");

/** The pixels of part of the frame at a time, each as red, green and blue. */
export function pixelsOf(file: string, seconds: number, filter: string) {
  const options = ["-vf", `${filter},format=rgb24`, "-frames:v", "1", "-f", "rawvideo", "-"];
  const bytes = run("ffmpeg", "-ss", String(seconds), "-i", file, ...options);
  return Array.from({ length: bytes.length / 3 }, (_, at) => [
    ...bytes.subarray(3 * at, 3 * at + 3),
  ]);
}
