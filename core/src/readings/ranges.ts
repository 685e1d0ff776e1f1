export interface Ranges {
  optMin: number | null;
  optMax: number | null;
  alarmMin: number | null;
  alarmMax: number | null;
}

/** A null side is open. */
export interface Bounds {
  low: number | null;
  high: number | null;
}

export type Level = 'optimal' | 'warning' | 'alarm';

// A PLC's 32-bit 0.2 arrives as 0.20000000298, and is still on a limit of 0.2.
const LIMIT_TOLERANCE = 1e-7;

/** How far a value lies past its bounds; 0 when it is in range. */
export function excess(value: number, { low, high }: Bounds): number {
  if (low !== null && low - value > Math.abs(low) * LIMIT_TOLERANCE) return low - value;
  if (high !== null && value - high > Math.abs(high) * LIMIT_TOLERANCE) return value - high;
  return 0;
}

/** Which limit a value breaks; null when it is in range. */
export function sideOf(value: number, bounds: Bounds): 'low' | 'high' | null {
  if (excess(value, bounds) === 0) return null;
  return value < (bounds.low ?? -Infinity) ? 'low' : 'high';
}

export function sameBounds(a: Bounds, b: Bounds): boolean {
  return a.low === b.low && a.high === b.high;
}

/** Where a value is within every one of these. */
export function commonBounds(all: readonly Bounds[]): Bounds {
  return {
    low: Math.max(...all.map(({ low }) => low ?? -Infinity)),
    high: Math.min(...all.map(({ high }) => high ?? Infinity)),
  };
}

export function alarmBounds(ranges: Ranges): Bounds {
  return { low: ranges.alarmMin, high: ranges.alarmMax };
}

/** Where a value shows green: an alarm limit closes a side that the optimal range leaves open. */
export function optimalBounds(ranges: Ranges): Bounds {
  return { low: ranges.optMin ?? ranges.alarmMin, high: ranges.optMax ?? ranges.alarmMax };
}

export function levelOf(value: number, ranges: Ranges): Level {
  if (excess(value, alarmBounds(ranges)) > 0) return 'alarm';
  return excess(value, optimalBounds(ranges)) > 0 ? 'warning' : 'optimal';
}

export function rangeErrors({ optMin, optMax, alarmMin, alarmMax }: Ranges): Record<string, string> {
  if ([optMin, optMax, alarmMin, alarmMax].every((limit) => limit === null)) {
    return { optMin: 'Give at least one limit' };
  }
  const errors: Record<string, string> = {};
  const crossed = (min: number | null, max: number | null): boolean => min !== null && max !== null && min >= max;
  if (crossed(optMin, alarmMax)) errors.optMin = `Must be below the alarm max (${alarmMax})`;
  if (crossed(alarmMin, optMax)) errors.optMax = `Must be above the alarm min (${alarmMin})`;
  if (crossed(optMin, optMax)) errors.optMin = `Must be below the optimal max (${optMax})`;
  if (crossed(alarmMin, alarmMax)) errors.alarmMin = `Must be below the alarm max (${alarmMax})`;
  if (optMin !== null && alarmMin !== null && optMin < alarmMin) {
    errors.optMin = `Must be at least the alarm min (${alarmMin})`;
  }
  if (optMax !== null && alarmMax !== null && optMax > alarmMax) {
    errors.optMax = `Must be at most the alarm max (${alarmMax})`;
  }
  return errors;
}

/** `natural` closes a side that has no limit. */
export function widthOf({ low, high }: Bounds, natural: Bounds): number {
  return Math.max(0, (high ?? natural.high ?? Infinity) - (low ?? natural.low ?? -Infinity));
}

/** A deadband must leave values that count as back in range. */
export function deadbandErrors(deadband: number | null, ranges: Ranges, natural: Bounds): Record<string, string> {
  const green = optimalBounds(ranges);
  const widest = widthOf(green, natural) / (green.low !== null && green.high !== null ? 2 : 1);
  if (!deadband || deadband < widest) return {};
  return { deadband: `Must be below ${Number(widest.toPrecision(6))}, or no value would count as back in range` };
}
