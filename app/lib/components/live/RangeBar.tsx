import type { Level, Ranges } from '@biogas/core';
import { Fragment, memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { limitLabels, limitSpread, positionOf, type Zone, zonesOf } from '../../utils/rangeBar';
import { type Colour, type Tone, tw } from '../../utils/theme';
import { Text } from '../primitives/Text';

const ZONE_COLOURS: Record<Level, Colour> = { optimal: 'pale', warning: 'warn-band', alarm: 'alarm-band' };

const Track = memo(function Track({ zones, live }: { zones: Zone[]; live: boolean }) {
  const labels = limitLabels(zones);
  return (
    <>
      <View
        style={tw`h-3 flex-row gap-0.5 overflow-hidden rounded-full border bg-white ${live ? 'border-sage' : 'border-idle-band'}`}
      >
        {zones.map(({ level, start, end }) => (
          <View key={start} style={[tw`bg-${live ? ZONE_COLOURS[level] : 'idle-band'}`, { flex: end - start }]} />
        ))}
      </View>
      {/* In a row, with the zones' shares of what room is left between them, long limits push each other aside. */}
      <View style={tw`mt-1 h-4.5 flex-row`}>
        {zones.map(({ start, end }, index) => (
          <Fragment key={start}>
            <View style={[tw`min-w-1`, { flex: end - start }]} />
            <Text variant="caption" maxFontSizeMultiplier={1.2} style={tw`shrink-0 text-[12px]`}>
              {labels[index]}
            </Text>
          </Fragment>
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
