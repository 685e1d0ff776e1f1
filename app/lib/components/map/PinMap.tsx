import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import MapView, { type LatLng, Marker, type Region } from 'react-native-maps';
import { EUROPE, type PinMapProps, type Position } from '../../utils/map';
import { paddedDomain } from '../../utils/scales';
import { COLOURS, tw } from '../../utils/theme';

const LEAST_DEGREES = 0.05;

/** Android's map crashes on mounting in a build that has no Google key. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.googleMapsApiKey);
}

function regionAround(positions: readonly Position[]): Region {
  const around = (side: keyof Position, limit: number): [centre: number, delta: number] => {
    const degrees = positions.flatMap((position) => [position[side] - LEAST_DEGREES, position[side] + LEAST_DEGREES]);
    const [low, high] = paddedDomain(degrees, 0.2);
    const [min, max] = [Math.max(low, -limit), Math.min(high, limit)];
    return [(min + max) / 2, max - min];
  };
  const [latitude, latitudeDelta] = around('lat', 90);
  const [longitude, longitudeDelta] = around('lng', 180);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function PinMap({ label, height, pins, onOpen, onPlace }: PinMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const { lat, lng } = (onPlace && pins[0]) ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined)
      map.current?.animateCamera({ center: { latitude: lat, longitude: lng } });
  }, [lat, lng]);
  const place = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <View style={[tw`overflow-hidden rounded-card border-2 border-chalk`, { height }]}>
      <MapView
        ref={map}
        aria-label={label}
        initialRegion={regionAround(pins.length > 0 ? pins : EUROPE)}
        userInterfaceStyle="light"
        toolbarEnabled={false}
        onPress={place}
        onPoiClick={place}
        style={tw`flex-1`}
      >
        {pins.map((pin) => (
          <Marker
            // Android does not redraw a marker whose colour changes.
            key={`${pin.id} ${pin.tone}`}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            title={pin.name}
            description={pin.state}
            pinColor={COLOURS[pin.tone ?? 'forest']}
            draggable={Boolean(onPlace)}
            onDragEnd={place}
            onCalloutPress={() => onOpen?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}
