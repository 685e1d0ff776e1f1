import { DAY, type Grid, HOUR, type Span, SUMMARY_MS } from '@biogas/core';
import type { Queries } from '../db/tables';
import { Measures, spanOfHour } from './measures';
import type { Series } from './series';
import { addHour } from './summaryFormat';

/** Measures one plant's `series`. Stored summaries serve each whole hour that is up to date, and readings the rest. */
export async function measure(db: Queries, series: readonly Series[], grid: Grid, now: number): Promise<Measures> {
  const measures = new Measures(series, grid);
  const plantSeq = series[0]?.plantSeq;
  if (plantSeq === undefined) return measures;

  const firstHour = Math.floor(grid.from / HOUR);
  const endHour = Math.ceil(grid.to / HOUR);
  const hours = await db
    .selectFrom('readingHours')
    .select(['hour', 'pending'])
    .where('plantSeq', '=', plantSeq)
    .where('hour', '>=', firstHour)
    .where('hour', '<', endHour)
    .orderBy('hour')
    .execute();

  const summarised = new Set<number>();
  const unsummarised: Span[] = [];
  for (const { hour, pending } of hours) {
    const { from, to } = spanOfHour(hour);
    if (pending === 0 && grid.step % SUMMARY_MS === 0 && from >= grid.from && to <= grid.to) summarised.add(hour);
    else unsummarised.push({ from: Math.max(from, grid.from), to: Math.min(to, grid.to) });
  }

  for (const [slot, buckets] of summarised.size > 0 ? measures.bySlot : []) {
    const rows = await db
      .selectFrom('summaries')
      .select(['hour', 'data'])
      .where('plantSeq', '=', plantSeq)
      .where('slot', '=', slot)
      .where('hour', '>=', firstHour)
      .where('hour', '<', endHour)
      .execute();
    for (const { hour, data } of rows) if (summarised.has(hour)) addHour(buckets, hour, data);
  }
  await measures.addReadings(db, unsummarised, now);
  return measures;
}

/** For callers that want only each measure's `total()`. */
export function measureTotals(db: Queries, series: readonly Series[], span: Span, now: number): Promise<Measures> {
  return measure(db, series, { ...span, step: DAY }, now);
}
