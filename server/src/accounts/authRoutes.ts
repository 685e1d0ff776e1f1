import { randomUUID } from 'node:crypto';
import { resetSchema, signInSchema, signUpSchema, signUpStatusSchema, tokenSchema } from '@biogas/core';
import type { InviteRow, Queries } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { ApiError, invalid, unauthorised } from '../http/errors';
import { hashCode } from '../secrets';
import type { Services } from '../services';
import { signUpMode } from './firstAccount';
import { CODE_NOT_VALID, findInvite, redeemInvite } from './invites';
import { findByPassword, hashPassword, isPasswordCurrent, replacePassword } from './passwords';
import { findResetCodeHolder } from './resetCodes';
import { startSession } from './sessions';

const WRONG_PASSWORD = 'Wrong e-mail or password';

export function authRoutes(api: Api, { db, clock, config, hub, throttle, firstAccountCode }: Services): void {
  /** What lets this address sign up, or undefined if its code is wrong. */
  async function findAdmission(
    queries: Queries,
    email: string,
    code: string | null | undefined,
  ): Promise<{ invite?: InviteRow } | undefined> {
    const mode = await signUpMode(queries, config);
    if (mode === 'first_account_with_code') {
      if (!code) throw new ApiError(403, 'invite_needed', 'Enter the code that the server printed when it started');
      return firstAccountCode && hashCode(code) === hashCode(firstAccountCode) ? {} : undefined;
    }
    if (!code && mode === 'invite') throw new ApiError(403, 'invite_needed', 'Ask an administrator for an invite code');
    if (!code) return {};
    const invite = await findInvite(queries, email, code, clock.now());
    return invite && { invite };
  }

  /** Whether an address has an account is told only to someone who may sign up with it. */
  async function refuseTakenAddress(queries: Queries, email: string): Promise<void> {
    if (await queries.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
      throw invalid({ email: 'This address already has an account. Sign in instead.' });
    }
  }

  api.get(
    '/auth/sign-up',
    { config: access('anyone'), schema: { summary: 'Who may sign up here', response: { 200: signUpStatusSchema } } },
    async () => ({ signUp: await signUpMode(db.read, config) }),
  );

  api.post(
    '/auth/sign-up',
    {
      config: access('anyone'),
      schema: { summary: 'Create an account', body: signUpSchema, response: { 201: tokenSchema } },
    },
    async ({ ip, body: { email, name, password, inviteCode } }, reply) => {
      const admitted = await throttle.attempt(ip, 'code', email, () => findAdmission(db.read, email, inviteCode));
      if (!admitted) throw invalid({ inviteCode: CODE_NOT_VALID });
      await refuseTakenAddress(db.read, email);
      const user = { id: randomUUID(), email, name, passwordHash: await hashPassword(password) };

      // Hashing takes a while, so what was checked before it is checked again.
      const { token, invite } = await db.write(async (trx) => {
        const admission = await findAdmission(trx, email, inviteCode);
        if (!admission) throw invalid({ inviteCode: CODE_NOT_VALID });
        await refuseTakenAddress(trx, email);
        await trx
          .insertInto('users')
          .values({ ...user, createdAt: clock.now() })
          .execute();
        if (admission.invite) await redeemInvite(trx, admission.invite, user.id);
        return { ...admission, token: await startSession(trx, user.id, clock.now()) };
      });
      if (invite) hub.announceOrganisation(invite.orgId);
      return reply.code(201).send({ token });
    },
  );

  api.post(
    '/auth/sign-in',
    { config: access('anyone'), schema: { summary: 'Sign in', body: signInSchema, response: { 200: tokenSchema } } },
    async ({ ip, body: { email, password } }) => {
      const user = await throttle.attempt(ip, 'password', email, () => findByPassword(db.read, email, password));
      if (!user) throw unauthorised(WRONG_PASSWORD);
      return db.write(async (trx) => {
        if (!(await isPasswordCurrent(trx, user))) throw unauthorised(WRONG_PASSWORD);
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
      const findHolder = (queries: Queries): Promise<string | undefined> =>
        findResetCodeHolder(queries, body, clock.now());
      const userId = await throttle.attempt(ip, 'code', body.email, () => findHolder(db.read));
      if (!userId) throw invalid({ code: CODE_NOT_VALID });
      const passwordHash = await hashPassword(body.password);
      const token = await db.write(async (trx) => {
        if (!(await findHolder(trx))) throw invalid({ code: CODE_NOT_VALID });
        await replacePassword(trx, userId, passwordHash);
        return startSession(trx, userId, clock.now());
      });
      await hub.recheckUser(userId);
      return { token };
    },
  );

  api.post(
    '/auth/sign-out',
    { config: access('account'), schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await db.write((trx) => trx.deleteFrom('sessions').where('id', '=', caller.sessionId).execute());
      await hub.recheckUser(caller.user.id);
      return reply.code(204).send();
    },
  );
}
