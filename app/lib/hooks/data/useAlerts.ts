import { type Alert, type AlertCounts, groupBy } from '@biogas/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { countStoredAcknowledgements } from '../../services/acknowledgementStorage';
import { type AlertFilter, alertService } from '../../services/alertService';
import { randomUUID } from '../../services/randomId';
import { acknowledge, useAcknowledgementStore, type WaitingByAlert } from '../../stores/alerts/acknowledgementStore';
import { type KnownAlerts, listAlerts, matches, useAlertStore } from '../../stores/alerts/alertStore';
import {
  type AlertExtras,
  alertListQuery,
  alertTimelineQuery,
  askForAlert,
  NEEDING_ATTENTION,
} from '../../stores/cache/alertQueries';
import { keys } from '../../stores/cache/queryClient';
import { isUpToDate, useConnectionStore } from '../../stores/live/connectionStore';
import { isActive } from '../../utils/alerts';
import { type Change, type Resource, useAction, useChange, useResource } from './resource';

export interface AlertList extends Resource<Alert[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** The extras are missing until they have been fetched, which offline they may never have been. */
export type AlertWithTimeline = Alert & Partial<AlertExtras>;

/** Newest first, and live. Offline, a filter that was never fetched shows the saved alerts that match it. */
export function useAlerts(filter: AlertFilter = {}): AlertList {
  // All that need attention are held anyway, so narrowing them takes no call.
  const query = useInfiniteQuery(alertListQuery(filter.needsAttention ? NEEDING_ATTENTION : filter));
  const isOffline = useConnectionStore(({ status }) => status === 'offline');
  const isCurrent = useConnectionStore((connection) => isUpToDate(connection, query.data?.pages[0]?.sequence));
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

// Every plant's card asks after each change, so the store is searched once for them all.
const activeIn = new WeakMap<KnownAlerts, { all: Alert[]; byPlant: Map<string, Alert[]> }>();

/** The store holds every alert that lasts or needs attention. A covered warning counts as part of its critical alert. */
function activeAlerts(known: KnownAlerts, filter: AlertFilter): Alert[] {
  let active = activeIn.get(known);
  if (!active) {
    const all = Object.values(known)
      .map(({ alert }) => alert)
      .filter((alert) => isActive(alert) && alert.coveredBy === null);
    activeIn.set(known, (active = { all, byPlant: groupBy(all, ({ plantId }) => plantId) }));
  }
  const alerts = filter.plantId === undefined ? active.all : (active.byPlant.get(filter.plantId) ?? []);
  return alerts.filter((alert) => matches(alert, filter));
}

/** Those that last or need attention, in no order. */
export function useActiveAlerts(filter: AlertFilter): Alert[] {
  return useAlertStore(useShallow(({ known }) => activeAlerts(known, filter)));
}

/** Counted from the same alerts as the lists, so that the two never differ. Redraws only when a count changes. */
export function useAlertCounts(filter: AlertFilter = {}): Pick<AlertCounts, 'needsAttention' | 'critical'> {
  return useAlertStore(
    useShallow(({ known }) => {
      const alerts = activeAlerts(known, { ...filter, needsAttention: true });
      return {
        needsAttention: alerts.length,
        critical: alerts.filter(({ severity }) => severity === 'critical').length,
      };
    }),
  );
}

/** The plants where a critical alert lasts, answered or not. */
export function useCriticalPlantIds(): ReadonlySet<string> {
  return useAlertStore(
    useShallow(({ known }) => {
      const lasting = activeAlerts(known, { severity: 'critical' }).filter(({ state }) => state !== 'resolved');
      return new Set(lasting.map(({ plantId }) => plantId).sort());
    }),
  );
}

/** An alert as the app holds it, with no call to the server. */
export function useKnownAlert(alertId: string | null): Alert | undefined {
  return useAlertStore(({ known }) => known[alertId ?? '']?.alert);
}

/** An alert that any list has shown opens at once, offline too. */
export function useAlert(alertId: string): Resource<AlertWithTimeline> {
  const { data: extras, error, isLoading, refetch } = useResource(alertTimelineQuery(alertId));
  const alert = useKnownAlert(alertId);
  const data = alert && !error?.isDenied ? { ...alert, ...extras } : undefined;
  return { data, error, isLoading: isLoading && !data, refetch };
}

/** Works offline. It succeeds once the acknowledgement is queued, and the queue reports the outcome in a notice. */
export function useAcknowledge(): Change<{ alerts: Alert[]; note?: string | null }> {
  return useAction(({ alerts, note }) => acknowledge(alerts, note));
}

/** The alerts that read "Waiting to send", with the acknowledgement that each is waiting in. */
export function useWaitingAcknowledgements(): WaitingByAlert {
  return useAcknowledgementStore(({ byAlert }) => byAlert);
}

export function useWaitingCount(): number {
  return useAcknowledgementStore(({ entries }) => entries.length);
}

/** For Sign-in: how many acknowledgements on this device are waiting for their account to come back. */
export function useStrandedCount(): number {
  const options = { queryKey: keys.strandedAcknowledgements, queryFn: countStoredAcknowledgements, gcTime: 0 };
  return useResource(options).data ?? 0;
}

export function useAddNote(alertId: string): Change<{ note: string }> {
  const unconfirmed = useRef<{ note: string; actionId: string }>(null);
  return useChange(
    async ({ note }) => {
      // The same note again, after an answer that was lost, counts once.
      const input = unconfirmed.current?.note === note ? unconfirmed.current : { note, actionId: randomUUID() };
      unconfirmed.current = input;
      await askForAlert(alertId, () => alertService.addNote(alertId, input));
      unconfirmed.current = null;
    },
    [keys.alertTimeline(alertId)],
  );
}

export function useResolveAlert(alertId: string): Change<{ note: string | null }, unknown> {
  return useChange(
    (input) => askForAlert(alertId, () => alertService.resolve(alertId, input)),
    [keys.alertTimeline(alertId), keys.plants],
  );
}
