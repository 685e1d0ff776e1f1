import {
  advanceRule,
  commonBounds,
  excess,
  IDLE,
  isInGrace,
  raisedAt,
  ruleDeadline,
  type RuleStep,
  stepRule,
} from '@biogas/core';
import { ofRule } from '../alerts/alertRows';
import { parameterClock } from '../readings/signal';
import type { Commit, Moment } from './commit';
import { type PlantState, setRuleState, type WatchedParameter, type WatchedRule } from './plantState';

function apply({ ledger, now }: Commit, plant: PlantState, rule: WatchedRule, step: RuleStep): void {
  if (step.state === rule.state) return;
  setRuleState(plant, rule, step.state);
  for (const event of step.events) {
    const live = plant.liveAlerts.get(rule.id);
    if (event.type === 'resolved') ledger.resolve(plant, rule.id, event.at, event.resolution);
    if (event.type === 'peaked' && live) ledger.amend(plant, live, { peakValue: event.peak });
    if (event.type !== 'opened') continue;
    const { at: openedAt, startedAt, peak: peakValue } = event;
    const times = { startedAt, openedAt, raisedAt: raisedAt(openedAt, now) };
    ledger.open(plant, { ...ofRule(rule.parameter, rule), ...times, peakValue });
  }
}

/** A delay that ran out while the server was not listening waits for the collector's word, for a while. */
function awaitsCollector(
  { now, listeningSince }: Moment,
  { state, limits, parameter: { signal } }: WatchedRule,
): boolean {
  if (state.phase !== 'pending' || !isInGrace(listeningSince, now)) return false;
  return (
    signal.usableArrivedAt < listeningSince && ruleDeadline(state, limits) <= parameterClock(signal, listeningSince)
  );
}

/** Shows a rule its parameter's newest reading, whose `value` is null unless it is usable. */
export function evaluateRule(commit: Commit, plant: PlantState, rule: WatchedRule, value: number | null): void {
  if (awaitsCollector(commit, rule)) {
    if (value === null) return;
    if (excess(value, rule) === 0) return setRuleState(plant, rule, IDLE);
  }
  const isAcknowledged = plant.liveAlerts.get(rule.id)?.state === 'acknowledged';
  apply(commit, plant, rule, stepRule(rule.state, rule.limits, rule.parameter.signal.ts, value, isAcknowledged));
}

/** After a change of set-up. The value is current, so however long ago it was read, an alert is news at once. */
export function evaluateChangedRule(commit: Commit, plant: PlantState, rule: WatchedRule, value: number): void {
  const before = plant.liveAlerts.get(rule.id);
  evaluateRule(commit, plant, rule, value);
  const alert = plant.liveAlerts.get(rule.id);
  if (alert && alert !== before) commit.ledger.amend(plant, alert, { raisedAt: commit.now });
}

/** As `evaluateRule`, for all of a parameter's rules. Nearly every reading concerns none of them. */
export function evaluateRules(
  commit: Commit,
  plant: PlantState,
  parameter: WatchedParameter,
  value: number | null,
): void {
  const { idleWithin, rules } = parameter;
  if (idleWithin && (value === null || excess(value, idleWithin) === 0)) return;
  for (const rule of rules) evaluateRule(commit, plant, rule, value);
  parameter.idleWithin = rules.every(({ state }) => state.phase === 'idle') ? commonBounds(rules) : null;
}

function rulesWithTimerDue({ ruleStates, rules }: PlantState, moment: Moment): WatchedRule[] {
  return [...ruleStates.keys()].flatMap((id) => {
    const rule = rules.get(id);
    const isDue = rule && ruleDeadline(rule.state, rule.limits) <= parameterClock(rule.parameter.signal, moment.now);
    return isDue && !awaitsCollector(moment, rule) ? [rule] : [];
  });
}

export function hasRuleTimerDue(plant: PlantState, moment: Moment): boolean {
  return rulesWithTimerDue(plant, moment).length > 0;
}

/** A timer assumes that the last value held. A reading that turns up from before its end must be replayed. */
export function noteTimerRan({ memory }: PlantState, at: number): void {
  memory.timersRanUntil = Math.max(memory.timersRanUntil, at);
}

export function runRuleTimers(commit: Commit, plant: PlantState): void {
  for (const rule of rulesWithTimerDue(plant, commit)) {
    const at = ruleDeadline(rule.state, rule.limits);
    noteTimerRan(plant, at);
    apply(commit, plant, rule, advanceRule(rule.state, rule.limits, at));
  }
}
