import { formatDuration, MINUTE, SECOND } from '../time';

export type ParsedStamp = { ok: true; ts: number } | { ok: false; reason: string };

const EARLIEST = Date.UTC(2000, 0, 1);
const MAX_AHEAD_MS = 5 * MINUTE;
// As seconds this is the year 5138 and as milliseconds 1973, so no valid stamp can be read both ways.
const SMALLEST_EPOCH_MS = 1e11;
const EPOCH = /^\d+(\.\d+)?$/;
const ISO = /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|[+-]\d\d(?::?\d\d)?)?$/i;

const refuse = (input: unknown, problem: string): ParsedStamp => ({
  ok: false,
  reason: `ts ${typeof input === 'object' ? 'as an object or list' : `"${String(input).slice(0, 60)}"`} ${problem}`,
});

function readIso(text: string): ParsedStamp {
  const [, date, day, time, seconds = '00', fraction = '', offset] = ISO.exec(text) ?? [];
  if (!date) return refuse(text, 'is not ISO 8601 (2026-02-03T10:15:00Z) or epoch seconds or milliseconds');
  if (!offset) return refuse(text, 'has no time zone: end it with Z or an offset such as +01:00');
  const zone = offset.length === 1 ? 'Z' : `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : '00'}`;
  const ts = Date.parse(`${date}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
  // Date.parse would turn 30 February into a day in March.
  const dayExists = Number(day) <= 28 || new Date(date).getUTCDate() === Number(day);
  return Number.isNaN(ts) || !dayExists ? refuse(text, 'is not a real date and time') : { ok: true, ts };
}

function readEpoch(epoch: number): ParsedStamp {
  return { ok: true, ts: Math.round(epoch < SMALLEST_EPOCH_MS ? epoch * SECOND : epoch) };
}

export function parseStamp(input: unknown, now: number): ParsedStamp {
  if (typeof input !== 'string' && typeof input !== 'number') return refuse(input, 'is not a time');
  const text = String(input).trim();
  const stamp = EPOCH.test(text) ? readEpoch(Number(text)) : readIso(text);
  if (!stamp.ok) return stamp;
  if (stamp.ts < EARLIEST) return refuse(input, 'is before 2000: check the collector’s clock');
  if (stamp.ts >= SMALLEST_EPOCH_MS * SECOND) return refuse(input, 'is too large for epoch seconds or milliseconds');
  if (stamp.ts - now > MAX_AHEAD_MS) {
    return refuse(input, `is ${formatDuration(stamp.ts - now)} ahead of the server: check the collector’s clock`);
  }
  return stamp;
}
