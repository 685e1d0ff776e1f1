import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';

// Inter has Latin, Greek and Cyrillic, and "₄", "≥" and "³". The fonts built into PDF have not.
const FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  strong: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
export type FontName = keyof typeof FILES;

const DIGITS = '0123456789';
const NEEDS_SHAPING = /\p{M}/u;

/**
 * Sets text a glyph for each character, with digits of one width so that columns line up. Full shaping would
 * be most of a report's time, and would turn a user's "->" into an arrow, so it is kept for combining accents.
 */
function openFont(file: string): Font {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
  const shape = font.layout.bind(font);
  const tabular = shape(DIGITS, { tnum: true, calt: false, ccmp: false, kern: false, mark: false, mkmk: false }).glyphs;
  font.layout = (text: string) => {
    if (NEEDS_SHAPING.test(text)) return shape(text);
    const glyphs = [...text].map(
      (character) => tabular[DIGITS.indexOf(character)] ?? font.glyphForCodePoint(character.codePointAt(0) ?? 0),
    );
    const positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return {
      glyphs,
      positions,
      // Read after PDFKit has scaled the positions.
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    } as GlyphRun;
  };
  return font;
}

const FONTS = { regular: openFont(FILES.regular), strong: openFont(FILES.strong) };

export function registerFonts(doc: PDFKit.PDFDocument): void {
  // PDFKit takes an opened font, though its types do not say so.
  for (const [name, font] of Object.entries(FONTS)) doc.registerFont(name, font as unknown as Buffer);
}

export const NO_GLYPH = '□';

const hasGlyphs = (text: string): boolean =>
  [...text].every((character) => FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/** Without invisible marks. A character that the font lacks becomes its plain form, as "㎥" does "m3", or `NO_GLYPH`. */
export function printable(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^ -~]/gu, (character) => [character, character.normalize('NFKC')].find(hasGlyphs) ?? NO_GLYPH);
}
