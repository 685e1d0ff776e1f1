import { IDLE, type Resolution, sameBounds, STALE_AFTER_MS } from '@biogas/core';
import type { Commit } from './commit';
import { type PlantState, setRuleState, type WatchedRule } from './plantState';
import { evaluateRule, runRuleTimers } from './thresholds';

function reasonToEnd(before: WatchedRule, after: WatchedRule | undefined): Resolution | null {
  if (!after) return 'rule_deleted';
  if (!after.enabled) return 'rule_disabled';
  return sameBounds(before, after) ? null : 'rule_changed';
}

function isUnchanged(before: WatchedRule | undefined, after: WatchedRule): boolean {
  if (!before?.enabled || !sameBounds(before, after)) return false;
  return before.delayMin === after.delayMin && before.severity === after.severity;
}

/** Carries a plant's rules and alerts across a change to its set-up. */
export function reconcile(commit: Commit, before: PlantState | undefined, plant: PlantState): void {
  for (const old of before?.rules.values() ?? []) {
    const rule = plant.rules.get(old.id);
    const reason = reasonToEnd(old, rule);
    if (reason) commit.resolveAlert(plant, old.id, commit.now, reason);
    const resolvedByHand = old.state.phase === 'alerting' && !plant.liveAlertIds.has(old.id);
    if (reason || resolvedByHand) setRuleState(plant, rule ?? { ...old }, IDLE);
  }

  for (const parameter of plant.parameters) {
    const old = before?.parameters.find(({ id }) => id === parameter.id);
    const retagged = old !== undefined && old.slot !== parameter.slot;
    // The last value holds until the new tag has a newer one.
    const keepsOldValue = retagged && old.signal.usableTs >= parameter.signal.usableTs;
    if (keepsOldValue) Object.assign(parameter.signal, old.signal);
    if (commit.now - parameter.signal.usableTs >= STALE_AFTER_MS) continue;
    for (const rule of parameter.rules) {
      const hasNewValue = retagged && !keepsOldValue;
      if (hasNewValue || !isUnchanged(before?.rules.get(rule.id), rule)) evaluateRule(commit, plant, parameter, rule);
    }
  }
  runRuleTimers(commit, plant);
}
