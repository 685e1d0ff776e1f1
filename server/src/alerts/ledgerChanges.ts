import { type AlertChange, type PlantMessage, toIso } from '@biogas/core';
import { batches } from '../db/batches';
import { executeWithNext } from '../db/batchingDriver';
import type { AcknowledgementRow, AlertRow, Queries } from '../db/tables';
import { Upsert } from '../db/upsert';
import type { AlertedPlant } from './alertedPlant';
import { ALERT_COLUMNS_BUT_ID, toAlert } from './alertRows';

const SAVE_ALERTS = new Upsert('alerts', ['id'], ALERT_COLUMNS_BUT_ID);

/** Where an alert changes twice in a commit, subscribers hear of the change that is later here. */
const BY_WEIGHT: AlertChange[] = ['updated', 'acknowledged', 'opened', 'resolved'];

export type NewEntry = Omit<AcknowledgementRow, 'alertId' | 'position'>;

/** What the ledger has yet to write. However often an alert changes, it is written once, as one revision. */
export class LedgerChanges {
  private readonly changed = new Map<string, { alert: AlertRow; plantName: string; change: AlertChange }>();
  private readonly removed = new Map<string, AlertRow>();
  private entries: Omit<AcknowledgementRow, 'position'>[] = [];

  constructor(private readonly trx: Queries) {}

  get size(): number {
    return this.changed.size;
  }

  rowOf(id: string): AlertRow | undefined {
    return this.changed.get(id)?.alert;
  }

  add(plant: AlertedPlant, alert: AlertRow, change: AlertChange): void {
    plant.isReviewed = false;
    const earlier = this.changed.get(alert.id)?.change;
    if (earlier && BY_WEIGHT.indexOf(earlier) >= BY_WEIGHT.indexOf(change)) return;
    this.changed.set(alert.id, { alert, plantName: plant.row.name, change });
  }

  addEntry(alert: AlertRow, entry: NewEntry): void {
    this.entries.push({ ...entry, alertId: alert.id });
  }

  remove(alert: AlertRow): void {
    this.changed.delete(alert.id);
    this.entries = this.entries.filter(({ alertId }) => alertId !== alert.id);
    this.removed.set(alert.id, alert);
  }

  isRemoved({ id }: AlertRow): boolean {
    return this.removed.has(id);
  }

  async save(now: number): Promise<PlantMessage[]> {
    const { trx, changed, removed } = this;
    if (changed.size + removed.size === 0) return [];
    const alerts = [...changed.values()].map(({ alert }) => alert);
    for (const alert of alerts) alert.revision += 1;
    await this.nameOwners(alerts);

    for (const ids of batches([...removed.keys()])) {
      await executeWithNext(trx, trx.deleteFrom('alerts').where('id', 'in', ids));
    }
    // A subject's last alert must be resolved before its next can be live.
    for (const hasEnded of [true, false]) {
      const some = alerts.filter(({ state }) => (state === 'resolved') === hasEnded);
      await SAVE_ALERTS.execute(trx, some);
    }
    await this.saveEntries();

    const ts = toIso(now);
    const messages = [...changed.values()].map(({ alert, plantName, change }): PlantMessage => {
      const { id: alertId, plantId, state } = alert;
      return { type: 'alert', ts, plantId, alertId, state, change, alert: toAlert(alert, plantName) };
    });
    for (const plantId of new Set([...removed.values()].map(({ plantId }) => plantId))) {
      messages.push({ type: 'changed', plantId, topic: 'plant' });
    }
    changed.clear();
    removed.clear();
    return messages;
  }

  private async nameOwners(alerts: AlertRow[]): Promise<void> {
    const unnamed = alerts.filter(({ ownerId, ownerName }) => ownerId !== null && ownerName === null);
    for (const some of batches(unnamed)) {
      const ids = some.map(({ ownerId }) => ownerId);
      const owners = await this.trx.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute();
      for (const alert of some) alert.ownerName = owners.find(({ id }) => id === alert.ownerId)?.name ?? null;
    }
  }

  private async saveEntries(): Promise<void> {
    const { trx } = this;
    for (const entries of batches(this.entries.splice(0))) {
      const ids = entries.map(({ alertId }) => alertId);
      const earlier = await trx
        .selectFrom('acknowledgements')
        .select(({ fn }) => ['alertId', fn.countAll<number>().as('count')])
        .where('alertId', 'in', ids)
        .groupBy('alertId')
        .execute();
      const counts = new Map(earlier.map(({ alertId, count }) => [alertId, count]));
      const rows = entries.map((entry) => {
        const position = counts.get(entry.alertId) ?? 0;
        counts.set(entry.alertId, position + 1);
        return { ...entry, position };
      });
      await executeWithNext(trx, trx.insertInto('acknowledgements').values(rows));
    }
  }
}
