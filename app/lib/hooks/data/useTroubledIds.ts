import { currentValue, levelOf } from '@biogas/core';
import { useMemo, useSyncExternalStore } from 'react';
import type { ParameterInfo } from '../../stores/cache/queries';
import { useClockStore } from '../../stores/live/clockStore';
import { isNewestValue, useConnectionStore } from '../../stores/live/connectionStore';
import { useLiveStore } from '../../stores/live/liveStore';

interface TroubledIds {
  /** Out of range, old, bad or frozen. */
  troubled: string[];
  /** Grey only because the app has yet to hear of them. */
  unheard: string[];
}

function sortOut(parameters: readonly ParameterInfo[]): TroubledIds {
  const { plants } = useLiveStore.getState();
  const ids: TroubledIds = { troubled: [], unheard: [] };
  for (const parameter of parameters) {
    const plant = plants[parameter.plantId];
    const held = plant?.values[parameter.id];
    const watchedId = plant?.purityId === parameter.id ? null : parameter.plantId;
    const current = currentValue(held?.latest ?? null, parameter.intervalMin, useClockStore.getState().now);
    if (plant?.frozen || current === null || levelOf(current, parameter) !== 'optimal') ids.troubled.push(parameter.id);
    else if (!isNewestValue(useConnectionStore.getState(), watchedId, held?.sequence)) ids.unheard.push(parameter.id);
  }
  return ids;
}

function watchValues(onChange: () => void): () => void {
  const stops = [useLiveStore, useClockStore, useConnectionStore].map((store) => store.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

/** The parameters whose tiles are not green. It redraws its caller only when they change. */
export function useTroubledIds(parameters: readonly ParameterInfo[]): TroubledIds {
  // As text, so that equal lists are the same snapshot.
  const ids = useSyncExternalStore(watchValues, () => JSON.stringify(sortOut(parameters)));
  return useMemo(() => JSON.parse(ids) as TroubledIds, [ids]);
}
