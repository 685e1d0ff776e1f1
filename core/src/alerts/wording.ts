import { formatValue, withUnit } from '../numbers';
import { type Bounds, sideOf } from '../readings/ranges';
import type { Alert, Resolution } from '../schemas/alerts';

// Kinds and resolutions are any text here, since an app can be older than its server.
type Described = Pick<Alert, 'parameterName' | 'cause' | 'unit' | 'low' | 'high' | 'peakValue'> & { kind: string };

export const RESOLUTION_TEXT: Record<Resolution, string> = {
  back_in_range: 'Back in range',
  crossed_over: 'Crossed to the other limit',
  tripped_again: 'Recovered, then left its range again',
  corrected: 'Readings that came later do not bear it out',
  data_returned: 'Data returned',
  fault_cleared: 'The fault was cleared',
  equipment_deleted: 'The equipment was deleted',
  by_hand: 'Resolved by hand',
  rule_changed: 'The rule or its parameter’s tag was changed',
  rule_disabled: 'The rule was switched off',
  rule_deleted: 'The rule was deleted',
};

export function resolutionText(resolution: string): string {
  return Object.hasOwn(RESOLUTION_TEXT, resolution) ? RESOLUTION_TEXT[resolution as Resolution] : 'Resolved';
}

/** "below 96 %", "above 2 ppm" or "outside 96 to 100 %". */
export function describeBounds({ low, high }: Bounds, unit: string): string {
  if (high === null) return withUnit(`below ${low}`, unit);
  return withUnit(low === null ? `above ${high}` : `outside ${low} to ${high}`, unit);
}

/** The side of its rule that an alert broke. */
export function brokenBounds({ low, high, peakValue }: Pick<Alert, 'low' | 'high' | 'peakValue'>): Bounds {
  const wasLow = peakValue !== null && sideOf(peakValue, { low, high }) === 'low';
  return wasLow ? { low, high: null } : { low: null, high };
}

/** What is wrong, in the words that the inbox, pushes and reports share. */
export function alertTitle(alert: Described): string {
  const { kind, parameterName: name } = alert;
  if (kind === 'threshold') return `${name} ${describeBounds(brokenBounds(alert), alert.unit ?? '')}`;
  if (kind === 'data_loss') return `Data loss: ${alert.cause ?? 'the plant stopped reporting'}`;
  if (kind === 'sensor_silent') return `${name} has no usable readings`;
  if (kind === 'values_frozen') return 'Values frozen: the collector keeps sending the same readings';
  if (kind === 'equipment_fault') return `${name} reports a fault`;
  return name === null ? 'Alert on the plant' : `Alert on ${name}`;
}

/** The value furthest past the limit, with its unit. */
export function alertPeak({ peakValue, low, high, unit }: Described): string | null {
  return peakValue === null ? null : withUnit(formatValue(peakValue, [low, high]), unit ?? '');
}
