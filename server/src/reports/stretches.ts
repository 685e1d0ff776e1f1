import {
  type Buckets,
  DAY,
  HOUR,
  type Span,
  type Stretch,
  StretchFinder,
  type StretchRules,
  SUMMARY_MS,
} from '@biogas/core';
import { SampleReader } from '../readings/sampleReader';
import { pieces } from './period';
import type { ReportContext } from './subject';
import type { Track } from './totals';

// Reading through a short quiet spell costs less than another query.
const SHORTEST_SKIP_MS = HOUR;

interface Watched {
  quarters: Buckets;
  isLow: (min: number) => boolean;
}

/** The parts of `span` whose summaries leave room for a gap or a low value. Neither can reach beyond one. */
export function doubtfulRuns(span: Span, watched: Watched[]): Span[] {
  const runs: Span[] = [];
  // A low value can hold into the next quarter, and nothing is known of the one before the first.
  let followsLow = true;
  for (const quarter of pieces(span, SUMMARY_MS)) {
    const isLow = watched.some((one) => one.isLow(one.quarters.at(quarter.from).min));
    const hasPause = watched.some(({ quarters }) => quarters.at(quarter.from).integratedMs < quarter.to - quarter.from);
    if (isLow || followsLow || hasPause) {
      const run = runs.at(-1);
      if (run && quarter.from - run.to < SHORTEST_SKIP_MS) run.to = quarter.to;
      else runs.push(quarter);
    }
    followsLow = isLow;
  }
  return runs;
}

/** A parameter's gaps and excursions in the period, in time order and at most a day's at a time. */
export async function* findStretches(
  { db, period, checkpoint }: ReportContext,
  { series, quarters }: Track,
  rules: StretchRules,
): AsyncGenerator<Stretch[]> {
  const reader = new SampleReader(db, series ? [series] : []);
  for (const run of doubtfulRuns(period, [{ quarters, isLow: (min) => min < (rules.threshold ?? -Infinity) }])) {
    const finder = new StretchFinder(run, rules, period.now);
    for (const piece of pieces(run, DAY)) {
      await checkpoint();
      for (const samples of await reader.read(piece)) finder.take(samples);
      yield finder.drain();
    }
    finder.finish();
    yield finder.drain();
  }
}
