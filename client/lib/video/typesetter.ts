import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import type { SkParagraph } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";

import { fonts, palettes } from "@/constants/theme";
import { VIDEO_SIDE } from "@shared/video/video";

import type { Graphics } from "./graphics";

const LINE_HEIGHT = 1.22;

export interface Typesetter {
  /** Without the characters that the typeface lacks, such as emoji, which would show as boxes. */
  printable(text: string): string;
  /** In pixels, without kerning. */
  measure(text: string, fontSize: number): number;
  /** Centred lines in a paragraph as wide as the frame. The caller disposes of it. */
  set(lines: string[], fontSize: number): SkParagraph;
}

export async function openTypesetter({ Skia, TextAlign, keep }: Graphics): Promise<Typesetter> {
  const { localUri } = await Asset.fromModule(Nunito_700Bold).downloadAsync();
  const data = keep(await Skia.Data.fromURI(localUri!));
  const typeface = keep(Skia.Typeface.MakeFreeTypeFaceFromData(data)!);
  const provider = keep(Skia.TypefaceFontProvider.Make());
  provider.registerFont(typeface, fonts.bold);
  const builder = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, provider);

  // Large, so that rounding to whole pixels costs nothing.
  const EM = 1000;
  const font = keep(Skia.Font(typeface, EM));
  /** In ems. Null for a character with no glyph. */
  const advances = new Map<string, number | null>();
  function advanceOf(character: string): number | null {
    if (!advances.has(character)) {
      const glyphs = font.getGlyphIDs(character);
      advances.set(character, glyphs[0] ? font.getGlyphWidths(glyphs)[0] / EM : null);
    }
    return advances.get(character)!;
  }

  return {
    printable: (text) =>
      [...text.normalize("NFC").replace(/\s/g, " ")]
        .filter((character) => advanceOf(character) !== null)
        .join(""),

    measure: (text, fontSize) =>
      fontSize * [...text].reduce((sum, character) => sum + (advanceOf(character) ?? 0), 0),

    set(lines, fontSize) {
      builder.reset();
      builder.pushStyle({
        color: Skia.Color(palettes.dark.text),
        fontFamilies: [fonts.bold],
        fontSize,
        heightMultiplier: LINE_HEIGHT,
        halfLeading: true,
      });
      builder.addText(lines.join("\n"));
      const paragraph = builder.build();
      paragraph.layout(VIDEO_SIDE);
      return paragraph;
    },
  };
}
