import { type Alert, alertTitle, brokenBounds, type Severity, type TimelineEntry } from '@biogas/core';

export const SEVERITIES = {
  warning: { label: 'Warning', tone: 'warn' },
  critical: { label: 'Critical', tone: 'alarm' },
} as const satisfies Record<Severity, unknown>;

export const SEVERITY_OPTIONS = (['warning', 'critical'] as const).map((value) => ({
  value,
  label: SEVERITIES[value].label,
}));

/** Short enough for a strip. A data loss's cause can run to lines, so it is shown apart. */
export function headline(alert: Alert): string {
  return alert.cause === null ? alertTitle(alert) : 'Data loss: the collector sends nothing usable';
}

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

function compare(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Of those that began together, critical ones come first. */
export function oldestFirst(alerts: readonly Alert[]): Alert[] {
  return [...alerts].sort(
    (a, b) => compare(a.startedAt, b.startedAt) || compare(a.severity, b.severity) || compare(a.id, b.id),
  );
}

/** Whether the peak is the lowest value or the highest. */
export function peakLabel(alert: Alert): string {
  return brokenBounds(alert).low === null ? 'Highest' : 'Lowest';
}

/** What the alert itself records, for when its timeline has not been fetched. */
export function knownEntries(alert: Alert): TimelineEntry[] {
  const { startedAt, ackAt, ackTappedAt, ackByName, ackNote, resolvedAt, resolvedByName, resolveNote } = alert;
  const entries: TimelineEntry[] = [{ type: 'opened', at: startedAt, tappedAt: null, byName: null, note: null }];
  if (ackAt) entries.push({ type: 'acknowledged', at: ackAt, tappedAt: ackTappedAt, byName: ackByName, note: ackNote });
  if (resolvedAt) {
    entries.push({ type: 'resolved', at: resolvedAt, tappedAt: null, byName: resolvedByName, note: resolveNote });
  }
  return entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
