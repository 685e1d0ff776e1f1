import { LIMITS } from '../limits';
import { parseDecimal } from '../numbers';
import type { Quality } from '../schemas/parameters';
import { quote, readName } from './fields';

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

const WORDS = new Map([
  ['', null],
  ['nan', null],
  ['true', 1],
  ['false', 0],
]);

/** The value, null for "no value", or the reason for refusing it. */
function readValue(input: unknown): number | null | string {
  if (typeof input === 'number')
    return Math.abs(input) < LARGEST_VALUE ? input : 'value is too large to be a measurement';
  if (typeof input === 'boolean') return Number(input);
  if (input === null) return null;
  if (typeof input !== 'string')
    return input === undefined ? 'value is missing' : `value ${quote(input)} is not a number`;
  const word = WORDS.get(input.trim().toLowerCase());
  if (word !== undefined) return word;
  const parsed = parseDecimal(input);
  return parsed.ok ? readValue(parsed.value) : `value ${parsed.reason}`;
}

/** For the reading that nearly every one is, which needs no search for its fields: its quality. Otherwise null. */
export function qualityOfPlainReading(input: Record<string, unknown>): Quality | null {
  for (const name in input) if (name !== 'tag' && name !== 'value' && name !== 'quality') return null;
  const { quality } = input;
  if (quality === undefined || quality === 'good') return 'good';
  return quality === 'bad' || quality === 'suspect' ? quality : null;
}

export function parseReading(
  fields: { tag?: unknown; value?: unknown },
  quality: Quality,
): CollectorReading | RefusedReading {
  const tag = readName(fields.tag);
  if (!tag || tag.length > LIMITS.tagLength || UNSTORABLE.test(tag)) {
    const reason = `tag ${quote(fields.tag)} must be a whole number, or text of 1 to ${LIMITS.tagLength} characters`;
    return { tag: null, reason };
  }
  const value = readValue(fields.value);
  if (typeof value === 'string') return { tag, reason: value };
  return { tag, value, quality: value === null ? 'bad' : quality };
}
