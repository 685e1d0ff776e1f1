import type { Listing } from '../listing';
import { count } from '../wording';
import type { Align, Block } from './pen';
import type { Sheet } from './sheet';
import { COLOURS, PAGE, TEXT } from './style';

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
const PAD_Y = 2.2;

const heightOf = (cells: Block[]): number => Math.max(...cells.map(({ height }) => height)) + 2 * PAD_Y;

/** A row is never split, and each page that the table reaches starts with its headings. */
export function drawTable<Item>(sheet: Sheet, { columns, note, isTotal }: Table<Item>, items: Item[]): void {
  const unit = PAGE.contentWidth / columns.reduce((sum, { width }) => sum + width, 0);
  const innerWidth = ({ width }: Column<Item>): number => width * unit - 2 * PAD_X;
  const drawCells = (cells: Block[]): void => {
    let x = PAGE.left;
    cells.forEach((cell, index) => {
      sheet.draw(cell, x + PAD_X, sheet.y + PAD_Y + 0.5, columns[index]?.align);
      x += cell.width + 2 * PAD_X;
    });
    sheet.y += heightOf(cells);
  };
  const headings = columns.map((column) => sheet.block(column.heading, TEXT.strongCell, innerWidth(column)));
  const drawHeadings = (): void => {
    sheet.doc.rect(PAGE.left, sheet.y, PAGE.contentWidth, heightOf(headings)).fill(COLOURS.tint);
    drawCells(headings);
  };
  const indent = (columns[0]?.width ?? 0) * unit + PAD_X;

  items.forEach((item, index) => {
    const style = isTotal?.(item) ? TEXT.strongCell : TEXT.cell;
    const cells = columns.map((column) => {
      const text = column.text(item);
      const coloured = { ...style, colour: column.colour?.(item) ?? style.colour };
      // A number split over two lines would read as two, so it shrinks instead.
      const numbers = column.align === 'right' ? text.split(' ') : [];
      return sheet.block(text, sheet.fitted(numbers, coloured, innerWidth(column)), innerWidth(column));
    });
    const below = sheet.block(note?.(item) ?? '', TEXT.caption, PAGE.contentWidth - indent - PAD_X);
    const isFirst = index === 0;
    const isOnNewPage = sheet.makeRoom(heightOf(cells) + below.height + (isFirst ? heightOf(headings) : 0));
    if (isOnNewPage) sheet.continueSection();
    if (isOnNewPage || isFirst) drawHeadings();
    drawCells(cells);
    sheet.draw(below, PAGE.left + indent, sheet.y - PAD_Y + 0.5);
    sheet.y += below.height;
    sheet.rule(sheet.y);
  });
  sheet.y += 6;
}

/** A section for a list that may be empty, or longer than a PDF prints. */
export function drawListing<Item>(
  sheet: Sheet,
  words: { heading: string; caption: string; empty: string },
  table: Table<Item>,
  { first, count: total }: Listing<Item>,
): void {
  if (total === 0) return sheet.section(words.heading, words.empty, 0);
  const isCut = total > first.length;
  sheet.section(`${words.heading} (${count(total)})`, words.caption, isCut ? 90 : 50);
  sheet.refersToCsv ||= isCut;
  if (isCut)
    sheet.notice(
      `Only the first ${count(first.length)} of ${count(total)} are listed. This report’s CSV has them all.`,
    );
  drawTable(sheet, table, first);
  if (isCut) sheet.notice(`${count(total - first.length)} more follow in this report’s CSV.`);
}
