import { HOUR } from '@biogas/core';
import type { Queries } from '../db/tables';
import { hashCode, newCode } from '../secrets';
import { codeNotValid } from './invites';

const RESET_CODE_VALID_MS = HOUR;

export async function revokeResetCode(trx: Queries, userId: string): Promise<void> {
  await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
}

/** An account has one code at a time, so this ends the one before. */
export async function storeResetCode(
  trx: Queries,
  { userId, issuedBy, code }: { userId: string; issuedBy: string | null; code: string },
  now: number,
): Promise<void> {
  await revokeResetCode(trx, userId);
  await trx
    .insertInto('resetCodes')
    .values({ userId, issuedBy, codeHash: hashCode(code), expiresAt: now + RESET_CODE_VALID_MS })
    .execute();
}

/** For the server's command line, beside a running server too. Undefined if no account has this address. */
export async function issueResetCode(trx: Queries, email: string, now: number): Promise<string | undefined> {
  const user = await trx
    .selectFrom('users')
    .select('id')
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!user) return undefined;
  const code = newCode();
  await storeResetCode(trx, { userId: user.id, issuedBy: null, code }, now);
  return code;
}

/** The id of the account that this code may reset. */
export async function checkResetCode(
  db: Queries,
  { email, code }: { email: string; code: string },
  now: number,
): Promise<string> {
  const holder = await db
    .selectFrom('resetCodes')
    .innerJoin('users', 'users.id', 'resetCodes.userId')
    .select('userId')
    .where('codeHash', '=', hashCode(code))
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => codeNotValid('code'));
  return holder.userId;
}
