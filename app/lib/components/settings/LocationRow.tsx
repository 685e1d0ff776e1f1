import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useLocationPermission } from '../../hooks/settings/useLocationPermission';
import { Badge } from '../commons/Badge';
import { ListRow } from '../commons/ListRow';

const STATES = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked', unavailable: 'Unavailable' };

export function LocationRow(): ReactElement {
  const permission = useLocationPermission();
  // The system lists a permission only once it has been asked for, and a page cannot open the browser's settings.
  const isListed = Platform.OS !== 'web' && (permission === 'granted' || permission === 'denied');
  return (
    <ListRow
      icon={MapPin}
      title="Location"
      detail="Used only to place a plant where you stand"
      trailing={permission && <Badge label={STATES[permission]} tone={permission === 'granted' ? 'ok' : 'idle'} />}
      onPress={isListed ? () => void Linking.openSettings() : undefined}
    />
  );
}
