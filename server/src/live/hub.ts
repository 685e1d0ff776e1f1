import type { Duplex } from 'node:stream';
import {
  CLOSE_CODES,
  groupBy,
  HEARTBEAT_MS,
  HOUR,
  LIMITS,
  type LiveMessage,
  type PlantMessage,
  SECOND,
  type SubscribeMessage,
  toIso,
  Turns,
} from '@biogas/core';
import type { WebSocket } from 'ws';
import { type Membership, visiblePlantIds } from '../accounts/access';
import { findCaller } from '../accounts/sessions';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Job } from '../jobs';
import type { CardState } from '../monitor/plantState';
import { CardNews } from './cardNews';
import { type Packing, toFrames } from './frames';

const MAX_UNSENT_BYTES = 2 * 1024 * 1024;
const TRY_AGAIN_LATER = 1013;

export interface Subscriber {
  socket: WebSocket;
  /** The connection under the socket, which takes frames that are already made. */
  stream: Duplex;
  packing: Packing;
  sessionId: string;
  member: Membership;
  plantIds: string[];
  /** Undefined where the values of all are wanted. */
  valuesFor: string[] | undefined;
  heartbeatAt: number;
  checkedAt: number;
  /** Checks of access run one after another, so that an older answer cannot undo a newer one. */
  checks: Turns;
}

/** A plant's followers, by whether they want its values or only what its card shows. */
type Audience = Record<'values' | 'card', Set<Subscriber>>;

