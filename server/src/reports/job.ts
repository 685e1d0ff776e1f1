import type { ReportRow } from '../db/tables';
import type { Job } from '../jobs';
import type { Services } from '../services';
import type { Outcome } from './makeReport';
import { announceReports, isWaiting } from './reportQueries';
import { makeOnThread } from './thread';

// A report whose making takes the server down must not do so at every start.
const MAX_ATTEMPTS = 3;
const FAULT: Outcome = { status: 'failed', error: 'The server could not make this report' };

async function attempt(services: Services, report: ReportRow, stopping: AbortSignal): Promise<Outcome> {
  const { db, clock, config } = services;
  const { id: reportId } = report;
  await db.write(async (trx) => {
    await trx.deleteFrom('reportParts').where('reportId', '=', reportId).execute();
    await trx
      .updateTable('reports')
      .set({ attempts: report.attempts + 1 })
      .where('id', '=', reportId)
      .execute();
  });
  const database = { DATABASE_URL: config.DATABASE_URL, DATA_DIR: config.DATA_DIR };
  return makeOnThread({ database, report, now: clock.now() }, stopping, (part) =>
    db.write((trx) =>
      trx
        .insertInto('reportParts')
        .values({ reportId, ...part })
        .execute(),
    ),
  );
}

async function settle({ db, hub }: Services, report: ReportRow, outcome: Outcome): Promise<void> {
  await db.write(async (trx) => {
    const parts = trx.deleteFrom('reportParts').where('reportId', '=', report.id);
    if (outcome.status === 'failed') await parts.execute();
    else if (!outcome.csv) await parts.where('format', '=', 'csv').execute();
    await trx.updateTable('reports').set(outcome).where('id', '=', report.id).execute();
  });
  announceReports(hub, report.plantId);
}

/** Makes the waiting reports one at a time, oldest first. The table is the queue, so a restart loses none. */
export function reportsJob(services: Services): Job {
  const next = services.db.read
    .selectFrom('reports')
    .innerJoin('plants', 'plants.id', 'reports.plantId')
    .selectAll('reports')
    .where(isWaiting)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .limit(1);
  return {
    name: 'reports',
    everyMs: 200,
    async run(stopping) {
      while (!stopping.aborted) {
        const report = await next.executeTakeFirst();
        if (!report) return;
        let outcome = FAULT;
        try {
          if (report.attempts < MAX_ATTEMPTS) outcome = await attempt(services, report, stopping);
        } catch (error) {
          if (stopping.aborted) return;
          services.log.error({ err: error, reportId: report.id }, 'Report failed');
        }
        await settle(services, report, outcome);
      }
    },
  };
}
