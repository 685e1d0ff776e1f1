export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toIso(ms: number): string;
export function toIso(ms: number | null): string | null;
export function toIso(ms: number | null): string | null {
  return ms === null ? null : new Date(ms).toISOString();
}

export function floorTo(ms: number, step: number): number {
  return Math.floor(ms / step) * step;
}

export function ceilTo(ms: number, step: number): number {
  return Math.ceil(ms / step) * step;
}

/** A length of time, cut down to whole units: "40 s", "119 min", "2 h 59 min", "3 days 4 h". */
export function formatDuration(ms: number): string {
  const andRest = (text: string, rest: number, unit: string): string => (rest > 0 ? `${text} ${rest} ${unit}` : text);
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / SECOND))} s`;
  if (ms < 2 * HOUR) return `${Math.floor(ms / MINUTE)} min`;
  if (ms < 2 * DAY) return andRest(`${Math.floor(ms / HOUR)} h`, Math.floor((ms % HOUR) / MINUTE), 'min');
  return andRest(`${Math.floor(ms / DAY)} days`, Math.floor((ms % DAY) / HOUR), 'h');
}

/** A date's first moment in a zone, also where a change of clocks skips or repeats midnight. */
export function startOfDate(utcMidnight: number, offsetAt: (ms: number) => number): number {
  const candidates = [-DAY, DAY].map((side) => utcMidnight - offsetAt(utcMidnight + side));
  return Math.min(...candidates.filter((ms) => ms + offsetAt(ms) >= utcMidnight));
}
