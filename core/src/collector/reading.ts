import { LIMITS } from '../limits';
import { parseDecimal } from '../numbers';
import type { Quality } from '../schemas/parameters';

export interface CollectorReading {
  tag: string;
  /** Null only when the quality is bad. */
  value: number | null;
  quality: Quality;
}

export interface RefusedReading {
  tag: string | null;
  reason: string;
}

// Keeps sums and products of stored values finite. It lies above every 32-bit float.
const LARGEST_VALUE = 1e39;

const UNSTORABLE = /[\0\ud800-\udfff]/u;

const QUALITIES = new Map<unknown, Quality>([
  [undefined, 'good'],
  [null, 'good'],
  ['good', 'good'],
  [true, 'good'],
  ['true', 'good'],
  ['suspect', 'suspect'],
  ['uncertain', 'suspect'],
  ['bad', 'bad'],
  [false, 'bad'],
  ['false', 'bad'],
]);

/** The form in which tags, site codes and equipment names are matched. A no-break space is a space. */
export function matchKey(text: string): string {
  // Longer text matches nothing, and normalising a long run of accents takes minutes.
  const start = text.trim().slice(0, LIMITS.tagLength + 1);
  return start.normalize('NFKC').trim().toLowerCase();
}

export function isRecord(input: unknown): input is Record<string, unknown> {
  return typeof input === 'object' && input !== null && !Array.isArray(input);
}

/** A short, printable form of whatever a gateway sent, for a message about it. */
export function quote(input: unknown): string {
  if (input === undefined) return '(none)';
  return typeof input === 'object' && input !== null ? '(an object or list)' : JSON.stringify(input).slice(0, 60);
}

/** The value, null for "no value", or the reason for refusing it. */
function readValue(input: unknown): number | null | string {
  if (typeof input === 'number')
    return Math.abs(input) < LARGEST_VALUE ? input : 'value is too large to be a measurement';
  if (typeof input === 'boolean') return Number(input);
  if (input === null) return null;
  if (typeof input !== 'string')
    return input === undefined ? 'value is missing' : `value ${quote(input)} is not a number`;
  if (/^(nan)?$/i.test(input.trim())) return null;
  const parsed = parseDecimal(input);
  return parsed.ok ? readValue(parsed.value) : `value ${parsed.reason}`;
}

export function parseReading(input: unknown, warnings: Set<string>): CollectorReading | RefusedReading {
  if (!isRecord(input)) return { tag: null, reason: 'a reading must be an object with a tag and a value' };
  const tag = typeof input.tag === 'string' ? input.tag.trim() : '';
  if (!tag || tag.length > LIMITS.tagLength || UNSTORABLE.test(tag)) {
    return { tag: null, reason: `tag ${quote(input.tag)} must be text of 1 to ${LIMITS.tagLength} characters` };
  }
  const value = readValue(input.value);
  if (typeof value === 'string') return { tag, reason: value };
  if (value === null) return { tag, value, quality: 'bad' };

  const given = input.quality;
  const quality = QUALITIES.get(given) ?? (typeof given === 'string' ? QUALITIES.get(matchKey(given)) : undefined);
  if (!quality) warnings.add(`Quality ${quote(given)} was stored as suspect: send good, suspect or bad`);
  return { tag, value, quality: quality ?? 'suspect' };
}
