import { useMemo, useState } from 'react';
import { type ParameterInfo, useTroubledIds } from '../data';

interface LiveRows {
  rows: readonly ParameterInfo[];
  /** How many are out of range or grey now. */
  troubled: number;
}

/** So that no row moves under a finger, one that recovers keeps its place in the filter, and new ones join at the end. */
export function useLiveRows(parameters: readonly ParameterInfo[], filtered: boolean): LiveRows {
  const troubledIds = useTroubledIds(parameters);
  const [shownIds, setShownIds] = useState<string[]>([]);
  const joining = filtered ? troubledIds.filter((id) => !shownIds.includes(id)) : [];
  if (joining.length > 0) setShownIds([...shownIds, ...joining]);
  if (!filtered && shownIds.length > 0) setShownIds([]);
  const rows = useMemo(
    () => (filtered ? shownIds.flatMap((id) => parameters.find((one) => one.id === id) ?? []) : parameters),
    [filtered, parameters, shownIds],
  );
  return { rows, troubled: troubledIds.length };
}
