import { MAX_HOLD_MS, silentAfterMs, usableValue } from '@biogas/core';
import type { Commit } from './commit';
import type { PlantState } from './plantState';

// One steady sensor is no fault. This many noisy ones that agree to the last digit are.
const FEWEST_VALUES = 5;

const subjectOf = ({ row }: PlantState): string => `${row.id} frozen`;

/**
 * Call for each message. `previousTs` is the plant's newest reading before it. Only the plant's own
 * data counts as time without change, so an outage adds little, and a tag that lags behind adds nothing.
 */
export function noteValues({ memory }: PlantState, hasChanged: boolean, previousTs: number, ts: number): void {
  if (hasChanged) memory.steady = null;
  if (hasChanged || ts <= previousTs) return;
  const steady = (memory.steady ??= { since: previousTs, forMs: 0 });
  steady.forMs += Math.min(ts - previousTs, MAX_HOLD_MS);
}

function isFrozen({ memory: { steady, lastReadingAt }, parameters }: PlantState): boolean {
  if (!steady || steady.forMs < silentAfterMs(null)) return false;
  const stuck = parameters.filter(({ signal, intervalMin }) => {
    const value = usableValue(signal);
    const isStillSent = (lastReadingAt ?? Infinity) - signal.ts <= MAX_HOLD_MS;
    // A slow analyser's result is rightly repeated until its next.
    const isOverdue = steady.forMs >= silentAfterMs(intervalMin);
    return signal.hasChanged && isStillSent && isOverdue && value !== null && !Number.isInteger(value);
  });
  return stuck.length >= FEWEST_VALUES;
}

/** Raises and resolves the alert for a gateway that sends its last values again with fresh stamps. */
export function checkFrozen(commit: Commit, plant: PlantState, isReporting: boolean): void {
  const { memory, row } = plant;
  const { ledger, now } = commit;
  const since = memory.steady?.since ?? null;
  if (memory.frozenSince !== null && memory.frozenSince !== since) {
    memory.frozenSince = null;
    ledger.resolve(plant, subjectOf(plant), now, 'data_returned');
    commit.announceChange(row.id, 'plant');
  }
  if (memory.frozenSince !== null || since === null || !isReporting || !isFrozen(plant)) return;
  memory.frozenSince = since;
  const times = { startedAt: Math.min(since, now), openedAt: now };
  ledger.open(plant, { kind: 'values_frozen', subjectId: subjectOf(plant), severity: 'critical', ...times });
  commit.announceChange(row.id, 'plant');
}
