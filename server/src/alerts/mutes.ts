import { LATE_ATTENTION_MS, type Mute, toIso } from '@biogas/core';
import type { MuteRow, Queries } from '../db/tables';

/** An alert with no parameter, such as data loss, is muted only with its whole plant. */
export function isMuted(mutes: readonly MuteRow[], parameterId: string | null, at: number): boolean {
  return mutes.some(
    (mute) => (mute.parameterId ?? parameterId) === parameterId && mute.startedAt <= at && at < mute.until,
  );
}

export function toMute({ byId, endedById, endedByName, ...row }: MuteRow): Mute {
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
