import { AUTO_RESOLVE_MS, excess, IDLE, ruleDeadline, type RuleLimits, type RuleState, stepRule } from '@biogas/core';

export interface Excursion {
  startedAt: number;
  /** When its alert would have opened. */
  at: number;
  peak: number;
  resolvedAt: number;
}

/** Replays stored readings through one rule, to find the alerts that they would have raised. */
export class ExcursionFinder {
  private readonly excursions: Excursion[] = [];
  private state: RuleState = IDLE;
  private lastTs = -Infinity;
  private inRangeSince = Infinity;
  private firstCalmAt = Infinity;

  /** It goes on past `until` only to see the end of an excursion. */
  constructor(
    private readonly rule: RuleLimits,
    private readonly until: number,
  ) {}

  get isDone(): boolean {
    return this.lastTs > this.until && this.state.phase === 'idle';
  }

  /** Whether the value had by then been in range long enough to end any excursion from before the replay. */
  wasCalmBefore(ts: number): boolean {
    return this.firstCalmAt < ts;
  }

  take(ts: number, value: number): void {
    if (this.isDone) return;
    const calmAt = this.inRangeSince + AUTO_RESOLVE_MS;
    if (calmAt < ts) this.firstCalmAt = Math.min(this.firstCalmAt, calmAt);
    this.inRangeSince = excess(value, this.rule) > 0 ? Infinity : Math.min(this.inRangeSince, ts);

    const { state, events } = stepRule(this.state, this.rule, ts, value);
    for (const event of events) {
      const current = this.excursions.at(-1);
      if (event.type === 'opened') this.excursions.push({ ...event, resolvedAt: Infinity });
      else if (current && event.type === 'peaked') current.peak = event.peak;
      else if (current && event.type === 'resolved') current.resolvedAt = event.at;
    }
    this.state = state;
    this.lastTs = ts;
  }

  /** One that is unfinished where the readings end is closed by `now`; from there the live rule has it. */
  finish(now: number): Excursion[] {
    const last = this.excursions.at(-1);
    if (last?.resolvedAt === Infinity) {
      // A gateway's clock can be ahead of the server's.
      last.resolvedAt = Math.min(ruleDeadline(this.state, this.rule), Math.max(now, this.lastTs));
    }
    return this.excursions;
  }
}
