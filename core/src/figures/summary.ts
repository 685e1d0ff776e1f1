import { MAX_HOLD_MS } from '../readings/freshness';
import { type Bounds, excess } from '../readings/ranges';
import { HOUR } from '../time';
import type { Samples } from './samples';

/** From `from` up to, not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

/** A span cut into buckets at the multiples of `step`. */
export interface Grid extends Span {
  step: number;
}

/** Everything the figures need to know of a stretch of time. Neighbouring summaries add up. */
export interface Summary {
  count: number;
  min: number;
  max: number;
  sum: number;
  /** Time for which some value held, and the part of it within bounds. */
  heldMs: number;
  inBoundsMs: number;
  /** Value × hours, and the time that it covers. */
  integral: number;
  integratedMs: number;
}

export function emptySummary(): Summary {
  return { count: 0, min: Infinity, max: -Infinity, sum: 0, heldMs: 0, inBoundsMs: 0, integral: 0, integratedMs: 0 };
}

export function addSummary(total: Summary, part: Summary): Summary {
  total.count += part.count;
  total.min = Math.min(total.min, part.min);
  total.max = Math.max(total.max, part.max);
  total.sum += part.sum;
  total.heldMs += part.heldMs;
  total.inBoundsMs += part.inBoundsMs;
  total.integral += part.integral;
  total.integratedMs += part.integratedMs;
  return total;
}

/** One summary for each bucket of a grid. */
export class Buckets {
  readonly summaries: Summary[];
  private readonly first: number;

  constructor(readonly grid: Grid) {
    this.first = Math.floor(grid.from / grid.step);
    this.summaries = Array.from({ length: Math.ceil(grid.to / grid.step) - this.first }, emptySummary);
  }

  at(ts: number): Summary {
    const summary = this.summaries[Math.floor(ts / this.grid.step) - this.first];
    if (!summary) throw new RangeError(`${ts} is outside the grid`);
    return summary;
  }

  startOf(index: number): number {
    return Math.max(this.grid.from, (this.first + index) * this.grid.step);
  }

  /** Where the bucket that holds `ts` ends, or `limit` if that comes first. */
  endAfter(ts: number, limit: number): number {
    return Math.min(limit, (Math.floor(ts / this.grid.step) + 1) * this.grid.step);
  }

  total(): Summary {
    return this.summaries.reduce(addSummary, emptySummary());
  }
}

/**
 * Adds what `samples` say about `span` to `buckets`. They must start with the value that holds at its start, and
 * reach `MAX_HOLD_MS` past its end. No value holds beyond `now`.
 */
export function summarise(samples: Samples, span: Span, bounds: Bounds, now: number, buckets: Buckets): void {
  samples.ts.forEach((ts, index) => {
    const value = samples.values[index] as number;
    const nextTs = samples.ts[index + 1] ?? Infinity;
    if (ts >= span.from && ts < span.to) {
      const summary = buckets.at(ts);
      summary.count += 1;
      summary.sum += value;
      if (value < summary.min) summary.min = value;
      if (value > summary.max) summary.max = value;
    }

    const inBounds = excess(value, bounds) === 0;
    const interpolated = nextTs - ts <= MAX_HOLD_MS;
    // Negative flow counts as none.
    const flow = Math.max(0, value);
    const slope = interpolated ? (Math.max(0, samples.values[index + 1] as number) - flow) / (nextTs - ts) : 0;
    const heldUntil = Math.min(nextTs, samples.heldUntil[index] as number, span.to, now);
    for (let from = Math.max(ts, span.from); from < heldUntil;) {
      const to = buckets.endAfter(from, heldUntil);
      const summary = buckets.at(from);
      summary.heldMs += to - from;
      if (inBounds) summary.inBoundsMs += to - from;
      if (interpolated) {
        summary.integral += ((flow + slope * ((from + to) / 2 - ts)) * (to - from)) / HOUR;
        summary.integratedMs += to - from;
      }
      from = to;
    }
  });
}

/** Visits each part of `span` in which all `inputs` hold a value and none changes, cut at the edges of `buckets`. */
export function whileAllHold(
  inputs: readonly Samples[],
  span: Span,
  buckets: Buckets,
  visit: (values: readonly number[], from: number, heldMs: number) => void,
): void {
  const cursors = inputs.map((samples) => ({ samples, next: 0 }));
  const values: number[] = [];
  for (let from = span.from; from < span.to;) {
    let nextChange = buckets.endAfter(from, span.to);
    let heldUntil = Infinity;
    cursors.forEach((cursor, input) => {
      const { ts } = cursor.samples;
      while ((ts[cursor.next] ?? Infinity) <= from) cursor.next += 1;
      nextChange = Math.min(nextChange, ts[cursor.next] ?? Infinity);
      heldUntil = Math.min(heldUntil, cursor.samples.heldUntil[cursor.next - 1] ?? -Infinity);
      values[input] = cursor.samples.values[cursor.next - 1] ?? 0;
    });
    const heldMs = Math.min(nextChange, heldUntil) - from;
    if (heldMs > 0) visit(values, from, heldMs);
    from = nextChange;
  }
}

export function meanOf(summary: Summary): number | null {
  return summary.count > 0 ? summary.sum / summary.count : null;
}

/** The share of covered time spent within bounds. */
export function inBoundsPct(summary: Summary): number | null {
  return summary.heldMs > 0 ? (100 * summary.inBoundsMs) / summary.heldMs : null;
}

/** A flow's volume; null, not 0, when nothing is covered. */
export function volumeOf(summary: Summary): number | null {
  return summary.integratedMs > 0 ? summary.integral : null;
}

/** `coveredMs` as a share of the part of `span` that has passed. */
export function coveragePct(coveredMs: number, span: Span, now: number): number {
  const elapsed = Math.min(span.to, now) - span.from;
  return elapsed > 0 ? (100 * coveredMs) / elapsed : 0;
}
