import type { ErrorBody, FieldErrors } from '@biogas/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

/** A refusal that the caller can act on. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: FieldErrors; retryAfterSec?: number } = {},
  ) {
    super(message);
  }
}

export const unauthorised = (message = 'Sign in to continue'): ApiError => new ApiError(401, 'unauthorised', message);
export const forbidden = (): ApiError => new ApiError(403, 'forbidden', 'Not permitted');
export const notFound = (): ApiError => new ApiError(404, 'not_found', 'Not found');
export const unavailable = (message: string): ApiError =>
  new ApiError(503, 'unavailable', message, { retryAfterSec: 5 });

export function invalid(fields: FieldErrors): ApiError {
  const [field, message] = Object.entries(fields)[0] ?? [];
  return new ApiError(422, 'invalid', field ? `${field}: ${message}` : `${message}`, { fields });
}

export function refuseIfAny(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) throw invalid(fields);
}

export function invalidInput({ issues }: z.ZodError): ApiError {
  const fields = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = String(path[0] ?? 'body');
    if (!fields.has(field)) fields.set(field, message);
  }
  return invalid(Object.fromEntries(fields));
}

/** For a PATCH, whose fields can be checked against each other only once merged with what is stored. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalidInput(parsed.error);
  return parsed.data;
}

export function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', `Send at most ${request.routeOptions.bodyLimit / 1024} kB in a request`);
  }
  if (error.statusCode === 415) return new ApiError(400, 'not_json', 'Send JSON, as application/json');
  if (error.statusCode && error.statusCode < 500) return new ApiError(error.statusCode, 'bad_request', error.message);
  request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, 'Request failed');
  return unavailable('The server could not do this just now. Try again.');
}

export function sendError(reply: FastifyReply, { statusCode, code, message, details }: ApiError): FastifyReply {
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  // Hanging up on a sender that is still writing would lose this answer. The rest of its body is read and dropped.
  if (reply.getHeader('connection') === 'close' && !reply.request.raw.complete)
    reply.header('connection', 'keep-alive');
  const body: ErrorBody = { error: { code, message, fields: details.fields } };
  return reply.code(statusCode).type('application/json').send(JSON.stringify(body));
}
