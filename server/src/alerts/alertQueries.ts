import {
  type Alert,
  type AlertCounts,
  type AlertDetail,
  type AlertPage,
  type AlertQuery,
  RESOLUTION_TEXT,
  type TimelineEntry,
  toIso,
} from '@biogas/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { AlertRow, Queries, Tables } from '../db/tables';
import { notFound } from '../http/errors';

// Written out as the partial indexes are, so that both engines use those.
export const isLive = sql<boolean>`state <> 'resolved'`;
const needsAttention = sql<boolean>`("ackAt" is null and (state = 'open' or severity = 'critical'))`;

type NamedAlertRow = AlertRow & { plantName: string | null };

/** The alerts that a member may see. */
export interface AlertScope {
  orgId: string;
  plantIds: string[];
}

function selectAlerts(db: Queries): SelectQueryBuilder<Tables, 'alerts', NamedAlertRow> {
  return db
    .selectFrom('alerts')
    .selectAll('alerts')
    .select((eb) =>
      eb.selectFrom('plants').select('name').whereRef('plants.id', '=', 'alerts.plantId').as('plantName'),
    );
}

function toAlert(row: NamedAlertRow): Alert {
  const { orgId, subjectId, openedAt, resolvedBy, resolvedByName, ...shown } = row;
  return {
    ...shown,
    plantName: row.plantName ?? '',
    ruleId: row.kind === 'threshold' ? subjectId : null,
    late: row.late === 1,
    needsAttention: row.ackAt === null && (row.state === 'open' || row.severity === 'critical'),
    startedAt: toIso(row.startedAt),
    ackAt: toIso(row.ackAt),
    resolvedAt: toIso(row.resolvedAt),
  };
}

export async function findAlerts(db: Queries, ids: string[]): Promise<Alert[]> {
  return (await selectAlerts(db).where('id', 'in', ids).orderBy('openedAt').execute()).map(toAlert);
}

export async function findAlertDetail(db: Queries, id: string): Promise<AlertDetail> {
  const row = await selectAlerts(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const acknowledgements = await db
    .selectFrom('acknowledgements')
    .select(['at', 'byName', 'note'])
    .where('alertId', '=', id)
    .orderBy('position')
    .execute();
  const later: TimelineEntry[] = acknowledgements.map((entry) => ({
    ...entry,
    type: 'acknowledged',
    at: toIso(entry.at),
  }));
  if (row.resolvedAt !== null) {
    const note = row.resolution && row.resolution !== 'by_hand' ? RESOLUTION_TEXT[row.resolution] : null;
    later.push({ type: 'resolved', at: toIso(row.resolvedAt), byName: row.resolvedByName, note });
  }
  later.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return {
    ...toAlert(row),
    timeline: [{ type: 'opened', at: toIso(row.openedAt), byName: null, note: null }, ...later],
  };
}

export async function listAlerts(db: Queries, scope: AlertScope, query: AlertQuery): Promise<AlertPage> {
  const plantIds = scope.plantIds.filter((id) => id === (query.plantId ?? id));
  if (plantIds.length === 0) return { items: [], nextCursor: null };

  let select = selectAlerts(db).where('plantId', 'in', plantIds);
  if (query.state) select = select.where('state', '=', query.state);
  // Live alerts are few and have an index by plant; the rest are read in order from the organisation's.
  if (query.state && query.state !== 'resolved') select = select.where(isLive);
  else if (plantIds.length > 1 || query.needsAttention) select = select.where('orgId', '=', scope.orgId);
  if (query.severity) select = select.where('severity', '=', query.severity);
  if (query.needsAttention !== undefined) {
    select = select.where((eb) => (query.needsAttention ? needsAttention : eb.not(needsAttention)));
  }
  if (query.cursor) {
    const [startedAt, id] = query.cursor.split('_');
    select = select.where(sql<boolean>`("startedAt", id) < (${Number(startedAt)}, ${id})`);
  }

  const rows = await select
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return { items: rows.slice(0, query.limit).map(toAlert), nextCursor: last ? `${last.startedAt}_${last.id}` : null };
}

export async function countAlerts(db: Queries, { orgId, plantIds }: AlertScope): Promise<AlertCounts> {
  if (plantIds.length === 0) return { needsAttention: 0, critical: 0 };
  return db
    .selectFrom('alerts')
    .select(({ fn }) => [
      fn.countAll<number>().as('needsAttention'),
      fn.countAll<number>().filterWhere('severity', '=', 'critical').as('critical'),
    ])
    .where('orgId', '=', orgId)
    .where('plantId', 'in', plantIds)
    .where(needsAttention)
    .executeTakeFirstOrThrow();
}
