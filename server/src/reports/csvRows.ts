import { meanOf, SECOND, type Span, type Stretch, type Summary } from '@biogas/core';
import type { CsvRow } from './csv';
import type { Figures, Findings } from './figures';
import { ENDING_TEXT } from './wording';

export function spanRow(record: string, { from, to }: Span): CsvRow {
  return { Record: record, From: new Date(from), To: new Date(to), 'Duration (s)': (to - from) / SECOND };
}

export function statistics(summary: Summary): { min: number | null; mean: number | null; max: number | null } {
  const hasAny = summary.count > 0;
  return { min: hasAny ? summary.min : null, mean: meanOf(summary), max: hasAny ? summary.max : null };
}

export function stretchRow(stretch: Stretch): CsvRow {
  const row = spanRow(stretch.kind, stretch);
  if (stretch.kind === 'gap') return Object.assign(row, { 'Not covered (s)': stretch.uncoveredMs / SECOND });
  return Object.assign(row, { 'Min CH4 (%)': stretch.lowest, 'Ended by': ENDING_TEXT[stretch.endedBy] });
}

/** The whole period's row, then each day's, with the cells that `more` adds. */
export function figureRows({ whole, days }: Findings, more: (figures: Figures) => CsvRow): CsvRow[] {
  return [whole, ...days].map((figures) => ({
    ...spanRow(figures === whole ? 'period' : 'day', figures),
    'Coverage (%)': figures.coveragePct,
    'Not covered (s)': figures.uncoveredMs / SECOND,
    ...more(figures),
  }));
}
