import { type Invite, toIso } from '@biogas/core';
import type { InviteRow, Queries } from '../db/tables';
import { hashCode } from '../secrets';
import { addMember, readPlantIds } from './members';

export const CODE_NOT_VALID = 'This code is not valid for this e-mail address, or has expired or been used';

export function toInvite({ id, email, role, plantIds, expiresAt }: InviteRow): Invite {
  return { id, email, role, plantIds: readPlantIds(plantIds), expiresAt: toIso(expiresAt) };
}

export function findInvite(db: Queries, email: string, code: string, now: number): Promise<InviteRow | undefined> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('codeHash', '=', hashCode(code))
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Joins the inviting organisation, and uses the code up. */
export async function redeemInvite(trx: Queries, invite: InviteRow, userId: string): Promise<void> {
  const { orgId, role, plantIds } = invite;
  await trx.deleteFrom('invites').where('id', '=', invite.id).execute();
  await addMember(trx, { id: userId, orgId, role, plantIds });
}
