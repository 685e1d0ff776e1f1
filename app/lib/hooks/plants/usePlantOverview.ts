import type { Alert } from '@biogas/core';
import { useAttention } from '../alerts/useAttention';
import { type LivePlant, type Resource, useAlerts, usePlants } from '../data';

export interface RankedPlant extends LivePlant {
  /** Whether a critical alert of its own lasts, acknowledged or not. */
  critical: boolean;
}

/** The signs of trouble, gravest first. */
const TROUBLES: ((plant: RankedPlant) => boolean)[] = [
  ({ critical }) => critical,
  ({ status, statusKnown, hasReported }) => status === 'offline' && statusKnown && hasReported,
  ({ openAlerts }) => openAlerts > 0,
  ({ status, statusKnown }) => status === 'stale' && statusKnown,
  ({ hasReported }) => !hasReported,
  () => true,
];

function rank(plant: RankedPlant): number {
  return TROUBLES.findIndex((applies) => applies(plant));
}

/** The plants, worst first, and the alerts that need attention. */
export function usePlantOverview(): { plants: Resource<RankedPlant[]>; attention: Resource<Alert[]> } {
  const plants = usePlants();
  const attention = useAttention();
  const acknowledged = useAlerts({ state: 'acknowledged', severity: 'critical' });
  const critical = new Set(
    [...(attention.data ?? []), ...(acknowledged.data ?? [])]
      .filter(({ severity, state }) => severity === 'critical' && state !== 'resolved')
      .map(({ plantId }) => plantId),
  );
  const data = plants.data
    ?.map((plant) => ({ ...plant, critical: critical.has(plant.id) }))
    .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name, undefined, { numeric: true }));
  return { plants: { ...plants, data }, attention };
}
