import type { Quality, Span } from '@biogas/core';
import { visitRows } from '../db/joinedRows';
import type { ParameterRow, Queries } from '../db/tables';
import { forEachEntryBetween } from './rowFormat';

const ROWS_PER_PAGE = 2000;

/** A parameter, with where its readings are stored. */
export interface Series extends ParameterRow {
  plantSeq: number;
  /** The channels of every tag that it has had. */
  slots: number[];
}

/** A plant's parameters, in the order in which they were added. */
export async function loadSeries(db: Queries, plantId: string): Promise<Series[]> {
  const rows = await db
    .selectFrom('parameters')
    .innerJoin('plants', 'plants.id', 'parameters.plantId')
    .innerJoin('channels', (join) =>
      join.onRef('channels.plantSeq', '=', 'plants.seq').onRef('channels.parameterId', '=', 'parameters.id'),
    )
    .selectAll('parameters')
    .select(['channels.plantSeq', 'channels.slot as channelSlot'])
    .where('plants.id', '=', plantId)
    .orderBy('position')
    .execute();
  const byId = new Map<string, Series>();
  for (const { channelSlot, ...row } of rows) {
    byId.set(row.id, { ...row, slots: [...(byId.get(row.id)?.slots ?? []), channelSlot] });
  }
  return [...byId.values()];
}

export type ReadingVisitor = (seriesIndex: number, ts: number, value: number | null, quality: Quality) => void;

/**
 * Visits the readings of one plant's `series` in time order, a page at a time so that other work goes
 * on. It stops after the page at whose end `isDone` says so.
 */
export async function scanReadings(
  db: Queries,
  series: readonly Series[],
  span: Span,
  visit: ReadingVisitor,
  isDone: () => boolean = () => false,
): Promise<void> {
  const plantSeq = series[0]?.plantSeq;
  if (plantSeq === undefined) return;
  const indexBySlot: number[] = [];
  series.forEach(({ slots }, index) => slots.forEach((slot) => (indexBySlot[slot] = index)));
  const lastTs = series.map(() => NaN);

  for (let from = span.from; ;) {
    const page = db
      .selectFrom('readings')
      .select(['ts as key', 'data'])
      .where('plantSeq', '=', plantSeq)
      .where('ts', '>=', from)
      .where('ts', '<', span.to)
      .orderBy('ts')
      .limit(ROWS_PER_PAGE);
    const rowCount = await visitRows(db, page, (ts, view, start, end) => {
      forEachEntryBetween(view, start, end, (slot, value, quality) => {
        const index = indexBySlot[slot];
        // Where a parameter's old and new tags share a timestamp, the first stands.
        if (index === undefined || lastTs[index] === ts) return;
        lastTs[index] = ts;
        visit(index, ts, value, quality);
      });
      from = ts + 1;
    });
    if (rowCount < ROWS_PER_PAGE || isDone()) return;
  }
}
