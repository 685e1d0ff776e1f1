import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../../services/apiError';
import { backOffMs } from '../../services/liveSocket';
import { queryClient, refresh } from '../cache/queryClient';

/**
 * Refetches everything, and calls `onDone` once each of the `needed` queries has been answered or is no
 * longer in use. One that fails is tried again. Gives the function that gives up.
 */
export function catchUp(needed: QueryKey[], onDone: () => void): () => void {
  const cache = queryClient.getQueryCache();
  const queries = needed.flatMap((key) => (cache.get(hashKey(key)) as Query | undefined) ?? []);
  const failures = new Map(queries.filter((query) => query.isActive()).map((query) => [query, 0]));
  const retries = new Map<Query, ReturnType<typeof setTimeout>>();

  function retry(query: Query, count: number): void {
    failures.set(query, count + 1);
    clearTimeout(retries.get(query));
    const refetch = (): void =>
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    retries.set(query, setTimeout(refetch, backOffMs(count)));
  }

  function stop(): void {
    unsubscribe();
    retries.forEach((timer) => clearTimeout(timer));
  }

  const unsubscribe = cache.subscribe((event) => {
    const query = event.query as Query;
    const count = failures.get(query);
    if (count === undefined) return;
    const outcome = event.type === 'updated' ? event.action.type : null;
    const { error } = query.state;
    if (outcome === 'error' && !(error instanceof ApiError && error.isDenied)) return retry(query, count);
    if (outcome === 'success' || outcome === 'error' || !query.isActive()) failures.delete(query);
    if (failures.size > 0) return;
    stop();
    onDone();
  });
  // This drops the calls under way, so every answer from here on was asked for after subscribing.
  void refresh();
  return stop;
}
