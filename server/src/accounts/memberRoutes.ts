import { idParams, memberPatchSchema, memberSchema, resetCodeSchema } from '@biogas/core';
import { flag } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { unavailable } from '../http/errors';
import { newCode } from '../secrets';
import type { Services } from '../services';
import { awaitBriefly, resetMail } from './accountMails';
import { changeAccess, editMember, removeMember } from './memberChanges';
import { findMe, findMember, listMembers, withReachable } from './members';
import { revokeResetCode, storeResetCode } from './resetCodes';

export function memberRoutes(api: Api, services: Services): void {
  const { db, clock, config, mailer } = services;

  api.get(
    '/members',
    {
      config: access('administer'),
      schema: { summary: 'The organisation’s members', response: { 200: memberSchema.array() } },
    },
    async ({ member }) => {
      const [members, me, complete] = await Promise.all([
        listMembers(db.read, member.orgId),
        findMe(db.read, config, member.id),
        withReachable(db.read, config, member.orgId),
      ]);
      // A push token is shown only to its owner.
      return members.map((one) => (one.id === me.member?.id ? me.member : complete(one)));
    },
  );

  api.patch(
    '/members/:id',
    {
      config: access('administer'),
      schema: {
        summary: 'Change a member’s role or plants, or whether they are on call',
        params: idParams,
        body: memberPatchSchema,
        response: { 200: memberSchema },
      },
    },
    async ({ member, params: { id }, body, change }) => {
      const { orgId } = member;
      await editMember(services, change, { id, orgId }, async ({ trx }) => {
        await changeAccess(trx, await findMember(trx, orgId, id), body);
        if (body.onCall === undefined) return;
        await trx
          .updateTable('members')
          .set({ onCall: flag(body.onCall) })
          .where('id', '=', id)
          .execute();
      });
      return (await withReachable(db.read, config, orgId))(await findMember(db.read, orgId, id));
    },
  );

  api.delete(
    '/members/:id',
    { config: access('administer'), schema: { summary: 'Remove a member', params: idParams, response: NO_CONTENT } },
    async ({ member, params: { id }, change }, reply) => {
      const { orgId } = member;
      await editMember(services, change, { id, orgId }, async ({ trx }) => {
        await removeMember(trx, await findMember(trx, orgId, id));
      });
      return reply.code(204).send();
    },
  );

  api.post(
    '/members/:id/reset-code',
    {
      config: access('administer'),
      schema: {
        summary: 'Make a code that resets a member’s password',
        params: idParams,
        response: { 201: resetCodeSchema },
      },
    },
    async ({ member, caller, params, write }, reply) => {
      const holder = await findMember(db.read, member.orgId, params.id);
      const code = newCode();
      mailer.reserve(member.orgId);
      // The mail goes first, so that a failure leaves the member's earlier code working.
      const { mailed, mailPending } = await awaitBriefly(mailer.send(resetMail(holder.email, caller.user.name, code)));
      if (config.SMTP_URL && !mailed && !mailPending) {
        throw unavailable('The mail was not sent, so no code was made. Try again, or ask whoever runs the server.');
      }
      await write(async (trx) => {
        const { id: userId } = await findMember(trx, member.orgId, holder.id);
        await storeResetCode(trx, { userId, issuedBy: member.id, code }, clock.now());
      });
      return reply.code(201).send({ code: config.SMTP_URL ? null : code, mailPending });
    },
  );

  api.delete(
    '/members/:id/reset-code',
    {
      config: access('administer'),
      schema: { summary: 'Revoke a member’s reset code', params: idParams, response: NO_CONTENT },
    },
    async ({ member, params, write }, reply) => {
      await write(async (trx) => revokeResetCode(trx, (await findMember(trx, member.orgId, params.id)).id));
      return reply.code(204).send();
    },
  );
}
