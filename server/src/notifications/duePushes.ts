import { can, DAY } from '@biogas/core';
import type { AlertRow, PushRow, Queries } from '../db/tables';
import { alertMessage } from './messages';
import { isPushDue } from './outbox';
import type { PushMessage } from './pushService';
import { type Device, findDevices, isRecipient } from './recipients';

const GIVE_UP_AFTER_MS = DAY;
const ROWS_PER_READ = 2000;

type DuePush = PushRow & AlertRow & { plantName: string; plantDeletedAt: number | null };

/** One message to one device. It stands for the rows of all the alerts that opened together. */
export interface Outgoing {
  message: PushMessage;
  /** The row of the most severe. */
  push: PushRow;
}

function isStillWanted(push: DuePush, device: Device, now: number): boolean {
  if (push.plantDeletedAt !== null || !isRecipient(device, push)) return false;
  if (push.reason === 'reminder') return push.state === 'open' && can(device.role, 'operate');
  if (push.reason === 'backlog' && push.failures === 0 && push.state === 'resolved') return false;
  // However long an outage lasts, a critical alert that nobody has seen is still news.
  return now - push.queuedAt < GIVE_UP_AFTER_MS || (push.severity === 'critical' && push.state === 'open');
}

/** Critical ones come first, and among equals those that have failed least. */
export async function findDuePushes(db: Queries, now: number): Promise<{ outgoing: Outgoing[]; unwanted: PushRow[] }> {
  const due: DuePush[] = await db
    .selectFrom('pushes')
    .innerJoin('alerts', 'alerts.id', 'pushes.alertId')
    .innerJoin('plants', 'plants.id', 'alerts.plantId')
    .selectAll(['pushes', 'alerts'])
    .select(['plants.name as plantName', 'plants.deletedAt as plantDeletedAt'])
    .where(isPushDue(now))
    // "critical" sorts before "warning".
    .orderBy('severity')
    .orderBy('failures')
    .orderBy('queuedAt')
    .orderBy('trigger')
    .orderBy('sessionId')
    .orderBy('alertId')
    .limit(ROWS_PER_READ)
    .execute();
  const devices = new Map((await findDevices(db, due, now)).map((device) => [device.sessionId, device]));

  const groups = new Map<string, Outgoing>();
  const unwanted: PushRow[] = [];
  for (const push of due) {
    const { sessionId, trigger, reason } = push;
    const device = devices.get(sessionId);
    if (!device || !isStillWanted(push, device, now)) {
      unwanted.push(push);
      continue;
    }
    const key = `${sessionId} ${trigger}`;
    if (!groups.has(key)) groups.set(key, { message: alertMessage(device.pushToken, push, reason), push });
  }
  return { outgoing: [...groups.values()], unwanted };
}
