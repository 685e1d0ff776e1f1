import type { MuteRow } from '../db/tables';
import type { Commit } from './commit';
import type { PlantState } from './plantState';

/** A mute ends with no request, so a timer has to notice. */
export function lapsedMutes({ mutes }: PlantState, now: number): MuteRow[] {
  return mutes.filter(({ until, isOver }) => !isOver && until <= now);
}

/** Tells the plant's viewers. The ledger's review does the rest. */
export function noteMuteEnds(commit: Commit, plant: PlantState): void {
  for (const mute of lapsedMutes(plant, commit.now)) {
    mute.isOver = 1;
    commit.lapsedMuteIds.push(mute.id);
    plant.isReviewed = false;
    commit.announceChange(plant.row.id, 'plant');
  }
}
