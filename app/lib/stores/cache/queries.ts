import type { Dashboard, DashboardPeriod, Parameter, Plant } from '@biogas/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import { parameterService } from '../../services/parameterService';
import { plantService } from '../../services/plantService';
import { readingService } from '../../services/readingService';
import { type Named, toldApart } from '../../utils/names';
import { forgetTrail, keepTrails, recordParameters, recordPlants, recordSparklines } from '../live/liveStore';
import { KEPT_OFFLINE, keys, queryClient, refreshSoon } from './queryClient';
import { nextSequence } from '../sequence';

// These answers carry facts that the socket also sends. Those go to the stores, and the query keeps the rest.

export type ParameterInfo = Omit<Parameter, 'latest'> & Named;
export type PlantInfo = Omit<Plant, 'status' | 'lastReadingAt' | 'purity' | 'purityParameter'> &
  Named & {
    purityParameter: ParameterInfo | null;
  };
export type DashboardFigures = Omit<Dashboard, 'purity' | 'lastReadingAt'>;

function parameterInfo({ latest, ...info }: Parameter): ParameterInfo {
  return info;
}

function plantInfo({ status, lastReadingAt, purity, purityParameter, ...info }: Plant): PlantInfo {
  return { ...info, purityParameter: purityParameter && parameterInfo(purityParameter) };
}

export const plantsQuery: UseQueryOptions<PlantInfo[]> = {
  ...KEPT_OFFLINE,
  queryKey: keys.plants,
  async queryFn({ signal }) {
    const sequence = nextSequence();
    const plants = await plantService.list(signal);
    recordPlants(plants, sequence);
    return toldApart(plants.map(plantInfo), ({ siteCode }) => siteCode);
  },
};

/** A trail only ever widens, so that of a parameter which now shows other readings must start again. */
function renewTrails(plantId: string, parameters: Parameter[]): void {
  const held = new Map(
    queryClient.getQueryData<ParameterInfo[]>(keys.parameters(plantId))?.map((old) => [old.id, old]),
  );
  for (const { id, tag, kind, unit } of parameters) {
    const old = held.get(id);
    if (!old || (old.tag === tag && old.kind === kind && old.unit === unit)) continue;
    forgetTrail(plantId, id);
    refreshSoon(keys.sparklines(plantId));
  }
}

export function parametersQuery(plantId: string): UseQueryOptions<ParameterInfo[]> {
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.parameters(plantId),
    async queryFn({ signal }) {
      const sequence = nextSequence();
      const parameters = await parameterService.list(plantId, signal);
      recordParameters(parameters, sequence);
      renewTrails(plantId, parameters);
      return toldApart(parameters.map(parameterInfo), ({ tag }) => tag);
    },
  };
}

export function sparklinesQuery(plantId: string): UseQueryOptions<null> {
  return {
    queryKey: keys.sparklines(plantId),
    async queryFn({ signal }) {
      keepTrails(plantId);
      recordSparklines(plantId, await readingService.sparklines(plantId, signal));
      return null;
    },
  };
}

export function dashboardQuery(plantId: string, period: DashboardPeriod): UseQueryOptions<DashboardFigures> {
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.dashboard(plantId, period),
    async queryFn({ signal }) {
      const { purity, lastReadingAt, ...figures } = await readingService.dashboard(plantId, period, signal);
      return figures;
    },
  };
}
