import { holdMs, MAX_HOLD_MS, Samples, type Span, usableValue } from '@biogas/core';
import type { Queries } from '../db/tables';
import { scanReadings, type Series } from './series';

export function longestHoldMs(series: readonly Series[]): number {
  return Math.max(MAX_HOLD_MS, ...series.map(({ intervalMin }) => holdMs(intervalMin)));
}

/** Reads one plant's `series` span after span, forwards in time, and never the same row twice. */
export class SampleReader {
  private readonly samples: Samples[];
  private readTo = -Infinity;

  constructor(
    private readonly db: Queries,
    private readonly series: readonly Series[],
  ) {
    this.samples = series.map(({ intervalMin }) => new Samples(holdMs(intervalMin)));
  }

  /** All that bears on `span`, for each series, until the next call. It is held in memory, so keep the span short. */
  async read(span: Span): Promise<Samples[]> {
    const { samples } = this;
    const from = Math.max(this.readTo, span.from - longestHoldMs(this.series));
    this.readTo = span.to + MAX_HOLD_MS;
    for (const own of samples) own.dropBefore(span.from);
    await scanReadings(this.db, this.series, { from, to: this.readTo }, (index, ts, read, quality) => {
      const own = samples[index] as Samples;
      const value = usableValue({ value: read, quality });
      if (value === null) return own.addBad(ts);
      own.add(ts, value);
      if (ts <= span.from) own.dropBefore(ts);
    });
    return samples;
  }
}
