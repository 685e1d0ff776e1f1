import {
  coveragePct,
  currentValue,
  type Dashboard,
  DASHBOARD_PERIODS,
  dashboardQuerySchema,
  dashboardSchema,
  EFFICIENCY_KINDS,
  efficiencyPct,
  idParams,
  meanOf,
  methaneFlows,
  needsSensorCheck,
  type Parameter,
  type Span,
  toIso,
  volumeOf,
} from '@biogas/core';
import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { access, type Api } from '../http/api';
import { listEquipment } from './equipment';
import { listParameters } from './parameterQueries';
import { findPlant } from './plantQueries';
import type { Services } from '../services';
import { measureTotals } from '../readings/figures';
import { loadSeries } from '../readings/series';

/** The ratio of the current values, for a first set of readings that has yet to hold for any time. */
function currentEfficiency(parameters: Parameter[], now: number): number | null {
  const values = EFFICIENCY_KINDS.flatMap((kind) => {
    const input = parameters.find((parameter) => parameter.kind === kind);
    return currentValue(input?.latest ?? null, null, now) ?? [];
  });
  return values.length === EFFICIENCY_KINDS.length ? efficiencyPct(methaneFlows(values)) : null;
}

export function dashboardRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/plants/:id/dashboard',
    {
      config: access('view', 'plant'),
      schema: {
        summary: 'Efficiency, volumes, purity and equipment',
        params: idParams,
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    async ({ plantId, member, query }): Promise<Dashboard> => {
      const now = clock.now();
      const [plant, series, equipment, { timeZone }] = await Promise.all([
        findPlant(db.read, plantId, now),
        loadSeries(db.read, plantId),
        listEquipment(db.read, plantId),
        db.read.selectFrom('organisations').select('timeZone').where('id', '=', member.orgId).executeTakeFirstOrThrow(),
      ]);
      const inputs = series.filter(({ kind }) => EFFICIENCY_KINDS.some((input) => input === kind));
      const flow = inputs.find(({ kind }) => kind === 'biomethane_flow');
      const since = (from: number): Span => ({ from, to: now + 1 });
      const period = since(now - DASHBOARD_PERIODS[query.period]);
      const today = since(startOfDay(now, { in: tz(timeZone) }).getTime());
      const month = since(startOfMonth(now, { in: tz(timeZone) }).getTime());

      const [inPeriod, inToday, inMonth] = await Promise.all([
        measureTotals(db.read, inputs, period, now),
        measureTotals(db.read, flow ? [flow] : [], today, now),
        measureTotals(db.read, flow ? [flow] : [], month, now),
      ]);
      const methaneIn = inPeriod.methane.in.total();
      const efficiency =
        methaneIn.integratedMs > 0
          ? efficiencyPct({ in: methaneIn.integral, out: inPeriod.methane.out.total().integral })
          : currentEfficiency(await listParameters(db.read, [plantId]), now);
      const periodFlow = inPeriod.of(flow).total();
      const todayFlow = inToday.of(flow).total();
      const monthFlow = inMonth.of(flow).total();
      return {
        efficiencyPct: efficiency,
        checkSensors: needsSensorCheck(efficiency),
        producedTodayNm3: volumeOf(todayFlow),
        todayCoveragePct: coveragePct(todayFlow.integratedMs, today, now),
        producedMonthNm3: volumeOf(monthFlow),
        monthCoveragePct: coveragePct(monthFlow.integratedMs, month, now),
        producedPeriodNm3: volumeOf(periodFlow),
        periodCoveragePct: coveragePct(periodFlow.integratedMs, period, now),
        purity: plant.purity,
        meanPurity: meanOf(inPeriod.of(inputs.find(({ kind }) => kind === 'ch4')).total()),
        equipment,
        lastReadingAt: plant.lastReadingAt,
        computedAt: toIso(now),
      };
    },
  );
}
