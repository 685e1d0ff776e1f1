import { DAY, floorTo, MINUTE, startOfDate, toIso } from '@biogas/core';
import { parseISO } from 'date-fns/parseISO';
import { formatDate } from './dates';

// A "date" here is a day of the calendar, as YYYY-MM-DD. It becomes a moment only in a time zone.

const DIGITS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};
const clocks = new Map<string, Intl.DateTimeFormat | null>();

function clockOf(timeZone: string): Intl.DateTimeFormat | null {
  try {
    if (!clocks.has(timeZone)) clocks.set(timeZone, new Intl.DateTimeFormat('en-US', { ...DIGITS, timeZone }));
  } catch {
    clocks.set(timeZone, null);
  }
  return clocks.get(timeZone) ?? null;
}

/** An older phone lacks newer names, such as Europe/Kyiv. Everything here then goes by the device's own zone. */
export function knowsZone(timeZone: string): boolean {
  return clockOf(timeZone) !== null;
}

/** A zone's clock at a moment, as if it were UTC's. It reads digits, since Hermes cannot name an offset. */
function wallClock(at: number, timeZone: string): number {
  const clock = clockOf(timeZone);
  if (!clock) return floorTo(at, MINUTE) - new Date(at).getTimezoneOffset() * MINUTE;
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = clock.format(at).match(/\d+/g)?.map(Number) ?? [];
  // Some engines call midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function offsetAt(at: number, timeZone: string): number {
  return wallClock(at, timeZone) - floorTo(at, MINUTE);
}

export function utcDate(at: number): string {
  return toIso(at).slice(0, 10);
}

export function dateIn(at: number, timeZone: string): string {
  return utcDate(wallClock(at, timeZone));
}

/** "14:05" */
export function clockIn(at: number, timeZone: string): string {
  return toIso(wallClock(at, timeZone)).slice(11, 16);
}

export function addDays(date: string, days: number): string {
  return utcDate(Date.parse(date) + days * DAY);
}

export function startOfDateIn(date: string, timeZone: string): number {
  return startOfDate(Date.parse(date), (at) => offsetAt(at, timeZone));
}

export function isDeviceZone(at: number, timeZone: string): boolean {
  return offsetAt(at, timeZone) + new Date(at).getTimezoneOffset() * MINUTE === 0;
}

/** "3 Feb 2026" */
export function formatCalendarDate(date: string): string {
  return formatDate(parseISO(date).getTime());
}

/** "3 Feb 2026, 14:05" */
function formatMomentIn(at: number | string, timeZone: string): string {
  const clock = toIso(wallClock(new Date(at).getTime(), timeZone));
  return `${formatCalendarDate(clock.slice(0, 10))}, ${clock.slice(11, 16)}`;
}

/** "3 Feb 2026, 14:05 to 16:30", with the second date only where it differs. */
export function formatSpanIn(from: number | string, to: number | string, timeZone: string): string {
  const start = formatMomentIn(from, timeZone);
  const end = formatMomentIn(to, timeZone);
  const sameDay = start.slice(0, -'00:00'.length);
  return `${start} to ${end.startsWith(sameDay) ? end.slice(sameDay.length) : end}`;
}
