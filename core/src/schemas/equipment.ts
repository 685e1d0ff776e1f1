import { z } from 'zod';
import { id, name, note } from './fields';

export const EQUIPMENT_TYPES = ['compressor', 'membrane', 'scrubber', 'dryer', 'analyser', 'flare', 'other'] as const;
export const EQUIPMENT_STATUSES = ['running', 'standby', 'fault', 'maintenance', 'unknown'] as const;

const type = z.enum(EQUIPMENT_TYPES, 'Choose a type');
const status = z.enum(EQUIPMENT_STATUSES, 'Choose a status');
export type EquipmentType = z.infer<typeof type>;
export type EquipmentStatus = z.infer<typeof status>;

export const equipmentInputSchema = z.object({ name, type });

/** A `status` sets the manual override, and null clears it with its note. */
export const equipmentPatchSchema = z.object({ name, type, status: status.nullable(), note }).partial();

export const equipmentSchema = z.object({
  id,
  plantId: id,
  name: z.string(),
  type,
  status,
  statusSource: z.enum(['collector', 'manual']),
  collectorStatus: status,
  note: z.string().nullable(),
});
export type Equipment = z.infer<typeof equipmentSchema>;
