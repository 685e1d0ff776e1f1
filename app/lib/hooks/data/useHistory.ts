import { type History, SECOND } from '@biogas/core';
import { skipToken, useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { type HistoryRequest, readingService } from '../../services/readingService';
import { serverNow } from '../../stores/live/clockStore';
import { KEPT_OFFLINE, keys } from '../../stores/cache/queryClient';
import { type Resource, toResource, useResource } from './resource';

const GROWING_REFRESH_MS = 15 * SECOND;

function historyQuery(request: HistoryRequest): UseQueryOptions<History> {
  return {
    queryKey: keys.history(request),
    queryFn: ({ signal }) => readingService.history(request, signal),
    refetchInterval: () => request.to > serverNow() && GROWING_REFRESH_MS,
  };
}

/** One series, such as an alert's chart, kept for offline use. A span that has not ended yet keeps filling. */
export function useHistory(request: HistoryRequest | null): Resource<History> {
  return useResource(
    request ? { ...historyQuery(request), ...KEPT_OFFLINE } : { queryKey: [null], queryFn: skipToken },
  );
}

/** Several series, in the order given. */
export function useHistories(requests: HistoryRequest[]): Resource<History>[] {
  return useQueries({ queries: requests.map(historyQuery) }).map(toResource);
}
