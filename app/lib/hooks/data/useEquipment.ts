import type { Equipment, UnmatchedEquipment } from '@biogas/core';
import { type EquipmentInput, type EquipmentPatch, equipmentService } from '../../services/equipmentService';
import { KEPT_OFFLINE, keys } from '../../stores/cache/queryClient';
import { type Change, type Resource, useChange, useResource } from './resource';
import { useCreation } from './useCreation';

export function useEquipment(plantId: string): Resource<Equipment[]> {
  return useResource({
    ...KEPT_OFFLINE,
    queryKey: keys.equipment(plantId),
    queryFn: ({ signal }) => equipmentService.list(plantId, signal),
  });
}

export function useUnmatchedEquipment(plantId: string): Resource<UnmatchedEquipment[]> {
  return useResource({
    queryKey: [...keys.equipment(plantId), 'unmatched'],
    queryFn: ({ signal }) => equipmentService.unmatched(plantId, signal),
    staleTime: 0,
  });
}

export function useCreateEquipment(plantId: string): Change<EquipmentInput, Equipment> {
  return useCreation((input, actionId) => equipmentService.create(plantId, input, actionId), equipmentService.update, [
    keys.plant(plantId),
  ]);
}

export function useUpdateEquipment(plantId: string): Change<EquipmentPatch & { id: string }, Equipment> {
  return useChange(({ id, ...patch }) => equipmentService.update(id, patch), [keys.plant(plantId)]);
}

export function useDeleteEquipment(plantId: string): Change<string> {
  return useChange(equipmentService.remove, [keys.plant(plantId)]);
}
