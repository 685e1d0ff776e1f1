import {
  chartPoints,
  chartStep,
  coveragePct,
  type History,
  historyQuerySchema,
  historySchema,
  idParams,
  inBoundsPct,
  meanOf,
  SECOND,
  type Sparklines,
  sparklinesSchema,
  toIso,
} from '@biogas/core';
import { access, type Api, unchecked } from '../http/api';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { measure } from './figures';
import { loadSeries } from './series';
import { sparklineLoader } from './sparklines';

export function readingRoutes(api: Api, { db, clock }: Services): void {
  const loadSparklines = sparklineLoader(db.read, clock);

  api.get(
    '/plants/:id/readings',
    {
      config: access('view', 'plant'),
      schema: {
        summary: 'A parameter’s history in buckets, with statistics',
        params: idParams,
        querystring: historyQuerySchema,
        response: { 200: historySchema },
      },
      serializerCompiler: unchecked,
    },
    async ({ plantId, query }): Promise<History> => {
      const series = (await loadSeries(db.read, plantId)).find(({ id }) => id === query.parameterId);
      if (!series) throw notFound();
      const now = clock.now();
      const span = { from: Date.parse(query.from), to: Date.parse(query.to) };
      const step = chartStep(span, (query.bucket ?? 0) * SECOND);
      const buckets = (await measure(db.read, [series], { ...span, step }, now)).of(series);
      const total = buckets.total();
      return {
        bucketSec: step / SECOND,
        points: chartPoints(buckets, now).map((point) => ({ ...point, ts: toIso(point.ts) })),
        stats: {
          count: total.count,
          min: total.count > 0 ? total.min : null,
          max: total.count > 0 ? total.max : null,
          mean: meanOf(total),
          inOptimalPct: inBoundsPct(total),
          coveragePct: coveragePct(total.heldMs, span, now),
        },
      };
    },
  );

  api.get(
    '/plants/:id/sparklines',
    {
      config: access('view', 'plant'),
      schema: { summary: 'The last hour of every parameter', params: idParams, response: { 200: sparklinesSchema } },
      serializerCompiler: unchecked,
    },
    ({ plantId }): Promise<Sparklines> => loadSparklines(plantId),
  );
}
