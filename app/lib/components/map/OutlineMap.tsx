import { latLngBounds, type LatLng, map as createMap, type Map as LeafletMap, marker, polygon } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { EUROPE, type Pin, type PinMapProps } from '../../utils/map';
import { COLOURS, tw } from '../../utils/theme';
import { IconButton } from '../commons/IconButton';
import { countryOutlines } from './countries';
import './outlineMap.css';
import { pinIcon } from './pinIcon';

const OUTLINES = countryOutlines();
const LAND = { color: COLOURS.sage, weight: 1, fillColor: COLOURS.tint, fillOpacity: 1, interactive: false };

// Where pins overlap, trouble is on top.
const RAISED = { ok: 0, idle: 0, warn: 1000, alarm: 2000 };

// Among more pins than this, only those in trouble are named.
const MOST_CAPTIONS = 8;

// Any closer, and a lone pin would have no border in sight.
const CLOSEST_START = 5;

/** The web's map: country outlines that come with the app, so that it calls no tile host. */
export function OutlineMap({ label, pins, onOpen, onPlace }: PinMapProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const place = useEffectEvent((at: LatLng) => onPlace?.(at.wrap()));
  const open = useEffectEvent((id: string) => onOpen?.(id));
  const frame = useEffectEvent((shown: LeafletMap) =>
    shown.fitBounds(latLngBounds(pins.length > 0 ? [...pins] : EUROPE), {
      padding: pins.length > 0 ? [72, 80] : [0, 0],
      maxZoom: pins.length > 1 ? undefined : CLOSEST_START,
    }),
  );

  useEffect(() => {
    if (!host.current) return;
    const shown = createMap(host.current, {
      minZoom: 1,
      maxZoom: 9,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      scrollWheelZoom: false,
      // Leaflet throws when a map is removed in the middle of one.
      zoomAnimation: false,
      trackResize: false,
    });
    frame(shown);
    OUTLINES.forEach((rings) => polygon(rings, LAND).addTo(shown));
    shown.on('click', ({ latlng }) => place(latlng));
    // A screen that is covered has no size, and gets it back with no event from the window.
    const resizes = new ResizeObserver(([entry]) => entry?.contentRect.width && shown.invalidateSize());
    resizes.observe(host.current);
    map.current = shown;
    return () => {
      resizes.disconnect();
      shown.remove();
    };
  }, []);

  // As text, so that markers are redrawn only when a pin has changed.
  const pinsText = JSON.stringify(pins);
  const placing = Boolean(onPlace);
  useEffect(() => {
    const shown = map.current;
    if (!shown) return;
    const all = JSON.parse(pinsText) as Pin[];
    const markers = all.map((pin) => {
      const raised = RAISED[pin.tone ?? 'idle'];
      const drawn = marker(pin, {
        icon: pinIcon(pin, all.length <= MOST_CAPTIONS || raised > 0),
        title: pin.name,
        draggable: placing,
        keyboard: !placing,
        zIndexOffset: raised,
      })
        .on('click', () => open(pin.id))
        .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && open(pin.id))
        .on('dragend', () => place(drawn.getLatLng()))
        .addTo(shown);
      if (placing) drawn.getElement()?.setAttribute('role', 'img');
      drawn.getElement()?.setAttribute('aria-label', pin.state ? `${pin.name}, ${pin.state}` : pin.name);
      if (placing && !shown.getBounds().contains(pin)) shown.panTo(pin, { animate: false });
      return drawn;
    });
    return () => markers.forEach((drawn) => drawn.remove());
  }, [pinsText, placing]);

  return (
    <>
      <div ref={host} role="group" aria-label={label} style={{ flex: 1, zIndex: 0, background: COLOURS.sea }} />
      <View style={tw`absolute right-2 top-2 rounded-control border border-line bg-white`}>
        <IconButton icon={Plus} label="Zoom in" onPress={() => map.current?.zoomIn()} />
        <IconButton icon={Minus} label="Zoom out" onPress={() => map.current?.zoomOut()} />
      </View>
    </>
  );
}
