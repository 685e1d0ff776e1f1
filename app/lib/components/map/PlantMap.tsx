import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { RankedPlant } from '../../hooks/plants/usePlantOverview';
import { formatDegrees, hasPosition, type Pin, type Position } from '../../utils/map';
import { clamp } from '../../utils/scales';
import { counted } from '../../utils/words';
import { Banner } from '../commons/Banner';
import { ListGroup, ListRow } from '../commons/ListRow';
import { PlantStatusBadge, statusLabel, statusTone } from '../plants/PlantStatusBadge';
import { canShowMap, PinMap } from './PinMap';

/** A pin takes the colour of the plant's gravest trouble. */
function pinOf(plant: RankedPlant & Position): Pin {
  const { id, name, lat, lng, openAlerts, critical } = plant;
  const status = statusTone(plant);
  const alerting = openAlerts > 0 && status !== 'alarm' ? 'warn' : status;
  const alerts = openAlerts > 0 ? counted(openAlerts, 'alert') : critical && 'Needs attention';
  const state = alerts ? `${statusLabel(plant)} · ${alerts}` : statusLabel(plant);
  return { id, name, lat, lng, state, tone: critical ? 'alarm' : alerting };
}

/** A plant that the map cannot show is listed under it, so that none is out of sight. */
export function PlantMap({ plants, onOpen }: { plants: RankedPlant[]; onOpen: (id: string) => void }): ReactElement {
  const { height } = useWindowDimensions();
  const pins = canShowMap() ? plants.filter(hasPosition).map(pinOf) : [];
  const listed = plants.filter((plant) => !pins.some(({ id }) => id === plant.id));
  return (
    <>
      {pins.length > 0 ? (
        <PinMap label="Map of plants" height={clamp(height / 2, [300, 560])} pins={pins} onOpen={onOpen} />
      ) : canShowMap() ? (
        <Banner tone="idle" icon={MapPinOff} title="No plant has a location yet">
          An administrator places each one under Edit plant, in its set-up.
        </Banner>
      ) : (
        <Banner tone="idle" icon={MapIcon} title="This build of the app has no map">
          It was made without a Google Maps key, so plants are listed with their coordinates.
        </Banner>
      )}
      {listed.length > 0 && (
        <ListGroup>
          {listed.map((plant) => (
            <ListRow
              key={plant.id}
              icon={hasPosition(plant) ? MapPin : MapPinOff}
              title={plant.name}
              detail={[
                hasPosition(plant) ? [plant.lat, plant.lng].map(formatDegrees).join(', ') : 'No location',
                ...(plant.openAlerts > 0 ? [counted(plant.openAlerts, 'alert')] : []),
              ].join(' · ')}
              trailing={<PlantStatusBadge plant={plant} />}
              onPress={() => onOpen(plant.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
