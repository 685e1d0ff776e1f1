import { useMemo, useState } from 'react';
import { type ParameterInfo, useTroubledIds } from '../data';

interface LiveRows {
  rows: readonly ParameterInfo[];
  /** How many are out of range or grey now. */
  troubled: number;
}

/** So that no row moves under a finger, one that recovers keeps its place in the filter, and new ones join at the end. */
export function useLiveRows(parameters: readonly ParameterInfo[], filtered: boolean): LiveRows {
  const { troubled, unheard } = useTroubledIds(parameters);
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const joining = filtered ? troubled.filter((id) => !keptIds.includes(id)) : [];
  if (joining.length > 0) setKeptIds([...keptIds, ...joining]);
  if (!filtered && keptIds.length > 0) setKeptIds([]);
  const rows = useMemo(() => {
    if (!filtered) return parameters;
    // The unheard are not kept, or one lost connection would leave every row in the filter.
    return [...new Set([...keptIds, ...unheard])].flatMap((id) => parameters.find((one) => one.id === id) ?? []);
  }, [filtered, parameters, keptIds, unheard]);
  return { rows, troubled: troubled.length + unheard.length };
}
