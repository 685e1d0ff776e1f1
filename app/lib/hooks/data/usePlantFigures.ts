import { DASHBOARD_PERIODS, type DashboardPeriod } from '@biogas/core';
import { useQueries } from '@tanstack/react-query';
import { type DashboardFigures, dashboardQuery } from '../../stores/cache/queries';
import type { Resource } from './resource';
import { useDashboard } from './usePlants';

const PERIODS = Object.keys(DASHBOARD_PERIODS) as DashboardPeriod[];

interface PlantFigures {
  ofPeriod: Resource<DashboardFigures>;
  /** For what is the same in every period, so that it stays when the chosen one was never saved. */
  newest: DashboardFigures | undefined;
}

export function usePlantFigures(plantId: string, period: DashboardPeriod): PlantFigures {
  const ofPeriod = useDashboard(plantId, period);
  const held = useQueries({ queries: PERIODS.map((one) => ({ ...dashboardQuery(plantId, one), enabled: false })) });
  const [newest] = [ofPeriod, ...held]
    .flatMap(({ data }) => data ?? [])
    .sort((a, b) => b.computedAt.localeCompare(a.computedAt));
  return { ofPeriod, newest: ofPeriod.error?.isDenied ? undefined : newest };
}
