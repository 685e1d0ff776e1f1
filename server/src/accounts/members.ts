import { byName, type Me, type Member, type Organisation, type Role, toIso } from '@biogas/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Config } from '../config';
import type { MemberRow, OrganisationRow, Queries, Tables } from '../db/tables';
import { invalid, notFound, unauthorised } from '../http/errors';

export function readPlantIds(json: string): string[] {
  return JSON.parse(json) as string[];
}

export function toOrganisation(row: OrganisationRow): Organisation {
  return { ...row, createdAt: toIso(row.createdAt), deletionRequestedAt: toIso(row.deletionRequestedAt) };
}

export async function findOrganisation(db: Queries, id: string): Promise<Organisation> {
  return toOrganisation(
    await db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

/** Whether they can be reached also depends on the server's settings. */
type StoredMember = Omit<Member, 'reachable'>;

function toMember(row: MemberRow & { email: string; name: string }, pushToken: string | null = null): StoredMember {
  return { ...row, userId: row.id, plantIds: readPlantIds(row.plantIds), onCall: row.onCall === 1, pushToken };
}

/** The members who have a phone, or an alert address on a server that sends mail. */
export async function listReachable(db: Queries, { SMTP_URL }: Config, orgId: string): Promise<StoredMember[]> {
  const rows = await selectMembers(db, orgId)
    .where((eb) => {
      const sessions = eb.selectFrom('sessions').select('userId').whereRef('userId', '=', 'members.id');
      const hasPhone = eb.exists(sessions.where('pushToken', 'is not', null));
      return SMTP_URL ? hasPhone.or('alertEmail', 'is not', null) : hasPhone;
    })
    .execute();
  return rows.map((row) => toMember(row));
}

/** Gives a function that completes the organisation's members for the app. */
export async function withReachable(
  db: Queries,
  config: Config,
  orgId: string,
): Promise<(member: StoredMember) => Member> {
  const ids = new Set((await listReachable(db, config, orgId)).map(({ id }) => id));
  return (member) => ({ ...member, reachable: ids.has(member.id) });
}

export async function addMember(
  trx: Queries,
  member: { id: string; orgId: string; role: Role; plantIds: string },
): Promise<void> {
  await trx
    .insertInto('members')
    .values({ ...member, onCall: 1, notifyLevel: 'all', quietStart: null, quietEnd: null })
    .execute();
  await trx.updateTable('users').set({ removedFromOrgId: null }).where('id', '=', member.id).execute();
}

export async function findMe(db: Queries, config: Config, userId: string): Promise<Me> {
  const [account, member, device] = await Promise.all([
    db
      .selectFrom('users')
      .leftJoin('organisations', 'organisations.id', 'users.removedFromOrgId')
      .select(['users.id', 'email', 'users.name', 'organisations.name as removedFrom'])
      .where('users.id', '=', userId)
      .executeTakeFirst(),
    db.selectFrom('members').selectAll().where('id', '=', userId).executeTakeFirst(),
    db
      .selectFrom('sessions')
      .select('pushToken')
      .where('userId', '=', userId)
      .where('pushToken', 'is not', null)
      .orderBy('pushTokenAt', 'desc')
      .executeTakeFirst(),
  ]);
  if (!account) throw unauthorised();
  const { removedFrom, ...user } = account;
  const serverSendsMail = Boolean(config.SMTP_URL);
  if (!member) return { user, removedFrom, serverSendsMail, organisation: null, member: null };
  const complete = await withReachable(db, config, member.orgId);
  return {
    user,
    removedFrom,
    serverSendsMail,
    organisation: await findOrganisation(db, member.orgId),
    member: complete(toMember({ ...member, ...user }, device?.pushToken)),
  };
}

function selectMembers(
  db: Queries,
  orgId: string,
): SelectQueryBuilder<Tables, 'members' | 'users', MemberRow & { email: string; name: string }> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.id')
    .selectAll('members')
    .select(['email', 'name'])
    .where('orgId', '=', orgId);
}

export async function listMembers(db: Queries, orgId: string): Promise<StoredMember[]> {
  const rows = await selectMembers(db, orgId).execute();
  return rows.map((row) => toMember(row)).sort((a, b) => byName(a, b) || a.email.localeCompare(b.email));
}

export async function findMember(db: Queries, orgId: string, id: string): Promise<StoredMember> {
  return toMember(await selectMembers(db, orgId).where('members.id', '=', id).executeTakeFirstOrThrow(notFound));
}

export async function hasAccount(db: Queries, email: string): Promise<boolean> {
  return Boolean(await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst());
}

export async function refuseSecondOrganisation(trx: Queries, userId: string, field: string): Promise<void> {
  if (await trx.selectFrom('members').select('id').where('id', '=', userId).executeTakeFirst()) {
    throw invalid({ [field]: 'This account already belongs to an organisation' });
  }
}

/** Returns the list without repeats. Ids that it `had` pass even if their plants have gone, since an empty list means all. */
export async function checkPlantIds(trx: Queries, orgId: string, wanted: string[], had: string[]): Promise<string[]> {
  const plants = await trx.selectFrom('plants').select('id').where('orgId', '=', orgId).execute();
  const known = new Set([...plants.map(({ id }) => id), ...had]);
  const plantIds = [...new Set(wanted.map((id) => id.toLowerCase()))];
  if (!plantIds.every((id) => known.has(id))) throw invalid({ plantIds: 'Choose among this organisation’s plants' });
  return plantIds;
}
