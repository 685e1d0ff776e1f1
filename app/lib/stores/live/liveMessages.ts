import { type ChangeTopic, type LiveMessage, SECOND } from '@biogas/core';
import type { QueryKey } from '@tanstack/react-query';
import { recordAlerts } from '../alerts/alertStore';
import { receivePlantMessage } from './liveStore';
import { keys, plantAndItsAlerts, refreshSoon } from '../cache/queryClient';
import { nextSequence } from '../sequence';
import { refreshMe } from '../session/sessionStore';

/** How often at most a stream of readings refetches the figures on screen. */
const FIGURES_REFRESH_MS = 3 * SECOND;

const CHANGED_QUERIES: Record<ChangeTopic, (plantId: string) => QueryKey[]> = {
  plant: plantAndItsAlerts,
  equipment: (plantId) => [keys.equipment(plantId), keys.dashboards(plantId)],
  collector: (plantId) => [keys.unmappedTags(plantId), keys.plants],
  backlog: (plantId) => [keys.sparklines(plantId), keys.dashboards(plantId)],
  reports: () => [keys.reports],
  organisation: () => [keys.plants, keys.alerts, keys.reports, keys.members, keys.invites],
};

/** Takes in news of a plant or the organisation. What a message carries shows at once, and what follows from it is refetched. */
export function applyNews(message: LiveMessage): void {
  switch (message.type) {
    case 'reading':
      receivePlantMessage(message);
      return refreshSoon(keys.dashboards(message.plantId), FIGURES_REFRESH_MS);
    case 'status':
      receivePlantMessage(message);
      return refreshSoon(keys.plants);
    case 'alert':
      recordAlerts([message.alert], nextSequence());
      // A new peak can come with every reading, and changes no count or timeline.
      if (message.change === 'updated') return;
      return [keys.alertCounts, keys.alertTimeline(message.alertId), keys.plants].forEach((key) => refreshSoon(key));
    case 'changed': {
      if (message.topic === 'organisation') void refreshMe();
      const delayMs = message.topic === 'backlog' ? FIGURES_REFRESH_MS : undefined;
      // A newer server may know more topics.
      return CHANGED_QUERIES[message.topic]?.(message.plantId ?? '').forEach((key) => refreshSoon(key, delayMs));
    }
  }
}
