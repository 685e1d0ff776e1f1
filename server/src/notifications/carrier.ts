import type { Notice } from '@biogas/core';
import type { PaceLimits } from './pace';
import type { RecentAlert } from './plantAlerts';
import type { Destination, Way } from './recipients';
import type { Words } from './wording';

/** What became of one message. A `reason` never holds a token, so it may be logged. */
export type Delivery =
  | { status: 'accepted'; ticketId?: string }
  /** Trying again soon can help after `failed`, and is unlikely to after the others. */
  | { status: 'failed' | 'refused' | 'unregistered'; reason: string; retryInMs?: number };

/** One notice on its way to one destination. */
export interface Letter {
  to: Destination;
  notice: Notice<RecentAlert>;
  words: Words;
}

/** The push service, or the mail server. */
export interface Carrier {
  way: Way;
  limits: PaceLimits;
  /** Gives a result for each letter, in order, and never throws. */
  send(letters: Letter[]): Promise<Delivery[]>;
  /** For what it has to store, once the log has the results. */
  afterwards?(results: { to: Destination; delivery: Delivery }[], sentAt: number): Promise<void>;
}
