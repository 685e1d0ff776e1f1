import { type Member, seesPlant } from '@biogas/core';
import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { readPlantIds } from '../accounts/members';
import type { AlertRow, Queries } from '../db/tables';

/** A signed-in device that can be pushed to, with its member's access and wishes as they are now. */
export interface Device extends Pick<Member, 'orgId' | 'role' | 'plantIds'> {
  sessionId: string;
  memberId: string;
  pushToken: string;
  takesWarnings: boolean;
}

/** The start is quiet and the end is not. */
function isQuiet(
  { quietStart, quietEnd }: Pick<Member, 'quietStart' | 'quietEnd'>,
  timeZone: string,
  now: number,
): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const time = lightFormat(new TZDate(now, timeZone), 'HH:mm');
  return quietStart < quietEnd ? quietStart <= time && time < quietEnd : quietStart <= time || time < quietEnd;
}

/** Every device of the organisations that these alerts belong to. */
export async function findDevices(db: Queries, alerts: Pick<AlertRow, 'orgId'>[], now: number): Promise<Device[]> {
  if (alerts.length === 0) return [];
  const rows = await db
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.userId', 'members.id')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['sessions.id as sessionId', 'members.id as memberId', 'pushToken', 'orgId', 'role', 'plantIds'])
    .select(['notifyLevel', 'quietStart', 'quietEnd', 'timeZone'])
    .where('orgId', 'in', [...new Set(alerts.map(({ orgId }) => orgId))])
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: string }>()
    .execute();
  return rows.map((row) => ({
    ...row,
    plantIds: readPlantIds(row.plantIds),
    takesWarnings: row.notifyLevel === 'all' && !isQuiet(row, row.timeZone, now),
  }));
}

/** Asked when a push is queued and again when it is sent, so that a change of access holds at once. */
export function isRecipient(
  device: Device,
  alert: Pick<AlertRow, 'orgId' | 'plantId' | 'ownerId' | 'severity'>,
): boolean {
  return (
    device.orgId === alert.orgId &&
    seesPlant(device, alert.plantId) &&
    (alert.ownerId === null || alert.ownerId === device.memberId) &&
    (alert.severity === 'critical' || device.takesWarnings)
  );
}