/** The open sockets, and which plants each may hear of. */
export class Hub {
  private readonly subscribers = new Set<Subscriber>();
  private readonly byPlant = new Map<string, Audience>();
  private readonly cardNews: CardNews;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    cardOf: (plantId: string) => CardState | undefined,
  ) {
    this.cardNews = new CardNews(cardOf);
  }

  join(connection: Pick<Subscriber, 'socket' | 'stream' | 'sessionId' | 'member'>): Subscriber | undefined {
    if (this.where(({ id }) => id === connection.member.id).length >= LIMITS.socketsPerAccount) {
      connection.socket.close(CLOSE_CODES.tooManySockets, `An account may have ${LIMITS.socketsPerAccount} sockets`);
      return undefined;
    }
    const subscriber: Subscriber = {
      ...connection,
      packing: 'single',
      plantIds: [],
      valuesFor: undefined,
      heartbeatAt: 0,
      checkedAt: this.clock.now(),
      checks: new Turns(),
    };
    this.subscribers.add(subscriber);
    connection.socket.on('close', () => this.forget(subscriber));
    this.beat(subscriber);
    return subscriber;
  }

  subscribe(subscriber: Subscriber, wanted: SubscribeMessage): Promise<void> {
    const lists = subscriber.socket.extensions ? 'compressedLists' : 'lists';
    subscriber.packing = wanted.lists ? lists : 'single';
    return this.check(subscriber, wanted);
  }

  publish(messages: readonly PlantMessage[]): void {
    const followed = [...groupBy(messages, ({ plantId }) => plantId)].filter(([id]) => this.isFollowed(id));
    const now = this.clock.now();
    this.broadcast(
      followed.flatMap(([plantId, ofPlant]) => [
        { to: this.byPlant.get(plantId)?.values, messages: ofPlant },
        { to: this.byPlant.get(plantId)?.card, messages: this.cardNews.sift(plantId, ofPlant, now) },
      ]),
    );
  }

  isFollowed(plantId: string): boolean {
    return this.byPlant.has(plantId);
  }

  /** Call after a user's sessions or membership change. Their sockets close or narrow before it settles. */
  async recheckUser(userId: string): Promise<void> {
    await Promise.all(this.where(({ id }) => id === userId).map((subscriber) => this.check(subscriber)));
  }

  /** Has the organisation's apps refetch the account, members and list of plants. */
  announceOrganisation(orgId: string): void {
    for (const subscriber of this.where((member) => member.orgId === orgId)) {
      this.send(subscriber, { type: 'changed', plantId: null, topic: 'organisation' });
    }
  }

  heartbeatJob(): Job {
    return {
      name: 'heartbeats',
      everyMs: SECOND,
      run: () => {
        const now = this.clock.now();
        this.broadcast([...this.byPlant].map(([id, { card }]) => ({ to: card, messages: this.cardNews.due(id, now) })));
        for (const subscriber of this.subscribers) {
          // Either way round, so that setting the server's clock back does not stop the beat.
          if (Math.abs(now - subscriber.heartbeatAt) >= HEARTBEAT_MS) this.beat(subscriber);
          // An open socket counts as using its session.
          if (now - subscriber.checkedAt >= HOUR) void this.check(subscriber);
        }
      },
    };
  }

  /** Frames messages once for all who take them alike, so that a follower costs one write however many readings there are. */
  private broadcast(parts: { to: Set<Subscriber> | undefined; messages: PlantMessage[] }[]): void {
    const pieces = parts.flatMap(({ to, messages }) => {
      if (!to || messages.length === 0) return [];
      const made: Partial<Record<Packing, Buffer>> = {};
      const framesFor = ({ packing }: Subscriber): Buffer => (made[packing] ??= toFrames(messages, packing));
      return [...to].map((subscriber) => ({ subscriber, frames: framesFor(subscriber) }));
    });
    for (const [subscriber, burst] of groupBy(pieces, (piece) => piece.subscriber)) this.write(subscriber, burst);
  }

  /** With `wanted` it answers a subscription; without, it holds the present one to the member's access. */
  private check(subscriber: Subscriber, wanted?: SubscribeMessage): Promise<void> {
    subscriber.checkedAt = this.clock.now();
    return subscriber.checks
      .take(async () => {
        const member = (await findCaller(this.db, subscriber.sessionId, this.clock.now()))?.member;
        if (member?.orgId !== subscriber.member.orgId)
          return this.close(subscriber, CLOSE_CODES.signedOut, 'Signed out');
        const visible = new Set(await visiblePlantIds(this.db.read, member));
        const asked = wanted ?? subscriber;
        const plantIds = [...new Set(asked.plantIds)].filter((id) => visible.has(id));
        const valuesFor = asked.valuesFor && plantIds.filter((id) => asked.valuesFor?.includes(id));
        const narrowed = plantIds.length < subscriber.plantIds.length;
        if (this.subscribers.has(subscriber)) this.setPlants(subscriber, plantIds, valuesFor);
        if (wanted || narrowed) this.send(subscriber, { type: 'subscribed', plantIds, valuesFor });
      })
      .catch(() => this.close(subscriber, TRY_AGAIN_LATER, 'Access could not be checked'));
  }

  private where(matches: (member: Membership) => boolean): Subscriber[] {
    return [...this.subscribers].filter(({ member }) => matches(member));
  }

  private beat(subscriber: Subscriber): void {
    subscriber.heartbeatAt = this.clock.now();
    this.send(subscriber, { type: 'heartbeat', ts: toIso(subscriber.heartbeatAt) });
  }

  private send(subscriber: Subscriber, message: LiveMessage): void {
    this.write(subscriber, [{ frames: toFrames([message], 'single') }]);
  }

  private write(subscriber: Subscriber, burst: { frames: Buffer }[]): void {
    const { socket, stream } = subscriber;
    if (socket.readyState !== socket.OPEN) return;
    // Judged before the burst, so that only a client that has not taken earlier ones is too slow.
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
      return this.close(subscriber, CLOSE_CODES.tooSlow, 'Too slow: reconnect and refetch');
    }
    stream.cork();
    for (const { frames } of burst) stream.write(frames);
    stream.uncork();
  }

  private close(subscriber: Subscriber, code: number, reason: string): void {
    this.forget(subscriber);
    subscriber.socket.close(code, reason);
  }

  private forget(subscriber: Subscriber): void {
    this.setPlants(subscriber, []);
    this.subscribers.delete(subscriber);
  }

  private setPlants(subscriber: Subscriber, plantIds: string[], valuesFor?: string[]): void {
    const before = subscriber.plantIds;
    for (const id of before) {
      this.byPlant.get(id)?.values.delete(subscriber);
      this.byPlant.get(id)?.card.delete(subscriber);
    }
    Object.assign(subscriber, { plantIds, valuesFor });
    for (const id of plantIds) {
      const audience = this.byPlant.get(id) ?? { values: new Set(), card: new Set() };
      audience[!valuesFor || valuesFor.includes(id) ? 'values' : 'card'].add(subscriber);
      this.byPlant.set(id, audience);
    }
    for (const id of before) {
      const audience = this.byPlant.get(id);
      if (audience?.values.size || audience?.card.size) continue;
      this.byPlant.delete(id);
      this.cardNews.forget(id);
    }
  }
}
