import { base64 } from "@scure/base";

/** An address for a small picture that is in no file. */
export function jpegUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${base64.encode(jpeg)}`;
}
