import { addToLog, groupBy, keepInLog, type Outcome, type SentLog } from '@biogas/core';
import type { Database } from '../db/database';
import { Upsert } from '../db/upsert';
import type { Destination, Way } from './recipients';

const SAVE_LOGS = new Upsert('sentLogs', ['plantId'], ['logs']);
const NOTHING: SentLog = [];

/** A plant's row. Most of its destinations are told the same at the same time, and share a log. */
type Stored = { to: string[]; log: SentLog }[];

function toStored(logs: Map<string, SentLog>): string {
  const shared = groupBy(logs.keys(), (id) => logs.get(id) ?? NOTHING);
  return JSON.stringify([...shared].map(([log, to]): Stored[number] => ({ to, log })));
}

/**
 * What each phone and address has been sent, by plant. Memory leads and the disk follows, so a crash can repeat a push
 * but not lose one, and a full disk neither stops the reminders nor has the same push sent over and over.
 */
export class SentLogs {
  private readonly byPlant = new Map<string, Map<string, SentLog>>();
  private readonly unsaved = new Set<string>();
  /** Destinations come one after another with the same addition to the same log, and then share the result. */
  private lastAdded: { before: SentLog; addition: string; after: SentLog } | undefined;

  constructor(private readonly db: Database) {}

  /** Gives the plants that have a log. */
  async load(): Promise<string[]> {
    for (const { plantId, logs } of await this.db.read.selectFrom('sentLogs').selectAll().execute()) {
      const stored = JSON.parse(logs) as Stored;
      this.byPlant.set(plantId, new Map(stored.flatMap(({ to, log }) => to.map((id) => [id, log]))));
    }
    return [...this.byPlant.keys()];
  }

  of(plantId: string, { id }: Destination): SentLog {
    return this.byPlant.get(plantId)?.get(id) ?? NOTHING;
  }

  hasFailed(plantId: string): boolean {
    const logs = [...(this.byPlant.get(plantId)?.values() ?? [])];
    return logs.some((log) => log.some(({ outcome }) => outcome === 'failed'));
  }

  add(plantId: string, to: Destination, alerts: { key: string }[], outcome: Outcome, at: number): void {
    if (alerts.length === 0) return;
    const keys = alerts.map(({ key }) => key);
    const [before, addition] = [this.of(plantId, to), `${outcome} ${at} ${keys.join()}`];
    if (this.lastAdded?.before !== before || this.lastAdded.addition !== addition) {
      this.lastAdded = { before, addition, after: addToLog(before, keys, outcome, at) };
    }
    this.set(plantId, to.id, this.lastAdded.after);
  }

  /** Among the logs of one `way`, forgets every other destination and alert. */
  keepOnly(plantId: string, way: Way, destinations: Destination[], alerts: { key: string }[]): void {
    const ids = new Set(destinations.map(({ id }) => id));
    const keys = new Set(alerts.map(({ key }) => key));
    const kept = new Map<SentLog, SentLog>();
    for (const [id, log] of this.byPlant.get(plantId) ?? []) {
      if (!id.startsWith(way)) continue;
      const rest = kept.get(log) ?? keepInLog(log, (key) => keys.has(key));
      kept.set(log, rest);
      this.set(plantId, id, ids.has(id) ? rest : NOTHING);
    }
  }

  async save(): Promise<void> {
    if (this.unsaved.size === 0) return;
    await this.db.write(async (trx, outcome) => {
      const plantIds = [...this.unsaved];
      if (plantIds.length === 0) return;
      this.unsaved.clear();
      outcome.onFailure(() => plantIds.forEach((id) => this.unsaved.add(id)));

      const plants = await trx.selectFrom('plants').select('id').where('id', 'in', plantIds).execute();
      const empty = plantIds.filter((id) => !this.byPlant.has(id));
      const rows = plants.flatMap(({ id: plantId }) => {
        const logs = this.byPlant.get(plantId);
        return logs ? [{ plantId, logs: toStored(logs) }] : [];
      });
      if (empty.length > 0) await trx.deleteFrom('sentLogs').where('plantId', 'in', empty).execute();
      await SAVE_LOGS.execute(trx, rows);
    });
  }

  private set(plantId: string, id: string, log: SentLog): void {
    const logs = this.byPlant.get(plantId) ?? new Map<string, SentLog>();
    if (log === (logs.get(id) ?? NOTHING)) return;
    if (log.length > 0) logs.set(id, log);
    else logs.delete(id);
    if (logs.size > 0) this.byPlant.set(plantId, logs);
    else this.byPlant.delete(plantId);
    this.unsaved.add(plantId);
  }
}
