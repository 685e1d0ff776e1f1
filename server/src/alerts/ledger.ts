import {
  type AlertChange,
  covers,
  endOfHold,
  groupBy,
  isHeld,
  isInGrace,
  needsAttention,
  type PlantMessage,
  type Resolution,
} from '@biogas/core';
import { type AcknowledgementRow, type AlertRow, flag, type Queries } from '../db/tables';
import { type AlertedPlant, isRecovering, newestSeen } from './alertedPlant';
import { type AlertOpening, newAlertRow } from './alertRows';
import { LedgerChanges, type NewEntry } from './ledgerChanges';
import { isInForce, wasInForce } from './mutes';

/** Who acknowledged an alert, and how. */
export type Answer = Omit<AcknowledgementRow, 'alertId' | 'position' | 'type' | 'at'>;

const DELETED_NAME = 'Deleted account';

function differs(alert: AlertRow, update: Partial<AlertRow>): boolean {
  return (Object.keys(update) as (keyof AlertRow)[]).some((column) => update[column] !== alert[column]);
}

/**
 * The only writer of alerts, for one transaction. Whoever opens, changes or ends an alert says what
 * happened; what follows from it, such as covering, muting and needing attention, is worked out here.
 */
export class Ledger {
  /** Live critical alerts whose acknowledgement was long on its way. New danger may have come since the tap. */
  readonly answeredLate: AlertRow[] = [];
  private readonly changes: LedgerChanges;

  constructor(
    readonly trx: Queries,
    readonly now: number,
    /** Undefined for a deleted plant. */
    private readonly plantOf: (plantId: string) => Promise<AlertedPlant | undefined>,
  ) {
    this.changes = new LedgerChanges(trx);
  }

  /** How many alerts wait to be written. */
  get size(): number {
    return this.changes.size;
  }

  /** Stored rows with their plants, each as the one object that this transaction changes. */
  async take(rows: AlertRow[]): Promise<{ plant: AlertedPlant; alert: AlertRow }[]> {
    const taken = [];
    for (const row of rows) {
      const plant = await this.plantOf(row.plantId);
      const live = plant?.liveAlerts.get(row.subjectId);
      if (plant) taken.push({ plant, alert: this.changes.rowOf(row.id) ?? (live?.id === row.id ? live : row) });
    }
    return taken;
  }

  /** It is news at once, unless the opening says otherwise. */
  open(plant: AlertedPlant, opening: AlertOpening): AlertRow {
    const alert = newAlertRow(plant.row, { raisedAt: this.now, ...opening });
    this.changes.add(plant, alert, alert.resolvedAt === null ? 'opened' : 'resolved');
    this.amend(plant, alert, this.muting(plant, alert));
    return alert;
  }

  /** Changes an alert, and keeps its state and its plant's live alerts in step. */
  amend(plant: AlertedPlant, alert: AlertRow, update: Partial<AlertRow>, change: AlertChange = 'updated'): void {
    const next = { ...alert, ...update };
    const hasEnded = next.resolvedAt !== null;
    // One that ends while it is being held back was never news.
    if (hasEnded && alert.resolvedAt === null && isHeld(next.raisedAt, this.now)) next.raisedAt = null;
    if (hasEnded && next.raisedAt === null && next.resolvedAt !== alert.resolvedAt)
      Object.assign(next, this.muting(plant, next));
    next.state = hasEnded ? 'resolved' : next.ackAt === null ? 'open' : 'acknowledged';
    next.needsAttention = flag(needsAttention(next, this.now));
    if (hasEnded) next.backInRange = 0;

    if (!hasEnded) plant.liveAlerts.set(alert.subjectId, alert);
    else if (plant.liveAlerts.get(alert.subjectId) === alert) plant.liveAlerts.delete(alert.subjectId);
    if (!differs(alert, next)) return;
    this.changes.add(plant, alert, hasEnded && alert.resolvedAt === null ? 'resolved' : change);
    Object.assign(alert, next);
  }

  /** Does nothing for a subject with no live alert. */
  resolve(plant: AlertedPlant, subjectId: string, resolvedAt: number, resolution: Resolution): void {
    const alert = plant.liveAlerts.get(subjectId);
    if (!alert) return;
    // A backlog can open and end both alerts of an excursion before any review.
    const related = [...plant.liveAlerts.values()].filter(({ parameterId }) => parameterId === alert.parameterId);
    this.linkCovered(plant, related);
    // After the server's clock has been set back, the end could come before the start.
    this.amend(plant, alert, { resolvedAt: Math.max(resolvedAt, alert.startedAt), resolution });
  }

