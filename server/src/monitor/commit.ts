import { randomUUID } from 'node:crypto';
import type { AlertChange, ChangeTopic, EquipmentStatus, PlantMessage, Resolution } from '@biogas/core';
import { type AlertOpening, newAlertRow } from '../alerts/alertRows';
import { findAlerts } from '../alerts/alertQueries';
import { batches } from '../db/batches';
import { executeWithNext } from '../db/batchingDriver';
import type { AlertRow, ChannelRow, Queries, Tables } from '../db/tables';
import { Upsert } from '../db/upsert';
import { queuePushes } from '../notifications/outbox';
import { RowWriter } from '../readings/rowWriter';
import { type PlantState, toStateRow } from './plantState';

const SAVE_STATES = new Upsert('plantStates', ['plantSeq'], ['memory', 'signals']);

export interface OpenedAlert {
  row: AlertRow;
  plantName: string;
  /** Shared by the alerts that one reading or timer opened together. */
  trigger: string;
}

/** Collects what a transaction does to its plants, writes it in few statements, and says what to publish. */
export class Commit {
  readonly rows: RowWriter;
  readonly plants = new Set<PlantState>();
  readonly channels: ChannelRow[] = [];
  readonly lateSpans: Omit<Tables['lateSpans'], 'id'>[] = [];
  readonly equipmentStatuses = new Map<string, EquipmentStatus>();
  /** For subscribers, once all is on disk. */
  readonly messages: PlantMessage[] = [];
  private readonly opened = new Map<string, OpenedAlert>();
  private readonly alertUpdates = new Map<string, Partial<AlertRow>>();
  private readonly alertChanges = new Map<string, AlertChange>();

  constructor(
    readonly trx: Queries,
    readonly now: number,
  ) {
    this.rows = new RowWriter(trx);
  }

  openAlert(plant: PlantState, opening: AlertOpening, triggerTs: number): void {
    const row = newAlertRow(plant.row, opening);
    const trigger = `${row.kind}:${row.parameterId ?? row.plantId}:${triggerTs}`;
    plant.liveAlertIds.set(row.subjectId, row.id);
    this.opened.set(row.id, { row, plantName: plant.row.name, trigger });
    this.announceAlert(row.id, 'opened');
  }

  /** Each of these two does nothing for a subject with no live alert. */
  raisePeak(plant: PlantState, subjectId: string, peakValue: number): void {
    const alertId = this.updateLiveAlert(plant, subjectId, { peakValue });
    if (alertId && !this.alertChanges.has(alertId)) this.announceAlert(alertId, 'updated');
  }

  resolveAlert(plant: PlantState, subjectId: string, resolvedAt: number, resolution: Resolution): void {
    const alertId = this.updateLiveAlert(plant, subjectId, { state: 'resolved', resolvedAt, resolution });
    plant.liveAlertIds.delete(subjectId);
    if (alertId) this.announceAlert(alertId, 'resolved');
  }

  /** Has subscribers sent the alert as it stands at the end of this commit. */
  announceAlert(alertId: string, change: AlertChange): void {
    this.alertChanges.set(alertId, change);
  }

  announceChange(plantId: string, topic: ChangeTopic): void {
    const isSame = (message: PlantMessage): boolean =>
      message.type === 'changed' && message.plantId === plantId && message.topic === topic;
    if (!this.messages.some(isSame)) this.messages.push({ type: 'changed', plantId, topic });
  }

  async save(): Promise<void> {
    const { trx } = this;
    await this.rows.save(this.now);
    await SAVE_STATES.execute(trx, [...this.plants].map(toStateRow));
    for (const batch of batches(this.channels)) await executeWithNext(trx, trx.insertInto('channels').values(batch));
    for (const batch of batches(this.lateSpans.map((span) => ({ ...span, id: randomUUID() })))) {
      await executeWithNext(trx, trx.insertInto('lateSpans').values(batch));
    }
    for (const [id, collectorStatus] of this.equipmentStatuses) {
      await executeWithNext(trx, trx.updateTable('equipment').set({ collectorStatus }).where('id', '=', id));
    }
    await this.saveAlerts();
  }

  private async saveAlerts(): Promise<void> {
    const { trx } = this;
    // Updates go first, since a subject's last alert must be resolved before its next can be live.
    for (const [id, update] of this.alertUpdates) {
      await executeWithNext(trx, trx.updateTable('alerts').set(update).where('id', '=', id));
    }
    const opened = [...this.opened.values()];
    for (const batch of batches(opened.map(({ row }) => row)))
      await executeWithNext(trx, trx.insertInto('alerts').values(batch));
    if (opened.length > 0) await queuePushes(trx, opened, this.now);

    for (const batch of batches([...this.alertChanges.keys()])) {
      for (const alert of await findAlerts(trx, batch)) {
        const { id: alertId, plantId, state } = alert;
        const change = this.alertChanges.get(alertId) ?? 'updated';
        this.messages.push({ type: 'alert', plantId, alertId, state, change, alert });
      }
    }
  }

  private updateLiveAlert(plant: PlantState, subjectId: string, update: Partial<AlertRow>): string | undefined {
    const alertId = plant.liveAlertIds.get(subjectId);
    if (!alertId) return undefined;
    const unsaved = this.opened.get(alertId)?.row;
    if (unsaved) Object.assign(unsaved, update);
    else this.alertUpdates.set(alertId, { ...this.alertUpdates.get(alertId), ...update });
    return alertId;
  }
}
