import type { Latest } from '../schemas/parameters';
import type { PlantStatus } from '../schemas/plants';
import { MINUTE } from '../time';
import { isFarAhead } from './clocks';

export const STALE_AFTER_MS = 5 * MINUTE;
export const OFFLINE_AFTER_MS = 30 * MINUTE;

/** The longest pause that a volume spans, and how long a value holds in figures unless it is a slow analyser's. */
export const MAX_HOLD_MS = 10 * MINUTE;

export function plantStatusAt(lastReadingAt: number | null, now: number): PlantStatus {
  if (lastReadingAt === null || now - lastReadingAt > OFFLINE_AFTER_MS) return 'offline';
  return isCurrent(lastReadingAt, null, now) ? 'online' : 'stale';
}

/** The age at which a parameter's value turns grey. */
export function staleAfterMs(intervalMin: number | null): number {
  return Math.max(STALE_AFTER_MS, 2 * (intervalMin ?? 0) * MINUTE);
}

/** The age past which a parameter's sensor counts as silent. */
export function silentAfterMs(intervalMin: number | null): number {
  return Math.max(OFFLINE_AFTER_MS, 3 * (intervalMin ?? 0) * MINUTE);
}

/** Whether what was reported at `ts` may be shown as live. */
export function isCurrent(ts: number, intervalMin: number | null, now: number): boolean {
  return now - ts < staleAfterMs(intervalMin) && !isFarAhead(ts, now);
}

/** The value that rules and figures go by. Good and suspect readings have one. */
export function usableValue({ value, quality }: Pick<Latest, 'value' | 'quality'>): number | null {
  return quality === 'bad' ? null : value;
}

/** The value that may be shown as live: null when the newest reading is old or bad. */
export function currentValue(latest: Latest | null, intervalMin: number | null, now: number): number | null {
  return latest && isCurrent(Date.parse(latest.ts), intervalMin, now) ? usableValue(latest) : null;
}
