import { LIMITS } from '@biogas/core';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyError, type FastifyRequest, LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Config } from '../config';
import type { Api } from './api';
import { invalidInput, sendError, toApiError } from './errors';
import { addSecurityHeaders } from './headers';
import { parseJson } from './json';
import { shedOverload } from './overload';
import { readCertificate, refuseRequestsAroundProxy } from './transport';
import { WebSocketOnlyRequest } from './upgrades';

// Expo's development server has a port of its own.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
// A gateway's address is often joined from two settings, each with a slash.
const INGEST_WITH_STRAY_SLASHES = /^\/+ingest\/*(?=\?|$)/;

/** Leaves out an error's other fields, in which drivers put the values that they were given. */
function describeError({ name, message, code, stack = '' }: FastifyError): {
  type: string;
  message: string;
  code: string;
  stack: string;
} {
  return { type: name, message, code, stack };
}

/** The HTTP server, with no routes yet. */
export function createApi(config: Config): Api {
  const certificate = readCertificate(config);
  const api = Fastify({
    ...(certificate ? { https: certificate } : { http: { IncomingMessage: WebSocketOnlyRequest } }),
    trustProxy: config.TRUST_PROXY,
    logger: { level: config.LOG_LEVEL, stream: process.stdout, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    // No line names its request, so no request needs a logger of its own.
    childLoggerFactory: (logger) => logger,
    rewriteUrl: ({ url = '' }) => (url === '/ingest' ? url : url.replace(INGEST_WITH_STRAY_SLASHES, '/ingest')),
    bodyLimit: LIMITS.bodyBytes,
    connectionTimeout: LIMITS.stalledRequestMs,
    requestTimeout: LIMITS.wholeRequestMs,
    // A request that has reached a draining server can still be stored.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void sendError(reply, toApiError(error, request)),
  }).withTypeProvider<ZodTypeProvider>();
  Object.assign(api.server, {
    maxConnections: LIMITS.connections,
    headersTimeout: LIMITS.stalledRequestMs,
    connectionsCheckingInterval: LIMITS.stalledRequestMs / 10,
  });

  refuseRequestsAroundProxy(api, config);
  addSecurityHeaders(api, config);
  shedOverload(api);
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_request: FastifyRequest, body: Buffer) =>
    body.length > 0 ? parseJson(body) : undefined,
  );
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    return parsed.success ? { value: parsed.data } : { error: invalidInput(parsed.error) };
  });
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler<FastifyError>((error, request, reply) => sendError(reply, toApiError(error, request)));
  return api;
}

/** Lists of alerts, plants and readings shrink several times over, which a phone on mobile data feels. */
export async function compressLargeAnswers(api: Api): Promise<void> {
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
}

export async function allowDevelopmentOrigins(api: Api): Promise<void> {
  await api.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'date', 'content-disposition'],
  });
}
