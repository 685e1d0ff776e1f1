import { SECOND } from '@biogas/core';
import type { Queries } from '../db/tables';
import type { Job } from '../jobs';
import type { Services } from '../services';
import { findDuePushes, type Outgoing } from './duePushes';
import { AT_ONCE, MAX_BACK_OFF_MS, queueReminders } from './outbox';
import { type Delivery, MESSAGES_PER_REQUEST, MESSAGES_PER_SECOND, sendMessages } from './pushService';
import { noteDelivery } from './receipts';

interface Attempt extends Outgoing {
  sentAt: number;
  delivery: Delivery;
}

async function recordAttempt(trx: Queries, { push, sentAt, delivery }: Attempt, now: number): Promise<void> {
  const { sessionId, trigger, failures, queuedAt } = push;
  await noteDelivery(trx, { sessionId, sentAt }, delivery);
  const together = { sessionId, trigger, queuedAt };
  if (delivery.status !== 'failed') {
    await trx
      .deleteFrom('pushes')
      .where((eb) => eb.and(together))
      .execute();
    return;
  }
  await trx
    .updateTable('pushes')
    .set({ failures: failures + 1, dueAt: now + Math.min(SECOND * 2 ** failures, MAX_BACK_OFF_MS) })
    .where((eb) => eb.and(together))
    .execute();
}

/** Empties the outbox. A row goes only after the service has taken its push, so a crash can repeat one but not lose it. */
export class PushSender implements Job {
  readonly name = 'pushes';
  readonly everyMs = 200;

  private hasResumed = false;
  private lastSecond: { at: number; messages: number }[] = [];
  /** Held until they are on disk, so that a failing database does not have the same pushes sent over and over. */
  private unrecorded: Attempt[] = [];

  constructor(private readonly services: Services) {}

  async run(stopping: AbortSignal): Promise<void> {
    const { db } = this.services;
    if (!this.hasResumed) {
      await db.write((trx) => trx.updateTable('pushes').set({ dueAt: AT_ONCE }).where('failures', '>', 0).execute());
      this.hasResumed = true;
    }
    await this.record();
    // Each round reads afresh, so a new critical alert overtakes a queue of warnings.
    while (!stopping.aborted && (await this.sendRound())) await this.record();
  }

  /** False when there is nothing more to do for now. */
  private async sendRound(): Promise<boolean> {
    const { db, clock, config } = this.services;
    const sentAt = clock.now();
    await queueReminders(db, sentAt);
    const room = Math.min(MESSAGES_PER_REQUEST, this.roomThisSecond(sentAt));
    if (room === 0) return false;
    const { outgoing, unwanted } = await findDuePushes(db.read, sentAt);
    if (unwanted.length > 0) {
      await db.write(async (trx) => {
        for (const { alertId, sessionId } of unwanted) {
          await trx.deleteFrom('pushes').where('alertId', '=', alertId).where('sessionId', '=', sessionId).execute();
        }
      });
    }
    const batch = outgoing.slice(0, room);
    if (batch.length === 0) return unwanted.length > 0;

    const deliveries = await sendMessages(
      config,
      batch.map(({ message }) => message),
    );
    this.lastSecond.push({ at: clock.now(), messages: batch.length });
    this.unrecorded = deliveries.flatMap((delivery, index) => {
      const sent = batch[index];
      return sent ? [{ ...sent, sentAt, delivery }] : [];
    });
    this.logFaults(this.unrecorded);
    return true;
  }

  private async record(): Promise<void> {
    const { db, clock } = this.services;
    if (this.unrecorded.length === 0) return;
    await db.write(async (trx) => {
      for (const attempt of this.unrecorded) await recordAttempt(trx, attempt, clock.now());
    });
    this.unrecorded = [];
  }

  private roomThisSecond(now: number): number {
    this.lastSecond = this.lastSecond.filter(({ at }) => Math.abs(now - at) < SECOND);
    return this.lastSecond.reduce((room, { messages }) => room - messages, MESSAGES_PER_SECOND);
  }

  /** Once for each push, not once for each try. */
  private logFaults(attempts: Attempt[]): void {
    const reasons = attempts.flatMap(({ push, delivery }) =>
      'reason' in delivery && (push.failures === 0 || delivery.status === 'refused') ? [delivery.reason] : [],
    );
    if (reasons.length === 0) return;
    this.services.log.warn({ pushes: reasons.length, reasons: [...new Set(reasons)] }, 'Pushes were not sent');
  }
}
