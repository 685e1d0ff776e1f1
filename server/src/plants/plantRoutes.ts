import {
  confirmNameSchema,
  createdPlantSchema,
  idParams,
  type IngestKey,
  ingestKeySchema,
  LIMITS,
  matchKey,
  plantInputSchema,
  plantPatchSchema,
  plantSchema,
} from '@biogas/core';
import { visiblePlantIds } from '../accounts/access';
import type { PlantRow, Queries } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid, parseOrRefuse } from '../http/errors';
import { invalidateSummaries } from '../readings/summariser';
import { hashSecret, newSecret } from '../secrets';
import type { Services } from '../services';
import { editPlant } from './editPlant';
import { newId, repeatableQuery } from './newId';
import { findPlant, listPlants } from './plantQueries';

async function checkAgainstOthers(trx: Queries, plant: Pick<PlantRow, 'id' | 'orgId' | 'siteCode'>): Promise<void> {
  const others = await trx
    .selectFrom('plants')
    .select(['name', 'siteCode'])
    .where('orgId', '=', plant.orgId)
    .where('id', '<>', plant.id)
    .where('deletedAt', 'is', null)
    .execute();
  const twin = others.find(({ siteCode }) => matchKey(siteCode) === matchKey(plant.siteCode));
  if (twin) throw invalid({ siteCode: `${twin.name} already has this site code` });
  if (others.length >= LIMITS.plantsPerOrganisation) {
    throw invalid({ name: `An organisation can have at most ${LIMITS.plantsPerOrganisation} plants` });
  }
}

export function plantRoutes(api: Api, { db, clock, config, hub }: Services): void {
  const newIngestKey = (): IngestKey => ({
    ingestKey: newSecret(),
    ingestUrl: config.PUBLIC_URL ? `${config.PUBLIC_URL}/ingest` : null,
  });

  api.get(
    '/plants',
    {
      config: access('view'),
      schema: { summary: 'The plants that you may see', response: { 200: plantSchema.array() } },
    },
    async ({ member }) => listPlants(db.read, config, await visiblePlantIds(db.read, member), clock.now()),
  );

  api.post(
    '/plants',
    {
      config: access('administer'),
      schema: {
        summary: 'Add a plant. Its ingest key is shown once.',
        querystring: repeatableQuery,
        body: plantInputSchema,
        response: { 200: plantSchema, 201: createdPlantSchema },
      },
    },
    async ({ member, query, body, change }, reply) => {
      const key = newIngestKey();
      const id = newId(query, 'plant', member.id, member.orgId);
      const plant = { ...body, id, orgId: member.orgId, ingestKeyHash: hashSecret(key.ingestKey) };
      const isNew = await change([id], async ({ trx }) => {
        // A repeat leaves the key alone: it may be a first try that was held up, arriving after its retry.
        if (await trx.selectFrom('plants').select('id').where('id', '=', id).executeTakeFirst()) return false;
        await checkAgainstOthers(trx, plant);
        const last = await trx.selectFrom('plants').select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst();
        await trx
          .insertInto('plants')
          .values({ ...plant, seq: (last?.seq ?? 0) + 1 })
          .execute();
        return true;
      });
      hub.announceOrganisation(member.orgId);
      const made = await findPlant(db.read, config, id, clock.now());
      return isNew ? reply.code(201).send({ ...made, ...key }) : reply.code(200).send(made);
    },
  );

  api.get(
    '/plants/:id',
    {
      config: access('view', 'plant'),
      schema: { summary: 'A plant', params: idParams, response: { 200: plantSchema } },
    },
    ({ plantId }) => findPlant(db.read, config, plantId, clock.now()),
  );

  api.patch(
    '/plants/:id',
    {
      config: access('administer', 'plant'),
      schema: { summary: 'Change a plant', params: idParams, body: plantPatchSchema, response: { 200: plantSchema } },
    },
    async ({ plantId, body, change }) => {
      await editPlant(change, plantId, async ({ trx }, plant) => {
        const update = parseOrRefuse(plantInputSchema, { ...plant, ...body });
        await checkAgainstOthers(trx, { ...plant, ...update });
        await trx.updateTable('plants').set(update).where('id', '=', plantId).execute();
        // The capacity says which flows are possible.
        if (update.capacityNm3h !== plant.capacityNm3h) await invalidateSummaries(trx, plant.seq);
      });
      return findPlant(db.read, config, plantId, clock.now());
    },
  );

  api.post(
    '/plants/:id/ingest-key',
    {
      config: access('administer', 'plant'),
      schema: {
        summary: 'Replace the ingest key, ending the old one',
        params: idParams,
        response: { 201: ingestKeySchema },
      },
    },
    async ({ plantId, change }, reply) => {
      const key = newIngestKey();
      await editPlant(change, plantId, ({ trx }) =>
        trx
          .updateTable('plants')
          .set({ ingestKeyHash: hashSecret(key.ingestKey) })
          .where('id', '=', plantId)
          .execute(),
      );
      return reply.code(201).send(key);
    },
  );

  api.delete(
    '/plants/:id',
    {
      config: access('administer', 'plant'),
      schema: {
        summary: 'Delete a plant and all its data',
        params: idParams,
        querystring: confirmNameSchema,
        response: NO_CONTENT,
      },
    },
    async ({ plantId, member, query, change }, reply) => {
      await editPlant(change, plantId, async ({ trx, now }, plant) => {
        if (matchKey(query.confirmName) !== matchKey(plant.name))
          throw invalid({ confirmName: 'This is not the plant’s name' });
        await trx.updateTable('plants').set({ deletedAt: now }).where('id', '=', plantId).execute();
      });
      hub.announceOrganisation(member.orgId);
      return reply.code(204).send();
    },
  );
}
