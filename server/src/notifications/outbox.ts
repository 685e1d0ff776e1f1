import { can, MINUTE, type PlantMessage, SECOND } from '@biogas/core';
import { type RawBuilder, sql } from 'kysely';
import { batches } from '../db/batches';
import type { Database } from '../db/database';
import type { AlertRow, PushRow, Queries, Tables } from '../db/tables';
import { type Device, findDevices, isRecipient } from './recipients';

export const REMINDER_EVERY_MS = 10 * MINUTE;
export const MAX_BACK_OFF_MS = 30 * SECOND;
const OLD_ALERT_HOLD_MS = 30 * SECOND;

// Rather than the present time, so that setting the server's clock back delays nothing.
export const AT_ONCE = 0;

/** A wait far longer than any that is ever set means that the server's clock has gone back, so it is over too. */
function isDue(now: number, longestWaitMs: number): RawBuilder<boolean> {
  return sql<boolean>`("dueAt" <= ${now} or "dueAt" > ${now + 2 * longestWaitMs})`;
}

export const isPushDue = (now: number): RawBuilder<boolean> => isDue(now, Math.max(MAX_BACK_OFF_MS, OLD_ALERT_HOLD_MS));

function newPush(
  device: Device,
  fields: Pick<PushRow, 'alertId' | 'trigger' | 'reason' | 'queuedAt' | 'dueAt'>,
): PushRow {
  return { ...fields, sessionId: device.sessionId, memberId: device.memberId, failures: 0 };
}

/** Where a device still waits for an alert's last push, that one stands. */
async function insertPushes(trx: Queries, pushes: PushRow[]): Promise<void> {
  for (const batch of batches(pushes)) {
    await trx
      .insertInto('pushes')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Call in the transaction that opened these alerts, once they are stored. */
export async function queuePushes(trx: Queries, messages: PlantMessage[], now: number): Promise<void> {
  const ids = messages.flatMap((one) =>
    one.type === 'alert' && one.change === 'opened' && one.alert.needsAttention && one.alert.raisedAt
      ? one.alertId
      : [],
  );
  if (ids.length === 0) return;
  const isOld = ({ raisedAt }: AlertRow): boolean => (raisedAt ?? 0) > now;
  const rows = await trx.selectFrom('alerts').selectAll().where('id', 'in', ids).execute();
  const news = rows.map((row) => ({ row, trigger: `${row.kind}:${row.parameterId ?? row.plantId}:${row.openedAt}` }));
  const devices = await findDevices(
    trx,
    news.map(({ row }) => row),
    now,
  );

  const pushes: PushRow[] = [];
  const reminders: Tables['reminders'][] = [];
  for (const { row, trigger } of news) {
    const alertId = row.id;
    const recipients = devices.filter((device) => isRecipient(device, row));
    const timing = isOld(row)
      ? ({ reason: 'backlog', dueAt: now + OLD_ALERT_HOLD_MS } as const)
      : ({ reason: 'opened', dueAt: AT_ONCE } as const);
    for (const device of recipients) pushes.push(newPush(device, { ...timing, alertId, trigger, queuedAt: now }));

    if (row.severity !== 'critical') continue;
    const dueAt = Math.max(now, timing.dueAt) + REMINDER_EVERY_MS;
    const responders = new Set(recipients.filter(({ role }) => can(role, 'operate')).map(({ memberId }) => memberId));
    for (const memberId of responders) reminders.push({ alertId, memberId, trigger, dueAt });
  }
  await insertPushes(trx, pushes);
  for (const batch of batches(reminders))
    await trx
      .insertInto('reminders')
      .values(batch)
      .onConflict((row) => row.doNothing())
      .execute();
}

/** A reminder belongs to a member, so it also reaches a phone on which they have signed in since. */
export async function queueReminders(db: Database, now: number): Promise<void> {
  const isReminderDue = isDue(now, REMINDER_EVERY_MS);
  if (!(await db.read.selectFrom('reminders').select('alertId').where(isReminderDue).limit(1).executeTakeFirst()))
    return;
  await db.write(async (trx) => {
    await trx
      .deleteFrom('reminders')
      .where((eb) => eb(eb.selectFrom('alerts').select('state').whereRef('alerts.id', '=', 'alertId'), '<>', 'open'))
      .execute();
    const due = await trx
      .selectFrom('reminders')
      .innerJoin('members', 'members.id', 'memberId')
      .select(['alertId', 'memberId', 'trigger', 'orgId'])
      .where(isReminderDue)
      .execute();
    const devices = await findDevices(trx, due, now);
    const pushes = due.flatMap(({ alertId, memberId, trigger }) =>
      devices
        .filter((device) => device.memberId === memberId)
        .map((device) => newPush(device, { alertId, trigger, reason: 'reminder', queuedAt: now, dueAt: AT_ONCE })),
    );
    await insertPushes(trx, pushes);
    await trx
      .updateTable('reminders')
      .set({ dueAt: now + REMINDER_EVERY_MS })
      .where(isReminderDue)
      .execute();
  });
}
