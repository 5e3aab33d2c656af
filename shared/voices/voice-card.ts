import { base64 } from "@scure/base";
import { z } from "zod";

import { UserError } from "../errors";
import { measureJpeg } from "../media/jpeg-size";
import type { PickedFile } from "../media/pickers";
import { decodeFingerprint } from "./fingerprint";
import { voiceNameProblem } from "./voice-name";

export const CARD_VERSION = 1;
export const INVALID_CARD = "This isn't a valid voice card";
const MAX_CARD_BYTES = 1_000_000;
/** In pixels. */
export const MAX_PICTURE_SIDE = 256;

/** What a `.voicecard` file holds. docs/voice-cards.md gives the format. */
export interface VoiceCard {
  name: string;
  fingerprint: Uint8Array;
  /** A JPEG. */
  picture?: Uint8Array;
  /** When the voice was made. */
  createdAt: string;
}

function isSmallJpeg(picture: Uint8Array): boolean {
  const size = measureJpeg(picture);
  return size !== null && Math.max(size.width, size.height) <= MAX_PICTURE_SIDE;
}

const bytes = z.string().transform((text): Uint8Array => base64.decode(text));

const cardSchema = z.object({
  format: z.literal("voicecard"),
  version: z.literal(CARD_VERSION),
  name: z.string().refine((name) => voiceNameProblem(name) === null),
  fingerprint: bytes.refine((fingerprint) => decodeFingerprint(fingerprint) !== null),
  picture: bytes.refine(isSmallJpeg).nullish(),
  // Nothing depends on the date, so another spelling of it costs no voice.
  createdAt: z.string(),
});

export function writeCard({ name, fingerprint, picture, createdAt }: VoiceCard): Uint8Array {
  const card: z.input<typeof cardSchema> = {
    format: "voicecard",
    version: CARD_VERSION,
    name,
    createdAt,
    fingerprint: base64.encode(fingerprint),
    picture: picture && base64.encode(picture),
  };
  return new TextEncoder().encode(`${JSON.stringify(card, null, 2)}\n`);
}

/** Throws `UserError` for anything but a card that the engine can speak with. */
export function readCard(file: Uint8Array): VoiceCard {
  try {
    // The decoder drops a byte order mark, and refuses other encodings, which would garble a name.
    const text = new TextDecoder("utf-8", { fatal: true }).decode(file);
    const { name, fingerprint, picture, createdAt } = cardSchema.parse(JSON.parse(text));
    return { name, fingerprint, picture: picture ?? undefined, createdAt };
  } catch (cause) {
    throw new UserError(INVALID_CARD, { cause });
  }
}

/** As `readCard`, but a file that is too large to be a card is not read at all. */
export async function readCardFile(file: PickedFile): Promise<VoiceCard> {
  if (file.size > MAX_CARD_BYTES) throw new UserError(INVALID_CARD);
  return readCard(await file.read());
}
