import PDFDocument from 'pdfkit';
import { NO_GLYPH, printable, registerFonts } from './fonts';
import { COLOURS, PAGE, type TextStyle } from './style';

export type Align = 'left' | 'right' | 'center';

const LINE_SPACING = 1.35;

/** Text broken into lines for a width, ready to be measured or drawn. */
export interface Block {
  lines: string[];
  style: TextStyle;
  width: number;
  height: number;
}

/** Draws on pages from the top down. It never starts a page by itself, so no line can spill onto one. */
export class Pen {
  readonly doc: PDFKit.PDFDocument;
  y: number = PAGE.top;
  /** Set once a character has been drawn as `NO_GLYPH`. */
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

  widthOf(text: string, { font, size }: TextStyle): number {
    return this.doc.font(font).fontSize(size).widthOfString(printable(text));
  }

  /** Line breaks and control characters in the text become spaces, and a word wider than a line is split. */
  block(text: string, style: TextStyle, width: number = PAGE.contentWidth): Block {
    const lines: string[] = [];
    let used = Infinity;
    const put = (piece: string, separator: string): void => {
      const pieceWidth = this.widthOf(piece, style);
      used += this.widthOf(separator, style) + pieceWidth;
      if (used <= width) return void (lines[lines.length - 1] += separator + piece);
      lines.push(piece);
      used = pieceWidth;
    };
    for (const word of text.normalize('NFC').match(/[^ \p{Cc}\p{Zl}\p{Zp}]+/gu) ?? []) {
      const parts = this.widthOf(word, style) <= width ? [word] : [...word];
      parts.forEach((part, index) => put(part, index === 0 ? ' ' : ''));
    }
    return { lines, style, width, height: lines.length * style.size * LINE_SPACING };
  }

  /** The style, made smaller if need be for each of `texts` to fit on one line. */
  fitted(texts: string[], style: TextStyle, width: number): TextStyle {
    const widest = Math.max(...texts.map((text) => this.widthOf(text, style)));
    return widest < width ? style : { ...style, size: (style.size * (width - 0.1)) / widest };
  }

  draw({ lines, style, width }: Block, x: number, y: number, align: Align = 'left'): void {
    lines.forEach((line, index) => {
      const slack = width - this.widthOf(line, style);
      const indent = { left: 0, center: slack / 2, right: slack }[align];
      const printed = printable(line);
      this.lacksGlyphs ||= printed !== line && printed.includes(NO_GLYPH);
      this.doc
        .fillColor(style.colour)
        .text(printed, x + indent, y + index * style.size * LINE_SPACING, { lineBreak: false });
    });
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
}
