import { isBacklogUnderWay, isFromBacklog, supersedes } from '@biogas/core';
import type { PlantState } from './plantState';

/** Whether a reading or an equipment report is the newest. `lead` is that of its request's clock. */
export function takesOver(
  { memory }: PlantState,
  stamp: number,
  lead: number,
  newestStamp: number,
  now: number,
): boolean {
  if (isFromBacklog(stamp, newestStamp, now)) memory.backlogAt = now;
  return supersedes(stamp, lead > 0 || isBacklogUnderWay(memory.backlogAt, now), newestStamp, now);
}
