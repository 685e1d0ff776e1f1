import type { Alert } from '@biogas/core';
import { create } from 'zustand';
import type { AlertFilter } from '../../services/alertService';

export type KnownAlerts = Record<string, { alert: Alert; sequence: number }>;

/** A page of a list. It holds only ids, so that an alert reads the same wherever it shows. */
export interface AlertIdPage {
  ids: string[];
  nextCursor: string | null;
  sequence: number;
}

export const useAlertStore = create<{ known: KnownAlerts }>(() => ({ known: {} }));

/** An alert is never reopened and its first acknowledgement stands, so news with fewer steps is older. */
function stepsTaken({ ackAt, resolvedAt }: Alert): number {
  return Number(ackAt !== null) + Number(resolvedAt !== null);
}

export function recordAlerts(alerts: Alert[], sequence: number): void {
  const known = { ...useAlertStore.getState().known };
  for (const alert of alerts) {
    const held = known[alert.id];
    const lead = held ? stepsTaken(alert) - stepsTaken(held.alert) || sequence - held.sequence : 1;
    if (lead > 0) known[alert.id] = { alert, sequence: Math.max(sequence, held?.sequence ?? 0) };
  }
  useAlertStore.setState({ known });
}

export function forgetAlerts(isGone: (alert: Alert, sequence: number) => boolean): void {
  const entries = Object.entries(useAlertStore.getState().known);
  const kept = entries.filter(([, { alert, sequence }]) => !isGone(alert, sequence));
  if (kept.length < entries.length) useAlertStore.setState({ known: Object.fromEntries(kept) });
}

/** The start of the oldest alert that a list has reached with this page; empty when there are no more. */
export function reachOf(known: KnownAlerts, page: AlertIdPage | undefined): string {
  return (page?.nextCursor && known[page.ids.at(-1) ?? '']?.alert.startedAt) || '';
}

function matches(alert: Alert, filter: AlertFilter): boolean {
  return (['plantId', 'state', 'severity', 'needsAttention'] as const).every(
    (field) => filter[field] === undefined || filter[field] === alert[field],
  );
}

/** Of the alerts that one reading opens, the critical one comes first. */
function breakTie(a: Alert, b: Alert): number {
  if (a.severity !== b.severity) return a.severity === 'critical' ? -1 : 1;
  return a.id < b.id ? 1 : -1;
}

/** The alerts that a list's pages named, with those heard of since, as far as they still match. Newest first. */
export function listAlerts(known: KnownAlerts, pages: AlertIdPage[], filter: AlertFilter): Alert[] {
  const listed = new Set(pages.flatMap(({ ids }) => ids));
  const askedAt = pages[0]?.sequence ?? 0;
  const loadedBackTo = reachOf(known, pages.at(-1));
  return Object.values(known)
    .filter(({ alert, sequence }) => listed.has(alert.id) || (sequence > askedAt && alert.startedAt >= loadedBackTo))
    .map(({ alert }) => alert)
    .filter((alert) => matches(alert, filter))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt) || breakTie(a, b));
}
