import { type AlertRule, type Bounds, type Condition, describeBounds, optimalBounds, type Ranges } from '@biogas/core';
import { capitalised } from './words';

/** "Below 96 %" */
export function ruleTitle(rule: Bounds, unit: string): string {
  return capitalised(describeBounds(rule, unit));
}

/** "Plant-wide · after 5 min" */
export function ruleDetail({ plantWide, delayMin }: AlertRule): string {
  return `${plantWide ? 'Plant-wide' : 'My rule'} · ${delayMin === 0 ? 'no delay' : `after ${delayMin} min`}`;
}

/** An enabled rule that already watches one of these limits. */
export function coveringRule(
  rules: readonly AlertRule[],
  parameterId: string,
  { low, high }: Bounds,
): AlertRule | undefined {
  return rules.find(
    (rule) =>
      rule.enabled &&
      rule.parameterId === parameterId &&
      ((low !== null && rule.low === low) || (high !== null && rule.high === high)),
  );
}

/** What a new rule starts on: the side on which the parameter has its limits, such as above for H₂S. */
export function likelyCondition(ranges: Ranges | undefined): Condition {
  return ranges && optimalBounds(ranges).low === null ? 'above' : 'below';
}
