import { randomUUID } from 'node:crypto';
import {
  createdInviteSchema,
  DAY,
  idParams,
  inviteAcceptSchema,
  inviteInputSchema,
  inviteSchema,
  meSchema,
} from '@biogas/core';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid, notFound } from '../http/errors';
import { hashCode, newCode } from '../secrets';
import type { Services } from '../services';
import { checkInvite, redeemInvite, toInvite } from './invites';
import { awaitBriefly, inviteMail } from './accountMails';
import {
  checkPlantIds,
  findMe,
  findOrganisation,
  hasAccount,
  listMembers,
  readPlantIds,
  refuseSecondOrganisation,
} from './members';

const INVITE_VALID_MS = 7 * DAY;

export function inviteRoutes(api: Api, { db, clock, config, hub, mailer, throttle }: Services): void {
  api.get(
    '/invites',
    {
      config: access('administer'),
      schema: { summary: 'The invites that can still be used', response: { 200: inviteSchema.array() } },
    },
    async ({ member }) => {
      const invites = await db.read
        .selectFrom('invites')
        .selectAll()
        .where('orgId', '=', member.orgId)
        .where('expiresAt', '>', clock.now())
        .orderBy('expiresAt', 'desc')
        .orderBy('email')
        .execute();
      return invites.map(toInvite);
    },
  );

  api.post(
    '/invites',
    {
      config: access('administer'),
      schema: {
        summary: 'Invite someone, in place of any earlier invite to that address',
        body: inviteInputSchema,
        response: { 201: createdInviteSchema },
      },
    },
    async ({ member, caller, body, write }, reply) => {
      const { orgId } = member;
      const code = newCode();
      const organisation = await findOrganisation(db.read, orgId);
      const invite = await write(async (trx) => {
        if ((await listMembers(trx, orgId)).some(({ email }) => email === body.email)) {
          throw invalid({ email: 'This address already belongs to a member' });
        }
        const earlier = await trx
          .deleteFrom('invites')
          .where('orgId', '=', orgId)
          .where('email', '=', body.email)
          .returning('plantIds')
          .executeTakeFirst();
        const plantIds = await checkPlantIds(trx, orgId, body.plantIds, earlier ? readPlantIds(earlier.plantIds) : []);
        const row = {
          ...body,
          id: randomUUID(),
          orgId,
          plantIds: JSON.stringify(plantIds),
          codeHash: hashCode(code),
          issuedBy: member.id,
          expiresAt: clock.now() + INVITE_VALID_MS,
        };
        mailer.reserve(orgId);
        await trx.insertInto('invites').values(row).execute();
        return { ...toInvite(row), hasAccount: await hasAccount(trx, row.email) };
      });
      hub.announceOrganisation(orgId);
      const names = { inviter: caller.user.name, organisation: organisation.name };
      const mail = await awaitBriefly(mailer.send(inviteMail(invite, names, code)));
      return reply.code(201).send({ ...invite, ...mail, code });
    },
  );

  api.delete(
    '/invites/:id',
    { config: access('administer'), schema: { summary: 'Revoke an invite', params: idParams, response: NO_CONTENT } },
    async ({ member, params, write }, reply) => {
      await write((trx) =>
        trx
          .deleteFrom('invites')
          .where('id', '=', params.id)
          .where('orgId', '=', member.orgId)
          .returning('id')
          .executeTakeFirstOrThrow(notFound),
      );
      hub.announceOrganisation(member.orgId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/invites/accept',
    {
      config: access('account'),
      schema: { summary: 'Join by invite', body: inviteAcceptSchema, response: { 200: meSchema } },
    },
    async ({ ip, caller: { user }, body, write }) => {
      const accepted = await throttle.attempt(ip, 'invite', user.email, () =>
        write(async (trx) => {
          await refuseSecondOrganisation(trx, user.id, 'code');
          const invite = await checkInvite(trx, { ...body, email: user.email, field: 'code' }, clock.now());
          await redeemInvite(trx, invite, user.id);
          return invite;
        }),
      );
      hub.announceOrganisation(accepted.orgId);
      return findMe(db.read, config, user.id);
    },
  );
}
