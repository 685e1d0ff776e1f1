import {
  type AlertDetail,
  alertDetailSchema,
  type Alert,
  type AlertKind,
  type AlertPage,
  alertPageSchema,
  type AlertQuery,
  alertSchema,
  LIMITS,
  type Resolution,
  type TimelineEntry,
  timelineEntrySchema,
} from '@biogas/core';
import { z } from 'zod';
import { request, route } from './apiClient';

export type AlertFilter = Pick<AlertQuery, 'plantId' | 'state' | 'severity' | 'needsAttention'>;

interface Acknowledgement {
  note: string | null;
  actionId: string;
  tappedAt: string | null;
}

/** A newer server may know more values than the type lists, and screens show those in general words. */
function growing<Known extends string>(): z.ZodType<Known> {
  return z.custom<Known>((value) => typeof value === 'string');
}

const growingFields = { kind: growing<AlertKind>(), resolution: growing<Resolution>().nullable() };
const page = alertPageSchema.extend({ items: alertSchema.extend(growingFields).array() });
const items = page.pick({ items: true });
const detail = alertDetailSchema.extend({
  ...growingFields,
  timeline: timelineEntrySchema.extend({ type: growing<TimelineEntry['type']>() }).array(),
});

/** Gives the alerts that are still there. */
async function acknowledgeAll(ids: string[], data: Acknowledgement): Promise<Alert[]> {
  const alerts: Alert[] = [];
  for (let start = 0; start < ids.length; start += LIMITS.alertsPerAcknowledgement) {
    const part = { ...data, ids: ids.slice(start, start + LIMITS.alertsPerAcknowledgement) };
    alerts.push(...(await request(items, 'POST', '/alerts/acknowledge', { data: part })).items);
  }
  return alerts;
}

export const alertService = {
  list: (params: Partial<AlertQuery>, signal?: AbortSignal): Promise<AlertPage> =>
    request(page, 'GET', '/alerts', { params, signal }),
  detail: (id: string, signal?: AbortSignal): Promise<AlertDetail> =>
    request(detail, 'GET', route`/alerts/${id}`, { signal }),
  acknowledgeAll,
  addNote: (id: string, data: { note: string; actionId: string }): Promise<AlertDetail> =>
    request(detail, 'POST', route`/alerts/${id}/notes`, { data }),
  resolve: (id: string, data: { note: string | null }): Promise<AlertDetail> =>
    request(detail, 'POST', route`/alerts/${id}/resolve`, { data }),
};
