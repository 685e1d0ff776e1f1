import { alertPeak, alertTitle, type Notice, seesPlant, type Severity } from '@biogas/core';
import type { RecentAlert, Unanswered } from './plantAlerts';
import type { Destination } from './recipients';

const NAMED_AT_MOST = 3;
const HEADINGS: Record<Severity, [one: string, several: string]> = {
  critical: ['Critical', 'critical alerts'],
  warning: ['Warning', 'warnings'],
};
const REASONS = { news: '', reminder: ', not yet acknowledged', still_out: ', acknowledged but not over' };

export interface Words {
  title: string;
  body: string;
  /** Whether it also names a plant whose critical alert it does not stand for. */
  carriesCritical: boolean;
}

export interface Context {
  unanswered: Unanswered[];
  /** By parameter id. */
  currentValues: Map<string, number>;
}

/** It is worded when it is sent, so one that an outage delayed says what has happened since. */
function describe(alert: RecentAlert, { reason, lead }: Notice<RecentAlert>, { currentValues }: Context): string {
  const title = alertTitle(alert);
  if (reason === 'still_out') {
    if (alert.peakValue === null) return title;
    const value = alertPeak({ ...alert, peakValue: currentValues.get(alert.parameterId ?? '') ?? null });
    return `${title}, ${value ? `now ${value}` : 'no current value'}`;
  }
  const peak = alert === lead && alertPeak(alert);
  return `${title}${peak ? `, reached ${peak}` : ''}${alert.state === 'open' ? '' : ` (since ${alert.state})`}`;
}

function bodyOf(notice: Notice<RecentAlert>, context: Context): string {
  const { lead, alerts, news } = notice;
  const list = (some: RecentAlert[], most: number): string => {
    const named = some.slice(0, most).map((alert) => describe(alert, notice, context));
    return `${named.join('; ')}${some.length > most ? ` and ${some.length - most} more` : ''}`;
  };
  const [first = lead, ...later] = alerts;
  if (later.length === 0) return list([lead], 1);
  if (first === lead && (news.length === 0 || news.length === alerts.length)) {
    return `First: ${list([first], 1)}. Then: ${list(later, NAMED_AT_MOST - 1)}.`;
  }
  const newOnes = [lead, ...news.filter((alert) => alert !== lead)];
  return `New: ${list(newOnes, NAMED_AT_MOST)}. First: ${alertTitle(first)}.`;
}

/** Apple keeps only the last push for a phone that is out of reach, so each one names what it might take the place of. */
function plantsAlsoUnanswered(to: Destination, { lead, alerts }: Notice<RecentAlert>, context: Context): string[] {
  const included = alerts.filter(({ severity, state }) => severity === 'critical' && state === 'open').length;
  const plants = new Map<string, { name: string; count: number }>();
  for (const { orgId, plantId, plantName, ownerId, count } of context.unanswered) {
    if (orgId !== to.orgId || !seesPlant(to, plantId) || (ownerId ?? to.memberId) !== to.memberId) continue;
    const before = plants.get(plantId)?.count ?? (plantId === lead.plantId ? -included : 0);
    plants.set(plantId, { name: plantName, count: before + count });
  }
  return [...plants.values()].flatMap(({ name, count }) => (count > 0 ? [name] : []));
}

export function wordsFor(to: Destination, notice: Notice<RecentAlert>, context: Context): Words {
  const { reason, lead, alerts } = notice;
  const [one, several] = HEADINGS[lead.severity];
  const title = `${alerts.length > 1 ? `${alerts.length} ${several}` : one}${REASONS[reason]}: ${lead.plantName}`;
  const body = bodyOf(notice, context);
  const [plant, ...others] = to.way === 'push' ? plantsAlsoUnanswered(to, notice, context) : [];
  if (plant === undefined) return { title, body, carriesCritical: false };
  const more = others.length > 0 ? ` and ${others.length} more ${others.length > 1 ? 'plants' : 'plant'}` : '';
  return { title, body: `${body}\nCritical and still unanswered at ${plant}${more}`, carriesCritical: true };
}
