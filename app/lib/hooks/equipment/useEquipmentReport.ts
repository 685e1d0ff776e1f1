import { type Equipment, isCurrent, SECOND } from '@biogas/core';
import { formatAge } from '../../utils/dates';
import { useNow, usePlants } from '../data';

/** Whether the collector's word on this item may be shown as live, whatever the plant's readings are like. */
export function useEquipmentReport({ plantId, reportedAt }: Equipment): { current: boolean; age: string | null } {
  const plant = usePlants().data?.find(({ id }) => id === plantId);
  const now = useNow(10 * SECOND);
  if (reportedAt === null) return { current: false, age: null };
  const isRecent = isCurrent(Date.parse(reportedAt), null, now);
  return {
    current: isRecent && !!plant?.statusKnown && !plant.frozenSince,
    age: isRecent ? null : formatAge(reportedAt, now),
  };
}
