import { isDeepStrictEqual } from 'node:util';
import { currentValue, IDLE, isStillOut, qualityOf, type Resolution, sameBounds, usableValue } from '@biogas/core';
import { ofRule } from '../alerts/alertRows';
import { hasReported, markUsable, toLatest } from '../readings/signal';
import type { Commit } from './commit';
import { forgetDeletedEquipment } from './equipmentReports';
import { type PlantState, setRuleState, type WatchedRule } from './plantState';
import { hasOtherValues, lendSignals, unmappedRoom } from './retagging';
import { evaluateChangedRule, runRuleTimers } from './thresholds';

/** Whether it is the same rule, with the same limits, on the same instrument's values, all still possible. */
function watchesTheSame(before: WatchedRule, after: WatchedRule): boolean {
  const { state } = before;
  const isPeakPossible = state.phase === 'idle' || qualityOf(state.peak, 'good', after.parameter.possible) === 'good';
  return isPeakPossible && sameBounds(before, after) && !hasOtherValues(before.parameter, after.parameter);
}

function reasonToEnd(before: WatchedRule, after: WatchedRule | undefined): Resolution | null {
  if (!after) return 'rule_deleted';
  if (!after.enabled) return 'rule_disabled';
  return watchesTheSame(before, after) && before.severity === after.severity ? null : 'rule_changed';
}

/** Ends the alerts of rules that have gone or changed, and re-arms a rule whose alert a person resolved. */
function endChangedRules({ ledger, now }: Commit, before: PlantState, plant: PlantState): void {
  for (const old of before.rules.values()) {
    const rule = plant.rules.get(old.id);
    const { state } = old;
    const reason = reasonToEnd(old, rule);
    if (reason) ledger.resolve(plant, old.id, now, reason);

    // Where only the severity has changed, the time that the rule has been broken still counts.
    const keepsLimits = rule?.enabled === 1 && watchesTheSame(old, rule);
    if (reason && keepsLimits && state.phase === 'alerting' && isStillOut(state)) {
      const { startedAt, peak: peakValue } = state;
      ledger.open(plant, { ...ofRule(rule.parameter, rule), startedAt, openedAt: now, peakValue });
    }
    const hasLostItsAlert = state.phase === 'alerting' && !plant.liveAlerts.has(old.id);
    if (!keepsLimits || hasLostItsAlert) setRuleState(plant, rule ?? { ...old }, IDLE);
  }
}

/** Carries a plant's rules and alerts across a change to its set-up. */
export function reconcile(commit: Commit, before: PlantState | undefined, plant: PlantState): void {
  if (before) {
    lendSignals(before, plant);
    endChangedRules(commit, before, plant);
  }
  if (unmappedRoom(plant) > 0) plant.memory.droppedTag = null;

  for (const parameter of plant.parameters) {
    const { signal, intervalMin, possible } = parameter;
    const latest = hasReported(signal) ? toLatest(signal, possible) : null;
    // A change of unit or capacity can make the newest value one that is possible.
    const isMended = latest !== null && usableValue(latest) !== null && signal.usableTs < signal.ts;
    if (isMended) markUsable(signal, signal.ts, commit.now);

    const value = currentValue(latest, intervalMin, commit.now);
    if (value === null) continue;
    for (const rule of parameter.rules) {
      const was = before?.rules.get(rule.id);
      // A rule that has seen this value must not see it again: resolving by hand waits for the next.
      const hasSeenValue = was?.enabled === 1 && !isMended && watchesTheSame(was, rule);
      const isUnchanged = hasSeenValue && isDeepStrictEqual(was.limits, rule.limits);
      if (!isUnchanged) evaluateChangedRule(commit, plant, rule, value);
    }
  }
  forgetDeletedEquipment(commit, plant);
  runRuleTimers(commit, plant);
}