  /** The first acknowledgement stands, and later ones join the timeline. */
  acknowledge(plant: AlertedPlant, alert: AlertRow, answer: Answer): void {
    this.addEntry(plant, alert, { ...answer, type: 'acknowledged', at: this.now }, 'acknowledged');
    if (alert.ackAt !== null) return;
    const ackReadingTs = newestSeen(plant, alert, this.now - (answer.tappedAt ?? this.now), this.now);
    if (ackReadingTs !== null && alert.severity === 'critical' && answer.tappedAt !== null)
      this.answeredLate.push(alert);
    this.amend(plant, alert, {
      ackBy: answer.byId,
      ackByName: answer.byName,
      ackAt: this.now,
      ackTappedAt: answer.tappedAt,
      ackNote: answer.note,
      ackReadingTs,
    });
  }

  addEntry(plant: AlertedPlant, alert: AlertRow, entry: NewEntry, change: AlertChange = 'updated'): void {
    this.changes.add(plant, alert, change);
    this.changes.addEntry(alert, entry);
  }

  /**
   * For an alert that late readings show to be part of `heir`, or never to have been. What people wrote
   * is not lost: it goes to the heir, or else the alert stays in the log.
   */
  async withdraw(plant: AlertedPlant, alert: AlertRow, heir?: AlertRow): Promise<void> {
    const entries = await this.trx
      .selectFrom('acknowledgements')
      .selectAll()
      .where('alertId', '=', alert.id)
      .orderBy('position')
      .execute();
    if (!heir && entries.length > 0) {
      return this.amend(plant, alert, { resolvedAt: alert.resolvedAt ?? alert.openedAt, resolution: 'corrected' });
    }
    if (heir) for (const entry of entries) this.addEntry(plant, heir, entry);
    if (plant.liveAlerts.get(alert.subjectId) === alert) plant.liveAlerts.delete(alert.subjectId);
    this.changes.remove(alert);
    plant.isReviewed = false;
    const covered = await this.trx.selectFrom('alerts').selectAll().where('coveredBy', '=', alert.id).execute();
    for (const { alert: warning } of await this.take(covered)) {
      if (!this.changes.isRemoved(warning)) this.amend(plant, warning, { coveredBy: heir?.id ?? null });
    }
  }

  /** Brings a plant's live alerts into line with each other and with its mutes. Call it last in a commit. */
  review(plant: AlertedPlant, listeningSince: number): void {
    if (plant.isReviewed) return;
    const byParameter = groupBy(plant.liveAlerts.values(), ({ parameterId }) => parameterId);
    const covered = new Set([...byParameter.values()].flatMap((related) => this.linkCovered(plant, related)));
    for (const alert of plant.liveAlerts.values()) {
      const { muted: isUnderMute, alwaysNotify } = this.muting(plant, alert);
      // One that is on its way out is no news, so it stays as it was.
      const isOut = !isRecovering(plant, alert);
      const muted = isOut ? isUnderMute : isUnderMute || alert.muted;
      const coveredBy = isOut && !covered.has(alert) ? null : alert.coveredBy;
      const comesOut = muted < alert.muted || coveredBy !== alert.coveredBy || (isOut && alert.raisedAt === null);
      const signal = plant.parametersById.get(alert.parameterId)?.signal;
      // After the server's own absence, a backlog may yet show that it was over before its mute was.
      const awaitsCollector = isInGrace(listeningSince, this.now) && (signal?.usableArrivedAt ?? 0) < listeningSince;
      const heldUntil = endOfHold(signal && !awaitsCollector ? signal.ts : -Infinity, this.now);
      const newsAt = alert.muted && awaitsCollector ? heldUntil : this.now;
      const backInRange = flag(!isOut && coveredBy === null && (muted === 1 || alert.ackAt !== null));
      const update: Partial<AlertRow> = { muted, alwaysNotify, coveredBy, backInRange };
      if (comesOut) Object.assign(update, { late: 0, raisedAt: Math.max(newsAt, alert.raisedAt ?? 0) });
      // Its backlog has caught up, so the long hold is no longer needed.
      if (isHeld(alert.raisedAt, this.now)) update.raisedAt = Math.min(alert.raisedAt ?? heldUntil, heldUntil);
      if (differs(alert, update)) this.amend(plant, alert, update);
    }
    plant.isReviewed = ![...plant.liveAlerts.values()].some((alert) => isHeld(alert.raisedAt, this.now));
  }

