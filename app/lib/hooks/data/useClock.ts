import { floorTo, formatDuration, MINUTE } from '@biogas/core';
import { useClockStore } from '../../stores/live/clockStore';

/** The server's time, rounded down to `stepMs`, which is also how often the caller redraws. */
export function useNow(stepMs = MINUTE): number {
  return useClockStore(({ now }) => floorTo(now, stepMs));
}

/** How long ago by the server's clock, as "40 s" or "6 min". The caller redraws only when the text changes. */
export function useAge(at: string | number | null | undefined): string | null {
  const ms = typeof at === 'string' ? Date.parse(at) : at;
  return useClockStore(({ now }) => (ms === null || ms === undefined ? null : formatDuration(now - ms)));
}
