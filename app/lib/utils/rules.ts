import { type AlertRule, type Bounds, describeBounds } from '@biogas/core';
import { capitalised } from './words';

/** "Below 96 %" */
export function ruleTitle(rule: Bounds, unit: string): string {
  return capitalised(describeBounds(rule, unit));
}

/** "Plant-wide · after 5 min" */
export function ruleDetail({ plantWide, fromRange, delayMin }: AlertRule): string {
  const scope = fromRange ? `Plant-wide, ${fromRange} range` : plantWide ? 'Plant-wide' : 'My rule';
  return `${scope} · ${delayMin === 0 ? 'at once' : `after ${delayMin} min`}`;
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
