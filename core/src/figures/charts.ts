import { LIMITS } from '../limits';
import { MAX_HOLD_MS, staleAfterMs } from '../readings/freshness';
import { ceilTo, MINUTE, SECOND } from '../time';
import type { Span } from './summary';

/** Stored summaries are this long, so that every time zone's midnight is an edge. */
export const SUMMARY_MS = 15 * MINUTE;

const SHORT_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300].map((seconds) => seconds * SECOND);

/** The bucket length for a chart: the one asked for if it fits, else a round one that does. */
export function chartStep(span: Span, requestedMs = 0): number {
  const fits = (step: number): boolean =>
    Math.ceil(span.to / step) - Math.floor(span.from / step) <= LIMITS.chartPoints;
  // Over a longer span, buckets must be made of whole summaries to be quick.
  const allowsAnyStep = span.to - span.from <= LIMITS.chartPoints * SUMMARY_MS;
  if (requestedMs > 0 && allowsAnyStep && fits(requestedMs)) return requestedMs;
  const short = SHORT_STEPS.find((step) => step >= requestedMs && fits(step));
  if (short) return short;
  let step = ceilTo(Math.max(requestedMs, (span.to - span.from) / LIMITS.chartPoints), SUMMARY_MS);
  while (!fits(step)) step += SUMMARY_MS;
  return step;
}

/** Cuts a chart's points into the stretches that a line may join. */
export function splitAtGaps<Point extends { ts: number }>(
  points: readonly Point[],
  stepMs: number,
  intervalMin: number | null,
): Point[][] {
  const longestJoin = ceilTo(Math.max(MAX_HOLD_MS, staleAfterMs(intervalMin)), stepMs);
  const stretches: Point[][] = [];
  let stretch: Point[] = [];
  for (const point of points) {
    if (point.ts - (stretch.at(-1)?.ts ?? -Infinity) > longestJoin) stretches.push((stretch = []));
    stretch.push(point);
  }
  return stretches;
}
