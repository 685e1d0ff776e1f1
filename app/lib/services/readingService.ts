import {
  type Dashboard,
  type DashboardPeriod,
  dashboardSchema,
  type History,
  historySchema,
  type Sparklines,
  sparklinesSchema,
  toIso,
} from '@biogas/core';
import { request, route } from './apiClient';

export interface HistoryRequest {
  plantId: string;
  parameterId: string;
  /** Epoch milliseconds; `to` is excluded. */
  from: number;
  to: number;
  /** Seconds. */
  bucket?: number;
}

export const readingService = {
  history: ({ plantId, from, to, ...rest }: HistoryRequest, signal?: AbortSignal): Promise<History> =>
    request(historySchema, 'GET', route`/plants/${plantId}/readings`, {
      params: { ...rest, from: toIso(from), to: toIso(to) },
      signal,
    }),
  sparklines: (plantId: string, signal?: AbortSignal): Promise<Sparklines> =>
    request(sparklinesSchema, 'GET', route`/plants/${plantId}/sparklines`, { signal }),
  dashboard: (plantId: string, period: DashboardPeriod, signal?: AbortSignal): Promise<Dashboard> =>
    request(dashboardSchema, 'GET', route`/plants/${plantId}/dashboard`, { params: { period }, signal }),
};
