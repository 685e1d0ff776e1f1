import type { Listing } from '../listing';
import { count } from '../wording';
import type { Align, Block, Pen } from './pen';
import type { Sheet } from './sheet';
import { COLOURS, PAGE, TEXT, type TextStyle } from './style';

export interface Column<Item> {
  heading: string;
  /** In proportion to the other columns'. */
  width: number;
  align?: Align;
  text(item: Item): string;
  /** For a cell that needs a second look. */
  colour?(item: Item): string | undefined;
}

export interface Table<Item> {
  columns: Column<Item>[];
  /** A line under an item's row, from the second column to the last. */
  note?(item: Item): string;
  isTotal?(item: Item): boolean;
}

const PAD_X = 5;
const PAD_Y = 3;

const heightOf = (cells: Block[]): number => Math.max(...cells.map(({ height }) => height)) + 2 * PAD_Y;

/** A row is never split, and each page that the table reaches starts with its headings. */
export function drawTable<Item>(pen: Pen, { columns, note, isTotal }: Table<Item>, items: Item[]): void {
  const unit = PAGE.contentWidth / columns.reduce((sum, { width }) => sum + width, 0);
  const layOut = (textOf: (column: Column<Item>) => [string, TextStyle]): Block[] =>
    columns.map((column) => pen.block(...textOf(column), column.width * unit - 2 * PAD_X));
  const drawCells = (cells: Block[]): void => {
    let x = PAGE.left;
    cells.forEach((cell, index) => {
      pen.draw(cell, x + PAD_X, pen.y + PAD_Y + 0.5, columns[index]?.align);
      x += cell.width + 2 * PAD_X;
    });
    pen.y += heightOf(cells);
  };
  const headings = layOut(({ heading }) => [heading, TEXT.strongCell]);
  const drawHeadings = (): void => {
    pen.doc.rect(PAGE.left, pen.y, PAGE.contentWidth, heightOf(headings)).fill(COLOURS.tint);
    drawCells(headings);
  };
  const indent = (columns[0]?.width ?? 0) * unit + PAD_X;

  items.forEach((item, index) => {
    const style = isTotal?.(item) ? TEXT.strongCell : TEXT.cell;
    const cells = layOut(({ text, colour }) => [text(item), { ...style, colour: colour?.(item) ?? style.colour }]);
    const below = pen.block(note?.(item) ?? '', TEXT.caption, PAGE.contentWidth - indent - PAD_X);
    const isFirst = index === 0;
    if (pen.makeRoom(heightOf(cells) + below.height + (isFirst ? heightOf(headings) : 0)) || isFirst) drawHeadings();
    drawCells(cells);
    pen.draw(below, PAGE.left + indent, pen.y - PAD_Y + 0.5);
    pen.y += below.height;
    pen.rule(pen.y);
  });
  pen.y += 8;
}

/** A section for a list that may be empty, or longer than a PDF prints. */
export function drawListing<Item>(
  sheet: Sheet,
  words: { heading: string; caption: string; empty: string },
  table: Table<Item>,
  { first, count: total }: Listing<Item>,
): void {
  if (total === 0) return sheet.section(words.heading, words.empty, 0);
  sheet.section(`${words.heading} (${count(total)})`, words.caption, 90);
  const isCut = total > first.length;
  sheet.refersToCsv ||= isCut;
  if (isCut)
    sheet.notice(
      `Only the first ${count(first.length)} of ${count(total)} are listed. This report’s CSV has them all.`,
    );
  drawTable(sheet, table, first);
  if (isCut) sheet.notice(`${count(total - first.length)} more follow in this report’s CSV.`);
}
