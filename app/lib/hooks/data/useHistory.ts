import { type History, SECOND, type Span } from '@biogas/core';
import { skipToken, useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { type HistoryRequest, readingService } from '../../services/readingService';
import { serverNow } from '../../stores/live/clockStore';
import { KEPT_OFFLINE, keys } from '../../stores/cache/queryClient';
import { type Resource, toResource, useResource } from './resource';

const GROWING_REFRESH_MS = 15 * SECOND;

/** One series, such as an alert's chart, kept for offline use. A span that has not ended yet keeps filling. */
export function useHistory(request: HistoryRequest | null): Resource<History> {
  return useResource(
    request
      ? {
          ...KEPT_OFFLINE,
          queryKey: keys.history(request),
          queryFn: ({ signal }) => readingService.history(request, signal),
          refetchInterval: () => request.to > serverNow() && GROWING_REFRESH_MS,
        }
      : { queryKey: [null], queryFn: skipToken },
  );
}

/**
 * Several series, in the order given, each with the span that it was fetched for. One with a `rollingName` keeps its
 * answer while its span moves on, and catches up at its next refresh.
 */
export function useHistories(requests: (HistoryRequest & { rollingName?: string })[]): Resource<History & Span>[] {
  const queries = requests.map(({ rollingName, ...request }): UseQueryOptions<History & Span> => {
    const { from, to } = request;
    return {
      queryKey: [...keys.history(rollingName ? { ...request, from: 0, to: 0 } : request), rollingName],
      queryFn: async ({ signal }) => ({ ...(await readingService.history(request, signal)), from, to }),
      refetchInterval: ({ state }) => (to > serverNow() || to !== (state.data?.to ?? to)) && GROWING_REFRESH_MS,
    };
  });
  return useQueries({ queries }).map(toResource);
}
