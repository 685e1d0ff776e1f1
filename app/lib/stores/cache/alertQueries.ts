import { type Alert, type AlertDetail, type AlertPage, LIMITS } from '@biogas/core';
import {
  hashKey,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { type AlertFilter, alertService } from '../../services/alertService';
import type { ApiError } from '../../services/apiError';
import { type AlertIdPage, forgetAlerts, matches, recordAlerts } from '../alerts/alertStore';
import { nextSequence } from '../sequence';
import { KEPT_OFFLINE, keys, queryClient } from './queryClient';

// The alerts in these answers go to the alert store, and the query keeps the rest.

/** What only an alert's own page is told. */
export type AlertExtras = Omit<AlertDetail, keyof Alert>;

export const NEEDING_ATTENTION: AlertFilter = { needsAttention: true };

/** Between them, every alert that lasts or needs attention. They are followed whichever screen is open. */
export const CURRENT_ALERTS: AlertFilter[] = [
  NEEDING_ATTENTION,
  { needsAttention: false, state: 'acknowledged' },
  { needsAttention: false, state: 'open' },
];

function isOnScreen(alertId: string): boolean {
  return (
    queryClient
      .getQueryCache()
      .get(hashKey(keys.alertTimeline(alertId)))
      ?.isActive() ?? false
  );
}

/**
 * Forgets what was held before a page was asked for, and would be on it if it were still true. An alert
 * whose own page is open stays until that is refetched, so that a half-typed note is not lost.
 */
function forgetUnlisted(filter: AlertFilter, page: AlertPage, isFirstPage: boolean, askedAt: number): void {
  const listed = new Set(page.items.map(({ id }) => id));
  const oldest = (page.nextCursor && page.items.at(-1)?.startedAt) || '';
  const newest = page.items[0]?.startedAt ?? '';
  const isWithin = ({ startedAt }: Alert): boolean => startedAt > oldest && (isFirstPage || startedAt < newest);
  forgetAlerts(
    (alert, sequence) =>
      sequence < askedAt && !listed.has(alert.id) && matches(alert, filter) && isWithin(alert) && !isOnScreen(alert.id),
  );
}

export function alertListQuery(
  filter: AlertFilter,
): UseInfiniteQueryOptions<AlertIdPage, ApiError, InfiniteData<AlertIdPage>, QueryKey, string | null> {
  const limit = filter.needsAttention === undefined ? undefined : LIMITS.alertsPerPage;
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.alertList(filter),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    async queryFn({ pageParam, signal }) {
      const sequence = nextSequence();
      const page = await alertService.list({ ...filter, limit, cursor: pageParam ?? undefined }, signal);
      recordAlerts(page.items.map((alert) => ({ alert, sequence })));
      forgetUnlisted(filter, page, pageParam === null, sequence);
      return { ids: page.items.map(({ id }) => id), nextCursor: page.nextCursor, sequence };
    },
  };
}

/** Makes a call that answers with one alert in full, and takes the alert in. */
export async function askForAlert(alertId: string, ask: () => Promise<AlertDetail>): Promise<AlertExtras> {
  const sequence = nextSequence();
  const { timeline, delayMin, ...alert } = await ask().catch((error: ApiError) => {
    if (error.status === 404) forgetAlerts(({ id }) => id === alertId);
    throw error;
  });
  recordAlerts([{ alert, sequence }]);
  return { timeline, delayMin };
}

export function alertTimelineQuery(alertId: string): UseQueryOptions<AlertExtras> {
  return {
    ...KEPT_OFFLINE,
    queryKey: keys.alertTimeline(alertId),
    queryFn: ({ signal }) => askForAlert(alertId, () => alertService.detail(alertId, signal)),
  };
}
