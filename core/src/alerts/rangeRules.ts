import { alarmBounds, type Bounds, optimalBounds, type Ranges, sameBounds } from '../readings/ranges';
import type { Condition, Severity } from '../schemas/rules';

export interface RangeRule extends Bounds {
  fromRange: 'optimal' | 'alarm';
  condition: Condition;
  severity: Severity;
}

/** The plant-wide rules that a parameter's ranges stand for. */
export function rangeRules(ranges: Ranges): RangeRule[] {
  const rules: RangeRule[] = [];
  const add = (fromRange: RangeRule['fromRange'], severity: Severity, { low, high }: Bounds): void => {
    if (low === null && high === null) return;
    const condition = high === null ? 'below' : low === null ? 'above' : 'outside';
    rules.push({ fromRange, severity, condition, low, high });
  };
  // With no amber band, a warning would only repeat the critical alert.
  if (!sameBounds(optimalBounds(ranges), alarmBounds(ranges))) {
    add('optimal', 'warning', { low: ranges.optMin, high: ranges.optMax });
  }
  add('alarm', 'critical', alarmBounds(ranges));
  return rules;
}
