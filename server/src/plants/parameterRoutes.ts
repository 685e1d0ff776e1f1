import {
  chosenName,
  idParams,
  type Parameter,
  parameterInputSchema,
  parameterPatchSchema,
  parameterSchema,
  unmappedTagSchema,
} from '@biogas/core';
import { access, type Api, NO_CONTENT } from '../http/api';
import { notFound, parseOrRefuse } from '../http/errors';
import type { Services } from '../services';
import { editPlant } from './editPlant';
import { listParameters, listUnmappedTags } from './parameterQueries';
import { deleteParameter, saveParameter } from './parameters';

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

  api.post(
    '/plants/:id/parameters',
    {
      config: access('administer', 'plant'),
      schema: {
        summary: 'Add a parameter',
        params: idParams,
        body: parameterInputSchema,
        response: { 201: parameterSchema },
      },
    },
    async ({ plantId, body, change }, reply) => {
      const id = await editPlant(change, plantId, (commit, plant) => saveParameter(commit, plant, body));
      return reply.code(201).send(await findParameter(plantId, id));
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
      await editPlant(change, plantId, async (commit, plant) => {
        const old = await commit.trx
          .selectFrom('parameters')
          .selectAll()
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow(notFound);
        const input = parseOrRefuse(parameterInputSchema, {
          ...old,
          name: chosenName(old),
          rangeAlerts: old.rangeAlerts === 1,
          alwaysNotify: old.alwaysNotify === 1,
          ...body,
        });
        await saveParameter(commit, plant, input, old);
      });
      return findParameter(plantId, params.id);
    },
  );

  api.delete(
    '/parameters/:id',
    {
      config: access('administer', 'parameter'),
      schema: { summary: 'Delete a parameter and its rules', params: idParams, response: NO_CONTENT },
    },
    async ({ plantId, params, change }, reply) => {
      await editPlant(change, plantId, ({ trx }, plant) => deleteParameter(trx, plant, params.id));
      return reply.code(204).send();
    },
  );
}
