import { type Member, mePatchSchema, meSchema, passwordChangeSchema } from '@biogas/core';
import { flag, type Queries } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid } from '../http/errors';
import type { Services } from '../services';
import { deleteAccounts, editMember, refuseLastAdministrator } from './memberChanges';
import { findMe } from './members';
import { closeIfEmpty } from './organisations';
import { checkPassword, hashPassword, isPasswordCurrent, replacePassword } from './passwords';

// Not a 401, which would sign the app out.
const wrongPassword = (): Error => invalid({ currentPassword: 'This is not your current password' });

function checkQuietHours({ quietStart, quietEnd }: Pick<Member, 'quietStart' | 'quietEnd'>): void {
  if (quietStart === null && quietEnd === null) return;
  if (quietStart === null) throw invalid({ quietStart: 'Give both times, or neither' });
  if (quietEnd === null) throw invalid({ quietEnd: 'Give both times, or neither' });
  if (quietStart === quietEnd) throw invalid({ quietEnd: 'Choose an end that differs from the start' });
}

async function rememberQuietHours(trx: Queries, { id, quietStart, quietEnd }: Member): Promise<void> {
  if (quietStart === null) return;
  await trx
    .updateTable('members')
    .set({ lastQuietStart: quietStart, lastQuietEnd: quietEnd })
    .where('id', '=', id)
    .execute();
}

export function profileRoutes(api: Api, services: Services): void {
  const { db, config, hub, throttle } = services;

  api.get(
    '/me',
    { config: access('account'), schema: { summary: 'Your account and organisation', response: { 200: meSchema } } },
    ({ caller }) => findMe(db.read, config, caller.user.id),
  );

  api.patch(
    '/me',
    {
      config: access('account'),
      schema: { summary: 'Change your name or notifications', body: mePatchSchema, response: { 200: meSchema } },
    },
    async ({ caller: { user }, body: { name, ...preferences }, write }) => {
      const me = await write(async (trx) => {
        const [preference] = Object.keys(preferences);
        if (preference) {
          const { member } = await findMe(trx, config, user.id);
          if (!member) throw invalid({ [preference]: 'Create or join an organisation first' });
          checkQuietHours({ ...member, ...preferences });
          if (preferences.alertEmail && !config.SMTP_URL) {
            throw invalid({ alertEmail: 'This server sends no mail. Whoever runs it can set SMTP_URL.' });
          }
          const onCall = flag(preferences.onCall ?? member.onCall);
          await trx
            .updateTable('members')
            .set({ ...preferences, onCall })
            .where('id', '=', user.id)
            .execute();
          if (preferences.quietStart === null) await rememberQuietHours(trx, member);
        }
        if (name) await trx.updateTable('users').set({ name }).where('id', '=', user.id).execute();
        return findMe(trx, config, user.id);
      });
      if (me.member) hub.announceOrganisation(me.member.orgId);
      return me;
    },
  );

  api.post(
    '/me/password',
    {
      config: access('account'),
      schema: {
        summary: 'Change your password, which ends your other sessions',
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    async ({ ip, caller, body, write }, reply) => {
      const { email } = caller.user;
      const user = await throttle.attempt(ip, 'password', email, () =>
        checkPassword(db.read, email, body.currentPassword, wrongPassword),
      );
      const passwordHash = await hashPassword(body.password);
      await write(async (trx) => {
        if (!(await isPasswordCurrent(trx, user))) throw wrongPassword();
        await replacePassword(trx, user.id, passwordHash, caller.sessionId);
      });
      await hub.recheckUser(user.id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me',
    { config: access('account'), schema: { summary: 'Delete your account', response: NO_CONTENT } },
    async ({ caller: { user, member }, change }, reply) => {
      await editMember(services, change, { id: user.id, orgId: member?.orgId }, async (commit) => {
        const { trx } = commit;
        const { organisation } = await findMe(trx, config, user.id);
        if (organisation) await closeIfEmpty(trx, organisation.id);
        await refuseLastAdministrator(trx, user.id);
        await deleteAccounts(commit, [user.id]);
      });
      return reply.code(204).send();
    },
  );
}
