import { Buckets, DAY, excess, SUMMARY_MS, whileAllHold } from '@biogas/core';
import { SampleReader } from '../readings/sampleReader';
import { pieces } from './period';
import { doubtfulRuns } from './stretches';
import type { ReportContext } from './subject';
import type { Totals } from './totals';

/** A meter seldom reads exactly 0 at a standstill, so gas counts as flowing only above this share of the capacity. */
export const STANDSTILL_PCT = 1;

/** By the quarter hour: `heldMs` is the time with gas flowing and its purity known, and `inBoundsMs` that at or above. */
export async function purityWhileFlowing(context: ReportContext, { purity, flow }: Totals): Promise<Buckets> {
  const { db, plant, period, checkpoint } = context;
  const quarters = new Buckets(purity.quarters.grid);
  if (!purity.series || !flow.series) return quarters;

  const threshold = { low: plant.purityThresholdPct, high: null };
  const standstill = (plant.capacityNm3h * STANDSTILL_PCT) / 100;
  const runs = doubtfulRuns(period, [
    { quarters: purity.quarters, isLow: (min) => min < threshold.low },
    { quarters: flow.quarters, isLow: (min) => min <= standstill },
  ]);
  const add = (from: number, heldMs: number, isAbove: boolean): void => {
    quarters.at(from).heldMs += heldMs;
    if (isAbove) quarters.at(from).inBoundsMs += heldMs;
  };

  const reader = new SampleReader(db, [purity.series, flow.series]);
  let doneTo = period.from;
  for (const run of [...runs, { from: period.to, to: period.to }]) {
    // Between the runs, gas of good purity flowed throughout.
    for (const { from, to } of pieces({ from: doneTo, to: run.from }, SUMMARY_MS)) add(from, to - from, true);
    for (const piece of pieces(run, DAY)) {
      await checkpoint();
      whileAllHold(await reader.read(piece), piece, quarters, ([ch4 = 0, rate = 0], from, heldMs) => {
        if (rate > standstill) add(from, heldMs, excess(ch4, threshold) === 0);
      });
    }
    doneTo = run.to;
  }
  return quarters;
}
