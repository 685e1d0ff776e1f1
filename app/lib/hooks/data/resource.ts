import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiError, toApiError } from '../../services/apiError';
import { isOffline, OFFLINE_REASON } from '../../stores/live/connectionStore';
import { refresh } from '../../stores/cache/queryClient';

/** Something fetched. Show `data` if there is any, else `error` with Retry, else a spinner. */
export interface Resource<T> {
  data: T | undefined;
  /** Why the last call failed. Cached `data` stays beside it, unless access has gone. */
  error: ApiError | null;
  /** A call is under way, and there is nothing to show yet. */
  isLoading: boolean;
  /** Retry, or pull to refresh. Never rejects. */
  refetch: () => Promise<unknown>;
}

/** A change on the server: `mutateAsync(input)`, `isPending` and `error`, whose `fields` name the fields at fault. */
export type Change<Input = void, Result = void> = UseMutationResult<Result, ApiError, Input>;

export function toResource<T>(query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isLoading' | 'refetch'>): Resource<T> {
  const { data, error, isLoading, refetch } = query;
  return { data: error?.isDenied ? undefined : data, error, isLoading, refetch };
}

export function useResource<T>(options: UseQueryOptions<T>): Resource<T> {
  return toResource(useQuery(options));
}

/** One item of a list, or the error that it is gone. */
export function itemOf<T extends { id: string }>(list: Resource<T[]>, id: string, goneMessage: string): Resource<T> {
  const data = list.data?.find((item) => item.id === id);
  const isGone = list.data !== undefined && data === undefined;
  return { ...list, data, error: list.error ?? (isGone ? new ApiError(goneMessage, 404) : null) };
}

/** An action whose every failure is an `ApiError`. */
export function useAction<Input = void, Result = void>(act: (input: Input) => Promise<Result>): Change<Input, Result> {
  return useMutation({
    mutationFn: (input: Input) =>
      act(input).catch((error: unknown) => {
        throw toApiError(error);
      }),
  });
}

/** Refused while offline. It settles once the queries it affects are fresh, so a list shows the change on going back. */
export function useChange<Input = void, Result = void>(
  send: (input: Input) => Promise<Result>,
  affected: QueryKey[] = [],
): Change<Input, Result> {
  return useAction(async (input: Input) => {
    if (isOffline()) throw new ApiError(OFFLINE_REASON);
    const result = await send(input);
    await Promise.all(affected.map(refresh));
    return result;
  });
}
