import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../../services/apiError';
import { CACHE_LIMIT_BYTES } from '../../services/cacheStorage';
import { type HeardAlert, type KnownAlerts, useAlertStore } from '../alerts/alertStore';
import { type ClockMark, markClock } from '../live/clockStore';
import { useConnectionStore } from '../live/connectionStore';
import { type PlantLive, useLiveStore } from '../live/liveStore';
import { isActive } from '../../utils/alerts';
import type { PlantInfo } from './queries';
import { keys, queryClient } from './queryClient';
import { nextSequence } from '../sequence';

export interface Snapshot {
  clock: ClockMark | null;
  lastHeardAt: number | null;
  sequence: number;
  queries: { key: QueryKey; data: unknown; updatedAt: number }[];
  plants: Record<string, PlantLive>;
  alerts: KnownAlerts;
}

/** Besides all that last or need attention. */
const PAST_ALERTS_KEPT = 300;
/** Each alert that is opened adds a chart and a timeline, which would otherwise crowd out the plants. */
const DETAILS_KEPT = 20;

function bytesOf(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Says whether each piece in turn still fits. */
function budget(bytes: number): (piece: unknown) => boolean {
  let left = bytes;
  return (piece) => {
    const size = bytesOf(JSON.stringify(piece)) + 1;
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

function isDetail({ queryKey }: Query): boolean {
  return queryKey.includes('history') || queryKey.includes('timeline');
}

/** Those last fetched come first. */
function keptQueries(queryKey: QueryKey = []): Query[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey, predicate: isKept });
  return queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
}

/** Those that need attention come first, then those that last. */
function keptAlerts(): [string, HeardAlert][] {
  const need = ({ alert }: HeardAlert): number => Number(alert.needsAttention) + Number(isActive(alert));
  const entries = Object.entries(useAlertStore.getState().known);
  entries.sort(([, a], [, b]) => need(b) - need(a) || b.sequence - a.sequence);
  const activeCount = entries.filter(([, { alert }]) => isActive(alert)).length;
  return entries.slice(0, activeCount + PAST_ALERTS_KEPT);
}

/** Fills the space in order of need: the plant list, the alerts, the plants last viewed, then the alerts' details. */
function gather(fits: (piece: unknown) => boolean): Snapshot {
  const live = useLiveStore.getState().plants;
  const plantList = queryClient.getQueryData<PlantInfo[]>(keys.plants) ?? [];
  const plantOfParameters = new Map(plantList.map(({ id }) => [hashKey(keys.parameters(id)), id]));
  const queries: Snapshot['queries'] = [];
  const plants: Snapshot['plants'] = {};

  function keepQuery({ queryKey, queryHash, state }: Query): void {
    const entry = { key: queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    // Parameters go with their values, or they would read as never having reported.
    const plantId = plantOfParameters.get(queryHash) ?? '';
    const values = live[plantId];
    if (!fits([entry, values])) return;
    queries.push(entry);
    if (values) plants[plantId] = values;
  }

  const lists = [keys.plants, keys.alertLists].flatMap((key) => keptQueries(key));
  lists.forEach(keepQuery);
  for (const info of plantList) {
    const plant = live[info.id];
    const summary = plant && summaryOf(plant, info);
    if (summary && fits([info.id, summary])) plants[info.id] = summary;
  }
  const alerts = Object.fromEntries(keptAlerts().filter(fits));
  const others = keptQueries().filter((query) => !lists.includes(query));
  others.filter((query) => !isDetail(query)).forEach(keepQuery);
  others.filter(isDetail).slice(0, DETAILS_KEPT).forEach(keepQuery);

  const { lastHeardAt } = useConnectionStore.getState();
  return { clock: markClock(), lastHeardAt, sequence: nextSequence(), queries, plants, alerts };
}

/** As JSON. Weighing each piece would stall a scroll, so it is done only when the whole is too large. */
export function takeSnapshot(): string {
  const whole = JSON.stringify(gather(() => true));
  // No character takes more than three bytes.
  const isSmall = whole.length * 3 <= CACHE_LIMIT_BYTES || bytesOf(whole) <= CACHE_LIMIT_BYTES;
  return isSmall ? whole : JSON.stringify(gather(budget(CACHE_LIMIT_BYTES)));
}
