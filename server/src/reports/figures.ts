import {
  type Buckets,
  coveragePct,
  efficiencyPct,
  emptySummary,
  type Excursion,
  type Gap,
  inBoundsPct,
  type Span,
  type Stretch,
  type Summary,
} from '@biogas/core';
import { type Volume, volumeReader } from '../readings/volume';
import { purityWhileFlowing } from './flowing';
import { Listing } from './listing';
import type { Day, Period } from './period';
import { findStretches } from './stretches';
import type { ReportContext } from './subject';
import { foldInto, measurePeriod, type Totals } from './totals';

/** The figures of a day, or of the whole period. */
export interface Figures extends Span, Pick<Volume, 'volumeNm3' | 'noVolume'> {
  efficiencyPct: number | null;
  /** The share of the time in which all four inputs of efficiency held. */
  efficiencyCoveragePct: number;
  /** Product flow's in a production report, and product CH4's in the others. */
  coveragePct: number;
  uncoveredMs: number;
  purity: Summary;
  aboveMs: number;
  belowMs: number;
  aboveThresholdPct: number | null;
  /** The time in which biomethane flowed and its purity was known. Only a compliance log works it out. */
  flowing: Summary;
}

export interface Findings extends Totals {
  whole: Figures;
  days: (Figures & Day)[];
  gaps: Listing<Gap>;
  excursions: Listing<Excursion>;
  longestExcursionMs: number;
}

const overlapMs = (a: Span, b: Span): number => Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

function byDay(period: Period, quarters: Buckets): (day: number | 'all') => Summary {
  const days = period.days.map(emptySummary);
  foldInto(quarters, (ts) => days[period.dayIndex(ts)] as Summary);
  return (day) => (day === 'all' ? quarters.total() : (days[day] as Summary));
}

/** Works out everything that the readings say. `log` gets every gap and excursion that the report lists. */
export async function findFigures(
  context: ReportContext,
  log: (stretches: Stretch[]) => Promise<void>,
): Promise<Findings> {
  const { db, period, plant, report } = context;
  const isProduction = report.type === 'production';
  const totals = await measurePeriod(context, isProduction);
  const gaps = new Listing<Gap>();
  const excursions = new Listing<Excursion>();
  const belowByDay = period.days.map(() => 0);
  let longestExcursionMs = 0;

  const list = async (found: Stretch[]): Promise<void> => {
    for (const stretch of found) {
      if (stretch.kind === 'gap') gaps.add(stretch);
      else excursions.add(stretch);
    }
    await log(found);
  };
  for await (const found of findStretches(context, totals.purity, {
    threshold: plant.purityThresholdPct,
    holds: true,
  })) {
    for (const stretch of found.filter(({ kind }) => kind === 'excursion')) {
      longestExcursionMs = Math.max(longestExcursionMs, stretch.to - stretch.from);
      for (let day = period.dayIndex(stretch.from); day <= period.dayIndex(stretch.to); day += 1) {
        belowByDay[day] = (belowByDay[day] ?? 0) + overlapMs(stretch, period.days[day] as Day);
      }
    }
    if (report.type === 'compliance') await list(found);
    else if (report.type === 'alarms') await list(found.filter(({ kind }) => kind === 'gap'));
  }
  if (isProduction) {
    for await (const found of findStretches(context, totals.flow, { threshold: null, holds: false })) await list(found);
  }

  const purityOf = byDay(period, totals.purity.quarters);
  const flowOf = byDay(period, totals.flow.quarters);
  const methaneInOf = byDay(period, totals.methane.in);
  const methaneOutOf = byDay(period, totals.methane.out);
  const flowingOf =
    report.type === 'compliance' ? byDay(period, await purityWhileFlowing(context, totals)) : emptySummary;
  const volumeIn = await volumeReader(db, totals.flow.series, period.now);
  const figuresOf = (span: Span, day: number | 'all', belowMs: number): Figures => {
    const purity = purityOf(day);
    const aboveMs = purity.heldMs - belowMs;
    const volume = volumeIn(flowOf(day), span);
    return {
      from: span.from,
      to: span.to,
      volumeNm3: volume.volumeNm3,
      noVolume: volume.noVolume,
      efficiencyPct: efficiencyPct({ in: methaneInOf(day).integral, out: methaneOutOf(day).integral }),
      efficiencyCoveragePct: coveragePct(methaneInOf(day).integratedMs, span, period.now),
      coveragePct: isProduction ? volume.coveragePct : coveragePct(purity.heldMs, span, period.now),
      uncoveredMs: isProduction ? volume.uncoveredMs : span.to - span.from - purity.heldMs,
      purity,
      aboveMs,
      belowMs,
      aboveThresholdPct: inBoundsPct({ ...purity, inBoundsMs: aboveMs }),
      flowing: flowingOf(day),
    };
  };
  const belowMs = belowByDay.reduce((sum, ms) => sum + ms, 0);
  return {
    ...totals,
    whole: figuresOf(period, 'all', belowMs),
    days: period.days.map((day, index) => ({ ...day, ...figuresOf(day, index, belowByDay[index] ?? 0) })),
    gaps,
    excursions,
    longestExcursionMs,
  };
}
