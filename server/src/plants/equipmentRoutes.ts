import {
  can,
  equipmentInputSchema,
  equipmentPatchSchema,
  equipmentSchema,
  idParams,
  unmatchedEquipmentSchema,
} from '@biogas/core';
import { access, type Api, NO_CONTENT } from '../http/api';
import { forbidden, notFound } from '../http/errors';
import type { Services } from '../services';
import { editPlant } from './editPlant';
import { listEquipment, listUnmatchedEquipment, saveEquipment } from './equipment';
import { newId, repeatableQuery } from './newId';

export function equipmentRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/plants/:id/equipment',
    {
      config: access('view', 'plant'),
      schema: { summary: 'Equipment with its status', params: idParams, response: { 200: equipmentSchema.array() } },
    },
    ({ plantId }) => listEquipment(db.read, plantId, clock.now()),
  );

  api.get(
    '/plants/:id/unmatched-equipment',
    {
      config: access('view', 'plant'),
      schema: {
        summary: 'Names that the collector reports and no equipment has',
        params: idParams,
        response: { 200: unmatchedEquipmentSchema.array() },
      },
    },
    ({ plantId }) => listUnmatchedEquipment(db.read, plantId, clock.now()),
  );

  api.post(
    '/plants/:id/equipment',
    {
      config: access('administer', 'plant'),
      schema: {
        summary: 'Add equipment',
        params: idParams,
        querystring: repeatableQuery,
        body: equipmentInputSchema,
        response: { 200: equipmentSchema, 201: equipmentSchema },
      },
    },
    async ({ plantId, query, body, change }, reply) => {
      const id = newId(query, 'equipment', plantId);
      const { made, isNew } = await editPlant(change, plantId, async (commit) => {
        const earlier = (await listEquipment(commit.trx, plantId, commit.now)).find((item) => item.id === id);
        const row = { ...body, id, plantId, collectorStatus: 'unknown', manualStatus: null, note: null } as const;
        return { made: earlier ?? (await saveEquipment(commit, row)), isNew: !earlier };
      });
      return reply.code(isNew ? 201 : 200).send(made);
    },
  );

  api.patch(
    '/equipment/:id',
    {
      config: access('operate', 'equipment'),
      schema: {
        summary: 'Override the status, or clear that with null. Administrators can also change the name and type.',
        params: idParams,
        body: equipmentPatchSchema,
        response: { 200: equipmentSchema },
      },
    },
    ({ plantId, params, member, body, change }) =>
      editPlant(change, plantId, async (commit) => {
        const old = await commit.trx
          .selectFrom('equipment')
          .selectAll()
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow(notFound);
        const { name = old.name, type = old.type, status = old.manualStatus } = body;
        // A note explains one override, and goes with it.
        const { note = status === old.manualStatus ? old.note : null } = body;
        if ((name !== old.name || type !== old.type) && !can(member.role, 'administer')) throw forbidden();
        return saveEquipment(commit, {
          ...old,
          name,
          type,
          manualStatus: status,
          note: body.status === null ? null : note,
        });
      }),
  );

  api.delete(
    '/equipment/:id',
    {
      config: access('administer', 'equipment'),
      schema: { summary: 'Delete equipment', params: idParams, response: NO_CONTENT },
    },
    async ({ plantId, params, change }, reply) => {
      await editPlant(change, plantId, ({ trx }) => trx.deleteFrom('equipment').where('id', '=', params.id).execute());
      return reply.code(204).send();
    },
  );
}
