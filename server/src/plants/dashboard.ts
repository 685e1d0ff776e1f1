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
  type Span,
  toIso,
} from '@biogas/core';
import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Queries } from '../db/tables';
import { access, type Api } from '../http/api';
import { listEquipment } from './equipment';
import { listParameters } from '../readings/latestValues';
import { findPlant } from './plantQueries';
import type { Services } from '../services';
import { measureTotals } from '../readings/figures';
import type { Measures } from '../readings/measures';
import { loadSeries } from '../readings/series';
import { volumeReader } from '../readings/volume';

type Efficiency = Pick<Dashboard, 'efficiencyPct' | 'efficiencyLacks'>;

async function efficiencyOf(db: Queries, plantId: string, period: Measures, now: number): Promise<Efficiency> {
  const [methaneIn, methaneOut] = [period.methane.in.total(), period.methane.out.total()];
  if (methaneIn.integratedMs > 0) {
    return { efficiencyPct: efficiencyPct({ in: methaneIn.integral, out: methaneOut.integral }), efficiencyLacks: [] };
  }

  // A first set of readings has yet to hold for any time, so it gives its own ratio.
  const parameters = await listParameters(db, [plantId]);
  const values = EFFICIENCY_KINDS.map((kind) => {
    const input = parameters.find((parameter) => parameter.kind === kind);
    return input ? currentValue(input.latest, input.intervalMin, now) : null;
  });
  if (values.every((value) => value !== null)) {
    return { efficiencyPct: efficiencyPct(methaneFlows(values)), efficiencyLacks: [] };
  }
  const notCurrent = EFFICIENCY_KINDS.filter((_, index) => values[index] === null);
  const neverRead = notCurrent.filter(
    (kind) => period.of(period.series.find((input) => input.kind === kind)).total().heldMs === 0,
  );
  return { efficiencyPct: null, efficiencyLacks: neverRead.length > 0 ? neverRead : notCurrent };
}

export function dashboardRoutes(api: Api, { db, clock, config }: Services): void {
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
        findPlant(db.read, config, plantId, now),
        loadSeries(db.read, plantId),
        listEquipment(db.read, plantId, now),
        db.read.selectFrom('organisations').select('timeZone').where('id', '=', member.orgId).executeTakeFirstOrThrow(),
      ]);
      const inputs = series.filter(({ kind }) => EFFICIENCY_KINDS.some((input) => input === kind));
      const flow = inputs.find(({ kind }) => kind === 'biomethane_flow');
      const since = (from: number): Span => ({ from, to: now + 1 });
      const period = since(now - DASHBOARD_PERIODS[query.period]);
      const today = since(startOfDay(now, { in: tz(timeZone) }).getTime());
      const month = since(startOfMonth(now, { in: tz(timeZone) }).getTime());

      const [inPeriod, inToday, inMonth, volumeIn] = await Promise.all([
        measureTotals(db.read, inputs, period, now),
        measureTotals(db.read, flow ? [flow] : [], today, now),
        measureTotals(db.read, flow ? [flow] : [], month, now),
        volumeReader(db.read, flow, now),
      ]);
      const efficiency = await efficiencyOf(db.read, plantId, inPeriod, now);
      const periodFlow = volumeIn(inPeriod.of(flow).total(), period);
      const todayFlow = volumeIn(inToday.of(flow).total(), today);
      const monthFlow = volumeIn(inMonth.of(flow).total(), month);
      return {
        ...efficiency,
        efficiencyCoveragePct: coveragePct(inPeriod.methane.in.total().integratedMs, period, now),
        checkSensors: needsSensorCheck(efficiency.efficiencyPct),
        producedTodayNm3: todayFlow.volumeNm3,
        todayCoveragePct: todayFlow.coveragePct,
        noVolumeToday: todayFlow.noVolume,
        producedMonthNm3: monthFlow.volumeNm3,
        monthCoveragePct: monthFlow.coveragePct,
        noVolumeMonth: monthFlow.noVolume,
        producedPeriodNm3: periodFlow.volumeNm3,
        periodCoveragePct: periodFlow.coveragePct,
        purity: plant.purity,
        meanPurity: meanOf(inPeriod.of(inputs.find(({ kind }) => kind === 'ch4')).total()),
        equipment,
        lastReadingAt: plant.lastReadingAt,
        computedAt: toIso(now),
      };
    },
  );
}
