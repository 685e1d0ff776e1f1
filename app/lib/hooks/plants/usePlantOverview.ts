import { byName } from '@biogas/core';
import { type LivePlant, type Resource, useCriticalPlantIds, usePlants } from '../data';

export interface RankedPlant extends LivePlant {
  /** Whether a critical alert of its own lasts, acknowledged or not. */
  critical: boolean;
}

/** The signs of trouble, gravest first. */
const TROUBLES: ((plant: RankedPlant) => boolean)[] = [
  ({ critical }) => critical,
  ({ status, hasReported }) => status === 'offline' && hasReported,
  ({ frozenSince }) => frozenSince !== null,
  ({ openAlerts }) => openAlerts > 0,
  ({ status }) => status === 'stale',
  ({ hasReported }) => !hasReported,
  () => true,
];

function rank(plant: RankedPlant): number {
  return TROUBLES.findIndex((applies) => applies(plant));
}

/** The plants, worst first. */
export function usePlantOverview(): Resource<RankedPlant[]> {
  const plants = usePlants();
  const critical = useCriticalPlantIds();
  const data = plants.data
    ?.map((plant) => ({ ...plant, critical: critical.has(plant.id) }))
    .sort((a, b) => rank(a) - rank(b) || byName(a, b));
  return { ...plants, data };
}
