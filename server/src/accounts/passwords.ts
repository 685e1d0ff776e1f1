import { hash, verify } from '@node-rs/argon2';
import type { Queries, UserRow } from '../db/tables';
import { revokeResetCode } from './resetCodes';

/** Argon2id. Keyboards differ in how they encode "ü", so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** The account that has this address and password. An unknown address costs the same time as a wrong password. */
export async function checkPassword(
  db: Queries,
  email: string,
  password: string,
  refusal: () => Error,
): Promise<UserRow> {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!user) await hashPassword(password);
  else if (await verify(user.passwordHash, password.normalize('NFKC'))) return user;
  throw refusal();
}

/** Argon2id runs outside the transaction, so the password that it checked may have been replaced since. */
export async function isPasswordCurrent(trx: Queries, { id, passwordHash }: UserRow): Promise<boolean> {
  const user = await trx.selectFrom('users').select('passwordHash').where('id', '=', id).executeTakeFirst();
  return user?.passwordHash === passwordHash;
}

/** Also ends the account's reset code, and every session but `keptSessionId`. */
export async function replacePassword(
  trx: Queries,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<void> {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).where('id', '<>', keptSessionId).execute();
  await revokeResetCode(trx, userId);
}
