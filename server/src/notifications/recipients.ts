import { type Recipient, takesWarnings } from '@biogas/core';
import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { readPlantIds } from '../accounts/members';
import type { Config } from '../config';
import type { Queries } from '../db/tables';
import { hashSecret } from '../secrets';

export type Way = 'push' | 'mail';

export interface Destination extends Recipient {
  /** Its name in the log of what was sent, which starts with its way. */
  id: string;
  way: Way;
  /** A push token or a mail address. */
  address: string;
  sessionId: string | null;
  /** Whether Apple lets this phone's app sound on silent. */
  criticalAlerts: boolean;
}

/** Every signed-in phone and alert address of these organisations, always in the same order. */
export async function findDestinations(
  db: Queries,
  { SMTP_URL }: Config,
  orgIds: string[],
  now: number,
): Promise<Destination[]> {
  if (orgIds.length === 0) return [];
  const rows = await db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .leftJoin('sessions', (join) => join.onRef('sessions.userId', '=', 'members.id').on('pushToken', 'is not', null))
    .select(['members.id as memberId', 'orgId', 'role', 'plantIds', 'onCall', 'alertEmail'])
    .select(['notifyLevel', 'quietStart', 'quietEnd', 'timeZone'])
    .select(['sessions.id as sessionId', 'pushToken', 'criticalAlerts'])
    .where('orgId', 'in', orgIds)
    .orderBy('members.id')
    .orderBy('sessions.id')
    .execute();
  const zones = new Set(rows.map(({ timeZone }) => timeZone));
  const times = new Map([...zones].map((zone) => [zone, lightFormat(new TZDate(now, zone), 'HH:mm')]));

  const destinations = new Map<string, Destination>();
  for (const row of rows) {
    const { memberId, orgId, role, sessionId, pushToken, alertEmail } = row;
    const add = (way: Way, name: string, address: string): void => {
      const isPush = way === 'push';
      const id = `${way} ${name}`;
      destinations.set(id, {
        id,
        way,
        address,
        memberId,
        orgId,
        role,
        plantIds: readPlantIds(row.plantIds),
        onCall: row.onCall === 1,
        takesWarnings: isPush && takesWarnings(row, times.get(row.timeZone) ?? ''),
        sessionId: isPush ? sessionId : null,
        criticalAlerts: isPush && row.criticalAlerts === 1,
      });
    };
    if (sessionId && pushToken) add('push', sessionId, pushToken);
    // A corrected address is a new one, and is told of what is still open.
    if (SMTP_URL && alertEmail) add('mail', hashSecret(`${memberId} ${alertEmail}`), alertEmail);
  }
  return [...destinations.values()];
}
