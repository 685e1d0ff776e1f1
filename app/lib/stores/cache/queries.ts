import {
  type AlertDetail,
  type Dashboard,
  type DashboardPeriod,
  LIMITS,
  type Parameter,
  type Plant,
  type TimelineEntry,
} from '@biogas/core';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import { type AlertFilter, alertService } from '../../services/alertService';
import type { ApiError } from '../../services/apiError';
import { parameterService } from '../../services/parameterService';
import { plantService } from '../../services/plantService';
import { readingService } from '../../services/readingService';
import { type AlertIdPage, forgetAlerts, reachOf, recordAlerts, useAlertStore } from '../alerts/alertStore';
import { keepTrails, recordParameters, recordPlants, recordSparklines } from '../live/liveStore';
import { KEPT_OFFLINE, keys, queryClient } from './queryClient';
import { nextSequence } from '../sequence';

// These answers carry facts that the socket also sends. Those go to the stores, and the query keeps the rest.

export type ParameterInfo = Omit<Parameter, 'latest'>;
export type PlantInfo = Omit<Plant, 'status' | 'lastReadingAt' | 'purity' | 'purityParameter'> & {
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
    return plants.map(plantInfo);
  },
};

export function parametersQuery(plantId: string): UseQueryOptions<ParameterInfo[]> {
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.parameters(plantId),
    async queryFn({ signal }) {
      const sequence = nextSequence();
      const parameters = await parameterService.list(plantId, signal);
      recordParameters(parameters, sequence);
      return parameters.map(parameterInfo);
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

export function alertListQuery(
  filter: AlertFilter,
): UseInfiniteQueryOptions<AlertIdPage, ApiError, InfiniteData<AlertIdPage>, QueryKey, string | null> {
  // The server pages by time, so on a short page a flood of warnings would hide an older critical alert.
  const limit = filter.needsAttention ? LIMITS.alertsPerPage : undefined;
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.alertList(filter),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    async queryFn({ pageParam, signal }) {
      const sequence = nextSequence();
      const { items, nextCursor } = await alertService.list(
        { ...filter, limit, cursor: pageParam ?? undefined },
        signal,
      );
      recordAlerts(items, sequence);
      return { ids: items.map(({ id }) => id), nextCursor, sequence };
    },
  };
}

export function alertTimelineQuery(alertId: string): UseQueryOptions<TimelineEntry[]> {
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.alertTimeline(alertId),
    async queryFn({ signal }) {
      const sequence = nextSequence();
      const { timeline, ...alert } = await alertService.detail(alertId, signal);
      recordAlerts([alert], sequence);
      return timeline;
    },
  };
}

/**
 * Given the list of alerts that need attention, forgets those that were settled while the socket was
 * down, since what is held of them is wrong. One whose detail is open is being refetched anyway.
 */
export function forgetSettledAlerts(page: AlertIdPage): void {
  const reach = reachOf(useAlertStore.getState().known, page);
  const isOnScreen = (id: string): boolean =>
    queryClient.getQueryCache().find({ queryKey: keys.alertTimeline(id), type: 'active' }) !== undefined;
  forgetAlerts(
    ({ id, needsAttention, startedAt }, sequence) =>
      needsAttention && sequence < page.sequence && startedAt > reach && !page.ids.includes(id) && !isOnScreen(id),
  );
}

/** Takes in the answer to an acknowledgement or a resolution. */
export function recordAlertDetail({ timeline, ...alert }: AlertDetail, sequence: number): void {
  recordAlerts([alert], sequence);
  queryClient.setQueryData<TimelineEntry[]>(keys.alertTimeline(alert.id), (held) =>
    held && held.length < timeline.length ? timeline : undefined,
  );
}
