import { LIMITS } from '@biogas/core';
import { ApiError } from './errors';

// Drops a byte-order mark.
const utf8 = new TextDecoder();
const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');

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
      if (++depth > jsonDepth) throw new ApiError(413, 'too_deep', `Nest JSON at most ${jsonDepth} levels deep`);
      if (++opened > jsonObjectsAndLists) {
        throw new ApiError(413, 'too_large', `Send at most ${jsonObjectsAndLists} objects and lists in a request`);
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
}

export function parseJson(body: Buffer): unknown {
  checkShape(body);
  try {
    return JSON.parse(utf8.decode(body));
  } catch (error) {
    throw new ApiError(400, 'not_json', `The body is not JSON in UTF-8: ${(error as Error).message}`);
  }
}
