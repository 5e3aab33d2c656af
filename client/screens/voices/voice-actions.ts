import type { RowAction } from "@/components/action-menu";
import type { Voice } from "@shared/voices/voice";

export type VoiceAction =
  | "select"
  | "menu"
  | "use"
  | "favorite"
  | "share"
  | "rename"
  | "record"
  | "choose-picture"
  | "remove-picture"
  | "delete";

export type OnVoiceAction = (action: VoiceAction, voice: Voice) => void;

interface Offered {
  menu: RowAction[];
  /** Behind a swipe to the left. */
  tiles: RowAction[];
  /** A swipe to the right. */
  favorite: RowAction;
}

export function actionsFor(voice: Voice, onAction: OnVoiceAction): Offered {
  const action = (name: VoiceAction, title: string, icon: RowAction["icon"]): RowAction => ({
    title,
    icon,
    onPress: () => onAction(name, voice),
  });

  const use = action("use", "Use this voice", "edit-3");
  const favorite = voice.favorite
    ? action("favorite", "Unfavorite", "star-filled")
    : action("favorite", "Favorite", "star");
  if (voice.kind === "builtin") return { menu: [use, favorite], tiles: [favorite], favorite };

  const share = action("share", "Share card", "share");
  const rename = action("rename", "Rename", "type");
  const record = action("record", "Re-record", "mic");
  const remove: RowAction = { ...action("delete", "Delete", "trash-2"), tone: "error" };
  const picture = voice.picturePath
    ? [
        action("choose-picture", "Change picture", "image"),
        action("remove-picture", "Remove picture", "x"),
      ]
    : [action("choose-picture", "Add picture", "image")];
  return {
    menu: [use, favorite, rename, ...picture, record, share, remove],
    tiles: [rename, record, { ...share, title: "Share" }, remove],
    favorite,
  };
}
