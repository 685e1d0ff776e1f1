import {
  addSummary,
  type Buckets,
  DAY,
  EFFICIENCY_KINDS,
  emptySummary,
  type Methane,
  type ParameterKind,
  type Summary,
  SUMMARY_MS,
  usableValue,
} from '@biogas/core';
import { measure } from '../readings/figures';
import { Measures } from '../readings/measures';
import { scanReadings, type Series } from '../readings/series';
import { pieces } from './period';
import type { ReportContext } from './subject';

// Keeps a plant with hundreds of parameters within memory.
const PIECE_MS = 7 * DAY;

/** A parameter by the quarter hour. The buckets are empty where the plant lacks it. */
export interface Track {
  series: Series | undefined;
  quarters: Buckets;
}

export interface Totals {
  purity: Track;
  flow: Track;
  methane: Methane<Buckets>;
  /** Each measured parameter over the whole period. */
  parameters: { series: Series; total: Summary }[];
}

export async function hasReadings({ db, series, period }: ReportContext): Promise<boolean> {
  let found = false;
  await scanReadings(
    db,
    series,
    period.readingSpan,
    (_index, _ts, value, quality) => (found ||= usableValue({ value, quality }) !== null),
    () => found,
  );
  return found;
}

/** Measures the inputs of volume and efficiency, and with `everyParameter` the rest too. */
export async function measurePeriod(context: ReportContext, everyParameter: boolean): Promise<Totals> {
  const { db, period, checkpoint } = context;
  const inputs = context.series.filter(({ kind }) => EFFICIENCY_KINDS.some((input) => input === kind));
  const measured = everyParameter ? context.series : inputs;
  const whole = new Measures(inputs, { ...period.readingSpan, step: SUMMARY_MS });
  const parameters = measured.map((series) => ({ series, total: emptySummary() }));

  for (const span of pieces(whole.grid, PIECE_MS)) {
    await checkpoint();
    const piece = await measure(db, measured, { ...span, step: SUMMARY_MS }, period.now);
    for (const { series, total } of parameters) addSummary(total, piece.of(series).total());
    for (const [slot, buckets] of piece.bySlot) {
      const kept = whole.bySlot.get(slot);
      if (kept) foldInto(buckets, (ts) => kept.at(ts));
    }
  }

  const track = (wanted: ParameterKind): Track => {
    const series = inputs.find(({ kind }) => kind === wanted);
    return { series, quarters: whole.of(series) };
  };
  return { purity: track('ch4'), flow: track('biomethane_flow'), methane: whole.methane, parameters };
}

/** Adds each bucket to the summary that its start belongs to. */
export function foldInto(buckets: Buckets, summaryAt: (ts: number) => Summary): void {
  buckets.summaries.forEach((summary, index) => addSummary(summaryAt(buckets.startOf(index)), summary));
}
