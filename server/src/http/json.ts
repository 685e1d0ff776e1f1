import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors';

// Drops a byte-order mark.
const utf8 = new TextDecoder();

export async function parseJsonBody(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  if (body.length === 0) return undefined;
  try {
    return JSON.parse(utf8.decode(body));
  } catch (error) {
    throw new ApiError(400, 'not_json', `The body is not JSON in UTF-8: ${(error as Error).message}`);
  }
}
