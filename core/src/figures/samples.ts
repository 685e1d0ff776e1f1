import { MAX_HOLD_MS, staleAfterMs } from '../readings/freshness';

/** How long a value stands for its parameter: while its tile is current, and never less than `MAX_HOLD_MS`. */
export function holdMs(intervalMin: number | null): number {
  return Math.max(MAX_HOLD_MS, Math.round(staleAfterMs(intervalMin)));
}

/** A parameter's usable readings in time order. */
export class Samples {
  readonly ts: number[] = [];
  readonly values: number[] = [];
  /** When each value stops holding, unless the next one comes first. */
  readonly heldUntil: number[] = [];

  constructor(private readonly holdMs: number) {}

  add(ts: number, value: number): void {
    this.ts.push(ts);
    this.values.push(value);
    this.heldUntil.push(ts + this.holdMs);
  }

  /** A bad reading turns the tile grey, so the value before it loses whatever a slow analyser's hold has extra. */
  addBad(ts: number): void {
    const last = this.ts.length - 1;
    if (last < 0) return;
    const earliest = (this.ts[last] as number) + MAX_HOLD_MS;
    this.heldUntil[last] = Math.min(this.heldUntil[last] as number, Math.max(earliest, ts));
  }

  /** Forgets the values that had been replaced by `ts`. */
  dropBefore(ts: number): void {
    let replaced = 0;
    while ((this.ts[replaced + 1] ?? Infinity) <= ts) replaced += 1;
    for (const list of [this.ts, this.values, this.heldUntil]) list.splice(0, replaced);
  }
}
