import {
  Buckets,
  EFFICIENCY_KINDS,
  type Grid,
  HOUR,
  MAX_HOLD_MS,
  type Methane,
  optimalBounds,
  type Span,
  summarise,
  summariseMethane,
} from '@biogas/core';
import type { Queries } from '../db/tables';
import { longestHoldMs, SampleReader } from './sampleReader';
import type { Series } from './series';

// The two methane totals are stored like parameters, under slots that no channel can have.
const METHANE_SLOTS: Methane<number> = { in: -1, out: -2 };
const LONGEST_RUN_MS = 4 * HOUR;

/** The figures wanted of one plant on one grid, filled from stored summaries or from readings. */
export class Measures {
  readonly methane: Methane<Buckets>;
  /** Every set of buckets, by the slot under which its summaries are stored. */
  readonly bySlot = new Map<number, Buckets>();
  private readonly methaneInputs: number[];

  /** Methane in and out are measured when `series` has all four inputs, and are empty otherwise. */
  constructor(
    readonly series: readonly Series[],
    readonly grid: Grid,
  ) {
    for (const { slot } of series) this.bySlot.set(slot, new Buckets(grid));
    this.methane = { in: new Buckets(grid), out: new Buckets(grid) };
    this.methaneInputs = EFFICIENCY_KINDS.map((kind) => series.findIndex((input) => input.kind === kind));
    if (!this.methaneInputs.includes(-1)) {
      this.bySlot.set(METHANE_SLOTS.in, this.methane.in).set(METHANE_SLOTS.out, this.methane.out);
    }
  }

  /** Empty buckets for a parameter that the plant lacks. */
  of(series: Series | undefined): Buckets {
    return (series && this.bySlot.get(series.slot)) ?? new Buckets(this.grid);
  }

  /** Adds what the readings say about `spans`, which are in order and do not overlap. */
  async addReadings(db: Queries, spans: readonly Span[], now: number): Promise<void> {
    const reader = new SampleReader(db, this.series);
    for (const run of joinIntoRuns(spans)) {
      const samples = await reader.read(run);
      this.series.forEach((series, index) => {
        const own = samples[index];
        if (own) summarise(own, run, optimalBounds(series), now, this.of(series));
      });
      const inputs = this.methaneInputs.flatMap((index) => samples[index] ?? []);
      if (inputs.length === EFFICIENCY_KINDS.length) summariseMethane(inputs, run, now, this.methane);
    }
  }
}

export function spanOfHour(hour: number): Span {
  return { from: hour * HOUR, to: (hour + 1) * HOUR };
}

/**
 * A reading marks the hours that it would touch if it held for `MAX_HOLD_MS`. A slow analyser's holds longer, so a
 * marked hour stands for this many after it too.
 */
export function hoursHeldOn(series: readonly Series[]): number {
  return Math.ceil((longestHoldMs(series) - MAX_HOLD_MS) / HOUR);
}

/** `hour` and the `more` that follow it. */
export function hoursFrom(hour: number, more: number): number[] {
  return Array.from({ length: more + 1 }, (_, index) => hour + index);
}

function joinIntoRuns(spans: readonly Span[]): Span[] {
  const runs: Span[] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.to === span.from && span.to - run.from <= LONGEST_RUN_MS) run.to = span.to;
    else runs.push({ ...span });
  }
  return runs;
}
