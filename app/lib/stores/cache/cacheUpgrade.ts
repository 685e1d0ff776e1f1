import type { Report, TimelineEntry } from '@biogas/core';
import type { QueryKey } from '@tanstack/react-query';
import { withAddedFields } from '../../services/addedFields';
import type { AlertExtras } from './alertQueries';
import type { Snapshot } from './cacheSnapshot';
import type { DashboardFigures, PlantInfo } from './queries';

function each(name: Parameters<typeof withAddedFields>[0]): (items: object[]) => object[] {
  return (items) => items.map((item) => withAddedFields(name, item));
}

/** For each kind of kept answer, where its records are. */
const UPGRADES: Record<string, (stored: never) => unknown> = {
  plants: (plants: PlantInfo[]) =>
    plants.map((plant) => ({
      ...withAddedFields('plant', plant),
      purityParameter: withAddedFields('parameter', plant.purityParameter),
    })),
  parameters: each('parameter'),
  equipment: each('equipment'),
  rules: each('rule'),
  history: (history: object) => withAddedFields('history', history),
  dashboard: (figures: DashboardFigures) => ({
    ...withAddedFields('dashboard', figures),
    equipment: each('equipment')(figures.equipment),
  }),
  reports: (stored: Report | Report[]) =>
    Array.isArray(stored) ? each('report')(stored) : withAddedFields('report', stored),
  timeline(stored: AlertExtras | TimelineEntry[]) {
    // The first release kept the entries alone.
    const extras = Array.isArray(stored) ? { timeline: stored, delayMin: null } : stored;
    return { ...extras, timeline: each('timelineEntry')(extras.timeline) };
  },
};

function kindOf([first, second, third]: QueryKey): string {
  return String(first === 'plant' ? third : first === 'alerts' ? second : first);
}

/** Brings what any earlier release saved into today's shapes. It leaves today's as they are. */
export function upgradeSnapshot(snapshot: Snapshot): Snapshot {
  const alerts = Object.entries(snapshot.alerts).map(([id, held]) => [
    id,
    { ...held, alert: withAddedFields('alert', held.alert) },
  ]);
  return {
    ...snapshot,
    alerts: Object.fromEntries(alerts),
    queries: snapshot.queries.map((query) => ({
      ...query,
      data: UPGRADES[kindOf(query.key)]?.(query.data as never) ?? query.data,
    })),
  };
}
