import { SECOND } from '@biogas/core';
import { onAppState } from '../../services/appState';
import { readCache, writeCache } from '../../services/cacheStorage';
import { useAlertStore } from '../alerts/alertStore';
import { type Snapshot, takeSnapshot } from './cacheSnapshot';
import { upgradeSnapshot } from './cacheUpgrade';
import { restoreClock } from '../live/clockStore';
import { useConnectionStore } from '../live/connectionStore';
import { resetLive } from '../live/liveStore';
import { KEPT_OFFLINE, queryClient } from './queryClient';
import { resumeSequence } from '../sequence';

const SAVE_DELAY_MS = SECOND;
/** Spares the phone's storage while a dashboard is open. */
const SAVE_GAP_MS = 10 * SECOND;

export async function restoreCache(owner: string): Promise<void> {
  const snapshot = await readCache<Snapshot>(owner)
    .then((stored) => stored && upgradeSnapshot(stored))
    .catch(() => null);
  if (!snapshot) return;
  resumeSequence(snapshot.sequence);
  restoreClock(snapshot.clock);
  useConnectionStore.setState({ lastHeardAt: snapshot.lastHeardAt });
  resetLive(snapshot.plants);
  useAlertStore.setState({ known: snapshot.alerts });
  for (const { key, data, updatedAt } of snapshot.queries) {
    const query = queryClient.getQueryCache().build(queryClient, { ...KEPT_OFFLINE, queryKey: key });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }
}

/** Saves after answers, alerts and heartbeats, and on leaving the app. Readings alone come too often. */
export function keepCacheSaved(owner: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedAt = -Infinity;

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    savedAt = performance.now();
    // With the storage full, the earlier copy stands, and its values show their true age.
    writeCache(owner, takeSnapshot()).catch(() => undefined);
  }
  function saveSoon(): void {
    timer ??= setTimeout(save, Math.max(SAVE_DELAY_MS, savedAt + SAVE_GAP_MS - performance.now()));
  }

  const stops = [
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') saveSoon();
    }),
    useAlertStore.subscribe(saveSoon),
    useConnectionStore.subscribe(saveSoon),
    onAppState('background', save),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
