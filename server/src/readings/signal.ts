import { type Latest, type PlantMessage, type Possible, type Quality, qualityOf, toIso } from '@biogas/core';
import type { Queries } from '../db/tables';
import { QUALITY_CODES, viewOf } from './rowFormat';

/** What is current on one channel. Times are -Infinity until there has been such a reading. */
export interface Signal {
  /** The newest reading of any quality, which is what a tile shows. Its time never lies ahead of the server's. */
  ts: number;
  value: number | null;
  quality: Quality;
  /** The newest usable reading, which is what rules go by. */
  usableTs: number;
  usableValue: number;
  usableArrivedAt: number;
  /** The tag's earliest reading, at which it takes over from a former tag. */
  firstTs: number;
  /** The newest reading's time as it was sent. It is not stored. */
  stamp: number;
}

export function emptySignal(): Signal {
  const never = -Infinity;
  return {
    ts: never,
    value: null,
    quality: 'bad',
    usableTs: never,
    usableValue: NaN,
    usableArrivedAt: never,
    firstTs: never,
    stamp: never,
  };
}

export function hasReported(signal: Signal): boolean {
  return signal.ts !== -Infinity;
}

/** False too while a parameter's new tag holds the former one's last value. */
export function hasOwnReading(signal: Signal): boolean {
  return signal.firstTs !== -Infinity;
}

// A message's readings share their time, and writing it out costs more than the rest of a reading's work.
let lastStamp = { ts: NaN, text: '' };

export function toLatest({ ts, value, quality: sent }: Signal, possible: Possible): Latest {
  if (ts !== lastStamp.ts) lastStamp = { ts, text: toIso(ts) };
  const quality = qualityOf(value, sent, possible);
  return quality === sent
    ? { ts: lastStamp.text, value, quality }
    : { ts: lastStamp.text, value, quality, impossible: true };
}

export function toReadingMessage(parameter: {
  id: string;
  plantId: string;
  signal: Signal;
  possible: Possible;
}): PlantMessage {
  const { ts, value, quality, impossible } = toLatest(parameter.signal, parameter.possible);
  return { type: 'reading', plantId: parameter.plantId, parameterId: parameter.id, ts, value, quality, impossible };
}

/** Takes a reading as the newest that rules, timers and the plant's status go by. */
export function markUsable(signal: Signal, ts: number, value: number, now: number): void {
  signal.usableTs = ts;
  signal.usableValue = value;
  signal.usableArrivedAt = now;
}

/** The newest usable timestamp, plus the time since that reading arrived. */
export function parameterClock(signal: Signal, now: number): number {
  return signal.usableTs === -Infinity ? -Infinity : signal.usableTs + Math.max(0, now - signal.usableArrivedAt);
}

/* Stored by slot, each as seven little-endian float64s in the order of the fields above. */
const SIGNAL_BYTES = 7 * 8;

export function encodeSignals(channels: readonly { signal: Signal }[]): Uint8Array {
  const bytes = Buffer.allocUnsafe(channels.length * SIGNAL_BYTES);
  const view = viewOf(bytes);
  channels.forEach(({ signal }, slot) => {
    const at = slot * SIGNAL_BYTES;
    view.setFloat64(at, signal.ts, true);
    view.setFloat64(at + 8, signal.value ?? NaN, true);
    view.setFloat64(at + 16, QUALITY_CODES.indexOf(signal.quality), true);
    view.setFloat64(at + 24, signal.usableTs, true);
    view.setFloat64(at + 32, signal.usableValue, true);
    view.setFloat64(at + 40, signal.usableArrivedAt, true);
    view.setFloat64(at + 48, signal.firstTs, true);
  });
  return bytes;
}

export function decodeSignal(bytes: Uint8Array | null | undefined, slot: number): Signal {
  if (!bytes || (slot + 1) * SIGNAL_BYTES > bytes.length) return emptySignal();
  const view = viewOf(bytes);
  const field = (index: number): number => view.getFloat64(slot * SIGNAL_BYTES + index * 8, true);
  return {
    ts: field(0),
    value: Number.isNaN(field(1)) ? null : field(1),
    quality: QUALITY_CODES[field(2)] ?? 'bad',
    usableTs: field(3),
    usableValue: field(4),
    usableArrivedAt: field(5),
    firstTs: field(6),
    stamp: field(0),
  };
}

/** Each plant's stored signals, for `decodeSignal`. */
export async function loadSignals(db: Queries, plantIds: string[]): Promise<Map<string, Uint8Array>> {
  const rows = await db
    .selectFrom('plants')
    .innerJoin('plantStates', 'plantStates.plantSeq', 'plants.seq')
    .select(['id', 'signals'])
    .where('id', 'in', plantIds)
    .execute();
  return new Map(rows.map(({ id, signals }) => [id, signals]));
}
