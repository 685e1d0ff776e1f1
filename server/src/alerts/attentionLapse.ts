import { LATE_ATTENTION_MS, MINUTE } from '@biogas/core';
import type { AlertRow, Queries } from '../db/tables';
import type { Job } from '../jobs';
import type { Services } from '../services';
import { needingAttention } from './alertQueries';

const ALERTS_PER_COMMIT = 500;

function findLapsed(db: Queries, now: number): Promise<AlertRow[]> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where(needingAttention)
    .where('raisedAt', 'is', null)
    .where('resolvedAt', '<', now - LATE_ATTENTION_MS)
    .where('plantId', 'in', db.selectFrom('plants').select('id').where('deletedAt', 'is', null))
    .limit(ALERTS_PER_COMMIT)
    .execute();
}

/** Has the ledger look again at the late alerts that time alone takes out of Needs attention. */
export function attentionLapseJob({ db, clock, monitor }: Services): Job {
  return {
    name: 'old late alerts',
    everyMs: MINUTE,
    async run(stopping) {
      while (!stopping.aborted && (await findLapsed(db.read, clock.now())).length > 0) {
        await monitor.change([], async ({ trx, now, ledger }) => {
          for (const { plant, alert } of await ledger.take(await findLapsed(trx, now))) ledger.amend(plant, alert, {});
        });
      }
    },
  };
}
