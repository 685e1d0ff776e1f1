import type { Alert } from '@biogas/core';
import { useMemo } from 'react';
import { criticalFirst } from '../../utils/alerts';
import { type Resource, useAlertCounts, useAlerts } from '../data';

/** The alerts that need attention, critical ones first. */
export function useAttention(): Resource<Alert[]> {
  const list = useAlerts({ needsAttention: true });
  const data = useMemo(() => list.data && criticalFirst(list.data), [list.data]);
  return { ...list, data };
}

/** The Alerts tab's name for screen readers, which cannot see its count. */
export function useAlertsLabel(): string {
  const count = useAlertCounts().data?.needsAttention;
  return count ? `Alerts, ${count} ${count === 1 ? 'needs' : 'need'} attention` : 'Alerts';
}
