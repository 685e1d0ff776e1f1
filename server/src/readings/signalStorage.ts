import { sql } from 'kysely';
import type { Queries, Tables } from '../db/tables';
import { QUALITY_CODES, viewOf } from './rowFormat';
import { emptySignal, type Signal } from './signal';

/*
 * A plant's signals are stored by slot, each as seven little-endian float64s: ts, value, quality, usableTs,
 * stamp, usableArrivedAt and firstTs. `HAS_CHANGED` is added to the quality's code.
 */
const SIGNAL_BYTES = 7 * 8;
const HAS_CHANGED = 4;

// The first page is in the plant's state row, and with it stays under the 2 kB at which PostgreSQL would compress it.
// The others have rows of their own, so that one reading does not rewrite a large plant's every signal.
const PAGE_BYTES = 24 * SIGNAL_BYTES;

export function encodeSignals(channels: readonly { signal: Signal }[]): Buffer {
  const bytes = Buffer.allocUnsafe(channels.length * SIGNAL_BYTES);
  const view = viewOf(bytes);
  channels.forEach(({ signal }, slot) => {
    const at = slot * SIGNAL_BYTES;
    view.setFloat64(at, signal.ts, true);
    view.setFloat64(at + 8, signal.value ?? NaN, true);
    view.setFloat64(at + 16, QUALITY_CODES.indexOf(signal.quality) + (signal.hasChanged ? HAS_CHANGED : 0), true);
    view.setFloat64(at + 24, signal.usableTs, true);
    view.setFloat64(at + 32, signal.stamp, true);
    view.setFloat64(at + 40, signal.usableArrivedAt, true);
    view.setFloat64(at + 48, signal.firstTs, true);
  });
  return bytes;
}

export function decodeSignal(bytes: Uint8Array | undefined, slot: number): Signal {
  if (!bytes || (slot + 1) * SIGNAL_BYTES > bytes.length) return emptySignal();
  const view = viewOf(bytes);
  const field = (index: number): number => view.getFloat64(slot * SIGNAL_BYTES + index * 8, true);
  return {
    ts: field(0),
    value: Number.isNaN(field(1)) ? null : field(1),
    quality: QUALITY_CODES[field(2) % HAS_CHANGED] ?? 'bad',
    hasChanged: field(2) >= HAS_CHANGED,
    usableTs: field(3),
    usableArrivedAt: field(5),
    firstTs: field(6),
    stamp: field(4),
  };
}

export function firstPageOf(signals: Buffer): Buffer {
  return signals.length > PAGE_BYTES ? signals.subarray(0, PAGE_BYTES) : signals;
}

/** The pages after the first that differ from those `saved`. */
export function changedPages(plantSeq: number, signals: Buffer, saved: Buffer | undefined): Tables['signalPages'][] {
  const pages = [];
  for (let at = PAGE_BYTES; at < signals.length; at += PAGE_BYTES) {
    const data = signals.subarray(at, at + PAGE_BYTES);
    if (!saved?.subarray(at, at + PAGE_BYTES).equals(data)) pages.push({ plantSeq, page: at / PAGE_BYTES, data });
  }
  return pages;
}

/** Each plant's stored signals, for `decodeSignal`. Until its next commit, an upgraded plant has them all on its first page. */
export async function loadSignals(db: Queries, plantIds: string[]): Promise<Map<string, Uint8Array>> {
  const plants = db.selectFrom('plants').where('id', 'in', plantIds);
  const pages = await plants
    .innerJoin('plantStates', 'plantStates.plantSeq', 'plants.seq')
    .select(['id', sql<number>`0`.as('page'), 'signals as data'])
    .unionAll(plants.innerJoin('signalPages', 'signalPages.plantSeq', 'plants.seq').select(['id', 'page', 'data']))
    .execute();
  const byPlant = new Map<string, Uint8Array[]>();
  for (const { id, page, data } of pages) byPlant.set(id, Object.assign(byPlant.get(id) ?? [], { [page]: data }));
  return new Map([...byPlant].map(([id, own]) => [id, Buffer.concat(own)]));
}
