import type { SignUpStatus } from '@biogas/core';
import type { Config } from '../config';
import type { Queries } from '../db/tables';
import { newCode } from '../secrets';

/** Until the server has an organisation, nobody could send an invite, so each account counts as its first. */
export async function signUpMode(db: Queries, config: Config): Promise<SignUpStatus['signUp']> {
  if (await db.selectFrom('members').select('id').limit(1).executeTakeFirst()) return config.SIGN_UP;
  // Where anyone may sign up, being first gains nothing.
  const strangerCouldClaimIt = config.SIGN_UP === 'invite' && Boolean(config.TLS_CERT ?? config.TRUST_PROXY);
  return strangerCouldClaimIt ? 'first_account_with_code' : 'first_account';
}

/** The code for start-up to print, or null if none is needed. It lives in memory, so each start makes another. */
export async function newFirstAccountCode(db: Queries, config: Config): Promise<string | null> {
  return (await signUpMode(db, config)) === 'first_account_with_code' ? newCode() : null;
}
