import { LIMITS } from '../limits';
import { ceilTo, MINUTE, SECOND } from '../time';
import { holdMs } from './samples';
import type { Buckets, Span } from './summary';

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

export interface ChartPoint {
  ts: number;
  min: number;
  max: number;
  mean: number;
  /** Set where a gap lies between this point and the one before, though it may have left no bucket empty. */
  afterGap?: true;
}

/** A point at the start of each bucket that has readings. A gap counts if it is as long as a bucket, or empties one. */
export function chartPoints(buckets: Buckets, now: number): ChartPoint[] {
  const { to, step } = buckets.grid;
  const points: ChartPoint[] = [];
  let uncoveredMs = 0;
  buckets.summaries.forEach(({ count, min, max, sum, heldMs }, index) => {
    const ts = buckets.startOf(index);
    const ownUncoveredMs = Math.max(0, buckets.endAfter(ts, Math.min(to, now)) - ts - heldMs);
    uncoveredMs += count === 0 && ownUncoveredMs > 0 ? step : ownUncoveredMs;
    if (count === 0) return;
    points.push({
      ts,
      min,
      max,
      mean: sum / count,
      ...(points.length > 0 && uncoveredMs >= step && { afterGap: true }),
    });
    // The time that this bucket lacks may lie on either side of its readings.
    uncoveredMs = ownUncoveredMs;
  });
  return points;
}

/** Cuts a chart's points into the stretches that a line may join. */
export function splitAtGaps<Point extends Pick<ChartPoint, 'ts' | 'afterGap'>>(
  points: readonly Point[],
  stepMs: number,
  intervalMin: number | null,
): Point[][] {
  const longestJoin = ceilTo(holdMs(intervalMin), stepMs);
  const stretches: Point[][] = [];
  let stretch: Point[] = [];
  for (const point of points) {
    const pause = point.ts - (stretch.at(-1)?.ts ?? -Infinity);
    if (point.afterGap || pause > longestJoin) stretches.push((stretch = []));
    stretch.push(point);
  }
  return stretches;
}
