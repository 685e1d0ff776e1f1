import { isFarAhead } from '../readings/clocks';
import { formatDuration, SECOND } from '../time';
import type { Fields } from './fields';

export type ParsedStamp = { ok: true; ts: number } | { ok: false; reason: string };

const EARLIEST = Date.UTC(2000, 0, 1);
// As seconds this is the year 5138 and as milliseconds 1973, so no valid stamp can be read in two units.
const SMALLEST_EPOCH_MS = 1e11;
const LARGEST_EPOCH_MS = SMALLEST_EPOCH_MS * 1000;
const EPOCH = /^\d+(\.\d+)?$/;
// What most collectors send, on a day that every month has.
const PLAIN_ISO = /^\d{4}-\d\d-([01]\d|2[0-8])T\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const ISO = /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|[+-]\d\d(?::?\d\d)?)?$/i;

function describe([name, time]: Fields['times'][number]): string {
  return `${name.slice(0, 60)} ${typeof time === 'object' ? 'as an object or list' : `"${String(time).slice(0, 60)}"`}`;
}

function readIso(text: string): number | string {
  const [, date, day, time, seconds = '00', fraction = '', offset] = ISO.exec(text) ?? [];
  if (!date) return 'is not ISO 8601 (2026-02-03T10:15:00Z) or an epoch time';
  if (!offset) return 'has no time zone: end it with Z or an offset such as +01:00';
  const zone = offset.length === 1 ? 'Z' : `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : '00'}`;
  const ts = Date.parse(`${date}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
  // Date.parse would turn 30 February into a day in March.
  const dayExists = Number(day) <= 28 || new Date(date).getUTCDate() === Number(day);
  return Number.isNaN(ts) || !dayExists ? 'is not a real date and time' : ts;
}

/** Seconds, or milli-, micro- or nanoseconds, told apart by size. */
function readEpoch(epoch: number): number | string {
  if (epoch < SMALLEST_EPOCH_MS) return Math.round(epoch * SECOND);
  const perMs = [1, 1e3, 1e6].find((per) => epoch < LARGEST_EPOCH_MS * per);
  return perMs ? Math.round(epoch / perMs) : 'is too large for an epoch time';
}

/** The time, or what is wrong with its form. */
function readTime(input: unknown): number | string {
  if (typeof input === 'number') return readEpoch(input);
  if (typeof input !== 'string') return 'is not a time';
  if (PLAIN_ISO.test(input)) return Date.parse(input) || readIso(input);
  const text = input.trim();
  return EPOCH.test(text) ? readEpoch(Number(text)) : readIso(text);
}

function clockFault(ts: number, now: number): string | null {
  if (ts < EARLIEST) return 'is before 2000';
  return isFarAhead(ts, now) ? `is ${formatDuration(ts - now)} ahead of the server` : null;
}

/** The one time that a message, a reading or an equipment entry gives, or null if it gives none. */
export function parseStamp(times: Fields['times'], now: number, warnings: Set<string>): ParsedStamp | null {
  let chosen: { given: Fields['times'][number]; ts: number } | undefined;
  let unreadable: { name: string; reason: string } | undefined;
  for (const given of times) {
    const ts = readTime(given[1]);
    if (typeof ts === 'string') unreadable ??= { name: given[0], reason: `${describe(given)} ${ts}` };
    else if (!chosen) chosen = { given, ts };
    // One of the two may be in whole seconds.
    else if (Math.abs(ts - chosen.ts) >= SECOND) {
      return { ok: false, reason: `${describe(chosen.given)} and ${describe(given)} disagree: send one time` };
    }
  }
  if (!chosen) return unreadable ? { ok: false, reason: unreadable.reason } : null;
  if (unreadable) warnings.add(`The field "${unreadable.name.slice(0, 60)}" is no full time, and was ignored`);
  const fault = clockFault(chosen.ts, now);
  if (fault) return { ok: false, reason: `${describe(chosen.given)} ${fault}: check the collector’s clock` };
  return { ok: true, ts: chosen.ts };
}
