import { type ChangeTopic, type LiveMessage, SECOND } from '@biogas/core';
import type { QueryKey } from '@tanstack/react-query';
import { receiveAlert } from '../alerts/alertMessages';
import { receivePlantMessage, useLiveStore } from './liveStore';
import { keys, plantAndItsAlerts, refreshSoon } from '../cache/queryClient';
import { refreshMe } from '../session/sessionStore';

/** How often at most a stream of readings refetches the figures on screen. */
const FIGURES_REFRESH_MS = 3 * SECOND;
/** A collector that posts several readings of a tag at a time sends a small backlog with every post. */
const BACKLOG_GAP_MS = 30 * SECOND;

const CHANGED_QUERIES: Record<ChangeTopic, (plantId: string) => QueryKey[]> = {
  plant: plantAndItsAlerts,
  equipment: (plantId) => [keys.equipment(plantId), keys.dashboards(plantId)],
  collector: (plantId) => [keys.unmappedTags(plantId), keys.plants],
  backlog: (plantId) => [keys.sparklines(plantId), keys.dashboards(plantId), keys.histories(plantId)],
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
      // Most only say how old the plant's newest reading is.
      if (message.status !== useLiveStore.getState().plants[message.plantId]?.reported?.status)
        refreshSoon(keys.plants);
      return receivePlantMessage(message);
    case 'alert':
      return receiveAlert(message.alert);
    case 'changed': {
      if (message.topic === 'organisation') void refreshMe();
      const [delayMs, gapMs] = message.topic === 'backlog' ? [FIGURES_REFRESH_MS, BACKLOG_GAP_MS] : [];
      // A newer server may know more topics.
      return CHANGED_QUERIES[message.topic]?.(message.plantId ?? '').forEach((key) => refreshSoon(key, delayMs, gapMs));
    }
  }
}
