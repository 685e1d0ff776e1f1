import { currentValue, levelOf } from '@biogas/core';
import { useMemo, useSyncExternalStore } from 'react';
import type { ParameterInfo } from '../../stores/cache/queries';
import { useClockStore } from '../../stores/live/clockStore';
import { useLiveStore } from '../../stores/live/liveStore';

function isGreen(parameter: ParameterInfo): boolean {
  const latest = useLiveStore.getState().plants[parameter.plantId]?.values[parameter.id]?.latest ?? null;
  const { now, trusted } = useClockStore.getState();
  const current = trusted ? currentValue(latest, parameter.intervalMin, now) : null;
  return current !== null && levelOf(current, parameter) === 'optimal';
}

function watchValues(onChange: () => void): () => void {
  const stops = [useLiveStore, useClockStore].map((store) => store.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

/** The parameters that are out of range or have no current value. It redraws its caller only when they change. */
export function useTroubledIds(parameters: readonly ParameterInfo[]): string[] {
  // As text, so that equal lists are the same snapshot.
  const ids = useSyncExternalStore(watchValues, () =>
    JSON.stringify(parameters.filter((parameter) => !isGreen(parameter)).map(({ id }) => id)),
  );
  return useMemo(() => JSON.parse(ids) as string[], [ids]);
}
