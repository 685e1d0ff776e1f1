import PDFDocument from 'pdfkit';
import { NO_GLYPH, printable, registerFonts } from './fonts';
import { COLOURS, PAGE, type TextStyle } from './style';

export type Align = 'left' | 'right' | 'center';

/** As a share of the size, beyond the font's own line. */
const LINE_GAP = 0.14;

/** Text measured for a width, ready to be drawn. */
export interface Block {
  text: string;
  style: TextStyle;
  width: number;
  height: number;
}

/** Draws on pages from the top down. It never starts a page by itself, so no line can spill onto one. */
export class Pen {
  readonly doc: PDFKit.PDFDocument;
  y: number = PAGE.top;
  /** Set once a character has been replaced by `NO_GLYPH`. */
  protected lacksGlyphs = false;

  constructor(info: PDFKit.DocumentInfo) {
    this.doc = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, lang: 'en-GB', displayTitle: true, info });
    registerFonts(this.doc);
  }

  /** Starts a page unless `height` fits on this one, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= PAGE.bottom) return false;
    this.doc.addPage();
    this.y = PAGE.top;
    return true;
  }

  widthOf(text: string, style: TextStyle): number {
    return this.use(style).widthOfString(printable(text));
  }

  /** Line breaks and control characters in the text become spaces. */
  block(given: string, style: TextStyle, width: number = PAGE.contentWidth): Block {
    const plain = given
      .normalize('NFC')
      .replace(/[ \p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
      .trim();
    const text = printable(plain);
    this.lacksGlyphs ||= text !== plain && text.includes(NO_GLYPH);
    return {
      text,
      style,
      width,
      height: this.use(style).heightOfString(text, { width, lineGap: style.size * LINE_GAP }),
    };
  }

  /** The style, made smaller if need be for each of `texts` to fit on one line. */
  fitted(texts: string[], style: TextStyle, width: number): TextStyle {
    const widest = Math.max(...texts.map((text) => this.widthOf(text, style)));
    return widest < width ? style : { ...style, size: (style.size * (width - 0.1)) / widest };
  }

  draw({ text, style, width }: Block, x: number, y: number, align: Align = 'left'): void {
    this.use(style)
      .fillColor(style.colour)
      .text(text, x, y, { width, lineGap: style.size * LINE_GAP, align });
  }

  /** Puts a block across the page and moves below it. */
  write(block: Block, spaceAfter: number): void {
    this.makeRoom(block.height);
    this.draw(block, PAGE.left, this.y);
    this.y += block.height + spaceAfter;
  }

  rule(y: number, from: number = PAGE.left, to: number = PAGE.left + PAGE.contentWidth): void {
    this.doc.moveTo(from, y).lineTo(to, y).lineWidth(0.5).stroke(COLOURS.line);
  }

  private use({ font, size }: TextStyle): PDFKit.PDFDocument {
    return this.doc.font(font).fontSize(size);
  }
}
