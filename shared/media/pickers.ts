export const UNREADABLE_PICTURE = "This picture could not be opened. Choose another.";

export interface PickedFile {
  /** In bytes, known without reading. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** The only ways by which a file comes in. No copy that a picker makes outlasts its call. */
export interface Pickers {
  /** Gives what `open` makes of the file that the user picks, or null if they pick none. */
  pickFile<Opened>(open: (file: PickedFile) => Promise<Opened>): Promise<Opened | null>;
  /** A photo from the library, redrawn as by `redrawPicture`, or null if the user picks none. */
  pickPicture(maxSide: number): Promise<Uint8Array | null>;
  /**
   * The middle square of a picture, upright, as a new JPEG of at most `maxSide` pixels a side. It
   * has none of the old metadata, such as the location. Throws `UserError` if it cannot be decoded.
   */
  redrawPicture(jpeg: Uint8Array, maxSide: number): Promise<Uint8Array>;
}
