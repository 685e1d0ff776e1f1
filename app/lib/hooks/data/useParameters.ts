import { type Parameter, type ParameterInput, type ParameterPatch, SECOND, type UnmappedTag } from '@biogas/core';
import { useQueries } from '@tanstack/react-query';
import { parameterService } from '../../services/parameterService';
import { type ParameterInfo, parametersQuery } from '../../stores/cache/queries';
import { keys, plantAndItsAlerts } from '../../stores/cache/queryClient';
import { type Change, type Resource, toResource, useChange, useResource } from './resource';
import { useCreation } from './useCreation';

/** Without their values, so that readings leave the list alone. Each row calls `useLiveValue`. */
export function useParameters(plantId: string | undefined): Resource<ParameterInfo[]> {
  return useResource({ ...parametersQuery(plantId ?? ''), enabled: !!plantId });
}

/** The parameters of several plants, in the order given. */
export function useParametersOfPlants(plantIds: string[]): Resource<ParameterInfo[]>[] {
  return useQueries({ queries: plantIds.map(parametersQuery) }).map(toResource);
}

/** The socket tells of a new unmapped tag, but carries none of its values. */
const UNMAPPED_REFRESH_MS = 5 * SECOND;

export function useUnmappedTags(plantId: string, isInView: boolean): Resource<UnmappedTag[]> {
  return useResource({
    queryKey: keys.unmappedTags(plantId),
    queryFn: ({ signal }) => parameterService.unmappedTags(plantId, signal),
    staleTime: 0,
    refetchInterval: ({ state }) => isInView && Boolean(state.data?.length) && UNMAPPED_REFRESH_MS,
  });
}

export function useDismissTag(plantId: string): Change<string> {
  return useChange((tag) => parameterService.dismissTag(plantId, tag), [keys.unmappedTags(plantId), keys.plants]);
}

export function useCreateParameter(plantId: string): Change<ParameterInput, Parameter> {
  return useCreation(
    (input, actionId) => parameterService.create(plantId, input, actionId),
    parameterService.update,
    plantAndItsAlerts(plantId),
  );
}

export function useUpdateParameter(plantId: string): Change<ParameterPatch & { id: string }, Parameter> {
  return useChange(({ id, ...patch }) => parameterService.update(id, patch), plantAndItsAlerts(plantId));
}

export function useDeleteParameter(plantId: string): Change<string> {
  return useChange(parameterService.remove, plantAndItsAlerts(plantId));
}
