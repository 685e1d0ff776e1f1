import { DAY, HOUR, MINUTE } from '@biogas/core';
import type { Queries } from '../db/tables';
import type { Job } from '../jobs';
import type { Services } from '../services';
import { visiblePlantIds } from './access';
import { deleteAccounts } from './memberChanges';
import { listMembers } from './members';
import { dropOrganisationRow } from './organisations';
import { SESSION_IDLE_MS } from './sessions';

export const DELETION_DELAY_MS = 30 * DAY;

async function dueForDeletion(db: Queries, now: number): Promise<string[]> {
  const due = await db
    .selectFrom('organisations')
    .select('id')
    .where((eb) =>
      eb.or([
        eb('deletionRequestedAt', '<=', now - DELETION_DELAY_MS),
        eb('id', 'not in', eb.selectFrom('members').select('orgId')),
      ]),
    )
    .execute();
  return due.map(({ id }) => id);
}

/** Plants and accounts go in one transaction, so that nobody is left to cancel a deletion that is half done. */
async function closeOrganisation({ db, monitor, hub }: Services, orgId: string): Promise<void> {
  const plantIds = await visiblePlantIds(db.read, { orgId, role: 'admin', plantIds: [] });
  const userIds = await monitor.change(plantIds, async (commit) => {
    const { trx, now } = commit;
    if (!(await dueForDeletion(trx, now)).includes(orgId)) return [];
    for (const id of plantIds) await trx.updateTable('plants').set({ deletedAt: now }).where('id', '=', id).execute();
    const memberIds = (await listMembers(trx, orgId)).map(({ id }) => id);
    if (memberIds.length > 0) await deleteAccounts(commit, memberIds);
    await dropOrganisationRow(trx, orgId);
    return memberIds;
  });
  await Promise.all(userIds.map((id) => hub.recheckUser(id)));
}

export function organisationPurgeJob(services: Services): Job {
  return {
    name: 'organisation purge',
    everyMs: MINUTE,
    async run() {
      const due = await dueForDeletion(services.db.read, services.clock.now());
      for (const orgId of due) await closeOrganisation(services, orgId);
    },
  };
}

/** Removes sessions and codes that have stopped working. */
export function expirySweepJob({ db, clock }: Services): Job {
  return {
    name: 'expired sessions and codes',
    everyMs: HOUR,
    run: () =>
      db.write(async (trx) => {
        const now = clock.now();
        await trx
          .deleteFrom('sessions')
          .where('pushToken', 'is', null)
          .where('lastUsedAt', '<', now - SESSION_IDLE_MS)
          .execute();
        await trx.deleteFrom('invites').where('expiresAt', '<=', now).execute();
        await trx.deleteFrom('resetCodes').where('expiresAt', '<=', now).execute();
      }),
  };
}
