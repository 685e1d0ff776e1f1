import { z } from 'zod';
import { LIMITS } from '../limits';
import { DAY } from '../time';
import { calendarDate, id, instant } from './fields';
import { noVolumeSchema } from './readings';

export const REPORT_TITLES = {
  production: 'Production and quality summary',
  compliance: 'Gas-quality compliance log',
  alarms: 'Alarm log',
} as const;
export const reportTypeSchema = z.enum(['production', 'compliance', 'alarms'], 'Choose a type');
export type ReportType = z.infer<typeof reportTypeSchema>;

export const reportInputSchema = z
  .object({
    plantId: z.uuid('Choose a plant'),
    type: reportTypeSchema,
    periodStart: calendarDate,
    periodEnd: calendarDate,
    csv: z.boolean().default(false),
  })
  .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
    path: ['periodEnd'],
    error: 'Must not be before the start',
  })
  .refine(({ periodStart, periodEnd }) => Date.parse(periodEnd) - Date.parse(periodStart) < LIMITS.periodDays * DAY, {
    path: ['periodStart'],
    error: 'Choose at most a year',
  });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** A warning that a critical alert covered is in none of these counts. */
const alarmSummarySchema = z.object({
  count: z.number(),
  critical: z.number(),
  muted: z.number(),
  /** Of those that were not muted. */
  unacknowledged: z.number(),
  unresolved: z.number(),
  /** The first `LIMITS.reportSummaryGaps` of `muteCount`. */
  mutes: z.array(
    z.object({
      from: instant,
      to: instant,
      parameterName: z.string().nullable(),
      byName: z.string(),
      reason: z.string(),
    }),
  ),
  muteCount: z.number(),
});

// A report never changes, so what its type or version did not work out is absent.
const reportSummarySchema = z.object({
  volumeNm3: z.number().nullable(),
  noVolume: noVolumeSchema.nullable().optional(),
  efficiencyPct: z.number().nullable(),
  efficiencyCoveragePct: z.number().optional(),
  aboveThresholdPct: z.number().nullable(),
  aboveThresholdFlowingPct: z.number().nullable().optional(),
  coveragePct: z.number(),
  /** The first `LIMITS.reportSummaryGaps` of `gapCount`. */
  gaps: z.array(z.object({ from: instant, to: instant })),
  gapCount: z.number(),
  alarms: alarmSummarySchema.optional(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportSchema = z.object({
  id,
  plantId: id,
  plantName: z.string(),
  type: reportTypeSchema,
  periodStart: calendarDate,
  periodEnd: calendarDate,
  csv: z.boolean(),
  createdBy: id,
  createdAt: instant,
  status: z.enum(['generating', 'ready', 'failed']),
  fileUrl: z.string().nullable(),
  error: z.string().nullable(),
  summary: reportSummarySchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportQuerySchema = z.object({ plantId: id.optional() });

export const reportFileQuerySchema = z.object({ format: z.enum(['pdf', 'csv']).default('pdf') });
export type ReportFormat = z.infer<typeof reportFileQuerySchema>['format'];
