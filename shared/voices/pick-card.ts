import { UserError } from "../errors";
import type { Pickers } from "../media/pickers";
import { INVALID_CARD, MAX_PICTURE_SIDE, readCardFile, type VoiceCard } from "./voice-card";

/** The card that the user picks, with its picture redrawn, or null if they pick none. */
export async function pickCard(pickers: Pickers): Promise<VoiceCard | null> {
  const card = await pickers.pickFile(readCardFile);
  if (!card?.picture) return card;
  try {
    return { ...card, picture: await pickers.redrawPicture(card.picture, MAX_PICTURE_SIDE) };
  } catch (cause) {
    throw new UserError(INVALID_CARD, { cause });
  }
}
