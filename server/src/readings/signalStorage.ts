import { sql } from 'kysely';
import type { Queries } from '../db/tables';
import { QUALITY_CODES, viewOf } from './rowFormat';
import { emptySignal, type Signal } from './signal';

/*
 * A plant's signals are stored in pages, in order of slot. Each is a byte of its quality's code plus these flags, then
 * its value, then with `OWN_TIMES` its ts, stamp, usableTs, usableArrivedAt and firstTs, all as little-endian float64s.
 * Without that flag its times are those of the signal before it, as they are for the tags of one message.
 */
const HAS_CHANGED = 4;
const OWN_TIMES = 8;
const VALUE_BYTES = 1 + 8;
const TIMES_BYTES = 5 * 8;

// The first page is in the plant's state row, and with it stays under the 2 kB at which PostgreSQL would compress it.
// The others have rows of their own, so that one reading does not rewrite a large plant's every signal.
const SIGNALS_PER_PAGE = 32;

const scratch = Buffer.alloc(SIGNALS_PER_PAGE * (VALUE_BYTES + TIMES_BYTES));
const scratchView = viewOf(scratch);

function haveSameTimes(a: Signal, b: Signal): boolean {
  return (
    a.ts === b.ts &&
    a.stamp === b.stamp &&
    a.usableTs === b.usableTs &&
    a.usableArrivedAt === b.usableArrivedAt &&
    a.firstTs === b.firstTs
  );
}

function encodePage(channels: readonly { signal: Signal }[]): Buffer {
  let at = 0;
  let previous: Signal | undefined;
  for (const { signal } of channels) {
    const ownTimes = previous && haveSameTimes(previous, signal) ? 0 : OWN_TIMES;
    previous = signal;
    scratchView.setUint8(at, QUALITY_CODES.indexOf(signal.quality) + (signal.hasChanged ? HAS_CHANGED : 0) + ownTimes);
    scratchView.setFloat64(at + 1, signal.value ?? NaN, true);
    at += VALUE_BYTES;
    if (!ownTimes) continue;
    for (const time of [signal.ts, signal.stamp, signal.usableTs, signal.usableArrivedAt, signal.firstTs]) {
      scratchView.setFloat64(at, time, true);
      at += 8;
    }
  }
  return Buffer.from(scratch.subarray(0, at));
}

export function encodeSignals(channels: readonly { signal: Signal }[]): Buffer[] {
  const pages = [];
  for (let slot = 0; slot < channels.length; slot += SIGNALS_PER_PAGE) {
    pages.push(encodePage(channels.slice(slot, slot + SIGNALS_PER_PAGE)));
  }
  return pages;
}

export function decodeSignals(page: Uint8Array): Signal[] {
  const view = viewOf(page);
  const signals: Signal[] = [];
  for (let at = 0, timesAt = 0; at < page.length;) {
    const flags = view.getUint8(at);
    const value = view.getFloat64(at + 1, true);
    at += VALUE_BYTES;
    if (flags & OWN_TIMES) [timesAt, at] = [at, at + TIMES_BYTES];
    const time = (index: number): number => view.getFloat64(timesAt + index * 8, true);
    signals.push({
      ts: time(0),
      value: Number.isNaN(value) ? null : value,
      quality: QUALITY_CODES[flags % HAS_CHANGED] ?? 'bad',
      hasChanged: (flags & HAS_CHANGED) > 0,
      usableTs: time(2),
      usableArrivedAt: time(3),
      firstTs: time(4),
      stamp: time(1),
    });
  }
  return signals;
}

/** Gives an empty signal where none is stored. */
export type SignalOf = (plantId: string, slot: number) => Signal;

export async function loadSignals(db: Queries, plantIds: string[]): Promise<SignalOf> {
  const plants = db.selectFrom('plants').where('id', 'in', plantIds);
  const rows = await plants
    .innerJoin('plantStates', 'plantStates.plantSeq', 'plants.seq')
    .select(['id', sql<number>`0`.as('page'), 'signals as data'])
    .unionAll(plants.innerJoin('signalPages', 'signalPages.plantSeq', 'plants.seq').select(['id', 'page', 'data']))
    .execute();
  // A list of plants wants one signal of each, so a page is decoded only when asked for.
  const pages = new Map<string, { data: Uint8Array; signals?: Signal[] }>(
    rows.map((row) => [`${row.id} ${row.page}`, row]),
  );
  return (plantId, slot) => {
    const page = pages.get(`${plantId} ${Math.floor(slot / SIGNALS_PER_PAGE)}`);
    const signals = page && (page.signals ??= decodeSignals(page.data));
    return signals?.[slot % SIGNALS_PER_PAGE] ?? emptySignal();
  };
}
