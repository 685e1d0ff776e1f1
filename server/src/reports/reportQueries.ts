import { type Report, type ReportFormat, type ReportSummary, toIso } from '@biogas/core';
import { sql } from 'kysely';
import type { Queries, ReportRow } from '../db/tables';
import { notFound } from '../http/errors';
import type { Hub } from '../live/hub';

// Written out as the partial index is, so that both engines use it.
export const isWaiting = sql<boolean>`status = 'generating'`;

export function toReport({ attempts, ...row }: ReportRow): Report {
  return {
    ...row,
    csv: row.csv === 1,
    createdAt: toIso(row.createdAt),
    fileUrl: row.status === 'ready' ? `/reports/${row.id}/file` : null,
    summary: row.summary === null ? null : (JSON.parse(row.summary) as ReportSummary),
  };
}

export function findReport(db: Queries, id: string): Promise<ReportRow> {
  return db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export async function listReports(db: Queries, plantIds: string[]): Promise<Report[]> {
  if (plantIds.length === 0) return [];
  const rows = await db
    .selectFrom('reports')
    .selectAll()
    .where('plantId', 'in', plantIds)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(toReport);
}

export async function countWaiting(db: Queries, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('reports')
    .innerJoin('plants', 'plants.id', 'reports.plantId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where(isWaiting)
    .executeTakeFirstOrThrow();
  return count;
}

/** A file a part at a time, so that a long CSV is never in memory whole. */
export async function* readFile(db: Queries, reportId: string, format: ReportFormat): AsyncGenerator<Uint8Array> {
  const parts = db.selectFrom('reportParts').where('reportId', '=', reportId).where('format', '=', format);
  for (const { position } of await parts.select('position').orderBy('position').execute()) {
    yield (await parts.select('data').where('position', '=', position).executeTakeFirstOrThrow()).data;
  }
}

export function announceReports(hub: Hub, plantId: string): void {
  hub.publish([{ type: 'changed', plantId, topic: 'reports' }]);
}
