import { SECOND } from '@biogas/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Position } from '../utils/map';

export type LocationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

// Indoors, a fix may never come.
const PATIENCE_MS = 20 * SECOND;

// Without `maximumAge`, a browser may answer with wherever it last was. Phones ignore it.
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 0 };

/** Never prompts. */
export function readLocationPermission(): Promise<LocationPermission> {
  return getForegroundPermissionsAsync().then(
    ({ status }) => status as LocationPermission,
    () => 'unavailable',
  );
}

/** Asks for permission where the system still allows that. The position may be out by `withinMetres`. */
export async function findPosition(): Promise<(Position & { withinMetres: number | null }) | 'denied'> {
  if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position in time')), PATIENCE_MS);
    getCurrentPositionAsync(FRESH_FIX)
      .then(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, withinMetres: coords.accuracy }),
        reject,
      )
      .finally(() => clearTimeout(timer));
  });
}
