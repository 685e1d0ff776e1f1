import { LIMITS } from '@biogas/core';
import { ApiError } from './errors';

// Drops a byte-order mark.
const utf8 = new TextDecoder();
const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');
const NOT_A_NUMBER = /:\s*[+-]?(nan|inf|infinity)\s*[,}]/i;

const tooDeep = (): ApiError => new ApiError(413, 'too_deep', `Nest JSON at most ${LIMITS.jsonDepth} levels deep`);

/** Judged on the bytes, since parsing megabytes of brackets takes hundreds of megabytes. */
function checkShape(json: Buffer): void {
  const { jsonDepth, jsonObjectsAndLists } = LIMITS;
  let depth = 0;
  let opened = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (at++; at < json.length && json[at] !== QUOTE; at++) if (json[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > jsonDepth) throw tooDeep();
      if (++opened > jsonObjectsAndLists) {
        throw new ApiError(413, 'too_large', `Send at most ${jsonObjectsAndLists} objects and lists in a request`);
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
}

/** Whether parsed JSON goes on for more than `levels`, counting itself. */
function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (levels === 0) return true;
  if (Array.isArray(value)) return value.some((child) => isDeeperThan(levels - 1, child));
  for (const key in value) if (isDeeperThan(levels - 1, (value as Record<string, unknown>)[key])) return true;
  return false;
}

function notJson(text: string, { message }: Error): ApiError {
  // The parser quotes the body, which may be binary.
  const cause = NOT_A_NUMBER.test(text)
    ? 'JSON has no NaN or Infinity, so send null for a failed reading'
    : message.replace(/[\p{Cc}\p{Cs}\ufffd]+/gu, '?');
  return new ApiError(400, 'not_json', `The body is not JSON in UTF-8: ${cause}`);
}

export function parseJson(body: Buffer): unknown {
  // A small body cannot hold too many objects, and its depth is quicker to see once it is parsed.
  const isSmall = body.length <= LIMITS.bodyBytes;
  if (!isSmall) checkShape(body);
  const text = utf8.decode(body);
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch (error) {
    throw notJson(text, error as Error);
  }
  if (isSmall && isDeeperThan(LIMITS.jsonDepth, parsed)) throw tooDeep();
  return parsed;
}
