import {
  CollectorError,
  type IngestResult,
  ingestResultSchema,
  LIMITS,
  MINUTE,
  parseCollectorRequest,
  Turns,
} from '@biogas/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { access, type Api, unchecked } from '../http/api';
import { ApiError, sendError, toApiError, unauthorised } from '../http/errors';
import { parseJson } from '../http/json';
import type { Collector } from '../monitor/collectors';
import type { Services } from '../services';
import { unpackUpTo } from './unpack';

// For the API description only: the parser in core reads the body, and forgives more than a schema can.
const messageSchema = z
  .object({
    plantSiteCode: z.string(),
    ts: z.union([z.string(), z.number()]),
    readings: z.array(
      z.object({
        tag: z.union([z.string(), z.int()]),
        value: z.union([z.number(), z.string(), z.boolean(), z.null()]),
        quality: z.union([z.string(), z.boolean()]).optional(),
        ts: z.union([z.string(), z.number()]).optional(),
      }),
    ),
    equipment: z.array(z.object({ name: z.string(), status: z.string() })),
  })
  .partial();

const unknownKey = (): ApiError => unauthorised('Send this plant’s current ingest key in the X-Ingest-Key header');

function refuseUnpacked(): never {
  throw new ApiError(413, 'too_large', `Send at most ${LIMITS.ingestBytes / 1024} kB in a request, once unpacked`);
}

function toRefusal(error: FastifyError, request: FastifyRequest): ApiError {
  if (!(error instanceof CollectorError)) return toApiError(error, request);
  return new ApiError(error.code === 'too_many_readings' ? 413 : 422, error.code, error.message);
}

/** Needs a scope of its own, since it reads JSON under any content type. */
export function ingestRoutes(api: Api, { monitor, clock }: Services): void {
  const collectorOf = (request: FastifyRequest): Collector | undefined =>
    monitor.collectorOf(String(request.headers['x-ingest-key'] ?? ''));

  async function ingest(request: FastifyRequest, bytes: Buffer): Promise<IngestResult> {
    const collector = collectorOf(request);
    if (!collector) throw unknownKey();
    if (bytes.length === 0) throw new ApiError(400, 'not_json', 'The body is empty');
    // Two requests with no stamp in one millisecond must not be taken for one sent twice.
    // A lead of over a minute means that the server's clock was set back.
    const now = clock.now();
    const stamp = collector.lastStamp - now < MINUTE ? Math.max(now, collector.lastStamp + 1) : now;
    const parsed = parseCollectorRequest(parseJson(bytes), collector.siteCode, stamp);
    if (parsed.messages.some(({ stamped }) => !stamped)) collector.lastStamp = stamp;
    const result = await monitor.ingest(collector.plantId, parsed);
    if (!result) throw unknownKey();
    return result;
  }

  // After an outage every gateway sends its backlog at once. Those wait as bytes, which take a fraction
  // of the memory, and a live reading is never behind more than one of them.
  const backlogs = new Turns();

  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  api.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const refusal = toRefusal(error, request);
    const collector = refusal.statusCode < 500 && collectorOf(request);
    // The collector gets its answer whether or not the note can be stored.
    if (collector) await monitor.noteRefusal(collector.plantId, refusal.message).catch(() => {});
    return sendError(reply, refusal);
  });

  api.post(
    '/ingest',
    {
      config: access('anyone'),
      bodyLimit: LIMITS.ingestBytes,
      schema: {
        summary: 'Store readings. A 200 means that they and their alerts are on disk.',
        security: [{ ingestKey: [] }],
        body: z.union([messageSchema, z.array(messageSchema)]),
        response: { 200: ingestResultSchema },
      },
      validatorCompiler: () => (value) => ({ value }),
      serializerCompiler: unchecked,
      onRequest(request, _reply, done) {
        // Fastify refuses a malformed content type before any parser sees the body.
        request.raw.headers['content-type'] = undefined;
        done(collectorOf(request) ? undefined : unknownKey());
      },
    },
    (request) => {
      const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      const encoding = request.headers['content-encoding'];
      const small = unpackUpTo(LIMITS.bodyBytes, bytes, encoding);
      if (small) return ingest(request, small);
      return backlogs.take(() => ingest(request, unpackUpTo(LIMITS.ingestBytes, bytes, encoding) ?? refuseUnpacked()));
    },
  );
}
