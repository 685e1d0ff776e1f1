import { randomUUID } from 'node:crypto';
import { resetSchema, signInSchema, signUpSchema, signUpStatusSchema, tokenSchema } from '@biogas/core';
import type { InviteRow, Queries } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { ApiError, invalid, unauthorised } from '../http/errors';
import { hashCode } from '../secrets';
import type { Services } from '../services';
import { signUpMode } from './firstAccount';
import { checkInvite, redeemInvite } from './invites';
import { hasAccount } from './members';
import { checkPassword, hashPassword, isPasswordCurrent, replacePassword } from './passwords';
import { checkResetCode } from './resetCodes';
import { startSession } from './sessions';

const wrongPassword = (): Error => unauthorised('Wrong e-mail or password');
const codeNeeded = (message: string): Error => new ApiError(403, 'invite_needed', message);

export function authRoutes(api: Api, { db, clock, config, hub, throttle, firstAccountCode }: Services): void {
  /** Refuses anyone who may not sign up, and returns the invite of someone who has one. */
  async function admit(queries: Queries, email: string, code?: string | null): Promise<InviteRow | undefined> {
    const invite = await checkCode(queries, email, code);
    // Last, so that only someone who may sign up with an address learns whether it has an account.
    if (await hasAccount(queries, email)) {
      const next = invite ? 'Sign in, then join with this code.' : 'Sign in instead.';
      throw invalid({ email: `This address already has an account. ${next}` });
    }
    return invite;
  }

  async function checkCode(queries: Queries, email: string, code?: string | null): Promise<InviteRow | undefined> {
    const mode = await signUpMode(queries, config);
    if (mode === 'first_account_with_code') {
      // The last organisation went while the server was running.
      if (!firstAccountCode) throw codeNeeded('Restart the server, and enter the code that it prints');
      if (!code) throw codeNeeded('Enter the code that the server printed when it started');
      if (hashCode(code) === hashCode(firstAccountCode)) return undefined;
      throw invalid({ inviteCode: 'This is not the code that the server printed when it last started' });
    }
    if (!code && mode === 'invite') throw codeNeeded('Ask an administrator for an invite code');
    return code ? checkInvite(queries, { email, code, field: 'inviteCode' }, clock.now()) : undefined;
  }

  api.get(
    '/auth/sign-up',
    { config: access('anyone'), schema: { summary: 'Who may sign up here', response: { 200: signUpStatusSchema } } },
    async () => ({
      signUp: await signUpMode(db.read, config),
      hasAccounts: Boolean(await db.read.selectFrom('users').select('id').limit(1).executeTakeFirst()),
    }),
  );

  api.post(
    '/auth/sign-up',
    {
      config: access('anyone'),
      schema: { summary: 'Create an account', body: signUpSchema, response: { 201: tokenSchema } },
    },
    async ({ ip, body: { email, name, password, inviteCode } }, reply) => {
      await throttle.attempt(ip, 'invite', email, () => admit(db.read, email, inviteCode));
      const user = { id: randomUUID(), email, name, passwordHash: await hashPassword(password) };

      // Hashing takes a while, so what was checked before it is checked again.
      const { token, orgId } = await db.write(async (trx) => {
        const invite = await admit(trx, email, inviteCode);
        await trx
          .insertInto('users')
          .values({ ...user, createdAt: clock.now() })
          .execute();
        if (invite) await redeemInvite(trx, invite, user.id);
        return { orgId: invite?.orgId, token: await startSession(trx, user.id, clock.now()) };
      });
      if (orgId) hub.announceOrganisation(orgId);
      return reply.code(201).send({ token });
    },
  );

  api.post(
    '/auth/sign-in',
    { config: access('anyone'), schema: { summary: 'Sign in', body: signInSchema, response: { 200: tokenSchema } } },
    async ({ ip, body: { email, password } }) => {
      const user = await throttle.attempt(ip, 'password', email, () =>
        checkPassword(db.read, email, password, wrongPassword),
      );
      return db.write(async (trx) => {
        if (!(await isPasswordCurrent(trx, user))) throw wrongPassword();
        return { token: await startSession(trx, user.id, clock.now()) };
      });
    },
  );

  api.post(
    '/auth/reset',
    {
      config: access('anyone'),
      schema: { summary: 'Set a new password with a reset code', body: resetSchema, response: { 200: tokenSchema } },
    },
    async ({ ip, body }) => {
      const userId = await throttle.attempt(ip, 'reset', body.email, () => checkResetCode(db.read, body, clock.now()));
      const passwordHash = await hashPassword(body.password);
      const token = await db.write(async (trx) => {
        await checkResetCode(trx, body, clock.now());
        await replacePassword(trx, userId, passwordHash);
        return startSession(trx, userId, clock.now());
      });
      throttle.forgive('password', body.email);
      await hub.recheckUser(userId);
      return { token };
    },
  );

  api.post(
    '/auth/sign-out',
    { config: access('account'), schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ caller, write }, reply) => {
      const ended = await write((trx) =>
        trx.deleteFrom('sessions').where('id', '=', caller.sessionId).returning('pushToken').executeTakeFirst(),
      );
      await hub.recheckUser(caller.user.id);
      // A plant may now have nobody to wake.
      if (ended?.pushToken && caller.member) hub.announceOrganisation(caller.member.orgId);
      return reply.code(204).send();
    },
  );
}
