import { z } from 'zod';
import { EFFICIENCY_KINDS } from '../figures/efficiency';
import { LIMITS } from '../limits';
import { DAY } from '../time';
import { equipmentSchema } from './equipment';
import { id, instant } from './fields';

export const ingestResultSchema = z.object({
  accepted: z.number(),
  duplicates: z.number(),
  unmapped: z.array(z.string()),
  rejected: z.array(z.object({ message: z.number(), tag: z.string().nullable(), reason: z.string() })),
  warnings: z.array(z.string()),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

export const historyQuerySchema = z
  .object({
    parameterId: id,
    from: instant,
    to: instant,
    bucket: z.coerce
      .number()
      .int()
      .min(1)
      .max((LIMITS.periodDays * DAY) / 1000)
      .optional(),
  })
  .refine(({ from, to }) => Date.parse(from) < Date.parse(to), { path: ['to'], error: 'Must be after the start' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) <= LIMITS.periodDays * DAY, {
    path: ['from'],
    error: 'Choose at most a year',
  });

const historyPointSchema = z.object({
  ts: instant,
  min: z.number(),
  max: z.number(),
  mean: z.number(),
  afterGap: z.literal(true).optional(),
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

export const historySchema = z.object({
  bucketSec: z.number(),
  points: z.array(historyPointSchema),
  stats: z.object({
    count: z.number(),
    min: z.number().nullable(),
    max: z.number().nullable(),
    mean: z.number().nullable(),
    inOptimalPct: z.number().nullable(),
    coveragePct: z.number(),
  }),
});
export type History = z.infer<typeof historySchema>;

/** The last hour of every parameter: `[min, max]` for each minute after `from`, or null. */
export const sparklinesSchema = z.object({
  from: instant,
  series: z.array(z.object({ parameterId: id, minutes: z.array(z.tuple([z.number(), z.number()]).nullable()) })),
});
export type Sparklines = z.infer<typeof sparklinesSchema>;

export const DASHBOARD_PERIODS = { '24h': DAY, '7d': 7 * DAY, '30d': 30 * DAY } as const;
export type DashboardPeriod = keyof typeof DASHBOARD_PERIODS;
export const dashboardQuerySchema = z.object({ period: z.enum(['24h', '7d', '30d']).default('24h') });

/** Why a volume is null. */
export const noVolumeSchema = z.enum(['no_parameter', 'no_readings', 'too_far_apart', 'awaiting_next']);
export type NoVolume = z.infer<typeof noVolumeSchema>;
export const NO_VOLUME_TEXT: Record<NoVolume, string> = {
  no_parameter: 'Needs a biomethane flow parameter',
  no_readings: 'No usable flow readings',
  too_far_apart: 'Needs flow readings at most 10 minutes apart',
  awaiting_next: 'Waiting for the next flow reading',
};

export const dashboardSchema = z.object({
  efficiencyPct: z.number().nullable(),
  /** The share of the period in which all four inputs held. */
  efficiencyCoveragePct: z.number(),
  /** The inputs for want of which efficiency is null. If it lacks none, no methane went in. */
  efficiencyLacks: z.array(z.enum(EFFICIENCY_KINDS)),
  checkSensors: z.boolean(),
  producedTodayNm3: z.number().nullable(),
  todayCoveragePct: z.number(),
  noVolumeToday: noVolumeSchema.nullable(),
  producedMonthNm3: z.number().nullable(),
  monthCoveragePct: z.number(),
  noVolumeMonth: noVolumeSchema.nullable(),
  producedPeriodNm3: z.number().nullable(),
  periodCoveragePct: z.number(),
  purity: z.number().nullable(),
  meanPurity: z.number().nullable(),
  equipment: z.array(equipmentSchema),
  lastReadingAt: instant.nullable(),
  computedAt: instant,
});
export type Dashboard = z.infer<typeof dashboardSchema>;
