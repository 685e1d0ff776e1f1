import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  idParams,
  LIMITS,
  reportFileQuerySchema,
  reportInputSchema,
  reportQuerySchema,
  reportSchema,
} from '@biogas/core';
import { visiblePlantIds } from '../accounts/access';
import { flag, type Queries, type ReportRow } from '../db/tables';
import { access, type Api } from '../http/api';
import { ApiError, notFound } from '../http/errors';
import type { Services } from '../services';
import { CONTENT_TYPES, contentDisposition } from './download';
import { announceReports, countWaiting, findReport, listReports, readFile, toReport } from './reportQueries';

const WAITING = { status: 'generating', attempts: 0, error: null, summary: null } as const;

async function checkRoom(trx: Queries, orgId: string): Promise<void> {
  if ((await countWaiting(trx, orgId)) < LIMITS.reportsAtOnce) return;
  const message = `${LIMITS.reportsAtOnce} reports are already being made. Try again when one is ready.`;
  throw new ApiError(429, 'too_many_reports', message, { retryAfterSec: 5 });
}

export function reportRoutes(api: Api, { db, clock, hub }: Services): void {
  const oneReport = { params: idParams, response: { 200: reportSchema } };

  api.get(
    '/reports',
    {
      config: access('view'),
      schema: {
        summary: 'Past reports, newest first',
        querystring: reportQuerySchema,
        response: { 200: reportSchema.array() },
      },
    },
    async ({ member, query }) => {
      const plantIds = (await visiblePlantIds(db.read, member)).filter((id) => id === (query.plantId ?? id));
      return listReports(db.read, plantIds);
    },
  );

  api.post(
    '/reports',
    {
      config: access('operate'),
      schema: {
        summary: 'Ask for a report, which is made in the background',
        body: reportInputSchema,
        response: { 201: reportSchema },
      },
    },
    async ({ member, body, write }, reply) => {
      const report = await write(async (trx) => {
        if (!(await visiblePlantIds(trx, member)).includes(body.plantId)) throw notFound();
        await checkRoom(trx, member.orgId);
        const plant = await trx
          .selectFrom('plants')
          .select('name')
          .where('id', '=', body.plantId)
          .executeTakeFirstOrThrow();
        const row: ReportRow = {
          ...body,
          ...WAITING,
          id: randomUUID(),
          plantName: plant.name,
          csv: flag(body.csv),
          createdBy: member.id,
          createdAt: clock.now(),
        };
        await trx.insertInto('reports').values(row).execute();
        return row;
      });
      announceReports(hub, report.plantId);
      return reply.code(201).send(toReport(report));
    },
  );

  api.get(
    '/reports/:id',
    { config: access('view', 'report'), schema: { summary: 'A report and its status', ...oneReport } },
    async ({ params }) => toReport(await findReport(db.read, params.id)),
  );

  api.post(
    '/reports/:id/retry',
    { config: access('operate', 'report'), schema: { summary: 'Try a failed report again', ...oneReport } },
    async ({ params, member, plantId, write }) => {
      const report = await write(async (trx) => {
        const row = await findReport(trx, params.id);
        if (row.status !== 'failed') throw new ApiError(409, 'not_failed', 'Only a failed report can be tried again');
        await checkRoom(trx, member.orgId);
        await trx.updateTable('reports').set(WAITING).where('id', '=', row.id).execute();
        return { ...row, ...WAITING };
      });
      announceReports(hub, plantId);
      return toReport(report);
    },
  );

  api.get(
    '/reports/:id/file',
    {
      config: access('view', 'report'),
      schema: { summary: 'Download the PDF or the CSV', params: idParams, querystring: reportFileQuerySchema },
    },
    async ({ params, query: { format } }, reply) => {
      const report = await findReport(db.read, params.id);
      if (report.status !== 'ready') throw new ApiError(404, 'not_ready', 'This report is not ready');
      if (format === 'csv' && !report.csv) throw new ApiError(404, 'no_csv', 'This report was made without a CSV');
      return reply
        .type(CONTENT_TYPES[format])
        .header('content-disposition', contentDisposition(report, format))
        .header('cache-control', 'no-store')
        .send(Readable.from(readFile(db.read, report.id, format), { objectMode: false }));
    },
  );
}
