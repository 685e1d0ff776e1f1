import { isCurrent, OFFLINE_AFTER_MS } from '../readings/freshness';
import { MINUTE, SECOND } from '../time';

// An alert that opens in a backlog is held back, since the next request often resolves it.
const HOLD_MS = 30 * SECOND;
/** While the backlog is still far behind. A slow link can take this long over a request. */
const LONGEST_HOLD_MS = 2 * MINUTE;
export const FURTHEST_AHEAD_MS = LONGEST_HOLD_MS + 15 * SECOND;

/** The latest that an alert may become news, where the newest reading that bears on it is of time `ts`. */
export function endOfHold(ts: number, now: number): number {
  return now + (now - ts > OFFLINE_AFTER_MS ? LONGEST_HOLD_MS : HOLD_MS);
}

/** When an alert that opened at `openedAt`, by its readings, is news. */
export function raisedAt(openedAt: number, now: number): number {
  return isCurrent(openedAt, null, now) ? now : endOfHold(openedAt, now);
}

/** One that is raised much further ahead than any hold only shows that the clock has been set back. */
export function isHeld(raisedAt: number | null, now: number): boolean {
  return raisedAt !== null && raisedAt > now && raisedAt - now <= FURTHEST_AHEAD_MS;
}
