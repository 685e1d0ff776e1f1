import { currentValue, distinctNames, groupBy, logKey, NEWS_FOR_MS } from '@biogas/core';
import { type RawBuilder, sql } from 'kysely';
import { isLive } from '../alerts/alertQueries';
import type { AlertRow, Queries } from '../db/tables';
import { listParameters } from '../readings/latestValues';

const COLUMNS = [
  'id',
  'plantId',
  'kind',
  'ownerId',
  'parameterId',
  'parameterName',
  'unit',
  'low',
  'high',
  'peakValue',
  'cause',
  'severity',
  'state',
  'resolution',
  'coveredBy',
  'muted',
  'alwaysNotify',
  'startedAt',
  'raisedAt',
  'ackAt',
] as const;

export type RecentAlert = Pick<AlertRow, (typeof COLUMNS)[number]> & {
  plantName: string;
  /** Its name in the log of what was sent. */
  key: string;
};

/** With the state written out, so that the partial index serves. */
export function isRecentlyResolved(now: number): RawBuilder<boolean> {
  return sql<boolean>`state = 'resolved' and "raisedAt" > ${now - NEWS_FOR_MS}`;
}

/** By id, for the plants of these plants' organisations. Namesakes have their site codes, as in the app. */
async function findPlantNames(db: Queries, plantIds: string[]): Promise<Map<string, string>> {
  const plants = await db
    .selectFrom('plants')
    .select(['id', 'orgId', 'name', 'siteCode'])
    .where('orgId', 'in', db.selectFrom('plants').select('orgId').where('id', 'in', plantIds))
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(
    [...groupBy(plants, ({ orgId }) => orgId).values()].flatMap((own) => {
      const names = distinctNames(own, ({ siteCode }) => siteCode);
      return own.map(({ id, name }, index) => [id, names[index] ?? name]);
    }),
  );
}

/**
 * The alerts of these plants that anyone may still have to be told of. One that is both acknowledged and over counts
 * only at the plants `owing` a push that failed. A deleted plant has none.
 */
export async function findRecentAlerts(
  db: Queries,
  plantIds: string[],
  owing: string[],
  now: number,
): Promise<RecentAlert[]> {
  const raised = db.selectFrom('alerts').select(COLUMNS).where('plantId', 'in', plantIds);
  const over = raised
    .where(isRecentlyResolved(now))
    .where((eb) => eb.or([eb('ackAt', 'is', null), ...owing.map((id) => eb('plantId', '=', id))]));
  // Two halves, so that each has its index.
  const [rows, names] = await Promise.all([
    raised.where(isLive).unionAll(over).execute(),
    findPlantNames(db, plantIds),
  ]);
  return rows.flatMap((row) => {
    const plantName = names.get(row.plantId);
    return plantName === undefined ? [] : Object.assign(row, { plantName, key: logKey(row) });
  });
}

/** By parameter id, for those of the alerts' parameters that have one. */
export async function findCurrentValues(db: Queries, alerts: RecentAlert[], now: number): Promise<Map<string, number>> {
  const values = new Map<string, number>();
  const plantIds = [...new Set(alerts.map(({ plantId }) => plantId))];
  for (const { id, latest, intervalMin } of plantIds.length > 0 ? await listParameters(db, plantIds) : []) {
    const value = currentValue(latest, intervalMin, now);
    if (value !== null) values.set(id, value);
  }
  return values;
}
