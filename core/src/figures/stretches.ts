import { MAX_HOLD_MS } from '../readings/freshness';
import { excess } from '../readings/ranges';
import type { Samples } from './samples';
import type { Span } from './summary';

/** A pause between usable readings that leaves time uncovered. */
export interface Gap extends Span {
  kind: 'gap';
  /** The part of it that the figures do not cover. */
  uncoveredMs: number;
}

/** Unbroken time for which the value that held was below the threshold. */
export interface Excursion extends Span {
  kind: 'excursion';
  lowest: number;
  endedBy: 'recovery' | 'gap' | 'edge';
}

export type Stretch = Gap | Excursion;

export interface StretchRules {
  /** Null to look for gaps alone. */
  threshold: number | null;
  /** Whether the last value covers the start of a gap. A purity does; a flow's volume needs both ends. */
  holds: boolean;
}

/**
 * Finds the gaps and excursions of `span`, cut to its edges and in time order. Give it the samples
 * that `summarise` would need, at once or in parts that may overlap. The span must not reach past `now`.
 */
export class StretchFinder {
  private found: Stretch[] = [];
  private lastTs = -Infinity;
  private lastValue = NaN;
  private lastHeldUntil = -Infinity;
  private excursion: Excursion | undefined;

  constructor(
    private readonly span: Span,
    private readonly rules: StretchRules,
    private readonly now: number,
  ) {}

  take({ ts: times, values, heldUntil }: Samples): void {
    times.forEach((ts, index) => {
      if (ts < this.lastTs) return;
      this.passTo(ts);
      this.lastTs = ts;
      this.lastValue = values[index] as number;
      this.lastHeldUntil = heldUntil[index] as number;
    });
  }

  /** After the last reading. Silence that has yet to last long enough is no gap. */
  finish(): void {
    this.passTo(this.now);
    this.endExcursion('edge');
  }

  /** What has ended since the last call. */
  drain(): Stretch[] {
    const { found } = this;
    this.found = [];
    return found;
  }

  private passTo(next: number): void {
    const from = Math.max(this.lastTs, this.span.from);
    const to = Math.min(next, this.span.to);
    if (to <= from) return;

    const heldUntil = Math.max(from, Math.min(to, this.lastHeldUntil));
    if (heldUntil > from && excess(this.lastValue, { low: this.rules.threshold, high: null }) > 0) {
      this.excursion ??= { kind: 'excursion', from, to, lowest: Infinity, endedBy: 'edge' };
      this.excursion.to = heldUntil;
      this.excursion.lowest = Math.min(this.excursion.lowest, this.lastValue);
    } else {
      this.endExcursion('recovery');
    }

    const uncoveredMs = to - (this.rules.holds ? heldUntil : from);
    if (next - this.lastTs <= MAX_HOLD_MS || uncoveredMs === 0) return;
    this.endExcursion('gap');
    this.found.push({ kind: 'gap', from, to, uncoveredMs });
  }

  private endExcursion(endedBy: Excursion['endedBy']): void {
    if (this.excursion) this.found.push({ ...this.excursion, endedBy });
    this.excursion = undefined;
  }
}
