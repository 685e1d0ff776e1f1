import { toIso } from '@biogas/core';
import { type Options, stringify } from 'csv-stringify/sync';
import type { ReportContext } from './subject';

/** A `Date` fills two columns: local time, which a spreadsheet reads as a time, and UTC, which is never ambiguous. */
type Cell = string | number | Date | null | undefined;

/** Cells by heading. A file prints those of its own columns, and leaves the others out. */
export type CsvRow = Record<string, Cell>;
export type CsvColumn = string | { time: string };

const COMMON_COLUMNS: CsvColumn[] = ['Record', { time: 'From' }, { time: 'To' }, 'Duration (s)'];
/** Filled on the first row alone. */
const REPORT_COLUMNS: CsvColumn[] = ['Organisation', 'Standard', { time: 'Made' }, 'Report id'];
const PART_CHARACTERS = 128 * 1024;
const ROWS_PER_CALL = 100;

// A spreadsheet that splits at semicolons starts a cell in the middle of such text.
const INNER_FORMULA = /([;\t\r\n])(?=[=+\-@])/g;

const FORMAT: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: {
    string: (text) => text.replace(INNER_FORMULA, "$1'"),
    // Drops the noise of binary arithmetic, and keeps more digits than any instrument gives.
    number: (value) => String(Number.isInteger(value) ? value : Number(value.toPrecision(12))),
  },
};

/** One table, saved in parts as it grows. The totals go first but are known last, so part 0 is kept for them. */
export class CsvFile {
  private readonly columns: CsvColumn[];
  private position = 0;
  private unsaved = '';

  constructor(
    private readonly context: ReportContext,
    columns: CsvColumn[],
  ) {
    this.columns = [...COMMON_COLUMNS, ...columns, ...REPORT_COLUMNS];
  }

  async append(rows: CsvRow[]): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_PER_CALL) {
      this.unsaved += this.lines(rows.slice(start, start + ROWS_PER_CALL));
      if (this.unsaved.length >= PART_CHARACTERS) await this.flush();
    }
  }

  async finish([periodRow, ...totals]: CsvRow[]): Promise<void> {
    const { organisationName, plant, period, report } = this.context;
    const facts = {
      Organisation: organisationName,
      Standard: plant.standardName,
      Made: new Date(period.now),
      'Report id': report.id,
    };
    const firstRows = [{ ...periodRow, ...facts }, ...totals];
    await this.flush();
    const headings = this.columns.flatMap((column) =>
      typeof column === 'string' ? column : [`${column.time} (${period.timeZone})`, `${column.time} (UTC)`],
    );
    // Without the byte-order mark, Excel does not read the file as UTF-8.
    await this.save(
      0,
      stringify([['Plant', 'Site code', ...headings]], { ...FORMAT, bom: true }) + this.lines(firstRows),
    );
  }

  private lines(rows: CsvRow[]): string {
    const { plant, period } = this.context;
    const records = rows.map((row) => {
      const cells: Cell[] = [plant.name, plant.siteCode];
      for (const column of this.columns) {
        const cell = row[typeof column === 'string' ? column : column.time];
        if (typeof column === 'string') cells.push(cell);
        else if (cell instanceof Date) cells.push(period.local(cell.getTime()), toIso(cell.getTime()));
        else cells.push(null, null);
      }
      return cells;
    });
    return stringify(records, FORMAT);
  }

  private async flush(): Promise<void> {
    if (this.unsaved) await this.save((this.position += 1), this.unsaved);
    this.unsaved = '';
  }

  private save(position: number, text: string): Promise<void> {
    return this.context.save({ format: 'csv', position, data: Buffer.from(text) });
  }
}
