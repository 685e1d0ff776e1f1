import { z } from 'zod';
import { id, instant, name, note } from './fields';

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
  /** The override, or else the collector's word while that is current. */
  status,
  statusSource: z.enum(['collector', 'manual']),
  /** The collector's last word, however old, and when it gave it. */
  collectorStatus: status,
  reportedAt: instant.nullable(),
  note: z.string().nullable(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

/** A name that the collector reports and no equipment has. */
export const unmatchedEquipmentSchema = z.object({ name: z.string(), lastSeenAt: instant });
export type UnmatchedEquipment = z.infer<typeof unmatchedEquipmentSchema>;
