import { randomUUID } from 'node:crypto';
import { confirmNameSchema, idParams, matchKey, organisationInputSchema, organisationSchema } from '@biogas/core';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid, notFound } from '../http/errors';
import type { Services } from '../services';
import { addMember, findOrganisation, refuseSecondOrganisation, toOrganisation } from './members';

export function organisationRoutes(api: Api, { db, clock, hub }: Services): void {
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

  api.post(
    '/orgs/:id/deletion-request',
    {
      config: access('administer'),
      schema: {
        summary: 'Have the organisation, its data and its members’ accounts deleted in 30 days',
        params: idParams,
        body: confirmNameSchema,
        response: { 201: organisationSchema },
      },
    },
    async ({ member, params: { id }, body, write }, reply) => {
      if (id !== member.orgId) throw notFound();
      await write(async (trx) => {
        const { name, deletionRequestedAt } = await findOrganisation(trx, id);
        if (matchKey(body.confirmName) !== matchKey(name)) {
          throw invalid({ confirmName: 'This is not the organisation’s name' });
        }
        // Asking again does not put the day off.
        if (deletionRequestedAt !== null) return;
        await trx.updateTable('organisations').set({ deletionRequestedAt: clock.now() }).where('id', '=', id).execute();
      });
      hub.announceOrganisation(id);
      return reply.code(201).send(await findOrganisation(db.read, id));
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
