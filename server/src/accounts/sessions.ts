import { DAY, HOUR } from '@biogas/core';
import type { Database } from '../db/database';
import type { Queries } from '../db/tables';
import { hashSecret, newSecret } from '../secrets';
import type { Membership } from './access';
import { readPlantIds } from './members';

export const SESSION_IDLE_MS = 90 * DAY;

export interface Caller {
  sessionId: string;
  user: { id: string; email: string; name: string };
  member: Membership | null;
}

/** Returns the token, which is stored only as a hash. */
export async function startSession(trx: Queries, userId: string, now: number): Promise<string> {
  const token = newSecret();
  await trx
    .insertInto('sessions')
    .values({ id: hashSecret(token), userId, lastUsedAt: now, pushToken: null, pushTokenAt: null })
    .execute();
  return token;
}

/** Looks the session up afresh, so that a change of role or plants holds from the next request. */
export async function findCaller(db: Database, sessionId: string, now: number): Promise<Caller | undefined> {
  const row = await db.read
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', 'members.id', 'users.id')
    .select(['users.id', 'email', 'name', 'lastUsedAt', 'pushToken', 'orgId', 'role', 'plantIds'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { id, email, name, lastUsedAt, pushToken, orgId, role, plantIds } = row;
  if (pushToken === null && now - lastUsedAt > SESSION_IDLE_MS) return undefined;
  if (now - lastUsedAt > HOUR) {
    // A full disk must not stop people from looking, and the next request tries again.
    await db
      .write((trx) => trx.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute())
      .catch(() => {});
  }
  const member = orgId && role && plantIds ? { id, orgId, role, plantIds: readPlantIds(plantIds) } : null;
  return { sessionId, user: { id, email, name }, member };
}
