import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onAppState } from '../../services/appState';
import { type LocationPermission, readLocationPermission } from '../../services/deviceLocation';

/** Read again on coming back from another screen, or from the system's settings. */
export function useLocationPermission(): LocationPermission | undefined {
  const [permission, setPermission] = useState<LocationPermission>();
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void readLocationPermission().then(setPermission);
      read();
      return onAppState('foreground', read);
    }, []),
  );
  return permission;
}
