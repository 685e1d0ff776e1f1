import { currentValue, floorTo, formatDuration, type Latest, type Level, levelOf, MINUTE } from '@biogas/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useClockStore } from '../../stores/live/clockStore';
import { isNewestValue, useConnectionStore } from '../../stores/live/connectionStore';
import { useLiveStore } from '../../stores/live/liveStore';
import { type ParameterInfo, sparklinesQuery } from '../../stores/cache/queries';
import { watchValues } from '../../stores/live/watchedPlants';
import { hourOf, lastMinuteOf, type Trail } from '../../stores/live/trail';

interface LiveValue {
  /** The newest reading, however old or bad. Unless `current` is set, show it only in grey with its `age`. */
  latest: Latest | null;
  /** The value that may be shown as live. There is none while the app is out of touch. */
  current: number | null;
  /** Null when there is no current value. */
  level: Level | null;
  /** "6 min". Set only for a reading that is old or bad, or may no longer be the newest. */
  age: string | null;
  /** The reading is only a repeat from a frozen collector, so the value is older than its `age`. */
  frozen: boolean;
}

/** Has the socket send every reading of a plant for as long as the caller is mounted. */
export function useWatchValues(plantId: string | null): void {
  useEffect(() => (plantId === null ? undefined : watchValues(plantId)), [plantId]);
}

/** Redraws its caller for this parameter's readings alone, and for the clock only once the value is old. */
export function useLiveValue(parameter: ParameterInfo | null | undefined): LiveValue {
  const held = useLiveStore(({ plants }) => parameter && plants[parameter.plantId]?.values[parameter.id]);
  const latest = held?.latest ?? null;
  // Purity comes for every plant, so that its card needs no more.
  const watchedId = useLiveStore(({ plants }) =>
    parameter && plants[parameter.plantId]?.purityId !== parameter.id ? parameter.plantId : null,
  );
  useWatchValues(watchedId);
  const isNewest = useConnectionStore((connection) => isNewestValue(connection, watchedId, held?.sequence));
  const frozen = useLiveStore(({ plants }) => Boolean(parameter && plants[parameter.plantId]?.frozen));
  const age = useClockStore(({ now }) => {
    if (!latest || (isNewest && currentValue(latest, parameter?.intervalMin ?? null, now) !== null)) return null;
    return formatDuration(now - Date.parse(latest.ts));
  });
  const current = age === null && !frozen ? (latest?.value ?? null) : null;
  return { latest, current, level: parameter && current !== null ? levelOf(current, parameter) : null, age, frozen };
}

/** The last hour, a minute to an entry. All rows of a plant share one call to the server. */
export function useSparkline({ plantId, id }: Pick<ParameterInfo, 'plantId' | 'id'>): Trail {
  useQuery({ ...sparklinesQuery(plantId), notifyOnChangeProps: [], retryOnMount: false });
  const trail = useLiveStore(({ plants }) => plants[plantId]?.trails?.[id]);
  // Readings move the hour along. The clock takes over only when they have missed a whole minute.
  const lastMinute = useClockStore(({ now }) =>
    Math.max(trail ? lastMinuteOf(trail) : 0, floorTo(now, MINUTE) - MINUTE),
  );
  return useMemo(() => hourOf(trail, lastMinute), [trail, lastMinute]);
}
