import type { AlertChange } from '@biogas/core';
import type { Queries } from '../db/tables';
import { notFound } from '../http/errors';

interface Commit {
  trx: Queries;
  now: number;
  announceAlert(alertId: string, change: AlertChange): void;
}

interface Actor {
  id: string;
  name: string;
}

/** The first acknowledgement stands; later ones join the timeline. */
export async function acknowledge(
  commit: Commit,
  alertId: string,
  by: Actor,
  { note, actionId = null }: { note: string | null; actionId?: string | null },
): Promise<void> {
  const { trx, now } = commit;
  const alert = await trx
    .selectFrom('alerts')
    .select('state')
    .where('id', '=', alertId)
    .executeTakeFirstOrThrow(notFound);
  const earlier = await trx.selectFrom('acknowledgements').selectAll().where('alertId', '=', alertId).execute();
  const isRepeat = earlier.some(
    (entry) => (actionId !== null && entry.actionId === actionId) || (entry.byId === by.id && note === null),
  );
  if (isRepeat) return;

  await trx
    .insertInto('acknowledgements')
    .values({ alertId, position: earlier.length, actionId, at: now, byId: by.id, byName: by.name, note })
    .execute();
  commit.announceAlert(alertId, 'acknowledged');
  if (earlier.length > 0) return;

  const state = alert.state === 'open' ? 'acknowledged' : alert.state;
  await trx
    .updateTable('alerts')
    .set({ state, ackBy: by.id, ackByName: by.name, ackAt: now, ackNote: note })
    .where('id', '=', alertId)
    .execute();
}

/** The monitor re-arms the rule when it finds the alert gone. */
export async function resolveByHand(commit: Commit, alertId: string, by: Actor): Promise<void> {
  const { numUpdatedRows } = await commit.trx
    .updateTable('alerts')
    .set({
      state: 'resolved',
      resolution: 'by_hand',
      resolvedAt: commit.now,
      resolvedBy: by.id,
      resolvedByName: by.name,
    })
    .where('id', '=', alertId)
    .where('state', '<>', 'resolved')
    .executeTakeFirst();
  if (numUpdatedRows > 0) commit.announceAlert(alertId, 'resolved');
}
