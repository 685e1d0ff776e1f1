import { SECOND } from '@biogas/core';
import type { Query, QueryKey } from '@tanstack/react-query';
import { ApiError } from '../services/apiError';
import { onAppState } from '../services/appState';
import { CACHE_LIMIT_BYTES, readCache, writeCache } from '../services/cacheStorage';
import { type KnownAlerts, useAlertStore } from './alertStore';
import { type ClockMark, markClock, restoreClock } from './clockStore';
import { useConnectionStore } from './connectionStore';
import { type PlantLive, resetLive, useLiveStore } from './liveStore';
import type { PlantInfo } from './queries';
import { KEPT_OFFLINE, keys, queryClient } from './queryClient';
import { nextSequence, resumeSequence } from './sequence';

interface Snapshot {
  clock: ClockMark | null;
  lastHeardAt: number | null;
  sequence: number;
  queries: { key: QueryKey; data: unknown; updatedAt: number }[];
  plants: Record<string, PlantLive>;
  alerts: KnownAlerts;
}

const SAVE_DELAY_MS = SECOND;
const ALERTS_KEPT = 500;

/** Says whether each piece in turn still fits. */
function budget(bytes: number): (piece: unknown) => boolean {
  const encoder = new TextEncoder();
  let left = bytes;
  return (piece) => {
    const size = encoder.encode(JSON.stringify(piece)).length + 1;
    if (size > left) return false;
    left -= size;
    return true;
  };
}

function isKept({ meta, state }: Query): boolean {
  return !!meta?.offline && state.data !== undefined && !(state.error instanceof ApiError && state.error.isDenied);
}

/** What a plant's card shows, without the values that only its own screens need. */
function summaryOf({ values, ...plant }: PlantLive, { purityParameter }: PlantInfo): PlantLive {
  const purity = purityParameter && values[purityParameter.id];
  return { ...plant, values: purity ? { [purityParameter.id]: purity } : {}, trails: null };
}

/** Fills the space in order of need: the plant list, the alerts, then whatever was fetched last. */
function takeSnapshot(): Snapshot {
  const fits = budget(CACHE_LIMIT_BYTES);
  const live = useLiveStore.getState().plants;
  const { lastHeardAt } = useConnectionStore.getState();
  const snapshot: Snapshot = {
    clock: markClock(),
    lastHeardAt,
    sequence: nextSequence(),
    queries: [],
    plants: {},
    alerts: {},
  };

  function keepPlant(plantId: string, plant: PlantLive | undefined): void {
    if (plant && fits([plantId, plant])) snapshot.plants[plantId] = plant;
  }
  function keepQuery({ queryKey: key, state }: Query): void {
    const entry = { key, data: state.data, updatedAt: state.dataUpdatedAt };
    if (fits(entry)) snapshot.queries.push(entry);
  }
  function kept(queryKey: QueryKey): Query[] {
    const queries = queryClient.getQueryCache().findAll({ queryKey, predicate: isKept });
    return queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  }

  const plants = queryClient.getQueryData<PlantInfo[]>(keys.plants) ?? [];
  const first = [...kept(keys.plants), ...kept(keys.alertCounts), ...kept(keys.alertLists)];
  first.forEach(keepQuery);
  for (const info of plants) {
    const plant = live[info.id];
    keepPlant(info.id, plant && summaryOf(plant, info));
  }

  Object.entries(useAlertStore.getState().known)
    .sort(([, a], [, b]) => Number(b.alert.needsAttention) - Number(a.alert.needsAttention) || b.sequence - a.sequence)
    .slice(0, ALERTS_KEPT)
    .filter((entry) => fits(entry))
    .forEach(([id, known]) => (snapshot.alerts[id] = known));

  for (const query of kept([]).filter((other) => !first.includes(other))) {
    const plant = plants.find(({ id }) => query.queryHash === JSON.stringify(keys.parameters(id)));
    const values = plant && live[plant.id];
    // Parameters without their values would read as never having reported.
    if (plant && values && !fits([plant.id, values])) continue;
    if (plant && values) snapshot.plants[plant.id] = values;
    keepQuery(query);
  }
  return snapshot;
}

export async function restoreCache(owner: string): Promise<void> {
  const snapshot = await readCache<Snapshot>(owner).catch(() => null);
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

  function save(): void {
    clearTimeout(timer);
    timer = undefined;
    // With the storage full, the earlier copy stands, and its values show their true age.
    writeCache(owner, takeSnapshot()).catch(() => undefined);
  }
  function saveSoon(): void {
    timer ??= setTimeout(save, SAVE_DELAY_MS);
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
