import {
  idParams,
  type Parameter,
  parameterInputSchema,
  parameterPatchSchema,
  parameterSchema,
  tagQuerySchema,
  unmappedTagSchema,
} from '@biogas/core';
import { access, type Api, NO_CONTENT } from '../http/api';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { editPlant } from './editPlant';
import { newId, repeatableQuery } from './newId';
import { listParameters } from '../readings/latestValues';
import { addParameter, changeParameter } from './parameters';
import { dismissTag, listUnmappedTags } from './tags';

export function parameterRoutes(api: Api, { db }: Services): void {
  async function findParameter(plantId: string, id: string): Promise<Parameter> {
    const parameter = (await listParameters(db.read, [plantId])).find((candidate) => candidate.id === id);
    if (!parameter) throw notFound();
    return parameter;
  }

  api.get(
    '/plants/:id/parameters',
    {
      config: access('view', 'plant'),
      schema: {
        summary: 'Parameters with their latest readings',
        params: idParams,
        response: { 200: parameterSchema.array() },
      },
    },
    ({ plantId }) => listParameters(db.read, [plantId]),
  );

  api.get(
    '/plants/:id/unmapped-tags',
    {
      config: access('view', 'plant'),
      schema: {
        summary: 'Tags that no parameter uses',
        params: idParams,
        response: { 200: unmappedTagSchema.array() },
      },
    },
    ({ plantId }) => listUnmappedTags(db.read, plantId),
  );

  api.delete(
    '/plants/:id/unmapped-tags',
    {
      config: access('administer', 'plant'),
      schema: {
        summary: 'Dismiss an unmapped tag. Its readings are kept.',
        params: idParams,
        querystring: tagQuerySchema,
        response: NO_CONTENT,
      },
    },
    async ({ plantId, query, change }, reply) => {
      await editPlant(change, plantId, (commit, plant) => dismissTag(commit, plant, query.tag));
      return reply.code(204).send();
    },
  );

  api.post(
    '/plants/:id/parameters',
    {
      config: access('administer', 'plant'),
      schema: {
        summary: 'Add a parameter',
        params: idParams,
        querystring: repeatableQuery,
        body: parameterInputSchema,
        response: { 200: parameterSchema, 201: parameterSchema },
      },
    },
    async ({ plantId, query, body, change }, reply) => {
      const id = newId(query, 'parameter', plantId);
      const isNew = await editPlant(change, plantId, (commit, plant) => addParameter(commit, plant, id, body));
      return reply.code(isNew ? 201 : 200).send(await findParameter(plantId, id));
    },
  );

  api.patch(
    '/parameters/:id',
    {
      config: access('administer', 'parameter'),
      schema: {
        summary: 'Change a parameter',
        params: idParams,
        body: parameterPatchSchema,
        response: { 200: parameterSchema },
      },
    },
    async ({ plantId, params, body, change }) => {
      await editPlant(change, plantId, (commit, plant) => changeParameter(commit, plant, params.id, body));
      return findParameter(plantId, params.id);
    },
  );

  api.delete(
    '/parameters/:id',
    {
      config: access('administer', 'parameter'),
      schema: {
        summary: 'Delete a parameter and its rules. Its tag keeps its readings.',
        params: idParams,
        response: NO_CONTENT,
      },
    },
    async ({ plantId, params, change }, reply) => {
      await editPlant(change, plantId, ({ trx }) => trx.deleteFrom('parameters').where('id', '=', params.id).execute());
      return reply.code(204).send();
    },
  );
}
