import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, note } from './fields';
import { conditionSchema, severitySchema } from './rules';

const alertStateSchema = z.enum(['open', 'acknowledged', 'resolved']);
export type AlertState = z.infer<typeof alertStateSchema>;
const alertKindSchema = z.enum(['threshold', 'data_loss', 'sensor_silent']);
export type AlertKind = z.infer<typeof alertKindSchema>;
const resolutionSchema = z.enum([
  'back_in_range',
  'data_returned',
  'by_hand',
  'rule_changed',
  'rule_disabled',
  'rule_deleted',
]);
export type Resolution = z.infer<typeof resolutionSchema>;

const alertSchema = z.object({
  id,
  kind: alertKindSchema,
  plantId: id,
  plantName: z.string(),
  ruleId: id.nullable(),
  /** The owner of the personal rule that raised it, who alone is notified. */
  ownerId: id.nullable(),
  parameterId: id.nullable(),
  parameterName: z.string().nullable(),
  unit: z.string().nullable(),
  condition: conditionSchema.nullable(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  severity: severitySchema,
  state: alertStateSchema,
  startedAt: instant,
  peakValue: z.number().nullable(),
  late: z.boolean(),
  needsAttention: z.boolean(),
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: instant.nullable(),
  ackNote: z.string().nullable(),
  resolvedAt: instant.nullable(),
  resolution: resolutionSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

const timelineEntrySchema = z.object({
  type: z.enum(['opened', 'acknowledged', 'resolved']),
  at: instant,
  byName: z.string().nullable(),
  note: z.string().nullable(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const alertDetailSchema = alertSchema.extend({ timeline: z.array(timelineEntrySchema) });
export type AlertDetail = z.infer<typeof alertDetailSchema>;

export const alertQuerySchema = z.object({
  plantId: id.optional(),
  state: alertStateSchema.optional(),
  severity: severitySchema.optional(),
  /** Open alerts, and critical ones that resolved with nobody acknowledging them. */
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

/** How many alerts need attention, and how many of those are critical. */
export const alertCountsSchema = z.object({ needsAttention: z.number(), critical: z.number() });
export type AlertCounts = z.infer<typeof alertCountsSchema>;

export const acknowledgeSchema = z.object({ note: note.default(null), actionId: z.guid().nullish() });
