import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, note, text } from './fields';
import { conditionSchema, severitySchema } from './rules';

const alertStateSchema = z.enum(['open', 'acknowledged', 'resolved']);
export type AlertState = z.infer<typeof alertStateSchema>;
const alertKindSchema = z.enum(['threshold', 'data_loss', 'sensor_silent', 'values_frozen', 'equipment_fault']);
export type AlertKind = z.infer<typeof alertKindSchema>;
const resolutionSchema = z.enum([
  'back_in_range',
  'crossed_over',
  'tripped_again',
  'corrected',
  'data_returned',
  'fault_cleared',
  'equipment_deleted',
  'by_hand',
  'rule_changed',
  'rule_disabled',
  'rule_deleted',
]);
export type Resolution = z.infer<typeof resolutionSchema>;

export const alertSchema = z.object({
  id,
  /** Rises with every change, so that of two versions the higher is the newer. */
  revision: z.number(),
  kind: alertKindSchema,
  plantId: id,
  plantName: z.string(),
  ruleId: id.nullable(),
  /** The owner of the personal rule that raised it, who alone is notified. */
  ownerId: id.nullable(),
  ownerName: z.string().nullable(),
  parameterId: id.nullable(),
  /** For an equipment fault, the item's name. */
  parameterName: z.string().nullable(),
  unit: z.string().nullable(),
  condition: conditionSchema.nullable(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  /** For data loss while the collector is still sending: why its readings cannot be used. */
  cause: z.string().nullable(),
  severity: severitySchema,
  state: alertStateSchema,
  startedAt: instant,
  peakValue: z.number().nullable(),
  late: z.boolean(),
  /** The server's time from which it is news. Null for one that was over before anyone could be told. */
  raisedAt: instant.nullable(),
  /** The critical alert that speaks for this warning. */
  coveredBy: id.nullable(),
  muted: z.boolean(),
  alwaysNotify: z.boolean(),
  needsAttention: z.boolean(),
  /** For a live alert that is acknowledged or muted: its value no longer breaks the limit. */
  backInRange: z.boolean(),
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: instant.nullable(),
  /** When the button was pressed, where that was well before the acknowledgement arrived. */
  ackTappedAt: instant.nullable(),
  ackNote: z.string().nullable(),
  resolvedAt: instant.nullable(),
  resolution: resolutionSchema.nullable(),
  resolvedByName: z.string().nullable(),
  resolveNote: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const timelineEntrySchema = z.object({
  type: z.enum(['opened', 'acknowledged', 'note', 'resolved']),
  at: instant,
  tappedAt: instant.nullable(),
  byName: z.string().nullable(),
  note: z.string().nullable(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const alertDetailSchema = alertSchema.extend({
  timeline: z.array(timelineEntrySchema),
  /** Its rule's delay as it is now; null where there is no such rule. */
  delayMin: z.number().nullable(),
});
export type AlertDetail = z.infer<typeof alertDetailSchema>;

export const alertQuerySchema = z.object({
  plantId: id.optional(),
  state: alertStateSchema.optional(),
  severity: severitySchema.optional(),
  needsAttention: z.stringbool().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.alertsPerPage).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\da-f-]{36}$/, 'Use the nextCursor of an earlier page')
    .optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

export const alertPageSchema = z.object({ items: z.array(alertSchema), nextCursor: z.string().nullable() });
export type AlertPage = z.infer<typeof alertPageSchema>;

export const alertCountsQuerySchema = alertQuerySchema.pick({ plantId: true, severity: true });
export type AlertCountsQuery = z.infer<typeof alertCountsQuerySchema>;

export const alertCountsSchema = z.object({
  needsAttention: z.number(),
  /** Of those that need attention. */
  critical: z.number(),
  /** These two are the live alerts that need none, without the covered ones. */
  acknowledged: z.number(),
  muted: z.number(),
});
export type AlertCounts = z.infer<typeof alertCountsSchema>;

const actionId = z.guid().nullish();

export const acknowledgeSchema = z.object({
  note: note.default(null),
  actionId,
  /** By the server's clock, as well as the device knows it. It never decides who was first. */
  tappedAt: instant.nullish(),
});
export type Acknowledgement = z.infer<typeof acknowledgeSchema>;

export const acknowledgeAllSchema = acknowledgeSchema.extend({
  ids: z.array(id, 'List the alerts’ ids').max(LIMITS.alertsPerAcknowledgement),
});
export const acknowledgedAlertsSchema = z.object({ items: z.array(alertSchema) });

export const alertNoteSchema = z.object({ note: text(1, LIMITS.noteLength), actionId });
export const resolveSchema = z.object({ note: note.default(null) });
