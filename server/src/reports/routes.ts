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
import { access, type Api, NO_CONTENT } from '../http/api';
import { ApiError, invalid, notFound } from '../http/errors';
import type { Services } from '../services';
import { CONTENT_TYPES, contentDisposition } from './download';
import { Period } from './period';
import { announceReports, countWaiting, findReport, listReports, readFile, toReport } from './reportQueries';

const WAITING = { status: 'generating', attempts: 0, error: null, summary: null } as const;

async function checkRoom(trx: Queries, orgId: string): Promise<void> {
  if ((await countWaiting(trx, orgId)) < LIMITS.reportsAtOnce) return;
  const message = `${LIMITS.reportsAtOnce} reports are already being made. Try again when one is ready.`;
  throw new ApiError(429, 'too_many_reports', message, { retryAfterSec: 5 });
}

async function findFailed(trx: Queries, id: string, action: string): Promise<ReportRow> {
  const row = await findReport(trx, id);
  if (row.status !== 'failed') throw new ApiError(409, 'not_failed', `Only a failed report can be ${action}`);
  return row;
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
          .innerJoin('organisations', 'organisations.id', 'plants.orgId')
          .select(['plants.name', 'timeZone'])
          .where('plants.id', '=', body.plantId)
          .executeTakeFirstOrThrow();
        if (new Period(body, plant.timeZone, clock.now()).days.length === 0) {
          throw invalid({ periodStart: 'Must not be in the future' });
        }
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
        const row = await findFailed(trx, params.id, 'tried again');
        await checkRoom(trx, member.orgId);
        const anew = { ...WAITING, createdBy: member.id, createdAt: clock.now() };
        await trx.updateTable('reports').set(anew).where('id', '=', row.id).execute();
        return { ...row, ...anew };
      });
      announceReports(hub, plantId);
      return toReport(report);
    },
  );

  api.delete(
    '/reports/:id',
    {
      config: access('operate', 'report'),
      schema: { summary: 'Remove a failed report', params: idParams, response: NO_CONTENT },
    },
    async ({ params, plantId, write }, reply) => {
      await write(async (trx) => {
        await findFailed(trx, params.id, 'removed');
        await trx.deleteFrom('reports').where('id', '=', params.id).execute();
      });
      announceReports(hub, plantId);
      return reply.code(204).send();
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
