import {
  type Equipment,
  type equipmentInputSchema,
  type equipmentPatchSchema,
  equipmentSchema,
  type UnmatchedEquipment,
  unmatchedEquipmentSchema,
} from '@biogas/core';
import type { z } from 'zod';
import { command, request, route } from './apiClient';

export type EquipmentInput = z.input<typeof equipmentInputSchema>;
export type EquipmentPatch = z.input<typeof equipmentPatchSchema>;

export const equipmentService = {
  list: (plantId: string, signal?: AbortSignal): Promise<Equipment[]> =>
    request(equipmentSchema.array(), 'GET', route`/plants/${plantId}/equipment`, { signal }),
  unmatched: (plantId: string, signal?: AbortSignal): Promise<UnmatchedEquipment[]> =>
    request(unmatchedEquipmentSchema.array(), 'GET', route`/plants/${plantId}/unmatched-equipment`, { signal }),
  create: (plantId: string, data: EquipmentInput, actionId: string): Promise<Equipment> =>
    request(equipmentSchema, 'POST', route`/plants/${plantId}/equipment`, { data, params: { actionId } }),
  update: (id: string, data: EquipmentPatch): Promise<Equipment> =>
    request(equipmentSchema, 'PATCH', route`/equipment/${id}`, { data }),
  remove: (id: string): Promise<void> => command('DELETE', route`/equipment/${id}`),
};
