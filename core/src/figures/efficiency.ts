import { HOUR } from '../time';
import type { Samples } from './samples';
import { type Buckets, type Span, whileAllHold } from './summary';

/** The kinds that efficiency needs, in the order that these functions take them. */
export const EFFICIENCY_KINDS = ['raw_flow', 'raw_ch4', 'biomethane_flow', 'ch4'] as const;

export interface Methane<T> {
  in: T;
  out: T;
}

/** The methane flows, in Nm³/h, that one set of values stands for. */
export function methaneFlows([rawFlow = 0, rawCh4 = 0, flow = 0, ch4 = 0]: readonly number[]): Methane<number> {
  return {
    in: (Math.max(0, rawFlow) * Math.max(0, rawCh4)) / 100,
    out: (Math.max(0, flow) * Math.max(0, ch4)) / 100,
  };
}

/** Uncapped; null when nothing went in, or too little to divide by. */
export function efficiencyPct(methane: Methane<number>): number | null {
  const pct = (100 * methane.out) / methane.in;
  return Number.isFinite(pct) ? pct : null;
}

// Keeps a true 100 %, off by a rounding error, from raising the hint.
const ROUNDING_PCT = 1e-9;

/** More methane cannot come out than went in, so a sensor must be wrong. */
export function needsSensorCheck(efficiency: number | null): boolean {
  return efficiency !== null && efficiency > 100 + ROUNDING_PCT;
}

/** Integrates methane in and out over the parts of `span` in which all four inputs hold a value. */
export function summariseMethane(inputs: readonly Samples[], span: Span, now: number, buckets: Methane<Buckets>): void {
  whileAllHold(inputs, { from: span.from, to: Math.min(span.to, now) }, buckets.in, (values, from, heldMs) => {
    const flows = methaneFlows(values);
    for (const side of ['in', 'out'] as const) {
      const summary = buckets[side].at(from);
      summary.integral += (flows[side] * heldMs) / HOUR;
      summary.integratedMs += heldMs;
    }
  });
}
