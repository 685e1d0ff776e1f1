import { formatValue, withUnit } from '../numbers';
import type { Bounds } from '../readings/ranges';
import type { Alert, Resolution } from '../schemas/alerts';

type Described = Pick<Alert, 'kind' | 'parameterName' | 'unit' | 'low' | 'high' | 'peakValue'>;

export const RESOLUTION_TEXT: Record<Resolution, string> = {
  back_in_range: 'Back in range',
  data_returned: 'Data returned',
  by_hand: 'Resolved by hand',
  rule_changed: 'The rule’s limits were changed',
  rule_disabled: 'The rule was switched off',
  rule_deleted: 'The rule was deleted',
};

/** "below 96 %", "above 2 ppm" or "outside 96 to 100 %". */
export function describeBounds({ low, high }: Bounds, unit: string): string {
  if (high === null) return withUnit(`below ${low}`, unit);
  return withUnit(low === null ? `above ${high}` : `outside ${low} to ${high}`, unit);
}

/** The side of its rule that an alert broke. */
export function brokenBounds({ low, high, peakValue }: Pick<Alert, 'low' | 'high' | 'peakValue'>): Bounds {
  const wasLow = low !== null && peakValue !== null && peakValue < low;
  return wasLow ? { low, high: null } : { low: null, high };
}

/** What is wrong, in the words that the inbox, pushes and reports share. */
export function alertTitle(alert: Described): string {
  if (alert.kind === 'data_loss') return 'Data loss: the plant stopped reporting';
  if (alert.kind === 'sensor_silent') return `${alert.parameterName} has no usable readings`;
  return `${alert.parameterName} ${describeBounds(brokenBounds(alert), alert.unit ?? '')}`;
}

/** The value furthest past the limit, with its unit. */
export function alertPeak({ peakValue, low, high, unit }: Described): string | null {
  return peakValue === null ? null : withUnit(formatValue(peakValue, [low, high]), unit ?? '');
}
