import { type Alert, brokenBounds, type Severity, type TimelineEntry } from '@biogas/core';

export const SEVERITIES = {
  warning: { label: 'Warning', tone: 'warn' },
  critical: { label: 'Critical', tone: 'alarm' },
} as const satisfies Record<Severity, unknown>;

export const SEVERITY_OPTIONS = (['warning', 'critical'] as const).map((value) => ({
  value,
  label: SEVERITIES[value].label,
}));

/** Whether an alert still lasts, or still needs attention. */
export function isActive({ state, needsAttention }: Alert): boolean {
  return state !== 'resolved' || needsAttention;
}

function urgency({ severity, state }: Alert): number {
  return 2 * Number(severity === 'critical') + Number(state !== 'resolved');
}

/** Critical before warning, and lasting before ended. Equals keep their order. */
export function criticalFirst(alerts: readonly Alert[]): Alert[] {
  return [...alerts].sort((a, b) => urgency(b) - urgency(a));
}

/** For a warning that lasts, the critical alert that the same value has raised by going further the same way. */
export function criticalCounterpart(alert: Alert, among: readonly Alert[]): Alert | undefined {
  const lasts = ({ kind, state }: Alert): boolean => kind === 'threshold' && state !== 'resolved';
  if (alert.severity !== 'warning' || !lasts(alert)) return undefined;
  return among.find(
    (other) =>
      other.severity === 'critical' &&
      lasts(other) &&
      other.parameterId === alert.parameterId &&
      peakLabel(other) === peakLabel(alert),
  );
}

/** Whether the peak is the lowest value or the highest. */
export function peakLabel(alert: Alert): string {
  return brokenBounds(alert).low === null ? 'Highest' : 'Lowest';
}

/** What the alert itself records, for when its timeline has not been fetched. */
export function knownEntries({ startedAt, ackAt, ackByName, ackNote, resolvedAt }: Alert): TimelineEntry[] {
  const entries: TimelineEntry[] = [{ type: 'opened', at: startedAt, tappedAt: null, byName: null, note: null }];
  if (ackAt) entries.push({ type: 'acknowledged', at: ackAt, tappedAt: null, byName: ackByName, note: ackNote });
  if (resolvedAt) entries.push({ type: 'resolved', at: resolvedAt, tappedAt: null, byName: null, note: null });
  return entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
