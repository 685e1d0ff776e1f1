import { type Possible, possibleValues, type Quality, qualityOf, type Span } from '@biogas/core';
import { visitRows } from '../db/joinedRows';
import type { FormerTag, ParameterRow, Queries } from '../db/tables';
import { forEachEntryBetween } from './rowFormat';
import { emptySignal, hasOwnReading } from './signal';
import { loadSignals, type SignalOf } from './signalStorage';

const ROWS_PER_PAGE = 2000;

/** A parameter, with where its readings are stored. */
export interface Series extends ParameterRow {
  plantSeq: number;
  possible: Possible;
  /** Where its readings from before its tag's first are found. No two cover the same time. */
  earlier: FormerTag[];
}

export function formerTagsOf({ formerTags }: Pick<ParameterRow, 'formerTags'>): FormerTag[] {
  return JSON.parse(formerTags) as FormerTag[];
}

/** Ends each former tag at the first reading of any later one. */
function earlierOf(parameter: ParameterRow, signalOf: SignalOf): FormerTag[] {
  const formerTags = formerTagsOf(parameter);
  const starts = [...formerTags, parameter].map(({ slot }) => {
    const signal = signalOf(parameter.plantId, slot);
    return hasOwnReading(signal) ? signal.firstTs : Infinity;
  });
  return formerTags.map(({ slot, until }, index) => ({ slot, until: Math.min(until, ...starts.slice(index + 1)) }));
}

/** A plant's parameters, in the order in which they were added. */
export async function loadSeries(db: Queries, plantId: string): Promise<Series[]> {
  const rows = await db
    .selectFrom('parameters')
    .innerJoin('plants', 'plants.id', 'parameters.plantId')
    .selectAll('parameters')
    .select(['plants.seq as plantSeq', 'capacityNm3h'])
    .where('plants.id', '=', plantId)
    .orderBy('position')
    .execute();
  const isRetagged = rows.some((row) => formerTagsOf(row).length > 0);
  const signalOf = isRetagged ? await loadSignals(db, [plantId]) : emptySignal;
  return rows.map(({ capacityNm3h, ...row }) => ({
    ...row,
    possible: possibleValues(row, capacityNm3h),
    earlier: earlierOf(row, signalOf),
  }));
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
  // A tag can be one parameter's now, and the earlier history of others.
  const readersBySlot: { index: number; until: number; possible: Possible }[][] = [];
  series.forEach(({ slot, earlier, possible }, index) => {
    for (const source of [{ slot, until: Infinity }, ...earlier]) {
      (readersBySlot[source.slot] ??= []).push({ index, until: source.until, possible });
    }
  });

  // With stale statistics PostgreSQL sorts the whole range for each page, so a page asks for little more than it needs.
  let reachMs = Infinity;
  for (let from = span.from; ;) {
    const asked = { from, to: Math.min(span.to, from + reachMs) };
    const page = db
      .selectFrom('readings')
      .select(['ts as key', 'data'])
      .where('plantSeq', '=', plantSeq)
      .where('ts', '>=', from)
      .where('ts', '<', asked.to)
      .orderBy('ts')
      .limit(ROWS_PER_PAGE);
    const rowCount = await visitRows(db, page, (ts, view, start, end) => {
      forEachEntryBetween(view, start, end, (slot, value, quality) => {
        const readers = readersBySlot[slot];
        if (!readers) return;
        for (const { index, until, possible } of readers) {
          if (ts < until) visit(index, ts, value, qualityOf(value, quality, possible));
        }
      });
      from = ts + 1;
    });
    if (rowCount < ROWS_PER_PAGE) from = asked.to;
    if (from >= span.to || isDone()) return;
    reachMs = Math.ceil((from - asked.from) * (rowCount < ROWS_PER_PAGE ? 4 : 1.2));
  }
}
