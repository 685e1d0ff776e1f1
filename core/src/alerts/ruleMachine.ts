import { naturalBounds, type Quantity } from '../readings/possible';
import { type Bounds, excess, optimalBounds, type Ranges, sideOf, widthOf } from '../readings/ranges';
import type { Severity } from '../schemas/rules';
import { MINUTE } from '../time';

export const AUTO_RESOLVE_MS = 5 * MINUTE;
/** Green for this long is a recovery, and a breach after it is new danger. */
const RECOVERED_AFTER_MS = MINUTE;

/** A rule, with what it takes from its parameter. */
export interface RuleLimits extends Bounds {
  delayMin: number;
  severity: Severity;
  deadband: number;
  green: Bounds;
}

export function ruleLimits(
  { low, high, delayMin, severity }: Omit<RuleLimits, 'deadband' | 'green'>,
  parameter: Quantity & Ranges & { deadband: number | null },
): RuleLimits {
  const green = optimalBounds(parameter);
  const natural = naturalBounds(parameter);
  // A rule of its own can be narrower than the ranges, and must still leave room to come back.
  const width = widthOf({ low: low ?? green.low, high: high ?? green.high }, natural);
  const widest = width < widthOf(green, natural) ? width / 2 : Infinity;
  return { low, high, delayMin, severity, deadband: Math.min(parameter.deadband ?? 0, widest), green };
}

/** Out of range, waiting for the delay. The peak says on which side. */
interface Pending {
  phase: 'pending';
  startedAt: number;
  peak: number;
}

/** Has a live alert. */
interface Alerting {
  phase: 'alerting';
  startedAt: number;
  peak: number;
  /** Set while the value is back in range. */
  backSince: number | null;
  /** The value breaks no limit, but is not yet far enough inside to be back. */
  isInDeadband?: boolean;
  /** Set while it is back and green. */
  greenSince?: number;
  /** It has been green for long enough since the last breach. */
  hasRecovered?: boolean;
  /** The newest reading is bad, so nothing says that the value is still back. */
  isUnsure?: boolean;
}

/** It is stored as JSON, so a new field must be optional. */
export type RuleState = { phase: 'idle' } | Pending | Alerting;

export type RuleEnding = 'back_in_range' | 'crossed_over' | 'tripped_again';

export type RuleEvent =
  | { type: 'opened'; at: number; startedAt: number; peak: number }
  | { type: 'peaked'; peak: number }
  | { type: 'resolved'; at: number; resolution: RuleEnding };

/** `state` is the same object when nothing changed. */
export interface RuleStep {
  state: RuleState;
  events: readonly RuleEvent[];
}

export const IDLE: RuleState = { phase: 'idle' };
const STILL_IDLE: RuleStep = { state: IDLE, events: [] };

/** Whether the rule has a live alert whose value is still past the limit. */
export function isStillOut(state: RuleState): boolean {
  return state.phase === 'alerting' && state.backSince === null && !state.isInDeadband;
}

/** When the running delay or auto-resolve timer ends, on the parameter's clock. */
export function ruleDeadline(state: RuleState, rule: RuleLimits): number {
  if (state.phase === 'pending') return state.startedAt + rule.delayMin * MINUTE;
  if (state.phase === 'idle' || state.backSince === null || state.isUnsure) return Infinity;
  return state.backSince + AUTO_RESOLVE_MS;
}

/** Moves the parameter's clock on, with the last value holding. */
export function advanceRule(state: RuleState, rule: RuleLimits, clock: number): RuleStep {
  const at = ruleDeadline(state, rule);
  if (at > clock) return { state, events: [] };
  if (state.phase !== 'pending')
    return { state: IDLE, events: [{ type: 'resolved', at, resolution: 'back_in_range' }] };
  const { startedAt, peak } = state;
  return {
    state: { phase: 'alerting', startedAt, peak, backSince: null },
    events: [{ type: 'opened', at, startedAt, peak }],
  };
}

