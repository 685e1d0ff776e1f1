import {
  DAY,
  HOUR,
  MAX_HOLD_MS,
  type Span,
  type Stretch,
  StretchFinder,
  type StretchRules,
  SUMMARY_MS,
} from '@biogas/core';
import { loadSamples } from '../readings/series';
import { pieces } from './period';
import type { ReportContext } from './subject';
import type { Track } from './totals';

// Reading through a short quiet spell costs less than another query.
const SHORTEST_SKIP_MS = HOUR;

/** The parts of `span` whose summaries leave room for a gap or an excursion. Neither can reach beyond one. */
function doubtfulRuns({ quarters }: Track, span: Span, { threshold }: StretchRules): Span[] {
  const runs: Span[] = [];
  // A low value can hold into the next quarter, and nothing is known of the one before the first.
  let followsLow = true;
  for (const quarter of pieces(span, SUMMARY_MS)) {
    const { min, integratedMs } = quarters.at(quarter.from);
    const isLow = min < (threshold ?? -Infinity);
    if (isLow || followsLow || integratedMs < quarter.to - quarter.from) {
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
  context: ReportContext,
  track: Track,
  rules: StretchRules,
): AsyncGenerator<Stretch[]> {
  const { db, period, checkpoint } = context;
  for (const run of doubtfulRuns(track, period, rules)) {
    const finder = new StretchFinder(run, rules, period.now);
    for (const piece of pieces({ from: run.from - MAX_HOLD_MS, to: run.to + MAX_HOLD_MS }, DAY)) {
      await checkpoint();
      const [samples] = await loadSamples(db, track.series ? [track.series] : [], piece);
      samples?.ts.forEach((ts, index) => finder.take(ts, samples.values[index] as number));
      yield finder.drain();
    }
    finder.finish();
    yield finder.drain();
  }
}
