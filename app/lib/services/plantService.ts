import {
  type CreatedPlant,
  createdPlantSchema,
  type IngestKey,
  ingestKeySchema,
  type Plant,
  type PlantInput,
  plantSchema,
} from '@biogas/core';
import { command, request, route } from './apiClient';

export const plantService = {
  list: (signal?: AbortSignal): Promise<Plant[]> => request(plantSchema.array(), 'GET', '/plants', { signal }),
  async create(data: PlantInput, actionId: string): Promise<CreatedPlant> {
    const plant = await request(createdPlantSchema.or(plantSchema), 'POST', '/plants', { data, params: { actionId } });
    // A repeat comes without the key, which was lost with the first answer.
    return 'ingestKey' in plant ? plant : { ...plant, ...(await plantService.replaceIngestKey(plant.id)) };
  },
  update: (id: string, data: Partial<PlantInput>): Promise<Plant> =>
    request(plantSchema, 'PATCH', route`/plants/${id}`, { data }),
  remove: (id: string, confirmName: string): Promise<void> =>
    command('DELETE', route`/plants/${id}`, { params: { confirmName } }),
  replaceIngestKey: (id: string): Promise<IngestKey> =>
    request(ingestKeySchema, 'POST', route`/plants/${id}/ingest-key`),
};
