import { DAY, HOUR } from '@biogas/core';
import type { Database } from '../db/database';
import type { Queries } from '../db/tables';
import { hashSecret, newSecret } from '../secrets';
import type { Membership } from './access';
import { readPlantIds } from './members';

export const SESSION_IDLE_MS = 90 * DAY;

export interface Caller {
  sessionId: string;
  lastUsedAt: number;
  user: { id: string; email: string; name: string };
  member: Membership | null;
}

/** Returns the token, which is stored only as a hash. */
export async function startSession(trx: Queries, userId: string, now: number): Promise<string> {
  const token = newSecret();
  await trx
    .insertInto('sessions')
    .values({ id: hashSecret(token), userId, lastUsedAt: now, pushToken: null, pushTokenAt: null, criticalAlerts: 0 })
    .execute();
  return token;
}

/** Looks the session up afresh, so that a change of role or plants holds at once. */
export async function readCaller(db: Queries, sessionId: string, now: number): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', 'members.id', 'users.id')
    .select(['users.id', 'email', 'name', 'lastUsedAt', 'pushToken', 'orgId', 'role', 'plantIds'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { id, email, name, lastUsedAt, pushToken, orgId, role, plantIds } = row;
  if (pushToken === null && now - lastUsedAt > SESSION_IDLE_MS) return undefined;
  const member = orgId && role && plantIds ? { id, orgId, role, plantIds: readPlantIds(plantIds) } : null;
  return { sessionId, lastUsedAt, user: { id, email, name }, member };
}

/** As `readCaller`, and it counts as using the session. */
export async function findCaller(db: Database, sessionId: string, now: number): Promise<Caller | undefined> {
  const caller = await readCaller(db.read, sessionId, now);
  if (caller && now - caller.lastUsedAt > HOUR) {
    // A full disk must not stop people from looking, and the next request tries again.
    await db
      .write((trx) => trx.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute())
      .catch(() => {});
  }
  return caller;
}
