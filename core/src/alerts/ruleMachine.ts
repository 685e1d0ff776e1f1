import { type Bounds, excess } from '../readings/ranges';
import { MINUTE } from '../time';

export const AUTO_RESOLVE_MS = 5 * MINUTE;

export interface RuleLimits extends Bounds {
  delayMin: number;
}

export type RuleState =
  | { phase: 'idle' }
  /** Out of range, waiting for the delay. */
  | { phase: 'pending'; startedAt: number; peak: number }
  /** Has a live alert. `backSince` is set while the value is back in range. */
  | { phase: 'alerting'; startedAt: number; peak: number; backSince: number | null };

export type RuleEvent =
  | { type: 'opened'; at: number; startedAt: number; peak: number }
  | { type: 'peaked'; peak: number }
  | { type: 'resolved'; at: number };

/** `state` is the same object when nothing changed. */
export interface RuleStep {
  state: RuleState;
  events: readonly RuleEvent[];
}

export const IDLE: RuleState = { phase: 'idle' };
const STILL_IDLE: RuleStep = { state: IDLE, events: [] };

/** When the running delay or auto-resolve timer ends, on the parameter's clock. */
export function ruleDeadline(state: RuleState, rule: RuleLimits): number {
  if (state.phase === 'pending') return state.startedAt + rule.delayMin * MINUTE;
  if (state.phase === 'alerting' && state.backSince !== null) return state.backSince + AUTO_RESOLVE_MS;
  return Infinity;
}

/** Moves the parameter's clock on, with the last value holding. */
export function advanceRule(state: RuleState, rule: RuleLimits, clock: number): RuleStep {
  const at = ruleDeadline(state, rule);
  if (at > clock) return { state, events: [] };
  if (state.phase !== 'pending') return { state: IDLE, events: [{ type: 'resolved', at }] };
  const { startedAt, peak } = state;
  return {
    state: { phase: 'alerting', startedAt, peak, backSince: null },
    events: [{ type: 'opened', at, startedAt, peak }],
  };
}

/** Takes a parameter's next usable reading. */
export function stepRule(state: RuleState, rule: RuleLimits, ts: number, value: number): RuleStep {
  if (state.phase === 'idle' && excess(value, rule) === 0) return STILL_IDLE;
  // A contrary reading at the very moment that a timer ends still stops it.
  const before = advanceRule(state, rule, ts - 1);
  const during = takeValue(before.state, rule, ts, value);
  const after = advanceRule(during.state, rule, ts);
  return { state: after.state, events: [...before.events, ...during.events, ...after.events] };
}

// `ts` can be earlier than the state's times, after a stamp that lay in the future.
function takeValue(state: RuleState, rule: RuleLimits, ts: number, value: number): RuleStep {
  const past = excess(value, rule);
  if (past === 0) {
    if (state.phase !== 'alerting') return STILL_IDLE;
    const alreadyBack = state.backSince !== null && state.backSince <= ts;
    return { state: alreadyBack ? state : { ...state, backSince: ts }, events: [] };
  }
  if (state.phase === 'idle') return { state: { phase: 'pending', startedAt: ts, peak: value }, events: [] };

  const peak = past > excess(state.peak, rule) ? value : state.peak;
  if (state.phase === 'pending') {
    const unchanged = peak === state.peak && state.startedAt <= ts;
    return { state: unchanged ? state : { ...state, peak, startedAt: Math.min(state.startedAt, ts) }, events: [] };
  }
  if (peak !== state.peak) return { state: { ...state, peak, backSince: null }, events: [{ type: 'peaked', peak }] };
  return { state: state.backSince === null ? state : { ...state, backSince: null }, events: [] };
}
