import { type Me, type Member, type Organisation, type Role, toIso } from '@biogas/core';
import type { MemberRow, OrganisationRow, Queries } from '../db/tables';
import { unauthorised } from '../http/errors';

export function toOrganisation(row: OrganisationRow): Organisation {
  return { ...row, createdAt: toIso(row.createdAt), deletionRequestedAt: toIso(row.deletionRequestedAt) };
}

export function toMember(row: MemberRow & { email: string; name: string }, pushToken: string | null = null): Member {
  return { ...row, userId: row.id, plantIds: JSON.parse(row.plantIds) as string[], pushToken };
}

export async function addMember(
  trx: Queries,
  member: { id: string; orgId: string; role: Role; plantIds: string },
): Promise<void> {
  await trx
    .insertInto('members')
    .values({ ...member, notifyLevel: 'all', quietStart: null, quietEnd: null })
    .execute();
}

export async function findMe(db: Queries, userId: string): Promise<Me> {
  const [user, member, device] = await Promise.all([
    db.selectFrom('users').select(['id', 'email', 'name']).where('id', '=', userId).executeTakeFirst(),
    db.selectFrom('members').selectAll().where('id', '=', userId).executeTakeFirst(),
    db
      .selectFrom('sessions')
      .select('pushToken')
      .where('userId', '=', userId)
      .where('pushToken', 'is not', null)
      .orderBy('pushTokenAt', 'desc')
      .executeTakeFirst(),
  ]);
  if (!user) throw unauthorised();
  if (!member) return { user, organisation: null, member: null };
  const organisation = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', member.orgId)
    .executeTakeFirstOrThrow();
  return {
    user,
    organisation: toOrganisation(organisation),
    member: toMember({ ...member, ...user }, device?.pushToken),
  };
}
