import { MINUTE, SECOND } from '../time';

/*
 * A gateway's clock and the server's can each be wrong, and can each jump. These rules cover that:
 * 1. Nothing runs ahead of the server. Stamps that lead it a little are moved back, the newest to its arrival.
 * 2. A stamp that leads it by much is refused. One that is stored already is not current.
 * 3. A stamp in the future never holds back a current one, unless that is the same fast clock's backlog.
 * 4. A collector none of whose readings can be used is as good as silent.
 * 5. Time in which the server was not listening proves nothing, until collectors have had time to speak.
 */

/** Even a correct clock can lead the server's by this much. */
export const CLOCK_SKEW_MS = 5 * SECOND;
const MAX_LEAD_MS = 5 * MINUTE;
const UNUSABLE_FOR_MS = 5 * MINUTE;
const BACKLOG_PAUSE_MS = 15 * SECOND;
const GRACE_MS = 2 * MINUTE;

/** The server looks at its clock several times a second, so a longer step is a pause or a jump. */
export const LONGEST_CLOCK_STEP_MS = 5 * MINUTE;

export function isAhead(stamp: number, now: number): boolean {
  return stamp - now > CLOCK_SKEW_MS;
}

/** What to take off the stamps of a request whose newest is `stamp`, for the times that tiles, rules and alerts go by. */
export function leadOver(stamp: number, now: number): number {
  return isAhead(stamp, now) ? stamp - now : 0;
}

export function isFarAhead(stamp: number, now: number): boolean {
  return stamp - now > MAX_LEAD_MS;
}

/** Whether a reading is too old to be a live one that has only been overtaken. */
export function isFromBacklog(stamp: number, newestStamp: number, now: number): boolean {
  return stamp < newestStamp && stamp < now - MINUTE;
}

/** `backlogAt` is when the last reading from a backlog arrived. */
export function isBacklogUnderWay(backlogAt: number, now: number): boolean {
  return Math.abs(now - backlogAt) < BACKLOG_PAUSE_MS;
}

/** Whether a reading takes over from the newest one. Part of a fast clock's backlog has stamps that look current. */
export function supersedes(stamp: number, mayBeBacklog: boolean, newestStamp: number, now: number): boolean {
  if (stamp > newestStamp) return true;
  return !mayBeBacklog && isAhead(newestStamp, now) && !isFromBacklog(stamp, newestStamp, now);
}

/** `since` is the first of a collector's requests, in a row, that brought only refused or late readings. */
export function isAsGoodAsSilent(since: number, now: number): boolean {
  return now - since >= UNUSABLE_FOR_MS;
}

/** `listeningSince` is when the server last started, woke or became able to store readings. */
export function isInGrace(listeningSince: number, now: number): boolean {
  return now >= listeningSince && now - listeningSince < GRACE_MS;
}
