import { HOUR, isAhead, isFarAhead, staleAfterMs } from '@biogas/core';
import { hasReported } from '../readings/signal';
import type { Commit } from './commit';
import { type PlantState, setRuleState } from './plantState';
import { updateStatus } from './silence';

/** Stamps that are stored already reach to `until`, and new ones will fall among them. */
export function noteMixedClocks({ memory }: PlantState, now: number, until: number): void {
  const earlier = memory.mixedClocks;
  const { from, to } = earlier && earlier.to > now - HOUR ? earlier : { from: now, to: now };
  memory.mixedClocks = { from: Math.min(from, now), to: Math.max(to, until) };
}

export function wasClockSetBack({ memory }: PlantState, now: number): boolean {
  return memory.lastContactAt !== null && isFarAhead(Math.max(memory.lastContactAt, memory.lastReadingAt ?? 0), now);
}

/**
 * Once the server's clock has gone back, what it remembers lies in the future: it would outrank every new
 * reading, and pass for current when the clock got there again. So it is dated anew, as just too old to be current.
 */
export function redate(commit: Commit, plant: PlantState): void {
  const { now } = commit;
  if (!wasClockSetBack(plant, now)) return;
  const { memory, row } = plant;
  const asOld = (ts: number, intervalMin: number | null = null): number =>
    isAhead(ts, now) ? now - staleAfterMs(intervalMin) : ts;

  for (const { signal, parameter } of plant.channels) {
    if (!isAhead(signal.ts, now)) continue;
    noteMixedClocks(plant, now, signal.stamp);
    signal.stamp = signal.ts = asOld(signal.ts, parameter?.intervalMin);
    signal.usableTs = Math.min(signal.usableTs, signal.ts);
    signal.usableArrivedAt = Math.min(signal.usableArrivedAt, now);
    signal.firstTs = Math.min(signal.firstTs, signal.ts);
  }
  commit.announceReadings(
    row.id,
    plant.parameters.filter(({ signal }) => hasReported(signal)),
  );
  for (const rule of plant.rules.values()) {
    const { state } = rule;
    if (state.phase === 'pending' && state.startedAt > now) setRuleState(plant, rule, { ...state, startedAt: now });
  }
  for (const [id, ts] of Object.entries(memory.equipmentTs)) memory.equipmentTs[id] = asOld(ts);
  for (const field of ['lastContactAt', 'lostAt', 'recoveredAt', 'staleSince', 'unusableSince'] as const) {
    memory[field] &&= Math.min(memory[field], now);
  }
  if (memory.refusal) memory.refusal.at = Math.min(memory.refusal.at, now);
  memory.timersRanUntil = asOld(memory.timersRanUntil);
  updateStatus(commit, plant);
  commit.announceChange(row.id, 'plant');
}
