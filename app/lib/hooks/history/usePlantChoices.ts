import { useEffect } from 'react';
import { chooseForPlant, type PlantChoices, useHistoryStore } from '../../stores/historyStore';

/** What History shows of a plant. `openedId` is the parameter that the page was opened on, if any. */
export function usePlantChoices(
  plantId: string,
  openedId: string | undefined,
): PlantChoices & { choose: (choices: PlantChoices) => void } {
  const choices = useHistoryStore(({ plants }) => plants[plantId]);
  useEffect(() => {
    if (openedId) chooseForPlant(plantId, { firstId: openedId });
  }, [plantId, openedId]);
  return { ...choices, firstId: openedId ?? choices?.firstId, choose: (chosen) => chooseForPlant(plantId, chosen) };
}
