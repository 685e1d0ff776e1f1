import { withUnit } from '@biogas/core';
import { memo, useDeferredValue } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import type { ParameterInfo } from '../../hooks/data';
import { type Reading, useReading } from '../../hooks/live/useReading';
import { tw } from '../../utils/theme';
import { Quantity } from '../commons/Quantity';
import { UNWATCHED, Unwatched } from '../parameters/Unwatched';
import { cardStyle } from '../primitives/Card';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RangeBar } from './RangeBar';
import { ReadingState } from './ReadingState';
import { Sparkline } from './Sparkline';

interface Props {
  parameter: ParameterInfo;
  onOpen: (parameterId: string) => void;
}

// A browser otherwise lays out and paints the tiles off screen too, which made the longest frames of a scroll.
// The height stands in until a tile is first drawn, and the margin leaves room for the focus ring.
const SKIPPED_OFF_SCREEN = Platform.select({
  web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 108px', overflowClipMargin: '2px' } as ViewStyle,
});

const Tile = memo(function Tile({ parameter, onOpen, reading }: Props & { reading: Reading }) {
  const { text, tone, state, reason, suspect, current } = reading;
  const { id, name, unit, watched } = parameter;
  const spoken = [
    name,
    text !== '—' && withUnit(text, unit),
    state,
    reason,
    suspect && 'Suspect',
    !watched && UNWATCHED,
  ];
  return (
    <View style={[tw`grow`, SKIPPED_OFF_SCREEN]}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityHint="Opens its history"
        onPress={() => onOpen(id)}
        style={[cardStyle(tone), tw`grow px-3.5 pb-13 pt-3`]}
      >
        <Row style={tw`items-start gap-3`}>
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.3} style={tw`flex-1`}>
            {name}
          </Text>
          <View style={tw`-mb-0.5 -mt-1 max-w-[60%]`}>
            <Quantity text={text} unit={unit} colour={tone} />
          </View>
        </Row>
        <Row style={tw`flex-wrap gap-x-2.5 gap-y-0`}>
          <ReadingState reading={reading} />
          {!watched && <Unwatched />}
        </Row>
        {reason && <Text variant="caption">{reason}</Text>}
      </Touchable>
      {/* Laid over the button, so that the limits do not become part of its name. */}
      <Row aria-hidden style={[tw`absolute inset-x-4 bottom-2 items-end gap-4`, { pointerEvents: 'none' }]}>
        <View style={tw`flex-1`}>
          <RangeBar ranges={parameter} value={current} tone={tone} />
        </View>
        <View style={tw`pb-1`}>
          <Sparkline parameter={parameter} colour={tone === 'ok' ? 'forest' : tone} />
        </View>
      </Row>
    </View>
  );
});

/** Each row listens for its own readings, so one reading redraws one row. */
export const ParameterRow = memo(function ParameterRow(props: Props) {
  const reading = useReading(props.parameter);
  // New digits are drawn in slices, so that a screenful does not stall scrolling. A change of colour never waits.
  const deferred = useDeferredValue(reading);
  return <Tile {...props} reading={deferred.tone === reading.tone ? deferred : reading} />;
});
