import { SECOND } from '@biogas/core';
import type { Clock } from '../clock';

interface Share {
  requestsAtOnce: number;
  perSecond: number;
}

export interface PaceLimits {
  perRequest: number;
  inAll: Share;
  /** Less than all, so that one organisation's storm leaves room for another's alarm. */
  forOne: Share;
}

// A request reaches the service some time after it is made, so it counts from its answer, or from this long after.
const ARRIVES_WITHIN_MS = SECOND / 4;

interface Request {
  arrivedBy: number;
  isOver: boolean;
  /** One for each message. */
  orgIds: string[];
}

/** Keeps sending within a service's limits. */
export class Pace {
  private requests: Request[] = [];

  constructor(
    private readonly limits: PaceLimits,
    private readonly clock: Clock,
  ) {}

  /** How many messages the next request may hold, in all or for one organisation. */
  room(orgId?: string): number {
    const now = this.clock.now();
    const isRecent = ({ arrivedBy }: Request): boolean => Math.abs(now - arrivedBy) < SECOND;
    this.requests = this.requests.filter((request) => !request.isOver || isRecent(request));
    const share = orgId === undefined ? this.limits.inAll : this.limits.forOne;
    let [underWay, recent] = [0, 0];
    for (const request of this.requests) {
      const messages = request.orgIds.filter((id) => id === (orgId ?? id)).length;
      if (messages > 0 && !request.isOver) underWay += 1;
      if (isRecent(request)) recent += messages;
    }
    return underWay < share.requestsAtOnce ? Math.min(this.limits.perRequest, share.perSecond - recent) : 0;
  }

  during<Result>(orgIds: string[], send: () => Promise<Result>): Promise<Result> {
    const request = { arrivedBy: this.clock.now() + ARRIVES_WITHIN_MS, isOver: false, orgIds };
    this.requests.push(request);
    return send().finally(() => {
      request.arrivedBy = Math.min(request.arrivedBy, this.clock.now());
      request.isOver = true;
    });
  }
}
