import { latLngBounds, type LatLng, map as createMap, type Map as LeafletMap, marker, polygon } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { EUROPE, groupPins, type Pin, type PinMapProps } from '../../utils/map';
import { COLOURS, tw } from '../../utils/theme';
import { IconButton } from '../commons/IconButton';
import { OptionDialog } from '../commons/OptionDialog';
import { countryOutlines } from './countries';
import './outlineMap.css';
import { PIN_ROOM, pinIcon } from './pinIcon';

const OUTLINES = countryOutlines();
const LAND = { color: COLOURS.sage, weight: 1, fillColor: COLOURS.tint, fillOpacity: 1, interactive: false };

// Among more pins than this, only those in trouble are named.
const MOST_CAPTIONS = 8;

// Any closer, and a lone pin would have no border in sight.
const CLOSEST_START = 5;

/** The web's map: country outlines that come with the app, so that it calls no tile host. */
export function OutlineMap({ label, pins, onOpen, onPlace }: PinMapProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const place = useEffectEvent((at: LatLng) => onPlace?.(at.wrap()));
  const [zoom, setZoom] = useState<number>();
  const [choices, setChoices] = useState<Pin[]>();
  const open = useEffectEvent((group: [Pin, ...Pin[]]) =>
    group.length > 1 ? setChoices(group) : onOpen?.(group[0].id),
  );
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
    shown.on('zoomend', () => setZoom(shown.getZoom()));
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
    const isCaptioned = ({ tone }: Pin): boolean => all.length <= MOST_CAPTIONS || tone === 'warn' || tone === 'alarm';
    const groups = groupPins(all, (one, other) => {
      const room = isCaptioned(one) ? PIN_ROOM.captioned : PIN_ROOM.bare;
      const { x, y } = shown.project(one, zoom).subtract(shown.project(other, zoom));
      return Math.abs(x) < room.x && Math.abs(y) < room.y;
    });
    const markers = groups.map((group) => {
      const [pin] = group;
      const drawn = marker(pin, {
        icon: pinIcon(group, isCaptioned(pin)),
        title: pin.name,
        draggable: placing,
        keyboard: !placing,
      })
        .on('click', () => open(group))
        .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && open(group))
        .on('dragend', () => place(drawn.getLatLng()))
        .addTo(shown);
      if (placing) drawn.getElement()?.setAttribute('role', 'img');
      const names = group.map(({ name, state }) => (state ? `${name}, ${state}` : name));
      drawn.getElement()?.setAttribute('aria-label', names.join('; '));
      if (placing && !shown.getBounds().contains(pin)) shown.panTo(pin, { animate: false });
      return drawn;
    });
    return () => markers.forEach((drawn) => drawn.remove());
  }, [pinsText, placing, zoom]);

  return (
    <>
      <div
        ref={host}
        role="group"
        aria-label={label}
        // Leaflet would take the focus itself, and scroll a half-visible map away under the finger.
        onPointerDownCapture={({ currentTarget }) => currentTarget.focus({ preventScroll: true })}
        style={{ flex: 1, zIndex: 0, background: COLOURS.sea }}
      />
      <View style={tw`absolute right-2 top-2 rounded-control border border-line bg-white`}>
        <IconButton icon={Plus} label="Zoom in" onPress={() => map.current?.zoomIn()} />
        <IconButton icon={Minus} label="Zoom out" onPress={() => map.current?.zoomOut()} />
      </View>
      {choices && (
        <OptionDialog
          label="Plants here"
          options={choices.map(({ id, name, state }) => ({ value: id, label: name, detail: state }))}
          value=""
          onChange={(id) => onOpen?.(id)}
          onClose={() => setChoices(undefined)}
        />
      )}
    </>
  );
}
