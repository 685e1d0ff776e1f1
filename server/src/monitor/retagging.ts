import { LIMITS } from '@biogas/core';
import { formerTagsOf } from '../readings/series';
import { emptySignal, hasOwnReading, type Signal } from '../readings/signal';
import type { Channel, PlantState, WatchedParameter } from './plantState';

/** How many more unknown tags the plant has room for. */
export function unmappedRoom({ channels }: PlantState): number {
  const isListed = ({ tag, parameter, dismissed, signal }: Channel): boolean =>
    tag !== null && !parameter && !dismissed && hasOwnReading(signal);
  return LIMITS.unmappedTagsPerPlant - channels.filter(isListed).length;
}

/** The value that stands in until a parameter's new tag reports. */
function standIn(parameter: WatchedParameter | undefined, before: PlantState): Signal | undefined {
  if (!parameter || formerTagsOf(parameter).length === 0) return undefined;
  const last = before.parametersById.get(parameter.id)?.signal;
  return last && last.usableTs !== -Infinity ? { ...last, firstTs: -Infinity } : undefined;
}

/** After a change of set-up, a tag that has never reported holds its parameter's last value, or nothing. */
export function lendSignals(before: PlantState, plant: PlantState): void {
  for (const { signal, parameter } of plant.channels) {
    if (!hasOwnReading(signal)) Object.assign(signal, standIn(parameter, before) ?? emptySignal());
  }
}

/** Whether a parameter now shows other values than those that its rules have seen. */
export function hasOtherValues(before: WatchedParameter, after: WatchedParameter): boolean {
  if (hasOwnReading(after.signal)) return before.slot !== after.slot;
  return before.signal.usableTs !== after.signal.usableTs;
}

/** The channels at whose first reading some parameter's history passes from one tag to another. */
export function takeoverSlots({ parameters }: PlantState): number[] {
  return parameters.flatMap((parameter) => [...formerTagsOf(parameter), parameter].slice(1).map(({ slot }) => slot));
}
