import {
  type Parameter,
  type ParameterInput,
  type ParameterPatch,
  parameterSchema,
  type UnmappedTag,
  unmappedTagSchema,
} from '@biogas/core';
import { command, request, route } from './apiClient';

export const parameterService = {
  list: (plantId: string, signal?: AbortSignal): Promise<Parameter[]> =>
    request(parameterSchema.array(), 'GET', route`/plants/${plantId}/parameters`, { signal }),
  create: (plantId: string, data: ParameterInput, actionId: string): Promise<Parameter> =>
    request(parameterSchema, 'POST', route`/plants/${plantId}/parameters`, { data, params: { actionId } }),
  update: (id: string, data: ParameterPatch): Promise<Parameter> =>
    request(parameterSchema, 'PATCH', route`/parameters/${id}`, { data }),
  remove: (id: string): Promise<void> => command('DELETE', route`/parameters/${id}`),
  unmappedTags: (plantId: string, signal?: AbortSignal): Promise<UnmappedTag[]> =>
    request(unmappedTagSchema.array(), 'GET', route`/plants/${plantId}/unmapped-tags`, { signal }),
  dismissTag: (plantId: string, tag: string): Promise<void> =>
    command('DELETE', route`/plants/${plantId}/unmapped-tags`, { params: { tag } }),
};
