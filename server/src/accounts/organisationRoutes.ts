import { randomUUID } from 'node:crypto';
import {
  createdInviteSchema,
  DAY,
  inviteAcceptSchema,
  inviteInputSchema,
  meSchema,
  organisationInputSchema,
  organisationSchema,
  toIso,
} from '@biogas/core';
import type { Queries } from '../db/tables';
import { access, type Api } from '../http/api';
import { invalid } from '../http/errors';
import { hashCode, newCode } from '../secrets';
import type { Services } from '../services';
import { INVITE_NOT_VALID, redeemInvite } from './invites';
import { addMember, findMe, toOrganisation } from './members';

const INVITE_VALID_MS = 7 * DAY;

async function refuseSecondOrganisation(trx: Queries, userId: string, field: string): Promise<void> {
  if (await trx.selectFrom('members').select('id').where('id', '=', userId).executeTakeFirst()) {
    throw invalid({ [field]: 'This account already belongs to an organisation' });
  }
}

export function organisationRoutes(api: Api, { db, clock }: Services): void {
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
    async ({ caller, body }, reply) => {
      const row = { ...body, id: randomUUID(), createdAt: clock.now(), deletionRequestedAt: null };
      await db.write(async (trx) => {
        await refuseSecondOrganisation(trx, caller.user.id, 'name');
        await trx.insertInto('organisations').values(row).execute();
        await addMember(trx, { id: caller.user.id, orgId: row.id, role: 'admin', plantIds: '[]' });
      });
      return reply.code(201).send(toOrganisation(row));
    },
  );

  api.post(
    '/invites',
    {
      config: access('administer'),
      schema: { summary: 'Invite someone', body: inviteInputSchema, response: { 201: createdInviteSchema } },
    },
    async ({ member, body }, reply) => {
      const code = newCode();
      const row = {
        ...body,
        id: randomUUID(),
        orgId: member.orgId,
        plantIds: JSON.stringify(body.plantIds),
        codeHash: hashCode(code),
        issuedBy: member.id,
        expiresAt: clock.now() + INVITE_VALID_MS,
      };
      await db.write((trx) => trx.insertInto('invites').values(row).execute());
      return reply.code(201).send({ ...body, id: row.id, expiresAt: toIso(row.expiresAt), code, mailed: false });
    },
  );

  api.post(
    '/invites/accept',
    {
      config: access('account'),
      schema: { summary: 'Join by invite', body: inviteAcceptSchema, response: { 200: meSchema } },
    },
    ({ caller: { user }, body }) =>
      db.write(async (trx) => {
        await refuseSecondOrganisation(trx, user.id, 'code');
        if (!(await redeemInvite(trx, user, body.code, clock.now()))) throw invalid({ code: INVITE_NOT_VALID });
        return findMe(trx, user.id);
      }),
  );
}
