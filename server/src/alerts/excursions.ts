import { IDLE, ruleDeadline, type RuleLimits, type RuleState, stepRule } from '@biogas/core';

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

  /** It goes on past `until` only to see the end of an excursion. */
  constructor(
    private readonly rule: RuleLimits,
    private readonly until: number,
  ) {}

  get isDone(): boolean {
    return this.lastTs > this.until && this.state.phase === 'idle';
  }

  take(ts: number, value: number): void {
    if (this.isDone) return;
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
      last.resolvedAt = Math.max(last.at, Math.min(ruleDeadline(this.state, this.rule), now));
    }
    return this.excursions;
  }
}
