import { randomUUID } from 'node:crypto';
import {
  confirmNameSchema,
  idParams,
  matchKey,
  organisationInputSchema,
  organisationPatchSchema,
  organisationSchema,
  toIso,
} from '@biogas/core';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid, notFound } from '../http/errors';
import type { Services } from '../services';
import { addMember, findOrganisation, refuseSecondOrganisation, toOrganisation } from './members';
import { closeIfEmpty } from './organisations';

export function organisationRoutes(api: Api, { clock, hub }: Services): void {
  api.post(
    '/orgs',
    {
      config: access('account'),
      schema: {
        summary: 'Create an organisation',
        body: organisationInputSchema,
        response: { 201: organisationSchema },
      },
    },
    async ({ caller, body, write }, reply) => {
      const row = { ...body, id: randomUUID(), createdAt: clock.now(), deletionRequestedAt: null };
      await write(async (trx) => {
        await refuseSecondOrganisation(trx, caller.user.id, 'name');
        await trx.insertInto('organisations').values(row).execute();
        await addMember(trx, { id: caller.user.id, orgId: row.id, role: 'admin', plantIds: '[]' });
      });
      return reply.code(201).send(toOrganisation(row));
    },
  );

  api.patch(
    '/orgs/:id',
    {
      config: access('administer'),
      schema: {
        summary: 'Change the organisation’s name or time zone',
        params: idParams,
        body: organisationPatchSchema,
        response: { 200: organisationSchema },
      },
    },
    async ({ member, params: { id }, body, write }) => {
      if (id !== member.orgId) throw notFound();
      const organisation = await write(async (trx) => {
        const { name, timeZone } = { ...(await findOrganisation(trx, id)), ...body };
        await trx.updateTable('organisations').set({ name, timeZone }).where('id', '=', id).execute();
        return findOrganisation(trx, id);
      });
      hub.announceOrganisation(id);
      return organisation;
    },
  );

  api.post(
    '/orgs/:id/deletion-request',
    {
      config: access('administer'),
      schema: {
        summary: 'Have the organisation, its data and its members’ accounts deleted in 30 days',
        description: 'One with no plants and no other member goes at once, and its administrator’s account stays.',
        params: idParams,
        body: confirmNameSchema,
        response: { 201: organisationSchema },
      },
    },
    async ({ member, params: { id }, body, write }, reply) => {
      if (id !== member.orgId) throw notFound();
      const requested = await write(async (trx) => {
        const organisation = await findOrganisation(trx, id);
        if (matchKey(body.confirmName) !== matchKey(organisation.name)) {
          throw invalid({ confirmName: 'This is not the organisation’s name' });
        }
        const now = clock.now();
        // Asking again does not put the day off.
        if (!(await closeIfEmpty(trx, id)) && organisation.deletionRequestedAt === null) {
          await trx.updateTable('organisations').set({ deletionRequestedAt: now }).where('id', '=', id).execute();
        }
        return { ...organisation, deletionRequestedAt: organisation.deletionRequestedAt ?? toIso(now) };
      });
      await hub.recheckUser(member.id);
      hub.announceOrganisation(id);
      return reply.code(201).send(requested);
    },
  );

  api.delete(
    '/orgs/:id/deletion-request',
    {
      config: access('administer'),
      schema: { summary: 'Cancel the deletion', params: idParams, response: NO_CONTENT },
    },
    async ({ member, params: { id }, write }, reply) => {
      if (id !== member.orgId) throw notFound();
      await write(async (trx) => {
        await trx.updateTable('organisations').set({ deletionRequestedAt: null }).where('id', '=', id).execute();
      });
      hub.announceOrganisation(id);
      return reply.code(204).send();
    },
  );
}
