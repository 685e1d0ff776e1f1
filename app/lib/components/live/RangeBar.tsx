import type { Level, Ranges } from '@biogas/core';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { limitSpread, positionOf, type Zone, zonesOf } from '../../utils/rangeBar';
import { type Colour, type Tone, tw } from '../../utils/theme';
import { Text } from '../primitives/Text';

const ZONE_COLOURS: Record<Level, Colour> = { optimal: 'pale', warning: 'warn-band', alarm: 'alarm-band' };

const Track = memo(function Track({ zones, live }: { zones: Zone[]; live: boolean }) {
  return (
    <>
      <View
        style={tw`h-3 flex-row gap-0.5 overflow-hidden rounded-full border bg-white ${live ? 'border-sage' : 'border-idle-band'}`}
      >
        {zones.map(({ level, start, end }) => (
          <View key={start} style={[tw`bg-${live ? ZONE_COLOURS[level] : 'idle-band'}`, { flex: end - start }]} />
        ))}
      </View>
      <View style={tw`mt-1 h-4.5`}>
        {zones.slice(1).map(({ low, start }) => (
          <Text
            key={start}
            variant="caption"
            maxFontSizeMultiplier={1.2}
            style={[tw`absolute -ml-8 w-16 text-center text-[12px]`, { left: `${start * 100}%` }]}
          >
            {low}
          </Text>
        ))}
      </View>
    </>
  );
});

interface Props {
  ranges: Ranges;
  /** With no current value the bar is grey and has no marker. */
  value: number | null;
  tone: Tone;
}

/** The optimal, warning and alarm zones with their limits, and a marker at the value. */
export function RangeBar({ ranges, value, tone }: Props): ReactElement {
  const zones = useMemo(() => zonesOf(ranges), [ranges]);
  return (
    <View style={tw`pt-1`}>
      <Track zones={zones} live={value !== null} />
      {value !== null && (
        <View
          style={[
            tw`absolute top-0 -ml-1.25 h-5 w-2.5 rounded-full border-2 border-white bg-${tone === 'ok' ? 'forest' : tone}`,
            { left: `${positionOf(value, zones, limitSpread(ranges)) * 100}%` },
          ]}
        />
      )}
    </View>
  );
}
