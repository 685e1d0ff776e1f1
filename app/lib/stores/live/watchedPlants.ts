import { SECOND } from '@biogas/core';
import { create } from 'zustand';

/** So that going back and forth between screens does not start a plant's values afresh each time. */
const LINGER_MS = 30 * SECOND;

/** The plants whose values are on screen. Of the others the socket sends only what their cards show. */
export const useWatchedPlants = create<string[]>(() => []);

const watchers = new Map<string, number>();

function count(plantId: string, change: number): void {
  const before = watchers.size;
  const left = (watchers.get(plantId) ?? 0) + change;
  if (left > 0) watchers.set(plantId, left);
  else watchers.delete(plantId);
  if (watchers.size !== before) useWatchedPlants.setState([...watchers.keys()], true);
}

/** Gives the function that lets go. */
export function watchValues(plantId: string): () => void {
  count(plantId, 1);
  return () => void setTimeout(() => count(plantId, -1), LINGER_MS);
}
