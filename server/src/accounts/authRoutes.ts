import { randomUUID } from 'node:crypto';
import { meSchema, signInSchema, signUpSchema, type SignUpStatus, signUpStatusSchema, tokenSchema } from '@biogas/core';
import { hash, verify } from '@node-rs/argon2';
import type { Queries } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { ApiError, invalid, unauthorised } from '../http/errors';
import type { Services } from '../services';
import { INVITE_NOT_VALID, redeemInvite } from './invites';
import { findMe } from './members';
import { startSession } from './sessions';

export function authRoutes(api: Api, { db, clock, config, hub }: Services): void {
  async function signUpMode(queries: Queries): Promise<SignUpStatus['signUp']> {
    const anyone = await queries.selectFrom('users').select('id').limit(1).executeTakeFirst();
    return anyone ? config.SIGN_UP : 'first_account';
  }

  api.get(
    '/auth/sign-up',
    { config: access('anyone'), schema: { summary: 'Who may sign up here', response: { 200: signUpStatusSchema } } },
    async () => ({ signUp: await signUpMode(db.read) }),
  );

  api.post(
    '/auth/sign-up',
    {
      config: access('anyone'),
      schema: { summary: 'Create an account', body: signUpSchema, response: { 201: tokenSchema } },
    },
    async ({ body: { email, name, password, inviteCode } }, reply) => {
      const user = { id: randomUUID(), email, name, passwordHash: await hash(password), createdAt: clock.now() };
      const token = await db.write(async (trx) => {
        if (!inviteCode && (await signUpMode(trx)) === 'invite') {
          throw new ApiError(403, 'invite_needed', 'Ask an administrator for an invite code');
        }
        if (await trx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
          throw invalid({ email: 'This address already has an account' });
        }
        await trx.insertInto('users').values(user).execute();
        if (inviteCode && !(await redeemInvite(trx, user, inviteCode, clock.now()))) {
          throw invalid({ inviteCode: INVITE_NOT_VALID });
        }
        return startSession(trx, user.id, clock.now());
      });
      return reply.code(201).send({ token });
    },
  );

  api.post(
    '/auth/sign-in',
    { config: access('anyone'), schema: { summary: 'Sign in', body: signInSchema, response: { 200: tokenSchema } } },
    async ({ body }) => {
      const user = await db.read.selectFrom('users').selectAll().where('email', '=', body.email).executeTakeFirst();
      if (!user || !(await verify(user.passwordHash, body.password))) throw unauthorised('Wrong e-mail or password');
      return { token: await db.write((trx) => startSession(trx, user.id, clock.now())) };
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

  api.get(
    '/me',
    { config: access('account'), schema: { summary: 'Your account and organisation', response: { 200: meSchema } } },
    ({ caller }) => findMe(db.read, caller.user.id),
  );
}
