import type { Alert } from '@biogas/core';
import { create } from 'zustand';
import type { AlertFilter } from '../../services/alertService';
import { useConnectionStore } from '../live/connectionStore';

/** An alert, with the sequence number of the answer or message that last told of it. */
export interface HeardAlert {
  alert: Alert;
  sequence: number;
}

export type KnownAlerts = Record<string, HeardAlert>;

/** A page of a list. It holds only ids, so that an alert reads the same wherever it shows. */
export interface AlertIdPage {
  ids: string[];
  nextCursor: string | null;
  sequence: number;
}

export const useAlertStore = create<{ known: KnownAlerts }>(() => ({ known: {} }));

function isNewer(news: HeardAlert, held: HeardAlert): boolean {
  // A server that was restored from a backup has lower revisions, and can only be met on a new connection.
  const { subscribedAt } = useConnectionStore.getState();
  if (held.sequence < subscribedAt && subscribedAt < news.sequence) return true;
  // A plant's name, for one, changes without a new revision.
  return (news.alert.revision - held.alert.revision || news.sequence - held.sequence) > 0;
}

/** Keeps the highest revision of each, in one write. */
export function recordAlerts(heard: HeardAlert[]): void {
  if (heard.length === 0) return;
  const known = { ...useAlertStore.getState().known };
  for (const news of heard) {
    const held = known[news.alert.id];
    if (held && !isNewer(news, held)) continue;
    known[news.alert.id] = { alert: news.alert, sequence: Math.max(news.sequence, held?.sequence ?? 0) };
  }
  useAlertStore.setState({ known });
}

export function forgetAlerts(isGone: (alert: Alert, sequence: number) => boolean): void {
  const entries = Object.entries(useAlertStore.getState().known);
  const kept = entries.filter(([, { alert, sequence }]) => !isGone(alert, sequence));
  if (kept.length < entries.length) useAlertStore.setState({ known: Object.fromEntries(kept) });
}

export function matches(alert: Alert, filter: AlertFilter): boolean {
  return (['plantId', 'state', 'severity', 'needsAttention'] as const).every(
    (field) => filter[field] === undefined || filter[field] === alert[field],
  );
}

/** The start of the oldest alert on a page that has more after it; empty for a list's last page. */
function oldestStartOn(page: AlertIdPage | undefined, known: KnownAlerts): string {
  return (page?.nextCursor && known[page.ids.at(-1) ?? '']?.alert.startedAt) || '';
}

/** Of the alerts that one reading opens, the critical one comes first. */
function newestFirst(a: Alert, b: Alert): number {
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? 1 : -1;
  if (a.severity !== b.severity) return a.severity === 'critical' ? -1 : 1;
  return a.id < b.id ? 1 : -1;
}

/** The alerts that a list's pages named, with those heard of since, as far as they still match. Newest first. */
export function listAlerts(known: KnownAlerts, pages: AlertIdPage[], filter: AlertFilter): Alert[] {
  const listed = new Set(pages.flatMap(({ ids }) => ids));
  const askedAt = pages[0]?.sequence ?? 0;
  const loadedBackTo = oldestStartOn(pages.at(-1), known);
  return Object.values(known)
    .filter(({ alert, sequence }) => listed.has(alert.id) || (sequence > askedAt && alert.startedAt >= loadedBackTo))
    .map(({ alert }) => alert)
    .filter((alert) => matches(alert, filter))
    .sort(newestFirst);
}
