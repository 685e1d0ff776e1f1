import { alertPeak, alertTitle, type Notice, seesPlant, type Severity } from '@biogas/core';
import type { RecentAlert } from './plantAlerts';
import type { Destination } from './recipients';
import type { Unanswered } from './watchlist';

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
  /** By organisation. */
  unanswered: Map<string, Unanswered[]>;
  /** By parameter id. */
  currentValues: Map<string, number>;
}

/** It is worded when it is sent, so one that an outage delayed says what has happened since. */
function describe(
  alert: RecentAlert,
  { reason, lead, alerts }: Notice<RecentAlert>,
  { currentValues }: Context,
): string {
  const title = alertTitle(alert);
  if (reason === 'still_out') {
    if (alert.peakValue === null) return title;
    const isFrozen = alerts.some(({ kind }) => kind === 'values_frozen');
    const value = !isFrozen && alertPeak({ ...alert, peakValue: currentValues.get(alert.parameterId ?? '') ?? null });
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
  const isLeftOut = ({ plantId, counts }: Unanswered): boolean =>
    (counts.get(null) ?? 0) + (counts.get(to.memberId) ?? 0) > (plantId === lead.plantId ? included : 0);
  const plants = context.unanswered.get(to.orgId) ?? [];
  return plants.filter((plant) => isLeftOut(plant) && seesPlant(to, plant.plantId)).map(({ plantName }) => plantName);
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
