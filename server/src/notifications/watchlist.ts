import { groupBy, type PlantMessage } from '@biogas/core';
import type { Queries } from '../db/tables';
import type { RecentAlert } from './plantAlerts';
import type { Destination } from './recipients';

const PLANTS_PER_TURN = 25;

/** A notice that did not get through. */
export interface Retry {
  /** Tells it from a notice with later news, which does not wait. */
  what: string;
  failures: number;
  at: number;
  waitMs: number;
}

/** The open critical alerts of one plant. */
export interface Unanswered {
  plantId: string;
  plantName: string;
  /** By the owner of their rule, or null for those that are plant-wide. */
  counts: Map<string | null, number>;
}

/** A plant with alerts that someone may have to be told of. */
export interface Watch {
  id: string;
  orgId: string;
  hasCritical: boolean;
  /** As of the last look. */
  unanswered?: Unanswered;
  lookedAt: number;
  /** When time alone makes something due. */
  nextAt: number;
  retries: Map<string, Retry>;
  /** By alert: what was last heard of it, leaving out its peak, which changes with many readings and calls for no push. */
  heard: Map<string, string>;
}

/** Which plants the sender should look at next. Organisations take turns, and in each critical alerts go first. */
export class Watchlist {
  private readonly watches = new Map<string, Watch>();
  /** Plants whose organisation has yet to be looked up, and whether they have a critical alert. */
  private readonly strangers = new Map<string, boolean>();
  /** By organisation. Both are in the order of their turns. */
  private readonly waiting = new Map<string, Set<Watch>>();
  private readonly audiences = new Map<string, { size: number; text: string }>();

  get hasStrangers(): boolean {
    return this.strangers.size > 0;
  }

  get orgIds(): string[] {
    return [...new Set([...this.watches.values()].map(({ orgId }) => orgId))];
  }

  /** Whether the message calls for a look. */
  hear(message: PlantMessage): boolean {
    if (message.type === 'reading') return false;
    const watch = this.watches.get(message.plantId);
    if (message.type === 'changed' && message.topic === 'plant' && watch) this.wake(watch.id);
    else if (message.type === 'alert') {
      const { id, state, raisedAt, needsAttention, muted, coveredBy, alwaysNotify, severity } = message.alert;
      const facts = [state, raisedAt, needsAttention, muted, coveredBy, alwaysNotify].join();
      if (watch?.heard.get(id) === facts) return false;
      if (state === 'resolved') watch?.heard.delete(id);
      else watch?.heard.set(id, facts);
      this.wake(message.plantId, severity === 'critical');
    } else return false;
    return true;
  }

  wake(plantId: string, hasCritical = false): void {
    const watch = this.watches.get(plantId);
    if (!watch) return void this.strangers.set(plantId, hasCritical || (this.strangers.get(plantId) ?? false));
    watch.hasCritical ||= hasCritical;
    this.waiting.set(watch.orgId, (this.waiting.get(watch.orgId) ?? new Set<Watch>()).add(watch));
  }

  async placeStrangers(db: Queries): Promise<void> {
    const ids = [...this.strangers.keys()];
    for (const plant of await db.selectFrom('plants').select(['id', 'orgId']).where('id', 'in', ids).execute()) {
      const watch = { ...plant, hasCritical: false, lookedAt: 0, nextAt: 0, retries: new Map(), heard: new Map() };
      this.watches.set(plant.id, watch);
      this.wake(plant.id, this.strangers.get(plant.id));
    }
    for (const id of ids) this.strangers.delete(id);
  }

  /** Wakes the plants of each of these organisations whose members, phones or wishes have changed. */
  noteAudiences(orgIds: string[], destinations: Destination[]): void {
    const byOrganisation = groupBy(destinations, ({ orgId }) => orgId);
    for (const orgId of orgIds) {
      const audience = byOrganisation.get(orgId) ?? [];
      const [before, text] = [this.audiences.get(orgId)?.text, JSON.stringify(audience)];
      if (before === text) continue;
      this.audiences.set(orgId, { size: audience.length, text });
      if (before === undefined) continue;
      for (const watch of this.watches.values()) if (watch.orgId === orgId) this.wake(watch.id);
    }
  }

  /** About as many plants as will fill one request. Each must be given back to `update` or `wake`. */
  take(now: number, room: (orgId?: string) => number): Watch[] {
    for (const watch of this.watches.values()) {
      // A look that lies ahead means that the clock has been set back.
      if (watch.nextAt <= now || watch.lookedAt > now) this.wake(watch.id);
    }
    const taken: Watch[] = [];
    let left = room();
    for (const [orgId, waiting] of [...this.waiting]) {
      if (left <= 0 || taken.length >= PLANTS_PER_TURN) break;
      const share = Math.min(left, room(orgId));
      if (share <= 0) continue;
      const size = this.audiences.get(orgId)?.size || 1;
      const plants = [...waiting]
        .sort((a, b) => Number(b.hasCritical) - Number(a.hasCritical))
        .slice(0, Math.min(Math.ceil(share / size), PLANTS_PER_TURN));
      for (const watch of plants) {
        waiting.delete(watch);
        taken.push(Object.assign(watch, { lookedAt: now, nextAt: Infinity }));
      }
      left -= plants.length * size;
      this.waiting.delete(orgId);
      if (waiting.size > 0) this.waiting.set(orgId, waiting);
    }
    return taken;
  }

  /** Takes what a look has found. A plant with no recent alert leaves the list. */
  update(watch: Watch, alerts: RecentAlert[], nextAt: number, now: number): void {
    // What has been heard since it was taken is newer than what was read.
    const hasNews = this.waiting.get(watch.orgId)?.has(watch) ?? false;
    const critical = alerts.filter(
      ({ severity, state, muted }) => severity === 'critical' && state !== 'resolved' && !muted,
    );
    watch.hasCritical = critical.length > 0 || (hasNews && watch.hasCritical);
    watch.nextAt = nextAt;
    watch.unanswered = undefined;
    for (const { state, raisedAt, plantId, plantName, ownerId } of critical) {
      if (state !== 'open' || (raisedAt ?? Infinity) > now) continue;
      const { counts } = (watch.unanswered ??= { plantId, plantName, counts: new Map() });
      counts.set(ownerId, (counts.get(ownerId) ?? 0) + 1);
    }
    if (alerts.length > 0 || hasNews) return;
    this.watches.delete(watch.id);
    if (!this.orgIds.includes(watch.orgId)) this.audiences.delete(watch.orgId);
  }

  unansweredIn(orgId: string): Unanswered[] {
    return [...this.watches.values()].flatMap((watch) => (watch.orgId === orgId && watch.unanswered) || []);
  }
}