  /** Takes the names of deleted accounts off alerts and mutes, in organisations that these people have left too. */
  async forgetPeople(userIds: string[]): Promise<void> {
    const { trx } = this;
    const named = [
      ['alerts', 'ackBy', 'ackByName'],
      ['alerts', 'resolvedBy', 'resolvedByName'],
      ['acknowledgements', 'byId', 'byName'],
      ['mutes', 'byId', 'byName'],
      ['mutes', 'endedById', 'endedByName'],
    ] as const;
    const live = await trx
      .selectFrom('alerts')
      .selectAll()
      .where((eb) => eb('ackBy', 'in', userIds).or('ownerId', 'in', userIds))
      .where('state', '<>', 'resolved')
      .execute();
    for (const { plant, alert } of await this.take(live)) {
      if (userIds.includes(alert.ackBy ?? '')) this.amend(plant, alert, { ackBy: null, ackByName: DELETED_NAME });
      if (userIds.includes(alert.ownerId ?? '')) this.amend(plant, alert, { ownerName: DELETED_NAME });
    }
    await trx
      .updateTable('alerts')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where((eb) => eb('ackBy', 'in', userIds).or('resolvedBy', 'in', userIds).or('ownerId', 'in', userIds))
      .execute();
    // The owner's id stays, since without it the alert would pass for a plant-wide one.
    await trx.updateTable('alerts').set({ ownerName: DELETED_NAME }).where('ownerId', 'in', userIds).execute();
    for (const [table, id, name] of named) {
      await trx
        .updateTable(table)
        .set({ [id]: null, [name]: DELETED_NAME })
        .where(id, 'in', userIds)
        .execute();
    }
  }

  /** Writes all that has changed so far, and gives what to tell subscribers once it is on disk. */
  save(): Promise<PlantMessage[]> {
    return this.changes.save(this.now);
  }

  /** For a live alert, or one that ended before it was known, which is muted if it was so at its end. */
  private muting(plant: AlertedPlant, { parameterId, resolvedAt }: AlertRow): Pick<AlertRow, 'muted' | 'alwaysNotify'> {
    const alwaysNotify = plant.parametersById.get(parameterId)?.alwaysNotify ?? 0;
    const isMuted = plant.mutes.some(
      (mute) =>
        (mute.parameterId ?? parameterId) === parameterId &&
        (resolvedAt === null ? isInForce(mute, this.now) : wasInForce(mute, resolvedAt)),
    );
    return { alwaysNotify, muted: flag(isMuted && !alwaysNotify) };
  }

  /** Whether an alert is on its way out with nobody told of it. It cannot speak for a value that is still amber. */
  private goesUntold(plant: AlertedPlant, alert: AlertRow): boolean {
    return isRecovering(plant, alert) && (alert.raisedAt === null || alert.muted > this.muting(plant, alert).muted);
  }

  /** Of one parameter's live alerts, gives the warnings that a critical one covers. They take its acknowledgement too. */
  private linkCovered(plant: AlertedPlant, related: AlertRow[]): AlertRow[] {
    const covered: AlertRow[] = [];
    for (const warning of related) {
      const speaks = (critical: AlertRow): boolean => isRecovering(plant, warning) || !this.goesUntold(plant, critical);
      const candidates = related.filter((critical) => covers(critical, warning) && speaks(critical));
      const cover = candidates.find(({ id }) => id === warning.coveredBy) ?? candidates[0];
      if (!cover) continue;
      covered.push(warning);
      if (warning.coveredBy !== cover.id) this.amend(plant, warning, { coveredBy: cover.id });
      if (cover.ackByName === null || warning.ackAt !== null) continue;
      const { ackBy: byId, ackByName: byName, ackNote: note } = cover;
      this.acknowledge(plant, warning, { byId, byName, note, actionId: null, tappedAt: null });
    }
    return covered;
  }
}
