import type { Alert, Severity } from '@biogas/core';

export const SEVERITIES = {
  warning: { label: 'Warning', tone: 'warn' },
  critical: { label: 'Critical', tone: 'alarm' },
} as const satisfies Record<Severity, unknown>;

export const SEVERITY_OPTIONS = (['warning', 'critical'] as const).map((value) => ({
  value,
  label: SEVERITIES[value].label,
}));

/** Keeps the order within each severity. */
export function criticalFirst(alerts: readonly Alert[]): Alert[] {
  return (['critical', 'warning'] as const).flatMap((severity) =>
    alerts.filter((alert) => alert.severity === severity),
  );
}

/** Whether the peak is the lowest value or the highest. */
export function peakLabel({ low, peakValue }: Alert): string {
  return low !== null && peakValue !== null && peakValue < low ? 'Lowest' : 'Highest';
}
