import { LATE_ATTENTION_MS, type Mute, toIso } from '@biogas/core';
import type { MuteRow, Queries } from '../db/tables';

/** It does not go by the start, which the server's clock can be set back past. */
export function isInForce({ until, isOver }: MuteRow, now: number): boolean {
  return !isOver && now < until;
}

export function wasInForce({ startedAt, until }: MuteRow, at: number): boolean {
  return startedAt <= at && at < until;
}

export function toMute({ byId, isOver, endedById, endedByName, ...row }: MuteRow): Mute {
  return { ...row, startedAt: toIso(row.startedAt), until: toIso(row.until) };
}

/** Oldest first. */
export function findMutesEndingAfter(db: Queries, plantIds: string[], time: number): Promise<MuteRow[]> {
  return db
    .selectFrom('mutes')
    .selectAll()
    .where('plantId', 'in', plantIds)
    .where('until', '>', time)
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
}

/** With those that have ended, as far back as a backlog can hold an alert that would need attention. */
export function findRecentMutes(db: Queries, plantId: string, now: number): Promise<MuteRow[]> {
  return findMutesEndingAfter(db, [plantId], now - LATE_ATTENTION_MS);
}
