import {
  type Alert,
  type AlertCounts,
  type AlertCountsQuery,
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
import { toAlert } from './alertRows';

// Written out as the partial indexes are, so that both engines use those.
export const isLive = sql<boolean>`state <> 'resolved'`;
export const needingAttention = sql<boolean>`"needsAttention" = 1`;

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

function askedFor({ plantIds }: AlertScope, { plantId }: { plantId?: string }): string[] {
  return plantIds.filter((id) => id === (plantId ?? id));
}

function toNamedAlert({ plantName, ...row }: NamedAlertRow): Alert {
  return toAlert(row, plantName ?? '');
}

/** Oldest first. */
export async function findAlerts(db: Queries, { plantIds }: AlertScope, ids: string[]): Promise<Alert[]> {
  if (ids.length === 0) return [];
  const rows = await selectAlerts(db).where('id', 'in', ids).orderBy('startedAt').orderBy('id').execute();
  return rows.filter(({ plantId }) => plantIds.includes(plantId)).map(toNamedAlert);
}

export async function findAlertDetail(db: Queries, id: string): Promise<AlertDetail> {
  const row = await selectAlerts(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const [entries, rule] = await Promise.all([
    db
      .selectFrom('acknowledgements')
      .select(['type', 'at', 'tappedAt', 'byName', 'note'])
      .where('alertId', '=', id)
      .orderBy('position')
      .execute(),
    db.selectFrom('rules').select('delayMin').where('id', '=', row.subjectId).executeTakeFirst(),
  ]);
  const later = entries.map((entry): TimelineEntry => ({
    ...entry,
    at: toIso(entry.at),
    tappedAt: toIso(entry.tappedAt),
  }));
  if (row.resolvedAt !== null) {
    const note = row.resolution && row.resolution !== 'by_hand' ? RESOLUTION_TEXT[row.resolution] : row.resolveNote;
    later.push({ type: 'resolved', at: toIso(row.resolvedAt), tappedAt: null, byName: row.resolvedByName, note });
  }
  later.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return {
    ...toNamedAlert(row),
    delayMin: rule?.delayMin ?? null,
    timeline: [{ type: 'opened', at: toIso(row.openedAt), tappedAt: null, byName: null, note: null }, ...later],
  };
}

export async function listAlerts(db: Queries, scope: AlertScope, query: AlertQuery): Promise<AlertPage> {
  const plantIds = askedFor(scope, query);
  if (plantIds.length === 0) return { items: [], nextCursor: null };

  let select = selectAlerts(db).where('plantId', 'in', plantIds);
  if (query.state) select = select.where('state', '=', query.state);
  // Live alerts are few and have an index by plant; the rest are read in order from the organisation's.
  if (query.state && query.state !== 'resolved') select = select.where(isLive);
  else if (plantIds.length > 1 || query.needsAttention) select = select.where('orgId', '=', scope.orgId);
  if (query.severity) select = select.where('severity', '=', query.severity);
  if (query.needsAttention !== undefined) {
    select = select.where((eb) => (query.needsAttention ? needingAttention : eb.not(needingAttention)));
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
  return {
    items: rows.slice(0, query.limit).map(toNamedAlert),
    nextCursor: last ? `${last.startedAt}_${last.id}` : null,
  };
}

export async function countAlerts(db: Queries, scope: AlertScope, query: AlertCountsQuery): Promise<AlertCounts> {
  const plantIds = askedFor(scope, query);
  if (plantIds.length === 0) return { needsAttention: 0, critical: 0, acknowledged: 0, muted: 0 };
  const ofPlants = db.selectFrom('alerts').where('plantId', 'in', plantIds);
  const alerts = query.severity ? ofPlants.where('severity', '=', query.severity) : ofPlants;
  const count = db.fn.countAll<number>();
  const [unanswered, live] = await Promise.all([
    alerts
      .select([count.as('needsAttention'), count.filterWhere(sql<boolean>`severity = 'critical'`).as('critical')])
      .where('orgId', '=', scope.orgId)
      .where(needingAttention)
      .executeTakeFirstOrThrow(),
    alerts
      .select([
        count.filterWhere(sql<boolean>`state = 'acknowledged'`).as('acknowledged'),
        count.filterWhere(sql<boolean>`state = 'open' and muted = 1`).as('muted'),
      ])
      .where(isLive)
      .where('coveredBy', 'is', null)
      .executeTakeFirstOrThrow(),
  ]);
  return { ...unanswered, ...live };
}
