/** The files that an entry may have. Each is named by the entry's id, and goes when it goes. */
export const ENTRY_FILES = {
  audio: { folder: "audio", extension: "m4a", mimeType: "audio/mp4" },
  video: { folder: "video", extension: "mp4", mimeType: "video/mp4" },
};

export type EntryFile = (typeof ENTRY_FILES)[keyof typeof ENTRY_FILES];

export function entryPath({ folder, extension }: EntryFile, id: string): string {
  return `${folder}/${id}.${extension}`;
}
