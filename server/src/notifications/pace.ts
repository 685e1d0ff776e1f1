import { SECOND } from '@biogas/core';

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

interface Request {
  at: number;
  isOver: boolean;
  /** One for each message. */
  orgIds: string[];
}

/** Keeps sending within a service's limits. */
export class Pace {
  private requests: Request[] = [];

  constructor(private readonly limits: PaceLimits) {}

  /** How many messages the next request may hold, in all or for one organisation. */
  room(now: number, orgId?: string): number {
    const isRecent = ({ at }: Request): boolean => Math.abs(now - at) < SECOND;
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

  async during<Result>(orgIds: string[], now: number, send: () => Promise<Result>): Promise<Result> {
    const request = { at: now, isOver: false, orgIds };
    this.requests.push(request);
    return send().finally(() => (request.isOver = true));
  }
}
