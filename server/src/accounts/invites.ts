import { type Invite, toIso } from '@biogas/core';
import type { InviteRow, Queries } from '../db/tables';
import { type ApiError, invalid } from '../http/errors';
import { hashCode } from '../secrets';
import { addMember, readPlantIds } from './members';

export const codeNotValid = (field: string): ApiError =>
  invalid({ [field]: 'This code is not valid for this e-mail address, or has expired or been used' });

export function toInvite({ id, email, role, plantIds, issuedBy, expiresAt }: InviteRow): Invite {
  return { id, email, role, plantIds: readPlantIds(plantIds), issuedBy, expiresAt: toIso(expiresAt) };
}

/** `field` is where the request carried the code. */
export function checkInvite(
  db: Queries,
  { email, code, field }: { email: string; code: string; field: string },
  now: number,
): Promise<InviteRow> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('codeHash', '=', hashCode(code))
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => codeNotValid(field));
}

/** Joins the inviting organisation, and uses the code up. */
export async function redeemInvite(trx: Queries, invite: InviteRow, userId: string): Promise<void> {
  const { orgId, role, plantIds } = invite;
  await trx.deleteFrom('invites').where('id', '=', invite.id).execute();
  await addMember(trx, { id: userId, orgId, role, plantIds });
}
