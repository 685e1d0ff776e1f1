import { errorSchema } from '@biogas/core';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../version';
import { access, type Api } from './api';

/** Describes every route that is added after it. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Biogas Plant Monitoring', version: VERSION },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer' },
          ingestKey: { type: 'apiKey', in: 'header', name: 'X-Ingest-Key' },
        },
      },
    },
    transform(input) {
      const needs = input.route.config?.access?.needs;
      const schema = {
        security: needs === 'anyone' ? [] : [{ session: [] }],
        ...input.schema,
        hide: needs === undefined,
        response: { ...(input.schema?.response as object), default: errorSchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  api.get('/openapi.json', { config: access('anyone'), schema: { summary: 'This description' } }, () => api.swagger());
}
