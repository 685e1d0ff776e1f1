import {
  formatExactDuration,
  type Gap,
  holdMs,
  HOUR,
  MAX_HOLD_MS,
  MINUTE,
  type ReportSummary,
  type Span,
} from '@biogas/core';
import type { CsvColumn, CsvFile } from '../csv';
import type { Figures, Findings } from '../figures';
import type { Sheet, Tile } from '../pdf/sheet';
import { COLOURS } from '../pdf/style';
import { type Column, drawListing, drawTable } from '../pdf/table';
import type { Period } from '../period';
import type { ReportContext } from '../subject';
import { count, labelled, percent } from '../wording';

export interface Draft {
  context: ReportContext;
  findings: Findings;
  sheet: Sheet;
  /** Already holds the gaps and excursions. */
  csv: CsvFile;
}

/** What one type of report says, in both its files. */
export interface Contents {
  csvColumns: CsvColumn[];
  /** Whether it has something to report of a period with no readings. */
  hasOwnData?(context: ReportContext): Promise<boolean>;
  /** Gives what only this type's summary has. */
  write(draft: Draft): Promise<Partial<ReportSummary>>;
}

export const USABLE_NOTE = 'Readings of good or suspect quality count. Bad ones count for nothing.';
export const NO_PURITY = 'This plant has no product CH₄ parameter, so nothing is known of its purity.';

const minutes = (ms: number): string =>
  ms < 2 * HOUR && ms % MINUTE === 0 ? `${ms / MINUTE} minutes` : formatExactDuration(ms);
const purityHold = ({ purity }: Findings): string => minutes(holdMs(purity.series?.intervalMin ?? null));

export function holdNote(findings: Findings): string {
  const hold = purityHold(findings);
  const cut = hold === minutes(MAX_HOLD_MS) ? '' : ', which a bad reading cuts short';
  return (
    `A value holds until the next reading, for at most ${hold}${cut}. Coverage is the share of the period ` +
    'in which a product CH₄ value held. Nothing is assumed about the rest.'
  );
}

export function numberColumn<Item>(heading: string, width: number, text: (item: Item) => string): Column<Item> {
  return { heading, width, align: 'right', text };
}

export function spanColumns(period: Period): Column<Span>[] {
  return [
    { heading: 'From', width: 110, text: ({ from }) => period.unambiguous(from) },
    { heading: 'To', width: 110, text: ({ to }) => period.unambiguous(to) },
    numberColumn('Length', 95, ({ from, to }) => formatExactDuration(to - from)),
  ];
}

export function coverageTile(label: string, { whole, gaps }: Findings): Tile {
  const detail = `${gaps.count === 0 ? 'No' : count(gaps.count)} ${gaps.count === 1 ? 'gap' : 'gaps'}`;
  return { label, value: labelled(percent(whole.coveragePct), '%'), detail };
}

export function coverageColumn(heading: string): Column<Figures> {
  return {
    ...numberColumn<Figures>(heading, 66, ({ coveragePct }) => percent(coveragePct)),
    colour: ({ uncoveredMs }) => (uncoveredMs > 0 ? COLOURS.warn : undefined),
  };
}

/** A row for each day, then one for the whole period. */
export function drawDays({ sheet, findings }: Draft, caption: string, columns: Column<Figures>[]): void {
  const date: Column<Figures & { date: string }> = { heading: 'Date', width: 66, text: (row) => row.date };
  const total = { ...findings.whole, date: 'Period' };
  sheet.section('Day by day', caption);
  drawTable(sheet, { columns: [date, ...columns], isTotal: (row) => row === total }, [...findings.days, total]);
}

export function drawGaps({ sheet, findings, context }: Draft, of: 'product CH₄' | 'biomethane flow'): void {
  const holds = of === 'product CH₄';
  const longest = holds ? purityHold(findings) : minutes(MAX_HOLD_MS);
  const pauses = `Pauses between usable ${of} readings that leave time uncovered, cut to the period.`;
  const uncovered = numberColumn<Gap>('Not covered', 95, ({ uncoveredMs }) => formatExactDuration(uncoveredMs));
  const words = {
    heading: `Gaps in ${of}`,
    caption: `${pauses} ${holds ? `The last value covers up to ${longest}.` : `No volume is counted for one of over ${longest}.`}`,
    empty: `None: the readings never paused for more than ${longest}.`,
  };
  drawListing(
    sheet,
    words,
    { columns: [...spanColumns(context.period), ...(holds ? [uncovered] : [])] },
    findings.gaps,
  );
}
