import type { Alert, AlertCounts, TimelineEntry } from '@biogas/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedAcknowledgement } from '../../services/acknowledgementStorage';
import { type AlertFilter, alertService } from '../../services/alertService';
import { acknowledge, useAcknowledgementStore } from '../../stores/alerts/acknowledgementStore';
import { listAlerts, useAlertStore } from '../../stores/alerts/alertStore';
import { useConnectionStore } from '../../stores/live/connectionStore';
import { alertListQuery, alertTimelineQuery, recordAlertDetail } from '../../stores/cache/queries';
import { KEPT_OFFLINE, keys } from '../../stores/cache/queryClient';
import { nextSequence } from '../../stores/sequence';
import { criticalCounterpart } from '../../utils/alerts';
import { type Change, type Resource, useAction, useChange, useResource } from './resource';

export interface AlertList extends Resource<Alert[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** The timeline is null until it has been fetched, which offline it may never have been. */
export type AlertWithTimeline = Alert & { timeline: TimelineEntry[] | null };

/** Newest first, and live. Offline, a filter that was never fetched shows the saved alerts that match it. */
export function useAlerts(filter: AlertFilter = {}): AlertList {
  const query = useInfiniteQuery(alertListQuery(filter));
  const isOffline = useConnectionStore(({ status }) => status === 'offline');
  const askedAt = query.data?.pages[0]?.sequence ?? 0;
  const isCurrent = useConnectionStore(({ status, onlineFrom }) => status === 'online' && askedAt > onlineFrom);
  const alerts = useAlertStore(useShallow(({ known }) => listAlerts(known, query.data?.pages ?? [], filter)));
  // An empty list reads as "all is well", which only the server may say. Offline, the screens say that it is saved.
  const hasAnswer = query.data ? alerts.length > 0 || isCurrent || isOffline : isOffline && alerts.length > 0;
  const data = hasAnswer && !query.error?.isDenied ? alerts : undefined;
  return {
    data,
    error: query.error,
    isLoading: query.isLoading && !data,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

export function useAlertCounts(): Resource<AlertCounts> {
  return useResource({
    ...KEPT_OFFLINE,
    queryKey: keys.alertCounts,
    queryFn: ({ signal }) => alertService.counts(signal),
  });
}

/** An alert that any list has shown opens at once, offline too. */
export function useAlert(alertId: string): Resource<AlertWithTimeline> {
  const { data: timeline = null, error, isLoading, refetch } = useResource(alertTimelineQuery(alertId));
  const alert = useAlertStore(({ known }) => known[alertId]?.alert);
  const data = alert && !error?.isDenied ? { ...alert, timeline } : undefined;
  return { data, error, isLoading: isLoading && !data, refetch };
}

/** The critical alert that goes with a warning, while both last. */
export function useCriticalCounterpart(alert: Alert): Alert | undefined {
  return useAlertStore(({ known }) =>
    criticalCounterpart(
      alert,
      Object.values(known).map((held) => held.alert),
    ),
  );
}

/** Works offline. It succeeds once the acknowledgement is queued, and the queue reports the outcome in a notice. */
export function useAcknowledge(): Change<{ alert: Alert; note?: string | null }> {
  return useAction(({ alert, note }) => acknowledge(alert, note));
}

/** While this is set, the alert reads "Waiting to send". */
export function useWaitingAcknowledgement(alertId: string): Pick<QueuedAcknowledgement, 'note'> | null {
  return useAcknowledgementStore(
    useShallow(({ waiting }) => waiting.find((entry) => entry.alertId === alertId) ?? null),
  );
}

export function useWaitingCount(): number {
  return useAcknowledgementStore(({ waiting }) => waiting.length);
}

export function useResolveAlert(): Change<string> {
  return useChange(
    async (alertId) => {
      const sequence = nextSequence();
      recordAlertDetail(await alertService.resolve(alertId), sequence);
    },
    [keys.alertCounts, keys.plants],
  );
}
