import { floorTo, MINUTE } from '@biogas/core';

const TRAIL_MINUTES = 61;

/** The lowest and highest value of a minute, or null where it had no usable reading. */
type MinuteRange = [min: number, max: number] | null;

/** A parameter's recent past: one entry for each minute after `from`. */
export interface Trail {
  from: number;
  minutes: MinuteRange[];
}

export function lastMinuteOf({ from, minutes }: Trail): number {
  return from + (minutes.length - 1) * MINUTE;
}

/** The hour of a trail that ends with the minute starting at `lastMinute`. */
export function hourOf(trail: Trail | undefined, lastMinute: number): Trail {
  const from = lastMinute - (TRAIL_MINUTES - 1) * MINUTE;
  const shift = trail ? Math.round((from - trail.from) / MINUTE) : 0;
  return { from, minutes: Array.from({ length: TRAIL_MINUTES }, (_, index) => trail?.minutes[index + shift] ?? null) };
}

function widest(a: MinuteRange, b: MinuteRange): MinuteRange {
  return a && b ? [Math.min(a[0], b[0]), Math.max(a[1], b[1])] : (a ?? b);
}

/** Merging gives the same trail in any order, so answers and messages need no ranking here. */
export function mergeTrails(a: Trail | undefined, b: Trail): Trail {
  const lastMinute = Math.max(lastMinuteOf(a ?? b), lastMinuteOf(b));
  const { from, minutes } = hourOf(a, lastMinute);
  const others = hourOf(b, lastMinute).minutes;
  return { from, minutes: minutes.map((range, index) => widest(range, others[index] ?? null)) };
}

/** Gives back the same trail when the reading adds nothing to it, so that its sparkline is not redrawn. */
export function extendTrail(trail: Trail | undefined, ts: number, value: number): Trail {
  const minute = floorTo(ts, MINUTE);
  const range = trail?.minutes[(minute - trail.from) / MINUTE];
  if (trail && range && range[0] <= value && value <= range[1]) return trail;
  return mergeTrails(trail, { from: minute, minutes: [[value, value]] });
}
