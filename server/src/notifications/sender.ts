import { MINUTE, type Notice, PlantPolicy, pushTag, SECOND, type Waits } from '@biogas/core';
import type { Job } from '../jobs';
import type { Services } from '../services';
import type { Carrier, Delivery } from './carrier';
import { Pace } from './pace';
import { findCurrentValues, findRecentAlerts, type RecentAlert } from './plantAlerts';
import { type Destination, findDestinations } from './recipients';
import type { SentLogs } from './sentLogs';
import { type Watch, Watchlist } from './watchlist';
import { wordsFor } from './wording';

const LONGEST_BACK_OFF_MS = 30 * SECOND;
const AFTER_REFUSAL_MS = 10 * MINUTE;
/** With nothing due, a plant is still looked at this often, so that its old alerts leave the log. */
const TIDY_EVERY_MS = 10 * MINUTE;
const READS_PER_REQUEST = 5;

interface Outgoing {
  watch: Watch;
  to: Destination;
  notice: Notice<RecentAlert>;
  /** Notices in one lane take each other's place on the phone, so only one of them is on its way at a time. */
  lane: string;
  what: string;
}

function toOutgoing(watch: Watch, to: Destination, notice: Notice<RecentAlert>): Outgoing {
  const { reason, lead, news } = notice;
  const lane = `${to.id} ${pushTag(lead)}`;
  return { watch, to, notice, lane, what: `${to.address} ${reason} ${news.length} ${news.at(-1)?.id}` };
}

/** Asks the policy what is due at the plants on its watchlist, hands that to one carrier, and logs what became of it. */
export class Sender implements Job {
  readonly name: string;
  readonly everyMs = 200;
  readonly watchlist = new Watchlist();

  private readonly pace: Pace;
  private readonly busyLanes = new Set<string>();
  private readonly requests = new Set<Promise<void>>();
  private endPause: (() => void) | undefined;

  constructor(
    private readonly services: Services,
    private readonly carrier: Carrier,
    private readonly logs: SentLogs,
    /** One carrier's failure can make something due for another. */
    private readonly onResult: (plantId: string) => void,
  ) {
    this.name = `notices by ${carrier.way}`;
    this.pace = new Pace(carrier.limits, services.clock);
  }

  /** Goes on until nothing is due or on its way. Requests overlap, so a slow answer holds up no other. */
  async run(stopping: AbortSignal): Promise<void> {
    try {
      while (!stopping.aborted) {
        if (await this.sendNext()) continue;
        if (this.requests.size === 0) break;
        await this.pause();
      }
    } finally {
      await Promise.all(this.requests);
    }
  }

  /** Has a run that is only waiting for answers look again now. */
  nudge(): void {
    this.endPause?.();
  }

  private pause(): Promise<void> {
    let timer: NodeJS.Timeout;
    return new Promise<void>((resolve) => {
      this.endPause = resolve;
      timer = setTimeout(resolve, this.everyMs);
    }).finally(() => clearTimeout(timer));
  }

  /** How many more messages the request that is being filled may take, in all or for one organisation. */
  private room(batch: Outgoing[], orgId?: string): number {
    const inAll = this.pace.room() - batch.length;
    if (orgId === undefined) return inAll;
    return Math.max(0, Math.min(inAll, this.pace.room(orgId) - batch.filter(({ to }) => to.orgId === orgId).length));
  }

  /** Fills one request and sends it off. False if there was no plant to look at. */
  private async sendNext(): Promise<boolean> {
    const { db, clock } = this.services;
    const batch: Outgoing[] = [];
    let reads = 0;
    try {
      // With other requests unanswered the service is slow, and a half-empty one would waste a place.
      do {
        while (this.watchlist.hasStrangers) await this.watchlist.placeStrangers(db.read);
        const watches = this.watchlist.take(clock.now(), (orgId) => this.room(batch, orgId));
        if (watches.length === 0) break;
        await this.fill(batch, watches);
      } while (++reads < READS_PER_REQUEST && this.requests.size > 0);
    } finally {
      if (batch.length > 0) this.dispatch(batch);
    }
    return reads > 0;
  }

  /** Reads everything afresh, so that access and answers hold at the moment of sending. */
  private async fill(batch: Outgoing[], watches: Watch[]): Promise<void> {
    const { db, clock, config } = this.services;
    const plantIds = watches.map(({ id }) => id);
    const orgIds = [...new Set(watches.map(({ orgId }) => orgId))];
    const owing = plantIds.filter((id) => this.logs.hasFailed(id));
    const [alerts, destinations] = await Promise.all([
      findRecentAlerts(db.read, plantIds, owing, clock.now()),
      findDestinations(db.read, config, orgIds, clock.now()),
    ]).catch((error: unknown) => {
      for (const id of plantIds) this.watchlist.wake(id);
      throw error;
    });
    this.watchlist.noteAudiences(orgIds, destinations);

    for (const watch of watches) {
      const ofPlant = alerts.filter(({ plantId }) => plantId === watch.id);
      const due = this.look(watch, ofPlant, destinations, clock.now());
      const taken = due.slice(0, this.room(batch, watch.orgId));
      for (const { lane } of taken) this.busyLanes.add(lane);
      batch.push(...taken);
      if (taken.length < due.length) this.watchlist.wake(watch.id);
    }
  }

