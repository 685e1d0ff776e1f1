import { type Alert, groupBy, type Severity } from '@biogas/core';
import { criticalFirst, oldestFirst } from './alerts';
import { counted } from './words';

/** Alerts of one plant that share a card, oldest first. */
export interface AlertGroup {
  id: string;
  alerts: Alert[];
  /** The first critical alert, or else the first warning. In a trip it is the likeliest cause. */
  lead: Alert;
}

export function groupOf(alerts: readonly [Alert, ...Alert[]]): AlertGroup {
  const sorted = oldestFirst(alerts);
  const lead = sorted.find(({ severity }) => severity === 'critical') ?? sorted[0] ?? alerts[0];
  return { id: lead.plantId, alerts: sorted, lead };
}

/**
 * The gravest plant comes first, then the one whose trouble began last, so further alerts do not move a card.
 * Alerts whose acknowledgement is `waiting` give way to any that have none, so that a card names what its button answers.
 */
export function groupByPlant(alerts: readonly Alert[], waiting: { has: (alertId: string) => boolean }): AlertGroup[] {
  const withNews = new Set(alerts.filter(({ id }) => !waiting.has(id)).map(({ plantId }) => plantId));
  const shown = alerts.filter(({ id, plantId }) => !waiting.has(id) || !withNews.has(plantId));
  const byPlant = groupBy(shown, ({ plantId }) => plantId);
  const groups = new Map([...byPlant].map(([plantId, ofPlant]) => [plantId, groupOf(ofPlant)]));
  const gravest = [...groups.values()].flatMap((group) => criticalFirst(group.alerts).slice(0, 1));
  return criticalFirst(oldestFirst(gravest).reverse()).flatMap(({ plantId }) => groups.get(plantId) ?? []);
}

/** The alert that the lead must not hide: the latest one marked "always notify", or else the latest of the gravest. */
export function secondMention(lead: Alert, among: readonly Alert[]): Alert | undefined {
  const others = oldestFirst(among.filter(({ id }) => id !== lead.id)).reverse();
  return others.find(({ alwaysNotify }) => alwaysNotify) ?? criticalFirst(others)[0];
}

/** "2 critical" and "5 warnings", for the severities that there are. */
export function severityCounts(alerts: readonly Alert[]): { severity: Severity; label: string }[] {
  return (['critical', 'warning'] as const).flatMap((severity) => {
    const count = alerts.filter((alert) => alert.severity === severity).length;
    return count === 0
      ? []
      : { severity, label: severity === 'critical' ? `${count} critical` : counted(count, 'warning') };
  });
}

function standingOf(alerts: readonly Alert[]): string {
  if (alerts.some(({ kind }) => kind !== 'threshold')) return 'not yet resolved';
  const out = alerts.filter(({ backInRange }) => !backInRange).length;
  if (out === 0) return 'back in range';
  return out === alerts.length ? 'still out of range' : `${out} still out of range`;
}

/** "2 acknowledged, still out of range", of alerts that last and need no attention; null if there are none. */
export function describeLasting(alerts: readonly Alert[]): string | null {
  if (alerts.length === 0) return null;
  const acknowledged = alerts.filter(({ ackAt }) => ackAt !== null).length;
  const muted = alerts.length - acknowledged;
  const counts = [acknowledged > 0 && `${acknowledged} acknowledged`, muted > 0 && `${muted} muted`];
  return `${counts.filter(Boolean).join(' and ')}, ${standingOf(alerts)}`;
}
