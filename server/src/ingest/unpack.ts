import { unzipSync } from 'node:zlib';
import { ApiError } from '../http/errors';

// Some clients put a character set in this header, so any other value is passed over.
const PACKED = /^(gzip|x-gzip|deflate)$/i;

/** The body as it was before any packing, or null if that is over `limit` bytes. Unpacking stops there. */
export function unpackUpTo(limit: number, body: Buffer, contentEncoding = ''): Buffer | null {
  if (body.length > limit) return null;
  if (!PACKED.test(contentEncoding)) return body;
  try {
    return unzipSync(body, { maxOutputLength: limit });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ERR_BUFFER_TOO_LARGE') return null;
    throw new ApiError(400, 'not_json', `The body is not ${contentEncoding}, as Content-Encoding says: ${message}`);
  }
}
