import type { Alert } from '@biogas/core';
import { useMemo } from 'react';
import { type AlertGroup, describeLasting, groupByPlant, groupOf, secondMention } from '../../utils/alertGroups';
import type { Tone } from '../../utils/theme';
import {
  type AlertFilter,
  type Resource,
  useActiveAlerts,
  useAlertCounts,
  useAlerts,
  useAnnouncement,
  useWaitingAcknowledgements,
} from '../data';

/** The alerts that need attention, a group for each plant. */
export function useAttention(): Resource<AlertGroup[]> {
  const list = useAlerts({ needsAttention: true });
  const waiting = useWaitingAcknowledgements();
  const data = useMemo(() => list.data && groupByPlant(list.data, waiting), [list.data, waiting]);
  return { ...list, data };
}

export interface Lasting {
  text: string;
  tone: Tone;
  alerts: Alert[];
}

/** The alerts that last though they need no attention, in a line. While there are any, nothing may say "all is well". */
export function useLasting(filter: AlertFilter = {}): Lasting | null {
  const alerts = useActiveAlerts({ ...filter, needsAttention: false });
  const text = describeLasting(alerts);
  if (text === null) return null;
  const isCritical = alerts.some(({ severity, backInRange }) => severity === 'critical' && !backInRange);
  return { text, tone: isCritical ? 'alarm' : 'warn', alerts };
}

/** The alert, or the plant's list of alerts, whose page is open and so needs no announcing. */
export interface ShownAlerts {
  alertId?: string;
  plantId?: string;
  /** What is raised after the list was opened lands at its foot, out of sight, so it is announced all the same. */
  since?: string;
}

export interface Strip {
  /** All that needs attention at the plant with the gravest news. */
  group: AlertGroup;
  /** Whether the open page shows more of the plant's alerts, which the group leaves out. */
  isPartial: boolean;
  /** What is new there, besides the group's lead. */
  mention: Alert | undefined;
  /** How many more plants have news. */
  otherPlants: number;
  dismiss: () => void;
}

/** What the strip over every screen shows, if anything. */
export function useStrip(shown: ShownAlerts): Strip | null {
  const { alerts, dismiss } = useAnnouncement();
  const waiting = useWaitingAcknowledgements();
  const isHidden = ({ id, plantId, raisedAt }: Alert): boolean =>
    id === shown.alertId || (plantId === shown.plantId && (raisedAt ?? '') <= (shown.since ?? ''));
  const [news, ...others] = groupByPlant(
    alerts.filter((alert) => !isHidden(alert)),
    waiting,
  );
  const ofPlant = useActiveAlerts({ plantId: news?.id ?? '', needsAttention: true });
  const [first, ...rest] = ofPlant.filter((alert) => !isHidden(alert) && !waiting.has(alert.id));
  if (!news || !first) return null;
  const group = groupOf([first, ...rest]);
  const mention = secondMention(group.lead, news.alerts);
  return { group, isPartial: ofPlant.some(isHidden), mention, otherPlants: others.length, dismiss };
}

/** The Alerts tab's name for screen readers, which cannot see its count. */
export function useAlertsLabel(): string {
  const count = useAlertCounts().needsAttention;
  return count ? `Alerts, ${count} ${count === 1 ? 'needs' : 'need'} attention` : 'Alerts';
}
