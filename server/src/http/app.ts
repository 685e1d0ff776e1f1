import { LIMITS } from '@biogas/core';
import cors from '@fastify/cors';
import Fastify, { type FastifyError } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Config } from '../config';
import type { Api } from './api';
import { invalidInput, sendError, toApiError } from './errors';
import { parseJsonBody } from './json';

// Expo's development server has a port of its own.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The HTTP server, with no routes yet. */
export async function createApi(config: Config): Promise<Api> {
  const api = Fastify({
    logger: { level: config.LOG_LEVEL },
    disableRequestLogging: true,
    bodyLimit: LIMITS.bodyBytes,
  }).withTypeProvider<ZodTypeProvider>();

  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseJsonBody);
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input ?? {});
    return parsed.success ? { value: parsed.data } : { error: invalidInput(parsed.error) };
  });
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler<FastifyError>((error, request, reply) => sendError(reply, toApiError(error, request)));
  await api.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'date', 'content-disposition'],
  });
  return api;
}
