import {
  type AlertCounts,
  alertCountsSchema,
  type AlertDetail,
  alertDetailSchema,
  type AlertPage,
  alertPageSchema,
  type AlertQuery,
} from '@biogas/core';
import { request, route } from './apiClient';

export type AlertFilter = Pick<AlertQuery, 'plantId' | 'state' | 'severity' | 'needsAttention'>;

export const alertService = {
  list: (params: Partial<AlertQuery>, signal?: AbortSignal): Promise<AlertPage> =>
    request(alertPageSchema, 'GET', '/alerts', { params, signal }),
  counts: (signal?: AbortSignal): Promise<AlertCounts> =>
    request(alertCountsSchema, 'GET', '/alerts/counts', { signal }),
  detail: (id: string, signal?: AbortSignal): Promise<AlertDetail> =>
    request(alertDetailSchema, 'GET', route`/alerts/${id}`, { signal }),
  acknowledge: (id: string, data: { note: string | null; actionId: string }): Promise<AlertDetail> =>
    request(alertDetailSchema, 'POST', route`/alerts/${id}/acknowledge`, { data }),
  resolve: (id: string): Promise<AlertDetail> => request(alertDetailSchema, 'POST', route`/alerts/${id}/resolve`),
};
