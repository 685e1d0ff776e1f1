import { sql } from 'kysely';
import type { AcknowledgementRow, AlertRow, MuteRow } from '../db/tables';
import type { ReportContext } from './subject';

const ALERTS_PER_PAGE = 500;

export interface LoggedAlert extends AlertRow {
  /** The start of the critical alert that covers it, if that is in the log too. */
  coverStartedAt: number | null;
  /** Those after the first, which is in the alert's own row. */
  laterAcknowledgements: AcknowledgementRow[];
  notes: AcknowledgementRow[];
}

/** Every alert that was live at some time in the period, oldest first, a page at a time. */
export async function* readAlerts({ db, plant, period, checkpoint }: ReportContext): AsyncGenerator<LoggedAlert[]> {
  const end = period.readingSpan.to;
  let after = { startedAt: -1, id: '' };
  for (;;) {
    await checkpoint();
    const alerts = await db
      .selectFrom('alerts')
      .selectAll()
      .select((eb) =>
        eb
          .selectFrom('alerts as cover')
          .select('cover.startedAt')
          .whereRef('cover.id', '=', 'alerts.coveredBy')
          .where('cover.startedAt', '<', end)
          .as('coverStartedAt'),
      )
      .where('plantId', '=', plant.id)
      .where(sql<boolean>`("startedAt", id) > (${after.startedAt}, ${after.id})`)
      .where('startedAt', '<', end)
      .where((eb) => eb('resolvedAt', 'is', null).or('resolvedAt', '>', period.from).or('startedAt', '>=', period.from))
      .orderBy('startedAt')
      .orderBy('id')
      .limit(ALERTS_PER_PAGE)
      .execute();
    const last = alerts.at(-1);
    if (!last) return;
    const ids = alerts.map(({ id }) => id);
    const entries = await db
      .selectFrom('acknowledgements')
      .selectAll()
      .where('alertId', 'in', ids)
      .orderBy('at')
      .orderBy('position')
      .execute();
    yield alerts.map((alert) => {
      const own = entries.filter(({ alertId }) => alertId === alert.id);
      const acknowledgements = own.filter(({ type }) => type === 'acknowledged');
      const first = acknowledgements.find(({ at }) => at === alert.ackAt);
      return {
        ...alert,
        laterAcknowledgements: acknowledgements.filter((entry) => entry !== first),
        notes: own.filter(({ type }) => type === 'note'),
      };
    });
    after = last;
  }
}

/** Every mute that was in force at some time in the period, oldest first. */
export function readMutes({ db, plant, period }: ReportContext): Promise<MuteRow[]> {
  return db
    .selectFrom('mutes')
    .selectAll()
    .where('plantId', '=', plant.id)
    .where('startedAt', '<', period.readingSpan.to)
    .where('until', '>', period.from)
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
}

export async function hasAlertsOrMutes(context: ReportContext): Promise<boolean> {
  return !(await readAlerts(context).next()).done || (await readMutes(context)).length > 0;
}
