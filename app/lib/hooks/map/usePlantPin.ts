import { plantPatchSchema } from '@biogas/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { findPosition } from '../../services/deviceLocation';
import { formatDegrees, hasPosition, type Position } from '../../utils/map';
import type { PlantForm } from '../plants/usePlantForm';

interface PlantPin {
  /** Where the typed coordinates point, once both are valid. */
  position: Position | null;
  place: (position: Position | null) => void;
  locate: () => void;
  locating: boolean;
  /** Why the device gave no position, or no good one. */
  trouble: string | null;
}

// Someone who allows only an approximate location gets a fix that can be kilometres out.
const ROUGH_METRES = 500;

const TROUBLES = {
  denied: 'Location is not allowed on this device. Place the pin by hand.',
  rough: 'This device gave only a rough position. Check the pin, and move it by hand.',
  failed: 'This device could not find its position. Place the pin by hand.',
};

/** The form's coordinates are the pin's only home, so the map and the fields always agree. */
export function usePlantPin({ control, setValue, clearErrors }: PlantForm): PlantPin {
  const [locating, setLocating] = useState(false);
  const [trouble, setTrouble] = useState<string | null>(null);
  const [typedLat, typedLng] = useWatch({ control, name: ['lat', 'lng'] });
  const { lat = null, lng = null } = plantPatchSchema.safeParse({ lat: typedLat, lng: typedLng }).data ?? {};
  const typed = { lat, lng };

  function place(position: Position | null): void {
    for (const side of ['lat', 'lng'] as const) {
      setValue(side, position ? formatDegrees(position[side]) : '', { shouldDirty: true });
    }
    clearErrors(['lat', 'lng']);
    setTrouble(null);
  }

  async function locate(): Promise<void> {
    setLocating(true);
    const found = await findPosition().catch(() => 'failed' as const);
    setLocating(false);
    if (typeof found === 'string') return setTrouble(TROUBLES[found]);
    place(found);
    if ((found.withinMetres ?? 0) > ROUGH_METRES) setTrouble(TROUBLES.rough);
  }

  return { position: hasPosition(typed) ? typed : null, place, locate: () => void locate(), locating, trouble };
}
