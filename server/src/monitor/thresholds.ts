import { advanceRule, commonBounds, excess, ruleDeadline, type RuleStep, stepRule } from '@biogas/core';
import { thresholdOpening } from '../alerts/alertRows';
import type { Commit } from './commit';
import { type PlantState, setRuleState, type WatchedParameter, type WatchedRule } from './plantState';
import { parameterClock } from '../readings/signal';

function apply(
  commit: Commit,
  plant: PlantState,
  parameter: WatchedParameter,
  rule: WatchedRule,
  step: RuleStep,
): void {
  if (step.state === rule.state) return;
  setRuleState(plant, rule, step.state);
  for (const event of step.events) {
    if (event.type === 'opened') commit.openAlert(plant, thresholdOpening(parameter, rule, event), event.at);
    else if (event.type === 'peaked') commit.raisePeak(plant, rule.id, event.peak);
    else commit.resolveAlert(plant, rule.id, event.at, 'back_in_range');
  }
}

/** Shows a rule its parameter's newest usable reading. */
export function evaluateRule(commit: Commit, plant: PlantState, parameter: WatchedParameter, rule: WatchedRule): void {
  const { usableTs, usableValue } = parameter.signal;
  apply(commit, plant, parameter, rule, stepRule(rule.state, rule, usableTs, usableValue));
}

/** As `evaluateRule`, for all of a parameter's rules. Nearly every reading concerns none of them. */
export function evaluateRules(commit: Commit, plant: PlantState, parameter: WatchedParameter): void {
  const { calm, rules, signal } = parameter;
  if (calm && excess(signal.usableValue, calm) === 0) return;
  for (const rule of rules) evaluateRule(commit, plant, parameter, rule);
  parameter.calm = rules.every(({ state }) => state.phase === 'idle') ? commonBounds(rules) : null;
}

export function hasRuleTimerDue(plant: PlantState, now: number): boolean {
  if (Object.keys(plant.memory.ruleStates).length === 0) return false;
  return plant.parameters.some(({ rules, signal }) =>
    rules.some((rule) => ruleDeadline(rule.state, rule) <= parameterClock(signal, now)),
  );
}

export function runRuleTimers(commit: Commit, plant: PlantState): void {
  for (const parameter of plant.parameters) {
    const clock = parameterClock(parameter.signal, commit.now);
    for (const rule of parameter.rules) apply(commit, plant, parameter, rule, advanceRule(rule.state, rule, clock));
  }
}
