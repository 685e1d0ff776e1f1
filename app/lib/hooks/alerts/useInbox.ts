import type { AlertState, Severity } from '@biogas/core';
import { useState } from 'react';
import { type AlertGroup, groupByPlant } from '../../utils/alertGroups';
import { criticalFirst, oldestFirst } from '../../utils/alerts';
import {
  type AlertList,
  type LivePlant,
  useAlertCounts,
  useAlerts,
  usePlants,
  useWaitingAcknowledgements,
} from '../data';
import { useLasting } from './useAttention';

interface InboxFilter {
  view: 'attention' | 'all';
  plantId?: string;
  state?: AlertState;
  severity?: Severity;
}

export interface Inbox {
  filter: InboxFilter;
  change: (changes: Partial<InboxFilter>) => void;
  isFiltered: boolean;
  list: AlertList;
  /** A card for each plant among those that need attention, and for each alert among all. */
  cards: (AlertGroup & { place: number })[];
  /** Set when none needs attention, and the cards are those that last all the same. */
  lastingText: string | null;
  attentionCount: number;
  plants: LivePlant[];
}

export function useInbox(): Inbox {
  const [filter, setFilter] = useState<InboxFilter>({ view: 'attention' });
  const { view, ...narrowing } = filter;
  const { plantId, severity } = filter;
  const plants = usePlants().data;
  if (plantId && plants && !plants.some(({ id }) => id === plantId)) setFilter({ ...filter, plantId: undefined });
  const list = useAlerts({ ...narrowing, needsAttention: view === 'attention' || undefined });
  const waiting = useWaitingAcknowledgements();
  const stillOut = useLasting({ plantId, severity });
  const lasting = view === 'attention' && list.data?.length === 0 ? stillOut : null;
  const alerts = lasting ? criticalFirst(oldestFirst(lasting.alerts)) : (list.data ?? []);
  const isGrouped = view === 'attention' && !lasting;
  const groups = isGrouped
    ? groupByPlant(alerts, waiting)
    : alerts.map((lead) => ({ id: lead.id, alerts: [lead], lead }));
  return {
    filter,
    change: (changes) => setFilter({ ...filter, ...changes }),
    isFiltered: Object.values(narrowing).some(Boolean),
    list,
    cards: groups.map((group, place) => ({ ...group, place })),
    lastingText: lasting?.text ?? null,
    attentionCount: useAlertCounts({ plantId, severity }).needsAttention,
    plants: plants ?? [],
  };
}
