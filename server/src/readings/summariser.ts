import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND, SUMMARY_MS } from '@biogas/core';
import { sql } from 'kysely';
import type { Clock } from '../clock';
import { batches } from '../db/batches';
import type { Database } from '../db/database';
import { flag, type Queries, type Tables } from '../db/tables';
import type { Job } from '../jobs';
import { hoursFrom, hoursHeldOn, Measures, spanOfHour } from './measures';
import { firstOpenHour } from './rowWriter';
import { loadSeries } from './series';
import { encodeHour } from './summaryFormat';

const HOURS_PER_COMMIT = 24;
// Leaves time for a commit that still took the hour to be open.
const SETTLE_MS = 5 * MINUTE;
const PAUSE_MS = 10;
const LONGEST_PAUSE_MS = SECOND;
const BUSY_SHARE = 0.25;

/**
 * After a change of set-up. Readings answer for each hour until it has been redone, though after one of ranges alone
 * only for those who want the time in range.
 */
export async function invalidateSummaries(
  trx: Queries,
  plantSeq: number,
  { from = 0, rangesOnly = false } = {},
): Promise<void> {
  await trx
    .updateTable('readingHours')
    .set((eb) => ({ pending: eb('pending', '+', 1), rangeChanges: eb('rangeChanges', '+', flag(rangesOnly)) }))
    .where('plantSeq', '=', plantSeq)
    .where('hour', '>=', Math.floor(from / HOUR))
    .execute();
}

/** Summarises the newest pending day of one plant. False when there was nothing to do. */
async function summariseNext(db: Database, now: number): Promise<boolean> {
  const next = await db.read
    .selectFrom('readingHours')
    .select(['plantSeq', 'hour'])
    .where(sql<boolean>`pending > 0`)
    .where('hour', '<', firstOpenHour(now - SETTLE_MS))
    .orderBy('hour', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!next) return false;

  const { plantSeq } = next;
  const firstHour = next.hour + 1 - HOURS_PER_COMMIT;
  const hours = await db.read
    .selectFrom('readingHours')
    .select(['hour', 'pending'])
    .where('plantSeq', '=', plantSeq)
    .where('pending', '>', 0)
    .where((eb) => eb.between('hour', firstHour, next.hour))
    .orderBy('hour')
    .execute();
  if (hours.length === 0) return true;

  // Read after the hours: a change from here on raises `pending`, which keeps the hour pending.
  const plantOfSeq = (queries: Queries): Promise<{ id: string } | undefined> =>
    queries
      .selectFrom('plants')
      .select('id')
      .where('seq', '=', plantSeq)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
  const plant = await plantOfSeq(db.read);
  const series = plant ? await loadSeries(db.read, plant.id) : [];
  const heldOn = hoursHeldOn(series);
  const redone = [...new Set(hours.flatMap(({ hour }) => hoursFrom(hour, heldOn)))];
  const measures = new Measures(series, {
    from: firstHour * HOUR,
    to: (next.hour + heldOn + 1) * HOUR,
    step: SUMMARY_MS,
  });
  // An hour still to come is summarised as it will be if nothing more arrives. No figure uses that until it is over.
  await measures.addReadings(db.read, redone.map(spanOfHour), Infinity);
  const rows = [...measures.bySlot].flatMap(([slot, buckets]) =>
    redone.flatMap((hour): Tables['summaries'][] => {
      const data = encodeHour(buckets, hour);
      return data ? [{ plantSeq, slot, hour, data }] : [];
    }),
  );

  await db.write(async (trx) => {
    if (plant && (await plantOfSeq(trx))?.id !== plant.id) return;
    if (series.length > 0) {
      await trx
        .deleteFrom('summaries')
        .where('plantSeq', '=', plantSeq)
        .where('slot', 'in', [...measures.bySlot.keys()])
        .where('hour', 'in', redone)
        .execute();
    }
    for (const batch of batches(rows)) await trx.insertInto('summaries').values(batch).execute();
    const { numUpdatedRows } = await trx
      .updateTable('readingHours')
      .set({ pending: 0, rangeChanges: 0 })
      .where('plantSeq', '=', plantSeq)
      .where((eb) => eb.between('hour', firstHour, next.hour))
      .where((eb) => eb.or(hours.map((unchanged) => eb.and(unchanged))))
      .executeTakeFirstOrThrow();
    if (heldOn === 0 || rows.length === 0) return;
    // The hours that a value only holds on into are listed too, so that a change of set-up redoes them.
    const pending = Number(numUpdatedRows) === hours.length ? 0 : 1;
    await trx
      .insertInto('readingHours')
      .values([...new Set(rows.map(({ hour }) => hour))].map((hour) => ({ plantSeq, hour, pending })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return true;
}

/** Summaries only make figures quicker, so a server that is busy taking readings makes them slowly. */
async function giveWay(): Promise<void> {
  for (let waited = 0; waited < LONGEST_PAUSE_MS; waited += PAUSE_MS) {
    const before = performance.eventLoopUtilization();
    await sleep(PAUSE_MS);
    if (performance.eventLoopUtilization(before).utilization < BUSY_SHARE) return;
  }
}

export function summariserJob(db: Database, clock: Clock): Job {
  return {
    name: 'summaries',
    everyMs: 2 * SECOND,
    async run(stopping) {
      while (!stopping.aborted && (await summariseNext(db, clock.now()))) await giveWay();
    },
  };
}
