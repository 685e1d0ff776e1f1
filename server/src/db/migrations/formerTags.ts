import { type Kysely, sql } from 'kysely';
import { visitRows } from '../joinedRows';
import type { Queries } from '../tables';

// The layouts of a reading row and of a signal, as they are at this migration.
const ENTRY_BYTES = 10;
const SIGNAL_FIELDS = 7;
const BAD = 2;
const ROWS_PER_PAGE = 5000;

interface Own {
  firstTs: number;
  ts: number;
  value: number;
  quality: number;
  usableTs: number;
  usableValue: number;
}

/** What each slot's own readings say. */
async function readOwn(db: Queries, plantSeq: number): Promise<Own[]> {
  const bySlot: Own[] = [];
  for (let after = Number.MIN_SAFE_INTEGER, count = ROWS_PER_PAGE; count === ROWS_PER_PAGE;) {
    const page = db
      .selectFrom('readings')
      .select(['ts as key', 'data'])
      .where('plantSeq', '=', plantSeq)
      .where('ts', '>', after)
      .orderBy('ts')
      .limit(ROWS_PER_PAGE);
    count = await visitRows(db, page, (ts, view, start, end) => {
      for (let at = start; at < end; at += ENTRY_BYTES) {
        const head = view.getUint16(at, true);
        const value = view.getFloat64(at + 2, true);
        const own = (bySlot[head >> 2] ??= {
          firstTs: ts,
          ts,
          value,
          quality: BAD,
          usableTs: -Infinity,
          usableValue: NaN,
        });
        own.ts = ts;
        own.value = value;
        own.quality = head & 3;
        if (own.quality === BAD || Number.isNaN(value)) continue;
        own.usableTs = ts;
        own.usableValue = value;
      }
      after = ts;
    });
  }
  return bySlot;
}

/** A new tag's signal used to be overwritten with the former tag's. One that has no readings of its own keeps that. */
function mendSignals(stored: Uint8Array, bySlot: Own[]): Uint8Array {
  const signals = Buffer.from(stored);
  for (let slot = 0; slot * SIGNAL_FIELDS * 8 < signals.length; slot += 1) {
    const at = (field: number): number => (slot * SIGNAL_FIELDS + field) * 8;
    const own = bySlot[slot];
    const fields = own ? [own.ts, own.value, own.quality, own.usableTs, own.usableValue] : [];
    fields.forEach((value, field) => signals.writeDoubleLE(value, at(field)));
    signals.writeDoubleLE(own?.firstTs ?? -Infinity, at(6));
  }
  return signals;
}

/**
 * A parameter used to own the channels of all the tags that it had had, whose names were wiped. It now lists them,
 * and each is its history only up to the first reading of the next.
 */
export async function addFormerTags(untyped: Kysely<unknown>): Promise<void> {
  const db = untyped as Queries;
  await db.schema
    .alterTable('parameters')
    .addColumn('formerTags', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema
    .alterTable('channels')
    .addColumn('dismissed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  const { rows: wiped } = await sql<{ plantSeq: number; slot: number; parameterId: string | null }>`
    select "plantSeq", slot, "parameterId" from channels where tag is null`.execute(db);
  for (const plantSeq of new Set(wiped.map((channel) => channel.plantSeq))) {
    const bySlot = await readOwn(db, plantSeq);
    const ofPlant = wiped.filter((channel) => channel.plantSeq === plantSeq);
    for (const id of new Set(ofPlant.flatMap(({ parameterId }) => parameterId ?? []))) {
      const formerTags = ofPlant
        .filter(({ parameterId, slot }) => parameterId === id && bySlot[slot])
        .map(({ slot }) => ({ slot, until: (bySlot[slot] as Own).ts + 1 }))
        .sort((a, b) => a.until - b.until);
      await sql`update parameters set "formerTags" = ${JSON.stringify(formerTags)} where id = ${id}`.execute(db);
    }
    const state = await db
      .selectFrom('plantStates')
      .select('signals')
      .where('plantSeq', '=', plantSeq)
      .executeTakeFirst();
    if (state) {
      const signals = mendSignals(state.signals, bySlot);
      await db.updateTable('plantStates').set({ signals }).where('plantSeq', '=', plantSeq).execute();
    }
    await sql`update "readingHours" set pending = pending + 1 where "plantSeq" = ${plantSeq}`.execute(db);
  }
  await db.schema.alterTable('channels').dropColumn('parameterId').execute();
}
