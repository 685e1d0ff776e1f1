import { DAY } from '@biogas/core';
import { create } from 'zustand';

/** The last so many milliseconds, or days of the organisation's calendar. */
export type PeriodLength = number | 'custom';

export interface PeriodChoices {
  length: PeriodLength;
  /** Null until someone picks them. */
  dates: { first: string; last: string } | null;
  withPrevious: boolean;
}

export interface PlantChoices {
  firstId?: string;
  secondId?: string | null;
  comparedIds?: string[];
}

/** What was last chosen in History, kept for the session so that a look at Live or an alert loses none of it. */
export const useHistoryStore = create<PeriodChoices & { plants: Record<string, PlantChoices> }>(() => ({
  length: DAY,
  dates: null,
  withPrevious: false,
  plants: {},
}));

export function choosePeriod(choices: Partial<PeriodChoices>): void {
  useHistoryStore.setState(choices);
}

export function chooseForPlant(plantId: string, choices: PlantChoices): void {
  useHistoryStore.setState(({ plants }) => ({ plants: { ...plants, [plantId]: { ...plants[plantId], ...choices } } }));
}