  private dispatch(batch: Outgoing[]): void {
    const request = this.deliver(batch).finally(() => {
      this.requests.delete(request);
      this.nudge();
    });
    this.requests.add(request);
  }

  /** What can go now for one plant, critical first. It also sets when to look again. */
  private look(watch: Watch, alerts: RecentAlert[], destinations: Destination[], now: number): Outgoing[] {
    const { logs, carrier } = this;
    const policy = new PlantPolicy(watch, alerts, destinations, (to) => logs.of(watch.id, to), now);
    const mine = policy.recipients.filter(({ way }) => way === carrier.way);
    logs.keepOnly(watch.id, carrier.way, mine, alerts);

    const due = mine.flatMap((to) => {
      const { notices, unwanted } = policy.dueFor(to);
      logs.add(watch.id, to, unwanted, 'skipped', now);
      return notices.map((notice) => toOutgoing(watch, to, notice));
    });
    const lanes = new Set(due.map(({ lane }) => lane));
    for (const lane of watch.retries.keys()) if (!lanes.has(lane)) watch.retries.delete(lane);
    const ready = due.filter((outgoing) => this.isReady(outgoing, policy.waits));

    this.watchlist.update(watch, alerts, Math.min(policy.waits.nextEnd, now + TIDY_EVERY_MS), now);
    const isCritical = ({ notice }: Outgoing): number => Number(notice.lead.severity === 'critical');
    return ready.sort((a, b) => isCritical(b) - isCritical(a));
  }

  private isReady({ watch, lane, what }: Outgoing, waits: Waits): boolean {
    const retry = watch.retries.get(lane);
    return !this.busyLanes.has(lane) && (retry?.what !== what || waits.isOver(retry.waitMs, retry.at));
  }

  private async deliver(batch: Outgoing[]): Promise<void> {
    const { db, clock, log } = this.services;
    const sentAt = clock.now();
    const orgIds = batch.map(({ to }) => to.orgId);
    const deliveries = await this.pace.during(orgIds, async () => {
      const stillOut = batch.flatMap(({ notice }) => (notice.reason === 'still_out' ? notice.alerts : []));
      // A repeat without its value is better than none.
      const currentValues = await findCurrentValues(db.read, stillOut, sentAt).catch(() => new Map<string, number>());
      const unanswered = new Map([...new Set(orgIds)].map((id) => [id, this.watchlist.unansweredIn(id)]));
      const context = { unanswered, currentValues };
      return this.carrier.send(batch.map(({ to, notice }) => ({ to, notice, words: wordsFor(to, notice, context) })));
    });

    const results = batch.flatMap((outgoing, index) => {
      const delivery = deliveries[index];
      return delivery ? [{ ...outgoing, delivery }] : [];
    });
    const reasons = results.flatMap((result) => this.record(result, sentAt));
    if (reasons.length > 0) {
      log.warn(
        { by: this.carrier.way, count: reasons.length, reasons: [...new Set(reasons)] },
        'Notices were not sent',
      );
    }
    for (const plantId of new Set(batch.map(({ watch }) => watch.id))) this.onResult(plantId);
    // The log's own job tries again, and reports a failing disk.
    await this.logs.save().catch(() => {});
    await this.carrier
      .afterwards?.(results, sentAt)
      .catch((err: unknown) => log.warn({ err }, 'Tickets were not kept'));
  }

  /** Gives the reason of a first failure, so that each notice is reported once and not for each try. */
  private record(
    { watch, to, notice, lane, what, delivery }: Outgoing & { delivery: Delivery },
    sentAt: number,
  ): string[] {
    this.busyLanes.delete(lane);
    if (delivery.status === 'accepted') {
      this.logs.add(watch.id, to, notice.alerts, 'sent', sentAt);
      watch.retries.delete(lane);
      return [];
    }
    this.logs.add(watch.id, to, notice.news, 'failed', sentAt);
    const failures = watch.retries.get(lane)?.failures ?? 0;
    const backOffMs = Math.min(SECOND * 2 ** failures, LONGEST_BACK_OFF_MS);
    const waitMs = delivery.status === 'refused' ? AFTER_REFUSAL_MS : (delivery.retryInMs ?? backOffMs);
    watch.retries.set(lane, { what, failures: failures + 1, at: this.services.clock.now(), waitMs });
    return failures === 0 ? [delivery.reason] : [];
  }
}
