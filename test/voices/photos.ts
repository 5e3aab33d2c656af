import { Buffer } from "node:buffer";
import { execFileSync } from "node:child_process";

const ffmpeg = (options: string, input?: Uint8Array) =>
  execFileSync("ffmpeg", ["-v", "error", ...options.split(" "), "-"], { input });

/** A JPEG that is red on the left and blue on the right. */
export function photo(width: number, height: number) {
  const drawing = `color=red:s=${width}x${height},drawbox=x=iw/2:w=iw/2:h=ih:c=blue:t=fill`;
  return new Uint8Array(ffmpeg(`-f lavfi -i ${drawing} -frames:v 1 -f mjpeg`));
}

export const PLACE = "51.5007N 0.1246W";

/** As a phone held upright saves it: Exif says to turn it clockwise, and names `PLACE`. */
export function withExif(jpeg: Uint8Array) {
  const orientation6 = Buffer.from("4d4d002a00000008000101120003000000010006000000000000", "hex");
  const exif = Buffer.concat([Buffer.from("Exif\0\0"), orientation6, Buffer.from(PLACE)]);
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]));
}

/** The colour of each quarter, in reading order. */
export function quarters(jpeg: Uint8Array) {
  const pixels = ffmpeg("-i - -vf scale=2:2:flags=area,format=rgb24 -f rawvideo", jpeg);
  return [0, 3, 6, 9].map((at) => (pixels[at] > pixels[at + 2] ? "red" : "blue"));
}
