import {
  advanceRule,
  CLOCK_SKEW_MS,
  IDLE,
  MINUTE,
  type RuleLimits,
  type RuleState,
  type RuleStep,
  sameBounds,
  type Span,
  stepRule,
  wasEndedByPerson,
} from '@biogas/core';
import type { AlertRow } from '../db/tables';
import type { PlantState, WatchedRule } from './plantState';

export type ReplayedAlert = Pick<AlertRow, 'startedAt' | 'openedAt' | 'resolvedAt' | 'resolution'> & {
  peakValue: number;
};

/** A logged alert whose end no reading can move, with the time at which its rule began afresh. */
export interface SettledAlert {
  alert: AlertRow;
  endsAt: number;
  /** Whether it was raised by the limits and the tag that the rule has now. */
  isComparable: boolean;
}

const delayOf = ({ openedAt, startedAt }: AlertRow): number => (openedAt - startedAt) / MINUTE;

function isComparable(alert: AlertRow, rule: WatchedRule): boolean {
  return sameBounds(alert, rule) && alert.slot === rule.parameter.slot;
}

/** A person ended it or answered it as over, or its rule has changed since. */
export function isSettled(alert: AlertRow, rule: WatchedRule): boolean {
  if (alert.resolvedAt === null) return false;
  const wasAnsweredAsOver = alert.ackAt !== null && alert.ackReadingTs === null;
  const hasThisRule = isComparable(alert, rule) && alert.severity === rule.severity && delayOf(alert) === rule.delayMin;
  return wasEndedByPerson(alert) || wasAnsweredAsOver || !hasThisRule;
}

/** `log` is one rule's alerts, oldest first. */
export function settledAlerts(log: AlertRow[], rule: WatchedRule): SettledAlert[] {
  return log.flatMap((alert, index) => {
    // A person ends an alert by the server's clock, and the next can start earlier by a gateway's.
    const endsAt = Math.min(alert.resolvedAt ?? Infinity, (log[index + 1]?.startedAt ?? Infinity) - 1);
    return isSettled(alert, rule) && endsAt >= alert.startedAt
      ? [{ alert, endsAt, isComparable: isComparable(alert, rule) }]
      : [];
  });
}

/** The earliest start of an excursion that a late reading at `ts` could join, unless that is in the log already. */
export function earliestPendingStart(rule: WatchedRule, ts: number): number {
  return ts - rule.delayMin * MINUTE;
}

/** How far a steady clock's stamps lead the server. Of two clocks there is no telling which made a stamp. */
export function leadOf({ memory: { mixedClocks } }: PlantState, { parameter: { signal } }: WatchedRule): number {
  return mixedClocks && mixedClocks.to >= signal.ts ? 0 : signal.stamp - signal.ts;
}

/**
 * Runs stored readings through one rule, to find the alerts that they would have raised in order. It starts
 * where the rule was idle before the late readings, and stops where it and the log are both idle after them.
 */
export class RuleReplay {
  readonly found: ReplayedAlert[] = [];
  readonly from: number;
  /** Null until it has stopped. If it never does, it reaches the present, and `state` is the rule's. */
  stoppedAt: number | null = null;
  state: RuleState = IDLE;
  /** The longest time without a reading since the rule was last idle. */
  longestGapMs = 0;
  private lastTs = NaN;
  private log: AlertRow[] = [];
  private acknowledgedAt: number[] = [];
  private settled: SettledAlert[] = [];

  constructor(
    readonly rule: WatchedRule,
    private readonly late: Span,
    log: AlertRow[],
    /** How far the stored stamps lead the times by which the live rule took them. */
    readonly leadMs: number,
  ) {
    const touchedFrom = earliestPendingStart(rule, late.from - leadMs);
    const touched = log.find(({ resolvedAt }) => (resolvedAt ?? Infinity) >= touchedFrom);
    // A lead is known only as well as the network's delay.
    this.from = Math.min(touchedFrom, touched?.startedAt ?? Infinity) - (leadMs > 0 ? CLOCK_SKEW_MS : 0);
  }

  /** Gives it the rule's alerts, oldest first, as far as the readings that follow. People may have acted since the last. */
  setLog(log: AlertRow[]): void {
    this.log = log;
    this.acknowledgedAt = log.flatMap(({ ackReadingTs }) => ackReadingTs ?? []);
    this.settled = settledAlerts(log, this.rule);
  }

  /** `value` is null unless the reading is usable. */
  take(stamp: number, value: number | null): void {
    const ts = stamp - this.leadMs;
    if (ts < this.from || this.stoppedAt !== null) return;
    this.endWithSettled(ts);
    const { state } = this;
    const isAcknowledged =
      state.phase === 'alerting' && this.acknowledgedAt.some((at) => state.startedAt - CLOCK_SKEW_MS <= at && at < ts);
    this.apply(stepRule(state, this.limitsAt(ts), ts, value, isAcknowledged));
    const goesOn = state.phase !== 'idle' && this.state.phase !== 'idle' && state.startedAt === this.state.startedAt;
    this.longestGapMs = goesOn ? Math.max(this.longestGapMs, ts - this.lastTs) : 0;
    this.lastTs = ts;

    if (ts <= this.late.to || value === null || this.state.phase !== 'idle') return;
    const isLogged = this.log.some(({ startedAt, resolvedAt }) => startedAt <= ts && ts < (resolvedAt ?? Infinity));
    if (!isLogged) this.stoppedAt = ts;
  }

  /** After the newest reading, lets the time since then pass. */
  finish(clock: number): void {
    this.endWithSettled(Infinity);
    this.apply(advanceRule(this.state, this.limitsAt(clock), clock));
  }

  /** A live alert keeps the delay under which it opened, though the rule's has been made longer since. */
  private limitsAt(ts: number): RuleLimits {
    const { limits } = this.rule;
    const live = this.log.at(-1);
    if (live?.resolvedAt !== null || delayOf(live) >= limits.delayMin) return limits;
    const startedAt = this.state.phase === 'idle' ? ts : this.state.startedAt;
    return ts >= live.startedAt && startedAt <= live.openedAt ? { ...limits, delayMin: delayOf(live) } : limits;
  }

  private endWithSettled(before: number): void {
    for (let next = this.settled[0]; next && next.endsAt < before; next = this.settled[0]) {
      this.settled.shift();
      if (this.state.phase === 'idle' || this.state.startedAt > next.endsAt) continue;
      this.apply(advanceRule(this.state, this.rule.limits, next.endsAt));
      const last = this.found.at(-1);
      if (last?.resolvedAt === null)
        Object.assign(last, { resolvedAt: next.endsAt, resolution: next.alert.resolution });
      this.state = IDLE;
    }
  }

  private apply({ state, events }: RuleStep): void {
    this.state = state;
    for (const event of events) {
      const last = this.found.at(-1);
      if (event.type === 'opened') {
        const { startedAt, at: openedAt, peak: peakValue } = event;
        this.found.push({ startedAt, openedAt, peakValue, resolvedAt: null, resolution: null });
      } else if (last && event.type === 'peaked') last.peakValue = event.peak;
      else if (last && event.type === 'resolved') {
        Object.assign(last, { resolvedAt: event.at, resolution: event.resolution });
      }
    }
  }
}