/**
 * Takes a parameter's next reading, whose `value` is null unless it is usable. `isAcknowledged` is of the
 * rule's live alert. `ts` can be earlier than the state's times, after a stamp that lay in the future.
 */
export function stepRule(
  state: RuleState,
  rule: RuleLimits,
  ts: number,
  value: number | null,
  isAcknowledged = false,
): RuleStep {
  if (state.phase === 'idle' && (value === null || excess(value, rule) === 0)) return STILL_IDLE;
  // A contrary reading at the very moment that a timer ends still stops it.
  const before = advanceRule(state, rule, ts - 1);
  const isAnswered = isAcknowledged && state.phase === 'alerting';
  const during = value === null ? takeBad(before.state) : takeValue(before.state, rule, ts, value, isAnswered);
  const after = advanceRule(during.state, rule, ts);
  if (before.events.length + during.events.length === 0) return after;
  return { state: after.state, events: [...before.events, ...during.events, ...after.events] };
}

function takeBad(state: RuleState): RuleStep {
  const isOnItsWayOut = state.phase === 'alerting' && state.backSince !== null && !state.isUnsure;
  return { state: isOnItsWayOut ? { ...state, isUnsure: true } : state, events: [] };
}

function takeValue(state: RuleState, rule: RuleLimits, ts: number, value: number, isAnswered: boolean): RuleStep {
  const side = sideOf(value, rule);
  if (side === null)
    return state.phase === 'alerting' ? { state: comeBack(state, rule, ts, value), events: [] } : STILL_IDLE;

  const afresh: Pending = { phase: 'pending', startedAt: ts, peak: value };
  if (state.phase === 'idle') return { state: afresh, events: [] };
  const hasCrossed = side !== sideOf(state.peak, rule);
  const peak = excess(value, rule) > excess(state.peak, rule) ? value : state.peak;
  if (state.phase === 'pending') {
    return { state: hasCrossed ? afresh : { ...state, peak, startedAt: Math.min(state.startedAt, ts) }, events: [] };
  }

  if (hasCrossed || (isAnswered && rule.severity === 'critical' && hasRecovered(state, ts))) {
    const resolution = hasCrossed ? 'crossed_over' : 'tripped_again';
    return { state: afresh, events: [{ type: 'resolved', at: ts, resolution }] };
  }
  return {
    state: { phase: 'alerting', startedAt: state.startedAt, peak, backSince: null },
    events: peak === state.peak ? [] : [{ type: 'peaked', peak }],
  };
}

function hasRecovered(state: Alerting, ts: number): boolean {
  return state.hasRecovered === true || ts - (state.greenSince ?? Infinity) >= RECOVERED_AFTER_MS;
}

/** Takes a value that breaks neither limit. Within the deadband of the one that was broken, it is not yet back. */
function comeBack(state: Alerting, rule: RuleLimits, ts: number, value: number): Alerting {
  const { startedAt, peak } = state;
  const { low, high, deadband } = rule;
  const clear: Bounds =
    sideOf(peak, rule) === 'low'
      ? { low: (low ?? 0) + deadband, high: null }
      : { low: null, high: (high ?? 0) - deadband };
  const isBack = excess(value, clear) === 0;
  const isGreen = isBack && excess(value, rule.green) === 0;
  // After bad readings it resolves no earlier than this one.
  const backSince = Math.max(Math.min(state.backSince ?? ts, ts), state.isUnsure ? ts - AUTO_RESOLVE_MS : -Infinity);
  const next: Alerting = {
    phase: 'alerting',
    startedAt,
    peak,
    backSince: isBack ? backSince : null,
    isInDeadband: !isBack,
    greenSince: isGreen ? Math.min(state.greenSince ?? ts, ts) : undefined,
    hasRecovered: hasRecovered(state, ts),
  };
  const fields = ['backSince', 'isInDeadband', 'greenSince', 'hasRecovered', 'isUnsure'] as const;
  return fields.every((field) => next[field] === state[field]) ? state : next;
}
