import type { Commit } from './commit';
import type { PlantState } from './plantState';

function lastEnd({ mutes }: PlantState, now: number): number {
  return mutes.reduce((last, { until }) => (until <= now ? Math.max(last, until) : last), 0);
}

/** A mute ends with no request, so a timer has to notice. */
export function hasMuteEnded(plant: PlantState, now: number): boolean {
  return lastEnd(plant, now) !== plant.memory.mutesEndedAt;
}

/** Tells the plant's viewers. The ledger's review does the rest. */
export function noteMuteEnds(commit: Commit, plant: PlantState): void {
  if (!hasMuteEnded(plant, commit.now)) return;
  plant.memory.mutesEndedAt = lastEnd(plant, commit.now);
  plant.isReviewed = false;
  commit.announceChange(plant.row.id, 'plant');
}
