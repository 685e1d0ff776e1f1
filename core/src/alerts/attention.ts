import { sideOf } from '../readings/ranges';
import type { Alert, Resolution } from '../schemas/alerts';
import { DAY } from '../time';

/** An alert that was never news needs attention for this long after its end. */
export const LATE_ATTENTION_MS = 7 * DAY;

const BY_A_PERSON: (Resolution | null)[] = [
  'by_hand',
  'rule_changed',
  'rule_disabled',
  'rule_deleted',
  'equipment_deleted',
];

export function wasEndedByPerson({ resolution }: Pick<Alert, 'resolution'>): boolean {
  return BY_A_PERSON.includes(resolution);
}

/** Times are epoch milliseconds. */
export interface AttentionFacts extends Pick<Alert, 'severity' | 'resolution' | 'coveredBy'> {
  muted: boolean | number;
  raisedAt: number | null;
  ackAt: number | null;
  resolvedAt: number | null;
}

/** Whether someone still has to answer an alert. A critical one that went away by itself must still be seen. */
export function needsAttention(alert: AttentionFacts, now: number): boolean {
  if (alert.ackAt !== null || alert.coveredBy !== null || alert.muted) return false;
  if (alert.resolvedAt === null) return true;
  if (alert.severity !== 'critical' || wasEndedByPerson(alert)) return false;
  return alert.raisedAt !== null || now - alert.resolvedAt <= LATE_ATTENTION_MS;
}

type Breach = Pick<Alert, 'severity' | 'ownerId' | 'parameterId' | 'low' | 'high' | 'peakValue'>;

/** Whether two alerts that are live together are one excursion, so that the critical one speaks for both. */
export function covers(critical: Breach, warning: Breach): boolean {
  return (
    critical.parameterId === warning.parameterId &&
    critical.severity === 'critical' &&
    critical.ownerId === null &&
    warning.severity === 'warning' &&
    critical.peakValue !== null &&
    warning.peakValue !== null &&
    sideOf(critical.peakValue, critical) === sideOf(warning.peakValue, warning)
  );
}
