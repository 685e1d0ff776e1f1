import { type Latest, type PlantMessage, type Possible, type Quality, qualityOf, toIso } from '@biogas/core';

/** What is current on one channel. Times are -Infinity until there has been such a reading. */
export interface Signal {
  /** The newest reading of any quality, which is what a tile shows. Its time never lies ahead of the server's. */
  ts: number;
  value: number | null;
  quality: Quality;
  /** Whether its value has ever differed from the one before. */
  hasChanged: boolean;
  /** The time of the newest usable reading, which is what rules go by. */
  usableTs: number;
  usableArrivedAt: number;
  /** The tag's earliest reading, at which it takes over from a former tag. */
  firstTs: number;
  /** The newest reading's time as it was sent. */
  stamp: number;
}

export function emptySignal(): Signal {
  const never = -Infinity;
  return {
    ts: never,
    value: null,
    quality: 'bad',
    hasChanged: false,
    usableTs: never,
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
export function markUsable(signal: Signal, ts: number, now: number): void {
  signal.usableTs = ts;
  signal.usableArrivedAt = now;
}

/** The newest usable timestamp, plus the time since that reading arrived. */
export function parameterClock(signal: Signal, now: number): number {
  return signal.usableTs === -Infinity ? -Infinity : signal.usableTs + Math.max(0, now - signal.usableArrivedAt);
}
