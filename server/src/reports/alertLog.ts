import { sql } from 'kysely';
import type { AcknowledgementRow, AlertRow } from '../db/tables';
import type { ReportContext } from './subject';

const ALERTS_PER_PAGE = 500;

export interface LoggedAlert extends AlertRow {
  /** Those after the first, which is in the alert's own row. */
  laterAcknowledgements: AcknowledgementRow[];
}

/** Every alert that was live at some time in the period, oldest first, a page at a time. */
export async function* readAlerts({ db, plant, period, checkpoint }: ReportContext): AsyncGenerator<LoggedAlert[]> {
  let after = { startedAt: -1, id: '' };
  for (;;) {
    await checkpoint();
    const alerts = await db
      .selectFrom('alerts')
      .selectAll()
      .where('plantId', '=', plant.id)
      .where(sql<boolean>`("startedAt", id) > (${after.startedAt}, ${after.id})`)
      .where('startedAt', '<', period.readingSpan.to)
      .where((eb) => eb('resolvedAt', 'is', null).or('resolvedAt', '>', period.from).or('startedAt', '>=', period.from))
      .orderBy('startedAt')
      .orderBy('id')
      .limit(ALERTS_PER_PAGE)
      .execute();
    const last = alerts.at(-1);
    if (!last) return;
    const ids = alerts.map(({ id }) => id);
    const later = await db
      .selectFrom('acknowledgements')
      .selectAll()
      .where('alertId', 'in', ids)
      .where('position', '>', 0)
      .orderBy('position')
      .execute();
    yield alerts.map((alert) => ({
      ...alert,
      laterAcknowledgements: later.filter(({ alertId }) => alertId === alert.id),
    }));
    after = last;
  }
}
