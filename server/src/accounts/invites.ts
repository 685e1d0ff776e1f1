import type { Queries } from '../db/tables';
import { hashCode } from '../secrets';
import { addMember } from './members';

/** Joins the inviting organisation and uses the code up. False if it is not valid for this address. */
export async function redeemInvite(
  trx: Queries,
  user: { id: string; email: string },
  code: string,
  now: number,
): Promise<boolean> {
  const invite = await trx
    .deleteFrom('invites')
    .where('codeHash', '=', hashCode(code))
    .where('email', '=', user.email)
    .where('expiresAt', '>', now)
    .returning(['orgId', 'role', 'plantIds'])
    .executeTakeFirst();
  if (invite) await addMember(trx, { ...invite, id: user.id });
  return invite !== undefined;
}

export const INVITE_NOT_VALID = 'This code is not valid for this e-mail address, or has expired or been used';
