import { type DashboardPeriod, DAY, MINUTE, SECOND } from '@biogas/core';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { AlertFilter } from '../../services/alertService';
import { ApiError } from '../../services/apiError';
import type { HistoryRequest } from '../../services/readingService';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { offline?: boolean };
  }
}

/** Spread into a query's options to keep its answer in the offline cache. */
export const KEPT_OFFLINE = { meta: { offline: true }, gcTime: 14 * DAY } as const;

// The socket says when to refetch and when the server is out of reach, so the library's own guesses are off.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const keys = {
  plants: ['plants'],
  /** Covers everything of one plant. */
  plant: (plantId: string) => ['plant', plantId] as const,
  parameters: (plantId: string) => ['plant', plantId, 'parameters'] as const,
  sparklines: (plantId: string) => ['plant', plantId, 'sparklines'] as const,
  unmappedTags: (plantId: string) => ['plant', plantId, 'unmappedTags'] as const,
  equipment: (plantId: string) => ['plant', plantId, 'equipment'] as const,
  rules: (plantId: string) => ['plant', plantId, 'rules'] as const,
  dashboards: (plantId: string) => ['plant', plantId, 'dashboard'] as const,
  dashboard: (plantId: string, period: DashboardPeriod) => ['plant', plantId, 'dashboard', period] as const,
  histories: (plantId: string) => ['plant', plantId, 'history'] as const,
  history: (request: HistoryRequest) => ['plant', request.plantId, 'history', request] as const,
  alerts: ['alerts'],
  alertLists: ['alerts', 'list'],
  alertList: (filter: AlertFilter) => ['alerts', 'list', filter] as const,
  alertTimelines: ['alerts', 'timeline'],
  alertTimeline: (alertId: string) => ['alerts', 'timeline', alertId] as const,
  strandedAcknowledgements: ['strandedAcknowledgements'],
  reports: ['reports'],
  reportList: (plantId?: string) => ['reports', plantId ?? 'all'] as const,
  report: (reportId: string) => ['reports', 'one', reportId] as const,
  members: ['members'],
  invites: ['invites'],
  signUpStatus: (server: string) => ['signUpStatus', server] as const,
} as const;

/** What a change to a plant's set-up touches: ranges drive its rules, and so its alerts and its card. */
export function plantAndItsAlerts(plantId: string): QueryKey[] {
  return [keys.plant(plantId), keys.plants, keys.alerts];
}

/** Refetches what is on screen and marks the rest as stale. A call under way may predate the change, so it is dropped. */
export async function refresh(queryKey: QueryKey = []): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const dueRefreshes = new Map<string, ReturnType<typeof setTimeout>>();
const refreshedAt = new Map<string, number>();

/**
 * One refetch for a burst of changes, and at least `gapMs` after the last such one. It lets a call under way
 * finish, so that a slow link still gets answers.
 */
export function refreshSoon(queryKey: QueryKey, delayMs = SECOND / 4, gapMs = 0): void {
  const id = hashKey([queryKey, delayMs, gapMs]);
  if (dueRefreshes.has(id)) return;
  const run = (): void => {
    dueRefreshes.delete(id);
    if (queryClient.isFetching({ queryKey }) > 0) return refreshSoon(queryKey, delayMs, gapMs);
    if (gapMs > 0) refreshedAt.set(id, performance.now());
    void queryClient.invalidateQueries({ queryKey });
  };
  const restMs = (refreshedAt.get(id) ?? -Infinity) + gapMs - performance.now();
  dueRefreshes.set(id, setTimeout(run, Math.max(delayMs, restMs)));
}

/** Only the timelines that have been opened, so that a storm of alerts sets no timer for each. */
export function refreshTimelines(alertIds: string[]): void {
  const changed = new Set<unknown>(alertIds);
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: keys.alertTimelines })) {
    if (changed.has(queryKey.at(-1))) refreshSoon(queryKey);
  }
}

/** Saved data whose refetch failed shows no Retry, so it is tried again at once. A Retry button gets a minute first. */
export function retryFailedQueries(): void {
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state: { error, errorUpdatedAt, data } }) =>
      error instanceof ApiError && error.isTemporary && (data !== undefined || Date.now() - errorUpdatedAt > MINUTE),
  });
}

export function clearQueries(): void {
  dueRefreshes.forEach((timer) => clearTimeout(timer));
  dueRefreshes.clear();
  refreshedAt.clear();
  queryClient.clear();
}
