import {
  type Latest,
  type LiveMessage,
  type Parameter,
  type Plant,
  type PlantStatus,
  type Sparklines,
  usableValue,
} from '@biogas/core';
import { create } from 'zustand';
import { nextSequence } from '../sequence';
import { createBatch } from './batch';
import { extendTrail, mergeTrails, type Trail } from './trail';

/** Everything about a plant that changes with its readings. */
export interface PlantLive {
  reported: { status: PlantStatus; sequence: number } | null;
  lastReading: { at: number | null; sequence: number };
  /** The one parameter whose readings come whether or not the plant is watched. */
  purityId?: string;
  /** Its collector sends the same values again and again, so none is live. */
  frozen?: boolean;
  values: Record<string, { latest: Latest | null; sequence: number }>;
  /** Null until the plant's sparklines are first asked for. */
  trails: Record<string, Trail> | null;
}

type PlantMessage = Extract<LiveMessage, { type: 'reading' | 'status' }>;

const UNHEARD: PlantLive = { reported: null, lastReading: { at: null, sequence: 0 }, values: {}, trails: null };

export const useLiveStore = create<{ plants: Record<string, PlantLive> }>(() => ({ plants: {} }));

/** Makes one write to the store, copying only the plants that `change` asks for. */
function update(change: (edit: (plantId: string) => PlantLive) => void): void {
  const { plants } = useLiveStore.getState();
  const edited: Record<string, PlantLive> = {};
  change((plantId) => {
    const plant = plants[plantId] ?? UNHEARD;
    return (edited[plantId] ??= { ...plant, values: { ...plant.values }, trails: plant.trails && { ...plant.trails } });
  });
  useLiveStore.setState({ plants: { ...plants, ...edited } });
}

function setValue(plant: PlantLive, parameterId: string, latest: Latest | null, sequence: number): void {
  if (sequence > (plant.values[parameterId]?.sequence ?? 0)) plant.values[parameterId] = { latest, sequence };
}

function setReporting(plant: PlantLive, from: Pick<Plant, 'status' | 'lastReadingAt'>, sequence: number): void {
  if (sequence > (plant.reported?.sequence ?? 0)) plant.reported = { status: from.status, sequence };
  const at = from.lastReadingAt === null ? null : Date.parse(from.lastReadingAt);
  if (sequence > plant.lastReading.sequence) plant.lastReading = { at, sequence };
  else if (at !== null && at > (plant.lastReading.at ?? 0)) plant.lastReading = { ...plant.lastReading, at };
}

function applyMessage(plant: PlantLive, message: PlantMessage, sequence: number): void {
  if (message.type === 'status') return setReporting(plant, message, sequence);
  const { type, plantId, parameterId, ...latest } = message;
  setValue(plant, parameterId, latest, sequence);
  const value = usableValue(latest);
  if (value === null) return;
  const at = Date.parse(latest.ts);
  if (plant.trails) plant.trails[parameterId] = extendTrail(plant.trails[parameterId], at, value);
  if (at > (plant.lastReading.at ?? 0)) plant.lastReading = { at, sequence };
}

const batch = createBatch<{ message: PlantMessage; sequence: number }>((messages) =>
  update((edit) => messages.forEach(({ message, sequence }) => applyMessage(edit(message.plantId), message, sequence))),
);

export function receivePlantMessage(message: PlantMessage): void {
  batch.add({ message, sequence: nextSequence() });
}

export function recordPlants(plants: Plant[], sequence: number): void {
  update((edit) => {
    for (const { id, purityParameter, ...plant } of plants) {
      setReporting(edit(id), plant, sequence);
      edit(id).purityId = purityParameter?.id;
      edit(id).frozen = plant.frozenSince !== null;
      if (purityParameter) setValue(edit(id), purityParameter.id, purityParameter.latest, sequence);
    }
  });
}

export function recordParameters(parameters: Parameter[], sequence: number): void {
  update((edit) => parameters.forEach(({ plantId, id, latest }) => setValue(edit(plantId), id, latest, sequence)));
}

/** Starts keeping a plant's trails, so that no reading is lost while its sparklines are on their way. */
export function keepTrails(plantId: string): void {
  update((edit) => (edit(plantId).trails ??= {}));
}

export function forgetTrail(plantId: string, parameterId: string): void {
  update((edit) => delete edit(plantId).trails?.[parameterId]);
}

export function recordSparklines(plantId: string, { from, series }: Sparklines): void {
  update((edit) => {
    const trails = (edit(plantId).trails ??= {});
    for (const { parameterId, minutes } of series) {
      trails[parameterId] = mergeTrails(trails[parameterId], { from: Date.parse(from), minutes });
    }
  });
}

export function resetLive(plants: Record<string, PlantLive> = {}): void {
  batch.clear();
  useLiveStore.setState({ plants });
}
