import { DAY, floorTo, type Grid, HOUR, type Span, SUMMARY_MS } from '@biogas/core';
import { sql } from 'kysely';
import { type RowVisitor, visitRows } from '../db/joinedRows';
import type { Queries } from '../db/tables';
import { hoursFrom, hoursHeldOn, Measures, spanOfHour } from './measures';
import type { Series } from './series';
import { addHour } from './summaryFormat';

const MOST_PARTS = 4;
const SHORTEST_PART_HOURS = 1000;

/**
 * A long stretch of summaries is read in parts at once, since PostgreSQL is slow to hand over megabytes in one.
 * No bucket lies in two parts, so its sums do not depend on which answers first.
 */
function partsOf(firstHour: number, lastHour: number, step: number): [first: number, last: number][] {
  // An edge of a bucket falls on each multiple of this many hours.
  const edges = step / SUMMARY_MS;
  const length = Math.max(SHORTEST_PART_HOURS, (lastHour - firstHour) / MOST_PARTS);
  const parts: [number, number][] = [];
  for (let first = firstHour, next; first <= lastHour; first = next) {
    next = floorTo(first + length, edges) + edges;
    parts.push([first, Math.min(next - 1, lastHour)]);
  }
  return parts;
}

/** Measures one plant's `series`. Stored summaries serve each whole hour that is up to date, and readings the rest. */
export async function measure(
  db: Queries,
  series: readonly Series[],
  grid: Grid,
  now: number,
  { needsRanges = true } = {},
): Promise<Measures> {
  const measures = new Measures(series, grid);
  const plantSeq = series[0]?.plantSeq;
  if (plantSeq === undefined) return measures;

  // Summaries can fill only the hours that are over and lie wholly within the grid, and only buckets that they fit into.
  const [first, last] = [Math.floor(grid.from / HOUR), Math.ceil(grid.to / HOUR) - 1];
  const firstWhole = Math.ceil(grid.from / HOUR);
  const lastWhole = grid.step % SUMMARY_MS === 0 ? Math.floor(Math.min(grid.to, now) / HOUR) - 1 : firstWhole - 1;
  const heldOn = hoursHeldOn(series);
  const changes = needsRanges ? sql<number>`pending` : sql<number>`pending - "rangeChanges"`;
  const marked = await db
    .selectFrom('readingHours')
    .select(['hour', changes.as('pending')])
    .where('plantSeq', '=', plantSeq)
    .where((eb) => eb.between('hour', first - heldOn, last))
    .where((eb) => eb.or([eb(changes, '>', 0), eb('hour', '<', firstWhole), eb('hour', '>', lastWhole - heldOn)]))
    .execute();
  const touched = marked.flatMap(({ hour: markedHour, pending }) =>
    hoursFrom(markedHour, heldOn).filter((hour) => pending > 0 || hour < firstWhole || hour > lastWhole),
  );
  const fromReadings = new Set(touched.filter((hour) => hour >= first && hour <= last).sort((a, b) => a - b));

  const parts = partsOf(firstWhole, lastWhole, grid.step);
  for (const [slot, buckets] of measures.bySlot) {
    const rows = db
      .selectFrom('summaries')
      .select(['hour as key', 'data'])
      .where('plantSeq', '=', plantSeq)
      .where('slot', '=', slot);
    const add: RowVisitor = (hour, view, start) => fromReadings.has(hour) || addHour(buckets, hour, view, start);
    const queries = parts.map(([from, to]) => rows.where((eb) => eb.between('hour', from, to)));
    await Promise.all(queries.map((query) => visitRows(db, query, add)));
  }
  const withinGrid = ({ from, to }: Span): Span => ({ from: Math.max(from, grid.from), to: Math.min(to, grid.to) });
  await measures.addReadings(db, [...fromReadings].map(spanOfHour).map(withinGrid), now);
  return measures;
}

/** For callers that want only each measure's `total()`, and not its time in range, which may be out of date. */
export function measureTotals(db: Queries, series: readonly Series[], span: Span, now: number): Promise<Measures> {
  return measure(db, series, { ...span, step: DAY }, now, { needsRanges: false });
}
