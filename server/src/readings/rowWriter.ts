import { HOUR, MAX_HOLD_MS } from '@biogas/core';
import { batches } from '../db/batches';
import type { Queries, Tables } from '../db/tables';
import { Upsert } from '../db/upsert';
import { encodeRow, forEachEntry, type RowEntry } from './rowFormat';

const SAVE_ROWS = new Upsert('readings', ['plantSeq', 'ts'], ['data']);
const MARK_HOURS = new Upsert('readingHours', ['plantSeq', 'hour'], ['pending'], 'add');

/** What the writer remembers of a plant between commits, to spare itself queries. */
export interface RowCursor {
  plantSeq: number;
  newestTs: number;
  /** Hours that it has marked as pending, and that are too recent to have been summarised. */
  openHours: Set<number>;
}

interface Row {
  entries: RowEntry[];
  storedEntries: number;
}

export async function loadRowCursor(db: Queries, plantSeq: number): Promise<RowCursor> {
  const newest = await db
    .selectFrom('readings')
    .select('ts')
    .where('plantSeq', '=', plantSeq)
    .orderBy('ts', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { plantSeq, newestTs: newest?.ts ?? -Infinity, openHours: new Set() };
}

/** The reading rows of one commit. */
export class RowWriter {
  private readonly rows = new Map<RowCursor, Map<number, Row>>();

  constructor(private readonly trx: Queries) {}

  /** Fetches what is stored at these times, so that readings sent again are recognised. */
  async prepare(cursor: RowCursor, times: readonly number[]): Promise<void> {
    const rows = this.rowsOf(cursor);
    const unseen = new Set(times.filter((ts) => ts <= cursor.newestTs && !rows.has(ts)));
    for (const batch of batches([...unseen])) {
      const stored = await this.trx
        .selectFrom('readings')
        .select(['ts', 'data'])
        .where('plantSeq', '=', cursor.plantSeq)
        .where('ts', 'in', batch)
        .execute();
      for (const { ts, data } of stored) {
        const entries: RowEntry[] = [];
        forEachEntry(data, (slot, value, quality) => entries.push({ slot, value, quality }));
        rows.set(ts, { entries, storedEntries: entries.length });
      }
    }
  }

  /** The first millisecond from `ts` at which nothing is stored. */
  async firstFreeTime(cursor: RowCursor, ts: number): Promise<number> {
    await this.prepare(cursor, [ts]);
    return this.entriesAt(cursor, ts).length === 0 ? ts : this.firstFreeTime(cursor, ts + 1);
  }

  /** The entries at a time that is prepared, or newer than all that is stored. Whatever is appended to them is saved. */
  entriesAt(cursor: RowCursor, ts: number): RowEntry[] {
    const rows = this.rowsOf(cursor);
    let row = rows.get(ts);
    if (!row) rows.set(ts, (row = { entries: [], storedEntries: 0 }));
    return row.entries;
  }

  async save(now: number): Promise<void> {
    const changed: Tables['readings'][] = [];
    const pendingHours: Tables['readingHours'][] = [];
    for (const [cursor, rows] of this.rows) {
      const { plantSeq } = cursor;
      const hours = new Set<number>();
      for (const [ts, { entries, storedEntries }] of rows) {
        if (entries.length === storedEntries) continue;
        changed.push({ plantSeq, ts, data: encodeRow(entries) });
        cursor.newestTs = Math.max(cursor.newestTs, ts);
        // A reading changes the figures for as long as it holds, and back to the reading before it.
        hours.add(Math.floor((ts - MAX_HOLD_MS) / HOUR)).add(Math.floor((ts + MAX_HOLD_MS) / HOUR));
      }
      for (const hour of hoursToMark(cursor, hours, now)) pendingHours.push({ plantSeq, hour, pending: 1 });
    }

    await SAVE_ROWS.execute(this.trx, changed);
    await MARK_HOURS.execute(this.trx, pendingHours);
  }

  private rowsOf(cursor: RowCursor): Map<number, Row> {
    let rows = this.rows.get(cursor);
    if (!rows) this.rows.set(cursor, (rows = new Map()));
    return rows;
  }
}

/** The first hour that current readings can still change. */
export function firstOpenHour(now: number): number {
  return Math.floor((now - MAX_HOLD_MS) / HOUR);
}

function hoursToMark({ openHours }: RowCursor, touched: Set<number>, now: number): number[] {
  const firstOpen = firstOpenHour(now);
  for (const hour of openHours) if (hour < firstOpen) openHours.delete(hour);
  const unmarked = [...touched].filter((hour) => !openHours.has(hour));
  for (const hour of unmarked) if (hour >= firstOpen) openHours.add(hour);
  return unmarked;
}
