import type { Alert, AlertState, Severity } from '@biogas/core';
import { useState } from 'react';
import { criticalFirst } from '../../utils/alerts';
import { type AlertList, type LivePlant, useAlertCounts, useAlerts, usePlants } from '../data';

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
  alerts: Alert[];
  attentionCount: number | undefined;
  plants: LivePlant[];
}

export function useInbox(): Inbox {
  const [filter, setFilter] = useState<InboxFilter>({ view: 'attention' });
  const { view, ...narrowing } = filter;
  const list = useAlerts({ ...narrowing, needsAttention: view === 'attention' || undefined });
  const loaded = list.data ?? [];
  return {
    filter,
    change: (changes) => setFilter({ ...filter, ...changes }),
    isFiltered: Object.values(narrowing).some(Boolean),
    list,
    alerts: view === 'attention' ? criticalFirst(loaded) : loaded,
    attentionCount: useAlertCounts().data?.needsAttention,
    plants: usePlants().data ?? [],
  };
}
